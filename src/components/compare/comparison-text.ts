import type {
	Comparison,
	Condition,
	Contrast,
	PairGroup,
	Verdict,
} from '@/domain/compare/comparison';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatDerivedValue,
	type FormattedValue,
	joinValueAndUnit,
} from '@/domain/format/value-format';
import { formatChange, formatEstimate, formatStat } from '@/domain/series/summary-format';

import { describeVariable } from './variable-text';

interface Finding {
	readonly headline: string;
	readonly detail?: string;
}

export function isPairedByEntry({ request }: Comparison): boolean {
	return request.pairing === 'same-entry';
}

export function describeRole(comparison: Comparison, role: 'factor' | 'outcome'): string {
	const variable = comparison[role];
	const name = describeVariable(variable, comparison[role === 'factor' ? 'outcome' : 'factor']);
	return variable.isEarlier ? `${name} the day before` : name;
}

export function describeAxis(comparison: Comparison, role: 'factor' | 'outcome'): string {
	return [describeRole(comparison, role), comparison[role].column.unit]
		.filter(Boolean)
		.join(' · ');
}

/** Returns, for example, "Migraine", "Grind above 12" or "Kenya". */
export function describeCondition(
	formatter: Formatter,
	{ factor, outcome }: Comparison,
	condition: Condition,
): string {
	let text = condition.kind === 'choice' ? condition.text : describeVariable(factor, outcome);
	if (condition.kind === 'number') {
		const threshold = formatDerivedValue(formatter, factor.column, condition.threshold);
		text = `${text} above ${joinValueAndUnit(threshold)}`;
	}
	return factor.isEarlier ? `${text} the day before` : text;
}

export function describePairCount(
	{ formatCount }: Formatter,
	comparison: Comparison,
	count: number,
): string {
	return isPairedByEntry(comparison)
		? formatCount(count, 'entry', 'entries')
		: formatCount(count, 'day', 'days');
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

function describeLink(
	formatter: Formatter,
	comparison: Comparison,
	contrast: Contrast,
	difference: number,
): string {
	const { matching, other } = contrast;
	const isByEntry = isPairedByEntry(comparison);
	const condition = describeCondition(formatter, comparison, contrast.condition);
	const name = describeRole(comparison, 'outcome');
	const count = formatter.formatNumber(matching.pairCount);
	const otherCount = formatter.formatNumber(other.pairCount);
	if (comparison.outcome.kind === 'event') {
		const share = formatGroupMean(formatter, comparison, matching).text;
		const otherShare = formatGroupMean(formatter, comparison, other).text;
		return isByEntry
			? `Of the ${count} entries with ${condition}, ${share} had ${name}, against ${otherShare} of the other ${otherCount}.`
			: `Of the ${count} days with ${condition}, ${share} had ${name}, against ${otherShare} of the other ${otherCount}.`;
	}

	const size = joinValueAndUnit(
		formatChange(formatter, comparison.outcome.column, difference, other.summary?.mean ?? 0),
	);
	if (isByEntry) {
		return difference > 0
			? `In the ${count} entries with ${condition}, ${name} was ${size} higher on average than in the other ${otherCount}.`
			: `In the ${count} entries with ${condition}, ${name} was ${size} lower on average than in the other ${otherCount}.`;
	}
	return difference > 0
		? `On the ${count} days with ${condition}, ${name} was ${size} higher on average than on the other ${otherCount}.`
		: `On the ${count} days with ${condition}, ${name} was ${size} lower on average than on the other ${otherCount}.`;
}

function describeShortfall(
	formatter: Formatter,
	comparison: Comparison,
	{ missingCount, groupName }: Extract<Verdict, { kind: 'too-few' }>,
): string {
	const { mainContrast } = comparison;
	const countText = isPairedByEntry(comparison)
		? formatter.formatCount(missingCount, 'more entry', 'more entries')
		: formatter.formatCount(missingCount, 'more day', 'more days');
	if (!mainContrast || groupName === 'any')
		return `This needs ${countText} with a value for both.`;
	const condition = describeCondition(formatter, comparison, mainContrast.condition);
	return groupName === 'matching'
		? `This needs ${countText} with ${condition}.`
		: `This needs ${countText} without ${condition}.`;
}

export function describeFinding(formatter: Formatter, comparison: Comparison): Finding {
	const { verdict, mainContrast } = comparison;
	const countText = describePairCount(formatter, comparison, comparison.pairCount);
	if (verdict.kind === 'link' && mainContrast) {
		return { headline: describeLink(formatter, comparison, mainContrast, verdict.difference) };
	}
	const headline = 'No clear link';
	switch (verdict.kind) {
		case 'too-few':
			return {
				headline: 'Too early to tell',
				detail: describeShortfall(formatter, comparison, verdict),
			};
		case 'constant-factor':
			return {
				headline,
				detail: `${describeRole(comparison, 'factor')} was the same across all ${countText}.`,
			};
		case 'shared-trend':
			return {
				headline,
				detail: `Both changed gradually across these ${countText}, so they may line up by chance.`,
			};
		default:
			return {
				headline,
				detail: `Across these ${countText}, any difference could be chance.`,
			};
	}
}
