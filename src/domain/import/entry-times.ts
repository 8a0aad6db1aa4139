import type { Entry } from '@/domain/entry';

import type { ConvertedRow } from './converted-row';
import { MAX_ROW_COUNT } from './limits';

type EntryTimes = Pick<Entry, 'measuredAt' | 'createdAt'>;

/**
 * `createdAt` orders entries with equal `measuredAt`, so it precedes `importTime` by 1 ms for each
 * remaining row, `row` included.
 */
export function getEntryTimes(
	row: ConvertedRow,
	remainingRowCount: number,
	importTime: number,
): EntryTimes {
	return {
		measuredAt: row.isUndated ? importTime : row.measuredAt,
		createdAt: importTime - remainingRowCount,
	};
}

/** Recognises the times that `getEntryTimes` gives an undated row: created just before measured. */
export function isFromUndatedRow({ measuredAt, createdAt }: EntryTimes): boolean {
	return createdAt < measuredAt && createdAt >= measuredAt - MAX_ROW_COUNT;
}
