import { ENTRY_COUNT_COLUMN } from '@/domain/series/series';
import { defineField } from '@/domain/templates/template-fields';
import { TimeSlicer } from '@/domain/time-slicer';
import { buildTopic } from '@test/support/builders';
import { buildSource } from '@test/support/series';

import { computeHelperResult } from './helper-result';

const topic = buildTopic({
	fields: [
		defineField('Exercise', 'text', { isEntryName: true }),
		defineField('Weight', 'number'),
		defineField('Belt', 'bool'),
	],
});
// Today is Saturday 9 January 2027.
const source = buildSource(topic, [
	['2026-12-31T18:00', { Exercise: 'Squat', Weight: 100, Belt: true }],
	['2027-01-03T18:00', { Exercise: 'squat ', Weight: 90, Belt: true }],
	['2027-01-04T18:00', { Exercise: 'Deadlift', Weight: 120, Belt: true }],
	['2027-01-07T18:00', { Exercise: 'Squat', Weight: 85, Belt: false }],
	['2027-01-09T08:00', { Weight: 20 }],
]);

test.each([
	['the highest of one name, in any case', { stat: 'max', entryName: 'Squat' }, 90],
	[
		'the highest of one name this week',
		{ stat: 'max', entryName: 'Squat', calendarWindow: 'week' },
		85,
	],
	['the number of entries', { fieldId: ENTRY_COUNT_COLUMN.id }, 4],
	[
		'the number of entries of one name',
		{ fieldId: ENTRY_COUNT_COLUMN.id, entryName: 'Squat' },
		2,
	],
	[
		'the entries of an average whole day',
		{ fieldId: ENTRY_COUNT_COLUMN.id, stat: 'mean' },
		3 / 8,
	],
	['the number of yeses', { fieldId: 'Belt' }, 2],
])('computes %s', async (_title, overrides, expectedValue) => {
	const helper = {
		kind: 'stat',
		fieldId: 'Weight',
		stat: 'sum',
		calendarWindow: 'month',
		...overrides,
	};
	const request = {
		source,
		helper,
		currentTime: Date.parse('2027-01-09T09:41'),
		firstWeekday: 1,
	};

	const { summary } = await computeHelperResult(request, new TimeSlicer());

	expect(summary[helper.stat]).toBe(expectedValue);
});
