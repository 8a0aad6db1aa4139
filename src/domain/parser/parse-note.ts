import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { createNumericField, fitQuantity, isNumericField } from './numeric-field';
import type { MatchRange, ParsedNote, ParseOptions } from './parse-result';
import { getDecimalSeparator } from './readers/locale-conventions';
import { readQuantity } from './readers/read-quantity';
import { createUnitLookup } from './readers/read-unit';
import { tokenizeText } from './readers/tokenize-text';

/** Assigns each quantity in `text` to the first empty field that has a convertible unit. */
export function parseNote(
	text: string,
	fields: readonly FieldDef[],
	{ locale }: ParseOptions,
): ParsedNote {
	const numericFields = fields
		.filter((field) => !field.isHidden && isNumericField(field))
		.map(createNumericField);
	const findUnits = createUnitLookup(
		numericFields.flatMap(({ unit }) => unit ?? []),
		locale,
	);
	const options = { decimalSeparator: getDecimalSeparator(locale), findUnits };
	const tokens = tokenizeText(text);
	const values: Record<string, FieldValue> = {};
	const matchRanges: MatchRange[] = [];
	for (let index = 0; index < tokens.length; index += 1) {
		const quantity = readQuantity(tokens, index, options);
		if (!quantity || quantity.value.notation === 'bare') continue;
		for (const field of numericFields) {
			const fieldId = field.definition.id;
			const fit = fitQuantity(quantity.value, field);
			if (!fit || fieldId in values) continue;
			values[fieldId] = fit.value;
			matchRanges.push({
				fieldId,
				start: tokens[index]?.start ?? 0,
				end: tokens[quantity.nextIndex - 1]?.end ?? 0,
			});
			break;
		}
		index = quantity.nextIndex - 1;
	}
	return { values, matchRanges };
}
