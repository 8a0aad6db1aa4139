import { msg, plural } from '@lingui/core/macro';

import type { Comparison, Contrast, Conclusion } from '@/domain/compare/comparison';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatChange } from '@/domain/series/summary-format';

import {
	describeCondition,
	describeRole,
	formatGroupMean,
	isPairedByEntry,
} from './comparison-text';

interface Finding {
	readonly headline: string;
	readonly detail?: string;
}

/** For an outcome that is an event: how often it occurred in each group. */
function describeEventLink(
	formatter: Formatter,
	comparison: Comparison,
	contrast: Contrast,
): string {
	const { matching, other } = contrast;
	const { pairCount } = matching;
	const condition = describeCondition(formatter, comparison, contrast.condition);
	const outcomeName = describeRole(formatter, comparison, 'outcome');
	const percentage = formatGroupMean(formatter, comparison, matching).text;
	const otherPercentage = formatGroupMean(formatter, comparison, other).text;
	const otherCount = formatter.formatNumber(other.pairCount);
	const count = formatter.formatNumber(pairCount);
	return formatter.translate(
		isPairedByEntry(comparison)
			? msg`${plural(pairCount, {
					one: `Of the ${count} entry with ${condition}, ${percentage} had ${outcomeName}, against ${otherPercentage} of the other ${otherCount}.`,
					other: `Of the ${count} entries with ${condition}, ${percentage} had ${outcomeName}, against ${otherPercentage} of the other ${otherCount}.`,
				})}`
			: msg`${plural(pairCount, {
					one: `Of the ${count} day with ${condition}, ${percentage} had ${outcomeName}, against ${otherPercentage} of the other ${otherCount}.`,
					other: `Of the ${count} days with ${condition}, ${percentage} had ${outcomeName}, against ${otherPercentage} of the other ${otherCount}.`,
				})}`,
	);
}

function describeLink(
	formatter: Formatter,
	comparison: Comparison,
	contrast: Contrast,
	difference: number,
): string {
	const { kind, column } = comparison.outcome;
	if (kind === 'event') return describeEventLink(formatter, comparison, contrast);

	const { matching, other } = contrast;
	const { pairCount } = matching;
	const condition = describeCondition(formatter, comparison, contrast.condition);
	const outcomeName = describeRole(formatter, comparison, 'outcome');
	const amount = joinValueAndUnit(
		formatChange(formatter, column, difference, other.summary?.mean ?? 0),
	);
	const count = formatter.formatNumber(pairCount);
	const otherCount = formatter.formatNumber(other.pairCount);
	if (isPairedByEntry(comparison)) {
		return formatter.translate(
			difference > 0
				? msg`${plural(pairCount, {
						one: `In the ${count} entry with ${condition}, ${outcomeName} was ${amount} higher on average than in the other ${otherCount}.`,
						other: `In the ${count} entries with ${condition}, ${outcomeName} was ${amount} higher on average than in the other ${otherCount}.`,
					})}`
				: msg`${plural(pairCount, {
						one: `In the ${count} entry with ${condition}, ${outcomeName} was ${amount} lower on average than in the other ${otherCount}.`,
						other: `In the ${count} entries with ${condition}, ${outcomeName} was ${amount} lower on average than in the other ${otherCount}.`,
					})}`,
		);
	}
	return formatter.translate(
		difference > 0
			? msg`${plural(pairCount, {
					one: `On the ${count} day with ${condition}, ${outcomeName} was ${amount} higher on average than on the other ${otherCount}.`,
					other: `On the ${count} days with ${condition}, ${outcomeName} was ${amount} higher on average than on the other ${otherCount}.`,
				})}`
			: msg`${plural(pairCount, {
					one: `On the ${count} day with ${condition}, ${outcomeName} was ${amount} lower on average than on the other ${otherCount}.`,
					other: `On the ${count} days with ${condition}, ${outcomeName} was ${amount} lower on average than on the other ${otherCount}.`,
				})}`,
	);
}

function describeMissingPairs(
	formatter: Formatter,
	comparison: Comparison,
	{ missingCount, groupName }: Extract<Conclusion, { kind: 'too-few' }>,
): string {
	const { translate } = formatter;
	const { mainContrast } = comparison;
	const isByEntry = isPairedByEntry(comparison);
	const count = formatter.formatNumber(missingCount);
	if (!mainContrast || groupName === 'any') {
		return translate(
			isByEntry
				? msg`${plural(missingCount, {
						one: `This needs ${count} more entry with a value for both.`,
						other: `This needs ${count} more entries with a value for both.`,
					})}`
				: msg`${plural(missingCount, {
						one: `This needs ${count} more day with a value for both.`,
						other: `This needs ${count} more days with a value for both.`,
					})}`,
		);
	}
	const condition = describeCondition(formatter, comparison, mainContrast.condition);
	if (groupName === 'matching') {
		return translate(
			isByEntry
				? msg`${plural(missingCount, {
						one: `This needs ${count} more entry with ${condition}.`,
						other: `This needs ${count} more entries with ${condition}.`,
					})}`
				: msg`${plural(missingCount, {
						one: `This needs ${count} more day with ${condition}.`,
						other: `This needs ${count} more days with ${condition}.`,
					})}`,
		);
	}
	return translate(
		isByEntry
			? msg`${plural(missingCount, {
					one: `This needs ${count} more entry without ${condition}.`,
					other: `This needs ${count} more entries without ${condition}.`,
				})}`
			: msg`${plural(missingCount, {
					one: `This needs ${count} more day without ${condition}.`,
					other: `This needs ${count} more days without ${condition}.`,
				})}`,
	);
}

function describeMissingLink(formatter: Formatter, comparison: Comparison): string {
	const { translate } = formatter;
	const { conclusion, pairCount } = comparison;
	const isByEntry = isPairedByEntry(comparison);
	const count = formatter.formatNumber(pairCount);
	if (conclusion.kind === 'constant-factor') {
		const factorName = describeRole(formatter, comparison, 'factor');
		return translate(
			isByEntry
				? msg`${plural(pairCount, {
						one: `${factorName} was the same across all ${count} entry.`,
						other: `${factorName} was the same across all ${count} entries.`,
					})}`
				: msg`${plural(pairCount, {
						one: `${factorName} was the same across all ${count} day.`,
						other: `${factorName} was the same across all ${count} days.`,
					})}`,
		);
	}
	if (conclusion.kind === 'shared-trend') {
		return translate(
			isByEntry
				? msg`${plural(pairCount, {
						one: `Both changed gradually across this ${count} entry, so they may line up by chance.`,
						other: `Both changed gradually across these ${count} entries, so they may line up by chance.`,
					})}`
				: msg`${plural(pairCount, {
						one: `Both changed gradually across this ${count} day, so they may line up by chance.`,
						other: `Both changed gradually across these ${count} days, so they may line up by chance.`,
					})}`,
		);
	}
	return translate(
		isByEntry
			? msg`${plural(pairCount, {
					one: `Across this ${count} entry, any difference could be chance.`,
					other: `Across these ${count} entries, any difference could be chance.`,
				})}`
			: msg`${plural(pairCount, {
					one: `Across this ${count} day, any difference could be chance.`,
					other: `Across these ${count} days, any difference could be chance.`,
				})}`,
	);
}

export function describeFinding(formatter: Formatter, comparison: Comparison): Finding {
	const { conclusion, mainContrast } = comparison;
	if (conclusion.kind === 'link' && mainContrast) {
		return {
			headline: describeLink(formatter, comparison, mainContrast, conclusion.difference),
		};
	}
	if (conclusion.kind === 'too-few') {
		return {
			headline: formatter.translate(msg`Too early to tell`),
			detail: describeMissingPairs(formatter, comparison, conclusion),
		};
	}
	return {
		headline: formatter.translate(msg`No clear link`),
		detail: describeMissingLink(formatter, comparison),
	};
}
