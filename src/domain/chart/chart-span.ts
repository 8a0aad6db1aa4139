import { type CustomDateRange, getDateInterval } from '@/domain/query/date-range';
import {
	addPeriods,
	type BarUnit,
	countDays,
	createDayInterval,
	getDayStart,
	getPeriodInterval,
	type PeriodUnit,
	type TimeInterval,
	type Weekday,
} from '@/domain/series/period';

/** The spans that end today. */
const ROLLING_SPANS = {
	'7-days': { unit: 'day', count: 7 },
	'14-days': { unit: 'day', count: 14 },
	'30-days': { unit: 'day', count: 30 },
	'3-months': { unit: 'month', count: 3 },
	'12-months': { unit: 'month', count: 12 },
} as const;

const MIN_BAR_COUNT = 5;
const MAX_BAR_COUNT = 95;
const MEAN_DAY_COUNTS: Record<BarUnit, number> = { day: 1, week: 7, month: 30.44 };

/** "week", "month" and "year" are calendar periods. */
export type SpanPreset = keyof typeof ROLLING_SPANS | 'week' | 'month' | 'year' | 'all';
export type ChartSpan = { readonly kind: SpanPreset } | CustomDateRange;

export interface SpanContext {
	readonly currentTime: number;
	readonly firstWeekday: Weekday;
	/** From the topic's oldest entry to its newest. */
	readonly entryInterval: TimeInterval;
}

interface SpanPosition {
	/** The number of spans after the current one, so negative for an earlier one. */
	readonly offset?: number;
	/** Fits a rolling span and "all" to whole bars, so that the first is a complete total. */
	readonly barUnit?: BarUnit;
}

/** Returns the whole local days of a span. Consecutive offsets neither overlap nor leave a gap. */
export function getSpanInterval(
	span: ChartSpan,
	{ currentTime, firstWeekday, entryInterval }: SpanContext,
	{ offset = 0, barUnit = 'day' }: SpanPosition = {},
): TimeInterval {
	function joinPeriods(firstTime: number, lastTime: number, unit: PeriodUnit): TimeInterval {
		return {
			start: getPeriodInterval(firstTime, unit, firstWeekday).start,
			end: getPeriodInterval(lastTime, unit, firstWeekday).end,
		};
	}

	function getRecentPeriods(unit: PeriodUnit, count: number): TimeInterval {
		const lastTime = addPeriods(currentTime, unit, offset * count);
		return joinPeriods(addPeriods(lastTime, unit, 1 - count), lastTime, unit);
	}

	switch (span.kind) {
		case 'all':
			return joinPeriods(entryInterval.start, entryInterval.end, barUnit);
		case 'week':
		case 'month':
		case 'year':
			return getRecentPeriods(span.kind, 1);
		case 'custom': {
			const { start, end } = getDateInterval(span, currentTime);
			const dayOffset = offset * countDays({ start, end });
			return createDayInterval(getDayStart(start, dayOffset), getDayStart(end, dayOffset));
		}
		default: {
			const { unit, count } = ROLLING_SPANS[span.kind];
			if (unit === 'day' || barUnit !== 'day') {
				const barCount = (count * MEAN_DAY_COUNTS[unit]) / MEAN_DAY_COUNTS[barUnit];
				return getRecentPeriods(barUnit, Math.max(Math.round(barCount), 1));
			}
			const getBoundary = (spanOffset: number): number =>
				getDayStart(addPeriods(currentTime, unit, spanOffset * count), 1);
			return { start: getBoundary(offset - 1), end: getBoundary(offset) - 1 };
		}
	}
}

export function hasLegibleBarCount(interval: TimeInterval, barUnit: BarUnit): boolean {
	const barCount = countDays(interval) / MEAN_DAY_COUNTS[barUnit];
	return barCount >= MIN_BAR_COUNT && barCount <= MAX_BAR_COUNT;
}

/** Returns `span`, or a longer one if it would hold too few bars of `barUnit`. */
export function widenSpan(span: ChartSpan, barUnit: BarUnit, context: SpanContext): ChartSpan {
	const dayCount = countDays(getSpanInterval(span, context));
	const isChosenExactly = span.kind === 'custom' || span.kind === 'all';
	if (isChosenExactly || dayCount >= MIN_BAR_COUNT * MEAN_DAY_COUNTS[barUnit]) return span;
	return { kind: barUnit === 'month' ? '12-months' : '3-months' };
}
