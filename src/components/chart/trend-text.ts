import { msg, plural } from '@lingui/core/macro';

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
	if (trend.change === 0) return formatter.translate(msg`No change`);
	const amount = joinValueAndUnit(formatTrendChange(formatter, column, trend));
	return formatter.translate(trend.change > 0 ? msg`Up ${amount}` : msg`Down ${amount}`);
}

/** Returns, for example, "Down 10 kg in 28 days". */
export function describeTrend(formatter: Formatter, column: Column, trend: Trend): string {
	const { translate } = formatter;
	const [{ timestamp: start }, { timestamp: end }] = trend.fittedLine;
	const dayCount = countDays({ start, end });
	const amount = joinValueAndUnit(formatTrendChange(formatter, column, trend));
	if (dayCount > MAX_SHOWN_DAY_COUNT) {
		const monthCount = Math.round(dayCount / MEAN_MONTH_DAY_COUNT);
		const count = formatter.formatNumber(monthCount);
		if (trend.change === 0) {
			return translate(
				msg`${plural(monthCount, {
					one: `No change in ${count} month`,
					other: `No change in ${count} months`,
				})}`,
			);
		}
		return translate(
			trend.change > 0
				? msg`${plural(monthCount, {
						one: `Up ${amount} in ${count} month`,
						other: `Up ${amount} in ${count} months`,
					})}`
				: msg`${plural(monthCount, {
						one: `Down ${amount} in ${count} month`,
						other: `Down ${amount} in ${count} months`,
					})}`,
		);
	}

	const count = formatter.formatNumber(dayCount);
	if (trend.change === 0) {
		return translate(
			msg`${plural(dayCount, {
				one: `No change in ${count} day`,
				other: `No change in ${count} days`,
			})}`,
		);
	}
	return translate(
		trend.change > 0
			? msg`${plural(dayCount, {
					one: `Up ${amount} in ${count} day`,
					other: `Up ${amount} in ${count} days`,
				})}`
			: msg`${plural(dayCount, {
					one: `Down ${amount} in ${count} day`,
					other: `Down ${amount} in ${count} days`,
				})}`,
	);
}

/** Returns the arrow beside the slope that it describes, such as "→ −0.36 kg a day". */
export function describeSlope(formatter: Formatter, column: Column, trend: Trend): string {
	const { direction, slopePerDay } = trend;
	const amount = joinValueAndUnit(formatMagnitude(formatter, column, slopePerDay));
	const sign = slopePerDay < 0 ? '−' : '+';
	const signedAmount = slopePerDay === 0 ? amount : sign + amount;
	const slopeText = formatter.translate(msg`${signedAmount} a day`);
	return `${TREND_ARROWS[direction]} ${slopeText}`;
}
