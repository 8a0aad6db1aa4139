import { bisector } from 'd3-array';

import { type Column, getColumnValue } from '@/domain/columns';
import type { Entry } from '@/domain/entry';

export interface DataPoint {
	readonly timestamp: number;
	readonly value: number;
	/** Absent on a derived point, such as an average. */
	readonly entryId?: string;
}

/** Finds a timestamp in points that are oldest first. */
export const timestampBisector = bisector((point: DataPoint) => point.timestamp);

/**
 * Returns a point for each entry with a numeric value in `column`, oldest first. `entries` is newest
 * first, as an `EntryList` returns it.
 */
export function extractDataPoints(entries: readonly Entry[], column: Column): DataPoint[] {
	const points: DataPoint[] = [];
	for (const entry of entries) {
		const value = getColumnValue(column, entry.values);
		if (typeof value === 'number') {
			points.push({ timestamp: entry.measuredAt, value, entryId: entry.id });
		}
	}
	return points.reverse();
}
