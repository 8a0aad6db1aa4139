import { msg } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import { type FormattedValue, joinValueAndUnit } from '@/domain/format/value-format';
import { formatExactValue } from '@/domain/helpers/helper-format';
import { isAdditive } from '@/domain/series/series';
import { formatTotal } from '@/domain/series/summary-format';
import type { TargetProgress } from '@/domain/targets/target-progress';

import { POSITION_LABELS } from './target-text';

const TOTAL_PERIODS = { day: msg`Today`, week: msg`This week`, month: msg`This month` };
const MEAN_PERIODS = {
	day: msg`Today’s average`,
	week: msg`This week’s average`,
	month: msg`This month’s average`,
};

/** Returns "26" with "of 30 km" for a total, and the value alone for a mean. */
export function formatProgress(formatter: Formatter, progress: TargetProgress): FormattedValue {
	const { column } = progress;
	const value = formatExactValue(formatter, column, progress.value);
	if (!isAdditive(column)) return value;
	const bound = formatExactValue(formatter, column, progress.bound);
	const total = joinValueAndUnit(bound);
	const boundText = formatter.translate(
		msg({ message: `of ${total}`, comment: 'Follows a figure, as in “26 of 30 km”' }),
	);
	const hasOwnUnit =
		value.unit !== undefined && value.unit !== bound.unit && progress.value !== 0;
	return { text: value.text, unit: hasOwnUnit ? `${value.unit} ${boundText}` : boundText };
}

function describeRemainder(formatter: Formatter, progress: TargetProgress): string {
	const { translate } = formatter;
	const { target, column, value, bound, position } = progress;
	const remainder = joinValueAndUnit(formatTotal(formatter, column, Math.abs(bound - value)));
	if (position === 'below')
		return translate(
			msg({ message: `${remainder} to go`, comment: 'Missing to reach a target’s minimum' }),
		);
	if (position === 'above')
		return translate(
			msg({ message: `${remainder} over`, comment: 'In excess of a target’s maximum' }),
		);
	if (target.max === undefined) return translate(msg`Target reached`);
	return translate(
		value === bound
			? msg({ message: 'None left', comment: 'Nothing remains until a target’s maximum' })
			: msg({ message: `${remainder} left`, comment: 'Remaining until a target’s maximum' }),
	);
}

/** Returns, for example, "This week · 4 km to go". */
export function describeProgress(formatter: Formatter, progress: TargetProgress): string {
	const { translate } = formatter;
	const { column, unit, position } = progress;
	return isAdditive(column)
		? `${translate(TOTAL_PERIODS[unit])} · ${describeRemainder(formatter, progress)}`
		: `${translate(MEAN_PERIODS[unit])} · ${translate(POSITION_LABELS[position])}`;
}

/** Returns a tile's "26 km" with the caption "of 30 this week". */
export function describeTileProgress(
	formatter: Formatter,
	progress: TargetProgress,
): { value: FormattedValue; caption: string } {
	const value = formatExactValue(formatter, progress.column, progress.value);
	const bound = formatExactValue(formatter, progress.column, progress.bound);
	const total = bound.unit === value.unit ? bound.text : joinValueAndUnit(bound);
	const captionByUnit = {
		day: msg({
			message: `of ${total} today`,
			comment: 'Follows a figure, as in “6 of 8 today”',
		}),
		week: msg`of ${total} this week`,
		month: msg`of ${total} this month`,
	};
	return { value, caption: formatter.translate(captionByUnit[progress.unit]) };
}
