import type { Entry } from '@/domain/entry';
import type { FieldValues } from '@tare/protocol/field';

import type { ConvertedRow } from './converted-row';
import { isFromUndatedRow } from './entry-times';

/** An undated row has another timestamp in each import, so its timestamp is not compared. */
type TimeKey = number | 'undated';

function getRowTimeKey({ isUndated, measuredAt }: ConvertedRow): TimeKey {
	return isUndated ? 'undated' : measuredAt;
}

function createContentKey(timeKey: TimeKey, values: FieldValues, note = ''): string {
	const fieldIds = Object.keys(values).sort();
	return JSON.stringify([timeKey, note, fieldIds, fieldIds.map((fieldId) => values[fieldId])]);
}

/**
 * Returns the multiset difference of `rows` and `entries` by time, values and note: each entry
 * cancels one equal row, so identical rows within a file are all kept. An undated row is compared
 * only with earlier undated rows, since a logged entry can have the same values by chance.
 */
export function selectNewRows<Row extends ConvertedRow>(
	rows: readonly Row[],
	entries: readonly Entry[],
): Row[] {
	const rowTimeKeys = new Set(rows.map(getRowTimeKey));
	const hasUndatedRows = rowTimeKeys.has('undated');
	const sharedTimeKeys = new Set<TimeKey>();
	const entryCountByKey = new Map<string, number>();
	for (const entry of entries) {
		const timeKey = hasUndatedRows && isFromUndatedRow(entry) ? 'undated' : entry.measuredAt;
		if (!rowTimeKeys.has(timeKey)) continue;
		const key = createContentKey(timeKey, entry.values, entry.rawText);
		entryCountByKey.set(key, (entryCountByKey.get(key) ?? 0) + 1);
		sharedTimeKeys.add(timeKey);
	}

	return rows.filter((row) => {
		const timeKey = getRowTimeKey(row);
		if (!sharedTimeKeys.has(timeKey)) return true;
		const key = createContentKey(timeKey, row.values, row.note);
		const entryCount = entryCountByKey.get(key) ?? 0;
		if (entryCount > 0) entryCountByKey.set(key, entryCount - 1);
		return entryCount === 0;
	});
}
