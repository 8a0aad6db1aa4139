import { max } from 'd3-array';

import type { Entry } from '@/domain/entry';
import type { FieldValues } from '@tare/protocol/field';

import type { ConvertedRow } from './converted-row';
import { isFromUndatedRow } from './entry-times';
import type { UtcOffsetRange } from './import-layout';
import { listPossibleTimes } from './utc-offsets';

/** A conflicting row has the time of an entry that no row equals. */
export type RowStatus = 'new' | 'duplicate' | 'conflict';

/** An undated row has another timestamp in each import, so its timestamp is not compared. */
type TimeKey = number | 'undated';
type CountByContent = Map<string, number>;

function createContentKey(fieldIds: readonly string[], values: FieldValues, note = ''): string {
	return JSON.stringify([note, ...fieldIds.map((fieldId) => values[fieldId])]);
}

/** Leaves out the entries at other times, and those that only have values of other fields. */
function countEntries(
	entries: readonly Entry[],
	timeKeys: ReadonlySet<TimeKey>,
	fieldIds: readonly string[],
): Map<TimeKey, CountByContent> {
	const countsByTime = new Map<TimeKey, CountByContent>();
	for (const entry of entries) {
		const timeKey =
			timeKeys.has('undated') && isFromUndatedRow(entry) ? 'undated' : entry.measuredAt;
		if (!timeKeys.has(timeKey)) continue;
		const counts = countsByTime.get(timeKey) ?? new Map<string, number>();
		const key = createContentKey(fieldIds, entry.values, entry.rawText);
		countsByTime.set(timeKey, counts.set(key, (counts.get(key) ?? 0) + 1));
	}
	if (fieldIds.length === 0) return countsByTime;
	const emptyKey = createContentKey(fieldIds, {});
	for (const counts of countsByTime.values()) counts.delete(emptyKey);
	return countsByTime;
}

function decrementCount(counts: CountByContent, key: string): boolean {
	const count = counts.get(key) ?? 0;
	if (count > 1) counts.set(key, count - 1);
	else counts.delete(key);
	return count > 0;
}

/**
 * Returns the status of each row. Rows and entries are compared by time, note and the fields that
 * `rows` fill. Each entry cancels one equal row, so identical rows within a file are all kept. An
 * undated row is compared only with earlier undated rows, since a logged entry can equal it by chance.
 */
export function compareRows(
	rows: readonly ConvertedRow[],
	entries: readonly Entry[],
	offsetRanges: readonly UtcOffsetRange[],
): RowStatus[] {
	if (entries.length === 0) return rows.map(() => 'new');
	const fieldIds = [...new Set(rows.flatMap(({ values }) => Object.keys(values)))];
	const candidates = rows.map((row) => {
		const timeKeys: TimeKey[] = row.isUndated
			? ['undated']
			: listPossibleTimes(row, offsetRanges);
		return { row, timeKeys, isDuplicate: false };
	});
	const countsByTime = countEntries(
		entries,
		new Set(candidates.flatMap(({ timeKeys }) => timeKeys)),
		fieldIds,
	);

	// Every row tries its oldest time first, so that none takes the entry of its neighbour in time.
	const passCount = max(candidates, ({ timeKeys }) => timeKeys.length) ?? 0;
	for (let passIndex = 0; passIndex < passCount; passIndex += 1) {
		for (const candidate of candidates.filter(({ isDuplicate }) => !isDuplicate)) {
			const { row, timeKeys } = candidate;
			const counts = countsByTime.get(timeKeys[passIndex] ?? NaN);
			if (counts)
				candidate.isDuplicate = decrementCount(
					counts,
					createContentKey(fieldIds, row.values, row.note),
				);
		}
	}
	return candidates.map(({ row, timeKeys, isDuplicate }) => {
		if (isDuplicate) return 'duplicate';
		return !row.isUndated && timeKeys.some((timeKey) => countsByTime.get(timeKey)?.size)
			? 'conflict'
			: 'new';
	});
}
