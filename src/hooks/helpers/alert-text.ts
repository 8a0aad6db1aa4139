import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText, joinValueAndUnit } from '@/domain/format/value-format';
import type { Alert } from '@/domain/helpers/alert';
import { formatExactValue, formatThreshold } from '@/domain/helpers/helper-format';
import { ENTRY_COUNT_COLUMN, isAdditive } from '@/domain/series/series';

export function describeColumn({ id, name, isHidden }: Column): string {
	if (id === ENTRY_COUNT_COLUMN.id) return 'Entry count';
	return isHidden ? `${name} (hidden)` : name;
}

/** Returns, for example, "Time is 35 s, above 30 s." */
export function describeAlert(formatter: Formatter, alert: Alert): string {
	const { column, value, threshold, unit } = alert;
	const name = describeColumn(column);
	if (!unit) {
		const valueText = formatValueText(formatter, column, value);
		return `${name} is ${valueText}, ${formatThreshold(formatter, column, threshold)}.`;
	}

	const figure = joinValueAndUnit(formatExactValue(formatter, column, value));
	const limit = joinValueAndUnit(formatExactValue(formatter, column, threshold.value));
	const textByUnit = isAdditive(column)
		? {
				day: `${name} totals ${figure} for the day, above ${limit}.`,
				week: `${name} totals ${figure} for the week, above ${limit}.`,
				month: `${name} totals ${figure} for the month, above ${limit}.`,
			}
		: {
				day: `${name} averages ${figure} for the day, above ${limit}.`,
				week: `${name} averages ${figure} for the week, above ${limit}.`,
				month: `${name} averages ${figure} for the month, above ${limit}.`,
			};
	return textByUnit[unit];
}
