import { getColumns } from '@/domain/columns';
import { ENTRY_COUNT_COLUMN } from '@/domain/series/series';
import { DAY_MS } from '@/domain/time';
import { TEST_START_TIME } from '@test/fakes/fake-clock';

import { getFieldId } from './builders';

/** Builds one point per value, 24 hours apart unless `dayOffsets` gives their days. */
export function buildPoints(values, dayOffsets = values.map((_value, index) => index)) {
	return values.map((value, index) => ({
		timestamp: TEST_START_TIME + dayOffsets[index] * DAY_MS,
		value,
		entryId: `entry-${index}`,
	}));
}

/** By default, an alert for Time > 30. */
export function buildAlertInput(topic, overrides = {}) {
	return {
		kind: 'alert',
		topicId: topic.id,
		fieldId: getFieldId(topic, 'Time'),
		threshold: { operator: '>', value: 30 },
		windowDays: 30,
		enabled: true,
		...overrides,
	};
}

/** By default, every day at 11:00, which is 79 minutes after the fake clock's start. */
export function buildReminderInput(topic, overrides = {}) {
	return {
		topicId: topic.id,
		hour: 11,
		minute: 0,
		weekdays: [0, 1, 2, 3, 4, 5, 6],
		enabled: true,
		...overrides,
	};
}

/** `fieldName` names a field or a formula. Without it, the target counts entries. */
export function buildTargetInput(topic, fieldName, overrides) {
	const column = getColumns(topic).find(({ name }) => name === fieldName);
	return {
		kind: 'target',
		topicId: topic.id,
		fieldId: fieldName ? column.id : ENTRY_COUNT_COLUMN.id,
		period: 'entry',
		hasAlert: false,
		...overrides,
	};
}
