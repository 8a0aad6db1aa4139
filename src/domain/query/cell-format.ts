import { max } from 'd3-array';

import type { Column } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { parseMoneyUnit } from '@/domain/format/money-format';
import { getShownValue } from '@/domain/format/precision';
import { formatValue, joinValueAndUnit } from '@/domain/format/value-format';
import type { FieldValue } from '@tare/protocol/field';

const PADDED_DECIMAL_COUNTS = [0, 1, 2, 3];

/** Returns the number of decimals that screens show, or undefined if it is more than 3. */
function countDecimals(column: Column, value: FieldValue | undefined): number | undefined {
	if (typeof value !== 'number' || getTypeTraits(column.type).isInSeconds) return undefined;
	const shownValue = getShownValue(column, value);
	return PADDED_DECIMAL_COUNTS.find((count) => Number(shownValue.toFixed(count)) === shownValue);
}

/**
 * Returns the format of a table column's cells. It omits the unit that the header shows, and pads
 * numbers to the most decimals in `sampleValues`, so that their separators line up.
 */
export function createCellFormat(
	formatter: Formatter,
	column: Column,
	sampleValues: readonly (FieldValue | undefined)[],
): (value: FieldValue | undefined) => string {
	// Money has its currency's decimals already.
	const decimalCount = parseMoneyUnit(column.unit)
		? 0
		: (max(sampleValues, (value) => countDecimals(column, value)) ?? 0);
	const paddedFormat = new Intl.NumberFormat(formatter.locale, {
		minimumFractionDigits: decimalCount,
		maximumFractionDigits: decimalCount,
	});
	return (value) => {
		if (value === undefined) return '';
		const isPadded = (countDecimals(column, value) ?? Infinity) < decimalCount;
		// Adding zero turns -0 into 0.
		if (isPadded) return paddedFormat.format(getShownValue(column, Number(value)) + 0);
		const formatted = formatValue(formatter, column, value);
		return formatted.unit === column.unit ? formatted.text : joinValueAndUnit(formatted);
	};
}
