import { msg } from '@lingui/core/macro';

import type { Option } from '@/components/ui/option-sheet';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText, joinValueAndUnit } from '@/domain/format/value-format';
import { type Cell, getSamples, type Sheet } from '@/domain/import/sheet';
import { formatFieldInput } from '@/domain/parser/field-input';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

export type ColumnOption = Option<number | undefined>;

const MAX_EXCERPT_LENGTH = 32;
const MAX_SAMPLE_COUNT = 3;
const MAX_SAMPLE_TEXT_LENGTH = 22;

/** Returns the start of a cell, on one line. */
export function formatExcerpt(cell: Cell): string {
	const characters = Array.from(String(cell).slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' '));
	const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
	return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

/** Numbers have no group separator and durations have units, so a misread cell never looks like the file's. */
export function formatPlainValue(formatter: Formatter, field: FieldDef, value: FieldValue): string {
	if (typeof value !== 'number') return formatValueText(formatter, field, value);
	return joinValueAndUnit({
		text: formatFieldInput(field, value, formatter.locale),
		unit: field.unit,
	});
}

/** Returns excerpts of as many of the first cells as fit one line. */
export function takeExcerpts(cells: readonly Cell[]): string[] {
	const texts = cells.slice(0, MAX_SAMPLE_COUNT).map(formatExcerpt);
	while (texts.length > 1 && texts.join(' · ').length > MAX_SAMPLE_TEXT_LENGTH) texts.pop();
	return texts;
}

export function describeSamples(
	{ translate }: Formatter,
	sheet: Sheet,
	columnIndex: number,
): string {
	return (
		takeExcerpts(getSamples(sheet, columnIndex)).join(' · ') ||
		translate(msg({ message: 'Empty', comment: 'A cell or a column without a value' }))
	);
}

export function listColumnOptions(formatter: Formatter, sheet: Sheet): ColumnOption[] {
	const options = sheet.headers.map((header, columnIndex) => ({
		value: columnIndex,
		title: header,
		description: describeSamples(formatter, sheet, columnIndex),
	}));
	return [{ value: undefined, title: formatter.translate(msg`No column`) }, ...options];
}
