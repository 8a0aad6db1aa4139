import { bisector, max, range } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Entry } from '@/domain/entry';

// Every `entries` parameter in this file is sorted newest first, so a day is found by bisection.

export const DAYS_PER_WEEK = 7;

const MAX_HEAT_LEVEL = 3;

/** The heat map's scale comes from this many days, ending with the newest entry. */
const SCALE_DAY_COUNT = 120;

export interface CalendarDay {
	readonly dayStart: number;
	readonly entryCount: number;
}

const timeBisector = bisector((entry: Entry, timestamp: number) => timestamp - entry.measuredAt);

/** Returns the indexes of the entries on the local day of `timestamp`. `endIndex` is exclusive. */
function getDayIndexes(
	entries: readonly Entry[],
	timestamp: number,
): { startIndex: number; endIndex: number } {
	return {
		startIndex: timeBisector.left(entries, endOfDay(timestamp).getTime()),
		endIndex: timeBisector.right(entries, startOfDay(timestamp).getTime()),
	};
}

export function listCalendarDays(
	entries: readonly Entry[],
	firstDay: number,
	dayCount: number,
): CalendarDay[] {
	return range(dayCount).map((dayOffset) => {
		const dayStart = startOfDay(addDays(firstDay, dayOffset)).getTime();
		const { startIndex, endIndex } = getDayIndexes(entries, dayStart);
		return { dayStart, entryCount: endIndex - startIndex };
	});
}

/** Returns a function from a day's entry count to a level: 0 for no entries, otherwise 1 to 3. */
export function createHeatScale(entries: readonly Entry[]): (entryCount: number) => number {
	const firstDay = addDays(entries[0]?.measuredAt ?? 0, 1 - SCALE_DAY_COUNT).getTime();
	const days = listCalendarDays(entries, firstDay, SCALE_DAY_COUNT);
	const maxCount = Math.max(max(days, (day) => day.entryCount) ?? 0, MAX_HEAT_LEVEL);
	return (entryCount) => Math.ceil((Math.min(entryCount, maxCount) * MAX_HEAT_LEVEL) / maxCount);
}

interface TimelineWindow {
	/** Any time on the first day to list. Absent to start with the first entry. */
	readonly firstDay?: number;
	readonly entryLimit: number;
	readonly isAscending: boolean;
}

/** Returns up to `entryLimit` entries, from `firstDay` backwards or, if `isAscending`, forwards. */
export function getTimelineEntries(
	entries: readonly Entry[],
	{ firstDay, entryLimit, isAscending }: TimelineWindow,
): Entry[] {
	const { startIndex, endIndex } =
		firstDay === undefined
			? { startIndex: 0, endIndex: entries.length }
			: getDayIndexes(entries, firstDay);
	return isAscending
		? entries.slice(Math.max(endIndex - entryLimit, 0), endIndex).reverse()
		: entries.slice(startIndex, startIndex + entryLimit);
}
