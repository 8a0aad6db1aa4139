import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatLoneValue,
	type FormattedValue,
	joinValueAndUnit,
} from '@/domain/format/value-format';
import type { Threshold } from '@/domain/helper';
import { formatMagnitude } from '@/domain/series/summary-format';

const OPERATOR_WORDS: Record<Threshold['operator'], string> = {
	'>': 'above',
	'≥': 'at or above',
	'<': 'below',
	'≤': 'at or below',
};

/** Formats a value that the user typed or that is already rounded, even if `column` is a formula. */
export function formatExactValue(
	formatter: Formatter,
	column: Column,
	value: number,
): FormattedValue {
	return formatLoneValue(formatter, { ...column, calculation: undefined }, value);
}

/** Returns, for example, "above 30 s". */
export function formatThreshold(
	formatter: Formatter,
	column: Column,
	threshold: Threshold,
): string {
	const valueText = joinValueAndUnit(formatExactValue(formatter, column, threshold.value));
	return `${OPERATOR_WORDS[threshold.operator]} ${valueText}`;
}

/** Returns, for example, "1.4 s under your average". */
export function formatDifferenceFromMean(
	formatter: Formatter,
	column: Column,
	difference: number,
): string {
	if (difference === 0) return 'same as your average';
	const amount = joinValueAndUnit(formatMagnitude(formatter, column, difference));
	return `${amount} ${difference > 0 ? 'over' : 'under'} your average`;
}
