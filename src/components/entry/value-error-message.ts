import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { FieldDef } from '@tare/protocol/field';
import type { ValueError } from '@tare/protocol/validate-values';

/** Returns the sentence for text that is not a value of the field's type. */
export function describeExpectedValue({ type, unit }: FieldDef): string {
	switch (type) {
		case 'number':
			return unit ? `Enter a number, such as 12 ${unit}.` : 'Enter a number.';
		case 'duration':
			return 'Add a unit, such as 45 min, or write 43:10.';
		case 'bool':
			return 'Enter yes or no.';
		case 'date':
			return 'Enter a date.';
		case 'text':
			return 'Enter some text.';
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
			return 'This value is required.';
		case 'invalid-type':
			return describeExpectedValue(field);
		case 'below-min':
			return `Enter ${formatValueText(formatter, field, error.min)} or more.`;
		case 'above-max':
			return `Enter ${formatValueText(formatter, field, error.max)} or less.`;
		case 'text-too-long':
			return `Use ${formatter.formatNumber(error.maxLength)} characters or fewer.`;
		case 'unknown-field':
			return 'This topic no longer has this field.';
	}
}
