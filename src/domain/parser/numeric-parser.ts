import type { FieldDef } from '@tare/protocol/field';

import { hasAmbiguousDot } from './ambiguous-dot';
import { type ColonFormat, createNumericField, fitQuantity } from './numeric-field';
import type { DecimalSeparator } from './readers/numeral';
import type { Quantity } from './readers/quantity';
import { readQuantity } from './readers/read-quantity';
import { createUnitLookup } from './readers/read-unit';
import { tokenizeText } from './readers/tokenize-text';

interface NumericParserOptions {
	/** Decides between US and imperial volumes. */
	readonly locale: string;
	readonly decimalSeparator: DecimalSeparator;
	/** Rejects a "1.028" that `hasAmbiguousDot` reports. For text without a known number format. */
	readonly rejectsAmbiguousDot?: boolean;
	/** By default the field decides. */
	readonly colonFormat?: ColonFormat;
}

/** Drops the readings that contradict the options, so that limits never turn "1,500" into 1.5. */
function applyFormats(
	{ notation, readings }: Quantity,
	colonFormat: ColonFormat | undefined,
): Quantity {
	if (notation !== 'colon') {
		return {
			notation,
			readings: readings.filter(
				({ unit }, index) => index === 0 || unit !== readings[index - 1]?.unit,
			),
		};
	}
	if (!colonFormat) return { notation, readings };
	return {
		notation,
		readings: colonFormat === 'hours-minutes' ? readings.slice(-1) : readings.slice(0, 1),
	};
}

/**
 * Creates a parser of texts that each hold one value of a number or duration field. The parser
 * returns the value in the field's unit, or undefined if any of the text is unreadable.
 */
export function createNumericParser(
	definition: FieldDef,
	{ locale, decimalSeparator, rejectsAmbiguousDot, colonFormat }: NumericParserOptions,
): (text: string) => number | undefined {
	const defaultField = createNumericField(definition);
	const field = colonFormat ? { ...defaultField, colonFormat } : defaultField;
	const findUnits = createUnitLookup(field.unit ? [field.unit] : [], locale);

	return (text) => {
		const tokens = tokenizeText(text.trim());
		const startIndex = tokens[0]?.text === '+' ? 1 : 0;
		const quantity = readQuantity(tokens, startIndex, { decimalSeparator, findUnits });
		if (!quantity) return undefined;
		if (rejectsAmbiguousDot && hasAmbiguousDot(quantity.value, field, decimalSeparator))
			return undefined;
		// A final separator remains from "18." during typing, or from the abbreviation "6 lb.".
		const rest = tokens
			.slice(quantity.nextIndex)
			.map((token) => token.text)
			.join('');
		return ['', '.', ','].includes(rest)
			? fitQuantity(applyFormats(quantity.value, colonFormat), field)?.value
			: undefined;
	};
}
