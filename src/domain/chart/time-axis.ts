import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { setDate } from 'date-fns/setDate';
import { setHours } from 'date-fns/setHours';

import type { Formatter } from '@/domain/format/formatter';
import { type BarUnit, countDays, listPeriods, type TimeInterval } from '@/domain/series/period';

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

/** A longer axis is labelled with months. */
const MAX_DATED_DAY_COUNT = 120;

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
		maxDayCount: MAX_DATED_DAY_COUNT,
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

function listScaleTicks(formatter: Formatter, interval: TimeInterval): TimeTick[] {
	const dayCount = countDays(interval);
	const scale = TICK_SCALES.find(({ maxDayCount }) => dayCount <= maxDayCount) ?? YEAR_SCALE;
	return scale
		.listDates(interval)
		.map((date) => date.getTime())
		.map((timestamp) => ({ timestamp, label: scale.formatLabel(formatter, timestamp) }));
}

/** Puts each week's first day under the middle of its bar. */
function listWeekTicks(formatter: Formatter, interval: TimeInterval): TimeTick[] {
	return listPeriods(interval, 'week', formatter.firstWeekday).map(({ start, end }) => ({
		timestamp: (start + end) / 2,
		label: formatter.formatDate(start, 'dayMonth'),
	}));
}

/** Returns evenly spaced ticks whose labels, with a gap after each, fit in `characterCount`. */
export function createTimeTicks(
	formatter: Formatter,
	interval: TimeInterval,
	characterCount: number,
	barUnit?: BarUnit,
): TimeTick[] {
	const hasWeekTicks = barUnit === 'week' && countDays(interval) <= MAX_DATED_DAY_COUNT;
	const listTicks = hasWeekTicks ? listWeekTicks : listScaleTicks;
	const ticks = listTicks(formatter, interval).filter(
		({ timestamp }) => timestamp >= interval.start && timestamp <= interval.end,
	);

	const tickLength =
		Math.max(1, ...ticks.map(({ label }) => label.length)) * LABEL_SPACING_FACTOR;
	const stride = Math.ceil(ticks.length / Math.max(1, Math.floor(characterCount / tickLength)));
	return ticks.filter((_tick, index) => index % stride === Math.floor(stride / 2));
}
