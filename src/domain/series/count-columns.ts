import type { Column } from '@/domain/columns';

import { ENTRY_COUNT_COLUMN, getSeriesKind } from './series';

export function isEntryCount({ id }: Column): boolean {
	return id === ENTRY_COUNT_COLUMN.id;
}

/** Whether the series of `column` counts the `true` values of a field. */
export function isBooleanCount(column: Column): boolean {
	return getSeriesKind(column) === 'count' && !isEntryCount(column);
}
