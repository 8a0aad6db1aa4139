import { subDays } from 'date-fns/subDays';

import { type DataPoint, extractDataPoints } from '@/domain/chart/data-points';
import { createDayInterval, type TimeInterval } from '@/domain/chart/time-axis';
import type { Column } from '@/domain/columns';
import type { Entry } from '@/domain/entry';

interface EntryReader {
	/** Returns the entries measured at or after `timestamp`, newest first. */
	getSince(timestamp: number): readonly Entry[];
}

/** Returns `windowDays` whole local days, the last of which is today. */
export function getWindowInterval(windowDays: number, currentTime: number): TimeInterval {
	return createDayInterval(subDays(currentTime, windowDays - 1).getTime(), currentTime);
}

/** Returns the values of `column` in `interval`, oldest first, without visiting older entries. */
export function getWindowPoints(
	entryList: EntryReader,
	column: Column,
	{ start, end }: TimeInterval,
): DataPoint[] {
	const entries = entryList.getSince(start).filter(({ measuredAt }) => measuredAt <= end);
	return extractDataPoints(entries, column);
}
