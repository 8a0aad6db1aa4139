import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { RowError } from '@/domain/import/converted-row';
import type { FieldDef, FieldType } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';
import type { ValueError } from '@tare/protocol/validate-values';

import { formatExcerpt } from './cell-excerpts';

const EXPECTED_VALUE_BY_TYPE: Readonly<Record<FieldType, string>> = {
	number: 'a number',
	duration: 'a duration',
	bool: 'yes or no',
	date: 'a date',
	text: 'text',
};

function describeCellError(
	formatter: Formatter,
	field: FieldDef,
	error: ValueError,
	cellText: string,
): string {
	const ending = `but this row says “${formatExcerpt(cellText)}”.`;
	switch (error.code) {
		case 'required':
			return `${field.name} is required, but this row has none.`;
		case 'below-min':
			return `${field.name} must be ${formatValueText(formatter, field, error.min)} or more, ${ending}`;
		case 'above-max':
			return `${field.name} must be ${formatValueText(formatter, field, error.max)} or less, ${ending}`;
		case 'text-too-long':
			return `${field.name} is longer than ${formatter.formatNumber(error.maxLength)} characters.`;
		default: {
			const unitText = field.unit && /\d/.test(cellText) ? ` in ${field.unit}` : '';
			return `${field.name} needs ${EXPECTED_VALUE_BY_TYPE[field.type]}${unitText}, ${ending}`;
		}
	}
}

function describeRowError(formatter: Formatter, error: RowError): string {
	switch (error.code) {
		case 'invalid-value':
			return describeCellError(formatter, error.field, error.valueError, error.cellText);
		case 'invalid-date':
			return error.cellText
				? `“${formatExcerpt(error.cellText)}” isn’t a date Tare can read.`
				: 'This row has no date.';
		case 'future-date':
			return `“${formatExcerpt(error.cellText)}” is after today.`;
		case 'invalid-time':
			return `“${formatExcerpt(error.cellText)}” isn’t a time of day.`;
		case 'note-too-long':
			return `The note is longer than ${formatter.formatNumber(MAX_TEXT_LENGTH)} characters.`;
		case 'no-values':
			return 'This row has no values in the matched columns.';
		case 'summary-row':
			return 'This row is a total or an average.';
		case 'remark':
			return 'This row is a heading or a remark.';
		case 'no-name':
			return 'This row doesn’t say what was measured.';
		case 'second-table':
			return 'This row belongs to another table below the first.';
		case 'extra-cells':
			return 'This row has more cells than there are columns. Look for a stray comma.';
	}
}

export function describeRowErrors(formatter: Formatter, errors: readonly RowError[]): string {
	return errors.map((error) => describeRowError(formatter, error)).join(' ');
}
