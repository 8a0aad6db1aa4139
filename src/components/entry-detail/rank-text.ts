import { msg, plural } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import { getDayStart } from '@/domain/series/period';
import type { EntryRank } from '@/domain/series/rank-entry';

/** Removes the floating-point error of a subtraction, as in 70.3 − 70.2. */
const DIFFERENCE_DECIMAL_COUNT = 8;

/** Returns undefined without an earlier value. It never calls a value good or bad. */
export function describeRank(formatter: Formatter, rank: EntryRank): string | undefined {
	const { translate } = formatter;
	const { earlierCount, lowerCount, higherCount } = rank;
	if (earlierCount === 0) return undefined;
	if (lowerCount === earlierCount)
		return translate(rank.hasLaterHigherValue ? msg`Highest until then` : msg`Highest so far`);
	if (higherCount === earlierCount)
		return translate(rank.hasLaterLowerValue ? msg`Lowest until then` : msg`Lowest so far`);
	if (lowerCount + higherCount === 0) return translate(msg`The same as every earlier entry`);

	const comparedCount = formatter.formatNumber(Math.max(lowerCount, higherCount));
	const count = formatter.formatNumber(earlierCount);
	return translate(
		lowerCount >= higherCount
			? msg`${plural(earlierCount, {
					one: `Higher than ${comparedCount} of ${count} earlier entry`,
					other: `Higher than ${comparedCount} of ${count} earlier entries`,
				})}`
			: msg`${plural(earlierCount, {
					one: `Lower than ${comparedCount} of ${count} earlier entry`,
					other: `Lower than ${comparedCount} of ${count} earlier entries`,
				})}`,
	);
}

/** Returns, for example, "2.5 kg more than on 7 Jan". */
export function describeChange(
	formatter: Formatter,
	{ column, value, previousPoint }: EntryRank,
	currentTime: number,
): string | undefined {
	if (!previousPoint) return undefined;
	const difference = Number((value - previousPoint.value).toFixed(DIFFERENCE_DECIMAL_COUNT));
	const amount = formatValueText(formatter, column, Math.abs(difference));
	if (getDayStart(previousPoint.timestamp) === getDayStart(currentTime)) {
		const time = formatter.formatTime(previousPoint.timestamp);
		if (difference === 0) return formatter.translate(msg`The same as at ${time}`);
		return formatter.translate(
			difference > 0
				? msg`${amount} more than at ${time}`
				: msg`${amount} less than at ${time}`,
		);
	}
	const date = formatter.formatShortDate(previousPoint.timestamp, currentTime);
	if (difference === 0) return formatter.translate(msg`The same as on ${date}`);
	return formatter.translate(
		difference > 0 ? msg`${amount} more than on ${date}` : msg`${amount} less than on ${date}`,
	);
}
