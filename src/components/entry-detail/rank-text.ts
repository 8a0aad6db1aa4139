import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import { getDayStart } from '@/domain/series/period';
import type { EntryRank } from '@/domain/series/rank-entry';

/** Removes the floating-point error of a subtraction, as in 70.3 − 70.2. */
const DIFFERENCE_DECIMAL_COUNT = 8;

/** Returns undefined without an earlier value. It never calls a value good or bad. */
export function describeRank(formatter: Formatter, rank: EntryRank): string | undefined {
	const { earlierCount, lowerCount, higherCount } = rank;
	if (earlierCount === 0) return undefined;
	if (lowerCount === earlierCount)
		return rank.hasLaterHigherValue ? 'Highest until then' : 'Highest so far';
	if (higherCount === earlierCount)
		return rank.hasLaterLowerValue ? 'Lowest until then' : 'Lowest so far';
	if (lowerCount + higherCount === 0) return 'The same as every earlier entry';

	const totalText = formatter.formatNumber(earlierCount);
	return lowerCount >= higherCount
		? `Higher than ${formatter.formatNumber(lowerCount)} of ${totalText} earlier entries`
		: `Lower than ${formatter.formatNumber(higherCount)} of ${totalText} earlier entries`;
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
		if (difference === 0) return `The same as at ${time}`;
		return difference > 0 ? `${amount} more than at ${time}` : `${amount} less than at ${time}`;
	}
	const date = formatter.formatShortDate(previousPoint.timestamp, currentTime);
	if (difference === 0) return `The same as on ${date}`;
	return difference > 0 ? `${amount} more than on ${date}` : `${amount} less than on ${date}`;
}
