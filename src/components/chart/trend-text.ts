import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { countDays } from '@/domain/series/period';
import { formatMagnitude, formatTrendChange } from '@/domain/series/summary-format';
import type { Trend } from '@/domain/series/trend';

const TREND_ARROWS: Record<Trend['direction'], string> = { up: '↑', down: '↓', flat: '→' };

/** A longer time is easier to read in months. */
const MAX_SHOWN_DAY_COUNT = 100;
const MEAN_MONTH_DAY_COUNT = 30.44;

/** Returns, for example, "Down 10 kg". */
export function describeChange(formatter: Formatter, column: Column, trend: Trend): string {
	if (trend.change === 0) return 'No change';
	const amount = joinValueAndUnit(formatTrendChange(formatter, column, trend));
	return trend.change > 0 ? `Up ${amount}` : `Down ${amount}`;
}

/** Returns, for example, "Down 10 kg in 28 days". */
export function describeTrend(formatter: Formatter, column: Column, trend: Trend): string {
	const [{ timestamp: start }, { timestamp: end }] = trend.fittedLine;
	const dayCount = countDays({ start, end });
	const duration =
		dayCount > MAX_SHOWN_DAY_COUNT
			? formatter.formatCount(Math.round(dayCount / MEAN_MONTH_DAY_COUNT), 'month', 'months')
			: formatter.formatCount(dayCount, 'day', 'days');
	if (trend.change === 0) return `No change in ${duration}`;
	const amount = joinValueAndUnit(formatTrendChange(formatter, column, trend));
	return trend.change > 0 ? `Up ${amount} in ${duration}` : `Down ${amount} in ${duration}`;
}

/** Returns the arrow beside the slope that it describes, such as "→ −0.36 kg a day". */
export function describeSlope(formatter: Formatter, column: Column, trend: Trend): string {
	const { direction, slopePerDay } = trend;
	const amount = joinValueAndUnit(formatMagnitude(formatter, column, slopePerDay));
	const sign = slopePerDay < 0 ? '−' : '+';
	return `${TREND_ARROWS[direction]} ${slopePerDay === 0 ? '' : sign}${amount} a day`;
}
