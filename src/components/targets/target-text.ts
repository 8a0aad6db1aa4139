import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { type FormattedValue, joinValueAndUnit } from '@/domain/format/value-format';
import type { TargetInput, TargetPeriod, TargetRange } from '@/domain/helper';
import { formatExactValue } from '@/domain/helpers/helper-format';
import { isAdditive } from '@/domain/series/series';
import type { TargetHistory } from '@/domain/targets/target-history';
import type { ColumnTarget } from '@/domain/targets/topic-targets';

const TOTAL_LABELS = { day: 'Daily total', week: 'Weekly total', month: 'Monthly total' };
const MEAN_LABELS = { day: 'Daily average', week: 'Weekly average', month: 'Monthly average' };

const HISTORY_WORDS = {
	day: { label: 'Days on target', singular: 'day', plural: 'days' },
	week: { label: 'Weeks on target', singular: 'week', plural: 'weeks' },
	month: { label: 'Months on target', singular: 'month', plural: 'months' },
};

export const POSITION_LABELS = {
	below: 'Below your range',
	within: 'In your range',
	above: 'Above your range',
};

export function formatBound(formatter: Formatter, column: Column, bound: number): string {
	return joinValueAndUnit(formatExactValue(formatter, column, bound));
}

/** Returns, for example, "At least 30 km", "110–130 mmHg" or "-20 to -18 °C". */
export function describeRange(
	formatter: Formatter,
	column: Column,
	{ min, max }: TargetRange,
): string {
	if (min === undefined) return `At most ${formatBound(formatter, column, max ?? 0)}`;
	if (max === undefined) return `At least ${formatBound(formatter, column, min)}`;

	const minValue = formatExactValue(formatter, column, min);
	const maxValue = formatExactValue(formatter, column, max);
	const minText = minValue.unit === maxValue.unit ? minValue.text : joinValueAndUnit(minValue);
	const maxText = joinValueAndUnit(maxValue);
	return min < 0 ? `${minText} to ${maxText}` : `${minText}–${maxText}`;
}

export function describePeriod(column: Column, period: TargetPeriod): string {
	if (period === 'entry') return 'Each entry';
	return isAdditive(column) ? TOTAL_LABELS[period] : MEAN_LABELS[period];
}

/** Returns, for example, "At least 30 km · Weekly total". */
export function describeTarget(formatter: Formatter, { target, column }: ColumnTarget): string {
	return `${describeRange(formatter, column, target)} · ${describePeriod(column, target.period)}`;
}

/** Names the bounds that alert, which exclude a period's minimum. */
export function describeTargetAlert(
	formatter: Formatter,
	column: Column,
	target: TargetInput,
): string {
	const { period, min, max } = target;
	if (max === undefined) return `Alert below ${formatBound(formatter, column, min ?? 0)}`;
	return period === 'entry' && min !== undefined
		? `Alert outside ${describeRange(formatter, column, target)}`
		: `Alert above ${formatBound(formatter, column, max)}`;
}

interface HistoryFigure {
	readonly value: FormattedValue;
	readonly label: string;
}

/** Returns no figures while nothing has an outcome. */
export function listHistoryFigures(
	{ formatNumber }: Formatter,
	history: TargetHistory,
): HistoryFigure[] {
	function formatShare(count: number, totalCount: number): FormattedValue {
		return { text: formatNumber(count), unit: `of ${formatNumber(totalCount)}` };
	}

	if (history.unit === 'entry') {
		const { below, within, above } = history.counts;
		const entryCount = below + within + above;
		if (entryCount === 0) return [];
		return [
			{ value: formatShare(within, entryCount), label: POSITION_LABELS.within },
			...(below > 0 ? [{ value: { text: formatNumber(below) }, label: 'Below' }] : []),
			...(above > 0 ? [{ value: { text: formatNumber(above) }, label: 'Above' }] : []),
		];
	}

	const { periodCount, metCount, streakLength } = history;
	const { label, singular, plural } = HISTORY_WORDS[history.unit];
	const figures = periodCount > 0 ? [{ value: formatShare(metCount, periodCount), label }] : [];
	if (streakLength === undefined || periodCount + streakLength === 0) return figures;
	const unit = streakLength === 1 ? singular : plural;
	return [...figures, { value: { text: formatNumber(streakLength), unit }, label: 'In a row' }];
}
