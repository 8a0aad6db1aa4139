import { getColumns } from '@/domain/columns';
import { createDayInterval } from '@/domain/series/period';
import { EMPTY_ENTRY_LIST } from '@/stores/entry-list';

import { buildEntry } from './builders';

/** Each row is a local time or a timestamp, values by field name, and the entry's overrides. */
export function buildDatedEntries(topic, rows) {
	return rows.map(([time, values, overrides]) =>
		buildEntry(topic, values, { measuredAt: new Date(time).getTime(), ...overrides }),
	);
}

export function buildSource(topic, rows) {
	return { topic, entryList: EMPTY_ENTRY_LIST.applyChanges([], buildDatedEntries(topic, rows)) };
}

export function getColumn(topic, columnName) {
	return getColumns(topic).find(({ name }) => name === columnName);
}

/** Takes local days in `YYYY-MM-DD` form. */
export function buildInterval(firstDay, lastDay = firstDay) {
	return createDayInterval(Date.parse(`${firstDay}T12:00`), Date.parse(`${lastDay}T12:00`));
}
