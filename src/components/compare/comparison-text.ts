import { msg, plural } from '@lingui/core/macro';

import { describeEntryCount } from '@/components/ui/common-text';
import type { Comparison, Condition, Contrast, PairGroup } from '@/domain/compare/comparison';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatDerivedValue,
	type FormattedValue,
	joinValueAndUnit,
} from '@/domain/format/value-format';
import { formatEstimate, formatStat } from '@/domain/series/summary-format';

import { describeDayBefore, describeVariable } from './variable-text';

export function isPairedByEntry({ request }: Comparison): boolean {
	return request.pairing === 'same-entry';
}

export function describeRole(
	formatter: Formatter,
	comparison: Comparison,
	role: 'factor' | 'outcome',
): string {
	const variable = comparison[role];
	const name = describeVariable(variable, comparison[role === 'factor' ? 'outcome' : 'factor']);
	return variable.isEarlier ? describeDayBefore(formatter, name) : name;
}

export function describeAxis(
	formatter: Formatter,
	comparison: Comparison,
	role: 'factor' | 'outcome',
): string {
	return [describeRole(formatter, comparison, role), comparison[role].column.unit]
		.filter(Boolean)
		.join(' · ');
}

/** Returns, for example, "Migraine", "Grind above 12" or "Kenya". */
export function describeCondition(
	formatter: Formatter,
	{ factor, outcome }: Comparison,
	condition: Condition,
): string {
	const name = condition.kind === 'choice' ? condition.text : describeVariable(factor, outcome);
	if (condition.kind !== 'number') {
		return factor.isEarlier ? describeDayBefore(formatter, name) : name;
	}
	const limit = joinValueAndUnit(
		formatDerivedValue(formatter, factor.column, condition.threshold),
	);
	return formatter.translate(
		factor.isEarlier
			? msg({
					message: `${name} above ${limit} the day before`,
					comment: 'A comparison’s condition, which follows “with” or “without”',
				})
			: msg({ message: `${name} above ${limit}`, comment: 'A comparison’s condition' }),
	);
}

export function describePairCount(
	formatter: Formatter,
	comparison: Comparison,
	pairCount: number,
): string {
	if (isPairedByEntry(comparison)) return describeEntryCount(formatter, pairCount);
	const count = formatter.formatNumber(pairCount);
	return formatter.translate(
		msg`${plural(pairCount, { one: `${count} day`, other: `${count} days` })}`,
	);
}

/** Returns, for example, "12 days with Migraine". */
export function describeMatchingGroup(
	formatter: Formatter,
	comparison: Comparison,
	contrast: Contrast,
): string {
	const { pairCount } = contrast.matching;
	const condition = describeCondition(formatter, comparison, contrast.condition);
	const count = formatter.formatNumber(pairCount);
	return formatter.translate(
		isPairedByEntry(comparison)
			? msg`${plural(pairCount, {
					one: `${count} entry with ${condition}`,
					other: `${count} entries with ${condition}`,
				})}`
			: msg`${plural(pairCount, {
					one: `${count} day with ${condition}`,
					other: `${count} days with ${condition}`,
				})}`,
	);
}

export function describeOtherGroup(
	formatter: Formatter,
	comparison: Comparison,
	contrast: Contrast,
): string {
	const { pairCount } = contrast.other;
	const count = formatter.formatNumber(pairCount);
	return formatter.translate(
		isPairedByEntry(comparison)
			? msg`${plural(pairCount, {
					one: `${count} other entry`,
					other: `${count} other entries`,
				})}`
			: msg`${plural(pairCount, {
					one: `${count} other day`,
					other: `${count} other days`,
				})}`,
	);
}

/** Formats a group's mean outcome. That of an event is how often it occurred. */
export function formatGroupMean(
	formatter: Formatter,
	comparison: Comparison,
	{ summary }: PairGroup,
): FormattedValue {
	const { kind, column } = comparison.outcome;
	if (!summary) return { text: '–' };
	if (kind === 'event')
		return { text: `${formatter.formatNumber(Math.round(100 * summary.mean))}%` };
	return isPairedByEntry(comparison)
		? formatStat(formatter, column, 'mean', summary)
		: formatEstimate(formatter, column, summary.mean);
}
