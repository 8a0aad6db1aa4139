import { msg } from '@lingui/core/macro';

import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { TargetInput, TargetPeriod, TargetRange } from '@/domain/helper';
import { formatExactValue } from '@/domain/helpers/helper-format';
import { isAdditive } from '@/domain/series/series';
import type { ColumnTarget } from '@/domain/targets/topic-targets';

const TOTAL_LABELS = { day: msg`Daily total`, week: msg`Weekly total`, month: msg`Monthly total` };
const MEAN_LABELS = {
	day: msg`Daily average`,
	week: msg`Weekly average`,
	month: msg`Monthly average`,
};

export const POSITION_LABELS = {
	below: msg`Below your range`,
	within: msg`In your range`,
	above: msg`Above your range`,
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
	if (min === undefined || max === undefined) {
		const limit = formatBound(formatter, column, min ?? max ?? 0);
		return formatter.translate(
			min === undefined ? msg`At most ${limit}` : msg`At least ${limit}`,
		);
	}

	const minValue = formatExactValue(formatter, column, min);
	const maxValue = formatExactValue(formatter, column, max);
	const minText = minValue.unit === maxValue.unit ? minValue.text : joinValueAndUnit(minValue);
	const maxText = joinValueAndUnit(maxValue);
	return min < 0 ? formatter.translate(msg`${minText} to ${maxText}`) : `${minText}–${maxText}`;
}

export function describePeriod(
	{ translate }: Formatter,
	column: Column,
	period: TargetPeriod,
): string {
	if (period === 'entry') return translate(msg`Each entry`);
	return translate(isAdditive(column) ? TOTAL_LABELS[period] : MEAN_LABELS[period]);
}

/** Returns, for example, "At least 30 km · Weekly total". */
export function describeTarget(formatter: Formatter, { target, column }: ColumnTarget): string {
	return `${describeRange(formatter, column, target)} · ${describePeriod(formatter, column, target.period)}`;
}

/** Names the bounds that alert, which exclude a period's minimum. */
export function describeTargetAlert(
	formatter: Formatter,
	column: Column,
	target: TargetInput,
): string {
	const { translate } = formatter;
	const { period, min, max } = target;
	const limit = formatBound(formatter, column, max ?? min ?? 0);
	if (max === undefined) return translate(msg`Alert below ${limit}`);
	if (period !== 'entry' || min === undefined) return translate(msg`Alert above ${limit}`);
	const range = describeRange(formatter, column, target);
	return translate(msg`Alert outside ${range}`);
}
