import { msg } from '@lingui/core/macro';

import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText, joinValueAndUnit } from '@/domain/format/value-format';
import type { Alert } from '@/domain/helpers/alert';
import { formatExactValue, formatThreshold } from '@/domain/helpers/helper-format';
import { ENTRY_COUNT_COLUMN, isAdditive } from '@/domain/series/series';

export function describeColumn({ translate }: Formatter, { id, name, isHidden }: Column): string {
	if (id === ENTRY_COUNT_COLUMN.id) return translate(msg`Entry count`);
	return isHidden
		? translate(msg({ message: `${name} (hidden)`, comment: 'A hidden field' }))
		: name;
}

/** Returns, for example, "Time is 35 s, above 30 s." */
export function describeAlert(formatter: Formatter, alert: Alert): string {
	const { column, value, threshold, unit } = alert;
	const fieldName = describeColumn(formatter, column);
	const limit = formatThreshold(formatter, column, threshold);
	if (!unit) {
		const valueText = formatValueText(formatter, column, value);
		const messageByOperator = {
			'>': msg`${fieldName} is ${valueText}, above ${limit}.`,
			'≥': msg`${fieldName} is ${valueText}, at or above ${limit}.`,
			'<': msg`${fieldName} is ${valueText}, below ${limit}.`,
			'≤': msg`${fieldName} is ${valueText}, at or below ${limit}.`,
		};
		return formatter.translate(messageByOperator[threshold.operator]);
	}

	const figure = joinValueAndUnit(formatExactValue(formatter, column, value));
	const messageByUnit = isAdditive(column)
		? {
				day: msg`${fieldName} totals ${figure} for the day, above ${limit}.`,
				week: msg`${fieldName} totals ${figure} for the week, above ${limit}.`,
				month: msg`${fieldName} totals ${figure} for the month, above ${limit}.`,
			}
		: {
				day: msg`${fieldName} averages ${figure} for the day, above ${limit}.`,
				week: msg`${fieldName} averages ${figure} for the week, above ${limit}.`,
				month: msg`${fieldName} averages ${figure} for the month, above ${limit}.`,
			};
	return formatter.translate(messageByUnit[unit]);
}
