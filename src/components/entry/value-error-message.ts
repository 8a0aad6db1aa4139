import { msg } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { FieldDef } from '@tare/protocol/field';
import type { ValueError } from '@tare/protocol/validate-values';

/** Returns the sentence for text that is not a value of the field's type. */
export function describeExpectedValue({ translate }: Formatter, { type, unit }: FieldDef): string {
	switch (type) {
		case 'number':
			return unit
				? translate(msg`Enter a number, such as 12 ${unit}.`)
				: translate(msg`Enter a number.`);
		case 'duration':
			return translate(msg`Add a unit, such as 45 min, or write 43:10.`);
		case 'bool':
			return translate(msg`Enter yes or no.`);
		case 'date':
			return translate(msg`Enter a date.`);
		case 'text':
			return translate(msg`Enter some text.`);
	}
}

/** Returns the sentence that tells the user how to correct a value of `field`. */
export function describeValueError(
	formatter: Formatter,
	field: FieldDef,
	error: ValueError,
): string {
	switch (error.code) {
		case 'required':
			return formatter.translate(msg`This value is required.`);
		case 'invalid-type':
			return describeExpectedValue(formatter, field);
		case 'below-min': {
			const minText = formatValueText(formatter, field, error.min);
			return formatter.translate(msg`Enter ${minText} or more.`);
		}
		case 'above-max': {
			const maxText = formatValueText(formatter, field, error.max);
			return formatter.translate(msg`Enter ${maxText} or less.`);
		}
		case 'text-too-long': {
			const maxLength = formatter.formatNumber(error.maxLength);
			return formatter.translate(msg`Use ${maxLength} characters or fewer.`);
		}
		case 'unknown-field':
			return formatter.translate(msg`This topic no longer has this field.`);
	}
}
