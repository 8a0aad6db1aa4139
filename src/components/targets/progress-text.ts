import type { Formatter } from '@/domain/format/formatter';
import { type FormattedValue, joinValueAndUnit } from '@/domain/format/value-format';
import { formatExactValue } from '@/domain/helpers/helper-format';
import { isAdditive } from '@/domain/series/series';
import { formatTotal } from '@/domain/series/summary-format';
import type { TargetProgress } from '@/domain/targets/target-progress';

import { POSITION_LABELS } from './target-text';

const TOTAL_PERIODS = { day: 'Today', week: 'This week', month: 'This month' };
const MEAN_PERIODS = {
	day: 'Today’s average',
	week: 'This week’s average',
	month: 'This month’s average',
};

/** Returns "26" with "of 30 km" for a total, and the value alone for a mean. */
export function formatProgress(formatter: Formatter, progress: TargetProgress): FormattedValue {
	const { column } = progress;
	const value = formatExactValue(formatter, column, progress.value);
	if (!isAdditive(column)) return value;
	const bound = formatExactValue(formatter, column, progress.bound);
	const boundText = `of ${joinValueAndUnit(bound)}`;
	const hasOwnUnit =
		value.unit !== undefined && value.unit !== bound.unit && progress.value !== 0;
	return { text: value.text, unit: hasOwnUnit ? `${value.unit} ${boundText}` : boundText };
}

function describeRemainder(formatter: Formatter, progress: TargetProgress): string {
	const { target, column, value, bound, position } = progress;
	const remainder = joinValueAndUnit(formatTotal(formatter, column, Math.abs(bound - value)));
	if (position === 'below') return `${remainder} to go`;
	if (position === 'above') return `${remainder} over`;
	if (target.max === undefined) return 'Target reached';
	return value === bound ? 'None left' : `${remainder} left`;
}

/** Returns, for example, "This week · 4 km to go". */
export function describeProgress(formatter: Formatter, progress: TargetProgress): string {
	const { column, unit, position } = progress;
	return isAdditive(column)
		? `${TOTAL_PERIODS[unit]} · ${describeRemainder(formatter, progress)}`
		: `${MEAN_PERIODS[unit]} · ${POSITION_LABELS[position]}`;
}

/** Returns a tile's "26 km" with the caption "of 30 this week". */
export function describeTileProgress(
	formatter: Formatter,
	progress: TargetProgress,
): { value: FormattedValue; caption: string } {
	const value = formatExactValue(formatter, progress.column, progress.value);
	const bound = formatExactValue(formatter, progress.column, progress.bound);
	const boundText = bound.unit === value.unit ? bound.text : joinValueAndUnit(bound);
	const captionByUnit = {
		day: `of ${boundText} today`,
		week: `of ${boundText} this week`,
		month: `of ${boundText} this month`,
	};
	return { value, caption: captionByUnit[progress.unit] };
}
