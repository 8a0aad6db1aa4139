import type { Column } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { parseMoneyUnit } from '@/domain/format/money-format';
import {
	findResolution,
	getShownValue,
	getSignificantResolution,
	inferResolution,
	roundDerivedValue,
	roundToResolution,
} from '@/domain/format/precision';
import {
	formatDerivedValue,
	formatStandaloneValue,
	type FormattedValue,
	joinPairValues,
} from '@/domain/format/value-format';
import type { StatKind } from '@/domain/helper';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/domain/time';

import { getSeriesKind } from './series';
import type { SeriesFigures } from './summarize-groups';
import type { Summary } from './summary';
import type { Trend } from './trend';

/** Further digits of a mean, which a converted value would bring, say nothing about the data. */
const MAX_SPREAD_DIGIT_COUNT = 4;

/** Leaves the rounding to `formatDerivedValue`, for an estimate that has no digits of its own. */
const NO_RESOLUTION = Infinity;

/** The sum has the decimals of every value, and the extremes keep the mean between them. */
function getMeanResolution(column: Column, { sum, min, max, last }: Summary): number {
	const values = column.calculation ? [min, max, last] : [min, max, last, sum];
	const dataResolution = Math.min(
		...values.map((value) => findResolution(getShownValue(column, value)) ?? 0),
	);
	const spreadResolution = getSignificantResolution(max - min, MAX_SPREAD_DIGIT_COUNT);
	return Math.max(dataResolution, Math.min(spreadResolution, 1));
}

/** A total has every digit of its values. A meter's interpolated use is rounded. */
function getTotalResolution(column: Column, total: number): number {
	const resolution = getSeriesKind(column) === 'meter' ? undefined : findResolution(total);
	return resolution ?? inferResolution(column, total);
}

/** Returns the number that `formatTotal` shows. */
export function getShownTotal(column: Column, total: number): number {
	return roundDerivedValue(column, total, getTotalResolution(column, total));
}

/** Returns the number that `formatStat` shows for the mean. */
export function getShownMean(column: Column, summary: Summary): number {
	return summary.min === summary.max
		? getShownValue(column, summary.last)
		: roundDerivedValue(column, summary.mean, getMeanResolution(column, summary));
}

export function formatTotal(formatter: Formatter, column: Column, total: number): FormattedValue {
	return formatDerivedValue(formatter, column, total, getTotalResolution(column, total));
}

/** Formats one figure of `summary` with the precision of the values that it summarises. */
export function formatStat(
	formatter: Formatter,
	column: Column,
	stat: StatKind,
	summary: Summary,
): FormattedValue {
	if (stat === 'sum' || getSeriesKind(column) === 'meter') {
		return formatTotal(formatter, column, summary[stat]);
	}
	if (stat !== 'mean') return formatStandaloneValue(formatter, column, summary[stat]);
	return summary.min === summary.max
		? formatStandaloneValue(formatter, column, summary.last)
		: formatDerivedValue(formatter, column, summary.mean, getMeanResolution(column, summary));
}

/** Formats one figure of a series or a pair. A pair's means have only its values' digits: "134/85". */
export function formatSeriesStat(
	formatter: Formatter,
	{ series, summaries }: SeriesFigures,
	stat: StatKind,
): FormattedValue {
	const values = series.map(({ column }, index) => {
		const summary = summaries[index];
		if (!summary) return undefined;
		const resolution = Math.min(getMeanResolution(column, summary), 1);
		const mean = series.length > 1 ? roundToResolution(summary.mean, resolution) : summary.mean;
		return formatStat(formatter, column, stat, { ...summary, mean });
	});
	return joinPairValues(values);
}

/** Like `formatSeriesStat`, but a pair omits its unit, to fit beside other figures. */
export function formatCompactStat(
	formatter: Formatter,
	figures: SeriesFigures,
	stat: StatKind,
): FormattedValue {
	const value = formatSeriesStat(formatter, figures, stat);
	return figures.series.length > 1 ? { text: value.text } : value;
}

/** Formats a mean of daily values, or another figure that has no digits of its own. */
export function formatEstimate(
	formatter: Formatter,
	column: Column,
	value: number,
): FormattedValue {
	return formatDerivedValue(formatter, column, value, NO_RESOLUTION);
}

/** A difference under 10 keeps two significant digits, as it is less precise than its operands. */
export function formatMagnitude(
	formatter: Formatter,
	column: Column,
	difference: number,
): FormattedValue {
	const magnitude = Math.abs(difference);
	const isShortened = magnitude < 10 && !parseMoneyUnit(column.unit);
	const roundedMagnitude = isShortened ? Number(magnitude.toPrecision(2)) : magnitude;
	return formatEstimate(formatter, column, roundedMagnitude);
}

/**
 * Formats the size of a change from `baseValue`. One under both 1 and 1% of it keeps one significant
 * digit: 0.1 on 38.6, not 0.096. Durations of hours change by whole minutes.
 */
export function formatChange(
	formatter: Formatter,
	column: Column,
	change: number,
	baseValue: number,
): FormattedValue {
	const minuteCount = Math.round(Math.abs(change) / SECONDS_PER_MINUTE);
	const isInHours =
		getTypeTraits(column.type).isInSeconds && !column.unit && baseValue >= SECONDS_PER_HOUR;
	if (isInHours && minuteCount > 0 && minuteCount < 60) {
		return { text: formatter.formatNumber(minuteCount), unit: 'min' };
	}
	const isSmall = Math.abs(change) < Math.min(1, Math.abs(baseValue) / 100);
	return formatMagnitude(formatter, column, isSmall ? Number(change.toPrecision(1)) : change);
}

export function formatTrendChange(
	formatter: Formatter,
	column: Column,
	trend: Trend,
): FormattedValue {
	return formatChange(formatter, column, trend.change, trend.fittedLine[0].value);
}
