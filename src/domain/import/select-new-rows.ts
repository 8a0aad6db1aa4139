import type { Entry } from '@/domain/entry';
import type { FieldValues } from '@tare/protocol/field';

import type { ConvertedRow } from './converted-row';

function createContentKey(measuredAt: number, values: FieldValues, note = ''): string {
	const fieldIds = Object.keys(values).sort();
	return JSON.stringify([measuredAt, note, fieldIds, fieldIds.map((fieldId) => values[fieldId])]);
}

/**
 * Returns the multiset difference of `rows` and `entries` by time, values and note: each entry
 * cancels one equal row, so identical rows within a file are all kept.
 */
export function selectNewRows<Row extends ConvertedRow>(
	rows: readonly Row[],
	entries: readonly Entry[],
): Row[] {
	const rowTimestamps = new Set(rows.map(({ measuredAt }) => measuredAt));
	const sharedTimestamps = new Set<number>();
	const entryCountByKey = new Map<string, number>();
	for (const { measuredAt, values, rawText } of entries) {
		if (!rowTimestamps.has(measuredAt)) continue;
		const key = createContentKey(measuredAt, values, rawText);
		entryCountByKey.set(key, (entryCountByKey.get(key) ?? 0) + 1);
		sharedTimestamps.add(measuredAt);
	}

	return rows.filter(({ measuredAt, values, note }) => {
		if (!sharedTimestamps.has(measuredAt)) return true;
		const key = createContentKey(measuredAt, values, note);
		const entryCount = entryCountByKey.get(key) ?? 0;
		if (entryCount > 0) entryCountByKey.set(key, entryCount - 1);
		return entryCount === 0;
	});
}
