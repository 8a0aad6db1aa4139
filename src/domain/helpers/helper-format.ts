import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatDerivedValue,
	type FormattedValue,
	formatValue,
	formatValueText,
	joinValueAndUnit,
} from '@/domain/format/value-format';
import type { StatKind, Threshold } from '@/domain/helper';

import type { Trend } from './trend';

const TREND_ARROWS: Record<Trend['direction'], string> = { up: '↑', down: '↓', flat: '→' };

const OPERATOR_WORDS: Record<Threshold['operator'], string> = {
	'>': 'above',
	'≥': 'at or above',
	'<': 'below',
	'≤': 'at or below',
};

/** Rounds a mean or a sum. The other stats are stored values, and keep every digit. */
export function formatStat(
	formatter: Formatter,
	column: Column,
	stat: StatKind,
	value: number,
): FormattedValue {
	return stat === 'mean' || stat === 'sum'
		? formatDerivedValue(formatter, column, value)
		: formatValue(formatter, column, value);
}

/** A difference under 10 keeps two significant digits, as it is less precise than its operands. */
function formatMagnitude(formatter: Formatter, column: Column, difference: number): FormattedValue {
	const magnitude = Math.abs(difference);
	const roundedMagnitude = magnitude < 10 ? Number(magnitude.toPrecision(2)) : magnitude;
	return formatDerivedValue(formatter, column, roundedMagnitude);
}

/** Returns `change` with its sign, such as "+9" with the unit "s". */
export function formatChange(formatter: Formatter, column: Column, change: number): FormattedValue {
	const magnitude = formatMagnitude(formatter, column, change);
	if (change === 0) return magnitude;
	return { ...magnitude, text: (change > 0 ? '+' : '−') + magnitude.text };
}

/** A change under both 1 and 1% of the values keeps one significant digit: 0.1 on 38.6, not 0.096. */
function roundSmallChange({ change, fittedLine: [startPoint] }: Trend): number {
	const isSmall = Math.abs(change) < Math.min(1, Math.abs(startPoint.value) / 100);
	return isSmall ? Number(change.toPrecision(1)) : change;
}

/** Returns the arrow and the change, such as "↑ +9" with the unit "s". */
export function formatTrend(formatter: Formatter, column: Column, trend: Trend): FormattedValue {
	const { text, unit } = formatChange(formatter, column, roundSmallChange(trend));
	return { text: `${TREND_ARROWS[trend.direction]} ${text}`, unit };
}

/** Returns, for example, "above 30 s". The user typed the value, so it is never rounded. */
export function formatThreshold(
	formatter: Formatter,
	column: Column,
	threshold: Threshold,
): string {
	const unroundedColumn = { ...column, calculation: undefined };
	const valueText = formatValueText(formatter, unroundedColumn, threshold.value);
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
