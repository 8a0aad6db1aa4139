import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { RowError } from '@/domain/import/converted-row';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';
import type { ValueError } from '@tare/protocol/validate-values';

import { formatExcerpt } from './cell-excerpts';

function describeTypeError(
	{ name: fieldName, type, unit }: FieldDef,
	cellText: string,
): MessageDescriptor {
	const excerpt = formatExcerpt(cellText);
	switch (type) {
		case 'number':
			return unit && /\d/.test(cellText)
				? msg`${fieldName} needs a number in ${unit}, but this row says “${excerpt}”.`
				: msg`${fieldName} needs a number, but this row says “${excerpt}”.`;
		case 'duration':
			return msg`${fieldName} needs a duration, but this row says “${excerpt}”.`;
		case 'bool':
			return msg`${fieldName} needs yes or no, but this row says “${excerpt}”.`;
		case 'date':
			return msg`${fieldName} needs a date, but this row says “${excerpt}”.`;
		case 'text':
			return msg`${fieldName} needs text, but this row says “${excerpt}”.`;
	}
}

function describeCellError(
	formatter: Formatter,
	field: FieldDef,
	error: ValueError,
	cellText: string,
): MessageDescriptor {
	const fieldName = field.name;
	const excerpt = formatExcerpt(cellText);
	switch (error.code) {
		case 'required':
			return msg`${fieldName} is required, but this row has none.`;
		case 'below-min': {
			const minValue = formatValueText(formatter, field, error.min);
			return msg`${fieldName} must be ${minValue} or more, but this row says “${excerpt}”.`;
		}
		case 'above-max': {
			const maxValue = formatValueText(formatter, field, error.max);
			return msg`${fieldName} must be ${maxValue} or less, but this row says “${excerpt}”.`;
		}
		case 'text-too-long': {
			const maxLength = formatter.formatNumber(error.maxLength);
			return msg`${fieldName} is longer than ${maxLength} characters.`;
		}
		default:
			return describeTypeError(field, cellText);
	}
}

function describeRowError(formatter: Formatter, error: RowError): MessageDescriptor {
	const excerpt = 'cellText' in error ? formatExcerpt(error.cellText) : '';
	switch (error.code) {
		case 'invalid-value':
			return describeCellError(formatter, error.field, error.valueError, error.cellText);
		case 'invalid-date':
			return error.cellText
				? msg`“${excerpt}” isn’t a date Tare can read.`
				: msg`This row has no date.`;
		case 'future-date':
			return msg`“${excerpt}” is after today.`;
		case 'invalid-time':
			return msg`“${excerpt}” isn’t a time of day.`;
		case 'note-too-long': {
			const maxLength = formatter.formatNumber(MAX_TEXT_LENGTH);
			return msg`The note is longer than ${maxLength} characters.`;
		}
		case 'no-values':
			return msg`This row has no values in the matched columns.`;
		case 'summary-row':
			return msg`This row is a total or an average.`;
		case 'remark':
			return msg`This row is a heading or a remark.`;
		case 'no-name':
			return msg`This row doesn’t say what was measured.`;
		case 'second-table':
			return msg`This row belongs to another table below the first.`;
		case 'extra-cells':
			return msg`This row has more cells than there are columns. Look for a stray comma.`;
	}
}

export function describeRowErrors(formatter: Formatter, errors: readonly RowError[]): string {
	return errors.map((error) => formatter.translate(describeRowError(formatter, error))).join(' ');
}
