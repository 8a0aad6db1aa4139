import { fitQuantity, isCountField, type NumericField } from './numeric-field';
import type { DecimalSeparator } from './readers/numeral';
import type { Quantity } from './readers/quantity';
import { createWordSet } from './readers/word-set';

/** Units of which nobody writes thousandths. */
const SMALL_UNITS = createWordSet('g mg µg ml m ft yd ms min kcal kJ Wh W hPa ¥ ppm rpm lux steps');
/** Larger values would have five significant digits, which few instruments show. */
const MAX_THREE_DECIMAL_VALUE = 10;

/**
 * Returns whether "1.028" can be 1028 as well as 1.028. A locale with a decimal comma groups digits
 * with a dot, but its users also copy decimal points from instruments. The field decides if it is a
 * count, or if its limits or the unit rule out one reading.
 */
export function hasAmbiguousDot(
	quantity: Quantity,
	field: NumericField,
	decimalSeparator: DecimalSeparator,
): boolean {
	const [grouped, decimal] = quantity.readings;
	if (decimalSeparator === '.' || quantity.notation === 'colon') return false;
	if (!grouped || !decimal || decimal.unit !== grouped.unit) return false;
	const unit = decimal.unit ?? field.unit;
	const allowsThousandths =
		Math.abs(decimal.value) < MAX_THREE_DECIMAL_VALUE &&
		!isCountField(field.definition) &&
		!SMALL_UNITS.has(unit?.symbol ?? '');
	return (
		allowsThousandths &&
		[grouped, decimal].every(
			(reading) => fitQuantity({ ...quantity, readings: [reading] }, field)?.isInRange,
		)
	);
}
