import { ascending, bisector, quantileSorted, range, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Entry } from '@/domain/entry';
import type { LocaleSettings } from '@/domain/locale-settings';
import { createDayInterval, getDayStart } from '@/domain/series/period';

// Every `entries` parameter in this file is sorted newest first, so a day is found by bisection.

export const DAYS_PER_WEEK = 7;

/** The most weeks that a month can overlap. */
const GRID_WEEK_COUNT = 6;

/** Keeps a day with few entries distinct from one with none. */
const MIN_INTENSITY = 0.2;

/** The heat map's scale comes from this many days, ending with the newest entry. */
const SCALE_DAY_COUNT = 120;

export interface CalendarDay {
	readonly dayStart: number;
	readonly entryCount: number;
}

interface CalendarMonth {
	/** Always six rows of seven. A day of another month is undefined. */
	readonly weeks: readonly (readonly (CalendarDay | undefined)[])[];
	readonly entryCount: number;
}

const timeBisector = bisector((entry: Entry, timestamp: number) => timestamp - entry.measuredAt);

/** Returns the indexes of the entries on the local day of `timestamp`. `endIndex` is exclusive. */
function getDayIndexes(
	entries: readonly Entry[],
	timestamp: number,
): { startIndex: number; endIndex: number } {
	const { start, end } = createDayInterval(timestamp);
	return {
		startIndex: timeBisector.left(entries, end),
		endIndex: timeBisector.right(entries, start),
	};
}

function listCalendarDays(
	entries: readonly Entry[],
	firstDay: number,
	dayCount: number,
): CalendarDay[] {
	return range(dayCount).map((dayOffset) => {
		const dayStart = getDayStart(firstDay, dayOffset);
		const { startIndex, endIndex } = getDayIndexes(entries, dayStart);
		return { dayStart, entryCount: endIndex - startIndex };
	});
}

export function createCalendarMonth(
	entries: readonly Entry[],
	monthStart: number,
	weekStartsOn: LocaleSettings['firstWeekday'],
): CalendarMonth {
	const gridStart = startOfWeek(monthStart, { weekStartsOn }).getTime();
	const days = listCalendarDays(entries, gridStart, GRID_WEEK_COUNT * DAYS_PER_WEEK).map((day) =>
		isSameMonth(day.dayStart, monthStart) ? day : undefined,
	);
	return {
		weeks: range(0, days.length, DAYS_PER_WEEK).map((startIndex) =>
			days.slice(startIndex, startIndex + DAYS_PER_WEEK),
		),
		entryCount: sum(days, (day) => day?.entryCount),
	};
}

/**
 * Returns a function from a day's entry count to an intensity of at most 1. The median of the days
 * with entries is the middle of the scale, so that dense and sparse journals are equally legible.
 */
export function createHeatScale(entries: readonly Entry[]): (entryCount: number) => number {
	const firstDay = getDayStart(entries[0]?.measuredAt ?? 0, 1 - SCALE_DAY_COUNT);
	const entryCounts = listCalendarDays(entries, firstDay, SCALE_DAY_COUNT)
		.map(({ entryCount }) => entryCount)
		.filter((entryCount) => entryCount > 0)
		.sort(ascending);
	const medianCount = quantileSorted(entryCounts, 0.5) ?? 1;
	return scaleLinear([0, 2 * medianCount], [MIN_INTENSITY, 1]).clamp(true);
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
