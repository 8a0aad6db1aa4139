import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { setDate } from 'date-fns/setDate';
import { setHours } from 'date-fns/setHours';

import type { Formatter } from '@/domain/format/formatter';
import { countDays, type TimeInterval } from '@/domain/series/period';

interface TimeTick {
	readonly timestamp: number;
	readonly label: string;
}

interface TickScale {
	readonly maxDayCount: number;
	readonly listDates: (interval: TimeInterval) => Date[];
	readonly formatLabel: (formatter: Formatter, timestamp: number) => string;
}

/** The width that a label and its gap take, as a multiple of the width of the label. */
const LABEL_SPACING_FACTOR = 1.5;

function listDayMidpoints(interval: TimeInterval): Date[] {
	return eachDayOfInterval(interval).map((day) => setHours(day, 12));
}

function listMonthMidpoints(interval: TimeInterval): Date[] {
	return eachMonthOfInterval(interval).map((month) => setDate(month, 16));
}

const YEAR_SCALE: TickScale = {
	maxDayCount: Infinity,
	listDates: eachYearOfInterval,
	formatLabel: (formatter, timestamp) => formatter.formatDate(timestamp, 'shortMonthYear'),
};

const TICK_SCALES: readonly TickScale[] = [
	{
		maxDayCount: 1,
		listDates: (interval) =>
			eachHourOfInterval(interval).filter((hour) => [6, 12, 18].includes(hour.getHours())),
		formatLabel: (formatter, timestamp) => formatter.formatTime(timestamp),
	},
	{
		maxDayCount: 7,
		listDates: listDayMidpoints,
		formatLabel: (formatter, timestamp) => formatter.formatDate(timestamp, 'shortWeekday'),
	},
	{
		maxDayCount: 120,
		listDates: listDayMidpoints,
		formatLabel: (formatter, timestamp) => formatter.formatDate(timestamp, 'dayMonth'),
	},
	{
		maxDayCount: 400,
		listDates: listMonthMidpoints,
		formatLabel: (formatter, timestamp) => formatter.formatDate(timestamp, 'shortMonth'),
	},
	{ ...YEAR_SCALE, maxDayCount: 1100, listDates: listMonthMidpoints },
];

/** Returns evenly spaced ticks whose labels, with a gap after each, fit in `characterCount`. */
export function createTimeTicks(
	formatter: Formatter,
	interval: TimeInterval,
	characterCount: number,
): TimeTick[] {
	const dayCount = countDays(interval);
	const scale = TICK_SCALES.find(({ maxDayCount }) => dayCount <= maxDayCount) ?? YEAR_SCALE;
	const ticks = scale
		.listDates(interval)
		.map((date) => date.getTime())
		.filter((timestamp) => timestamp >= interval.start && timestamp <= interval.end)
		.map((timestamp) => ({ timestamp, label: scale.formatLabel(formatter, timestamp) }));

	const tickLength =
		Math.max(1, ...ticks.map(({ label }) => label.length)) * LABEL_SPACING_FACTOR;
	const stride = Math.ceil(ticks.length / Math.max(1, Math.floor(characterCount / tickLength)));
	return ticks.filter((_tick, index) => index % stride === Math.floor(stride / 2));
}
