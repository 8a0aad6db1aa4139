import { msg } from '@lingui/core/macro';

import { estimateColumnWidth } from '@/components/table/estimate-column-width';
import { isNumericField } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { listMappedFields } from '@/domain/import/mapping/column-mapping';
import type { ImportPlan } from '@/domain/import/plan/import-plan';
import { getColumnLetters } from '@/domain/import/sheet';
import type { PreviewRow } from '@/services/import/preview-import';
import type { FieldDef } from '@tare/protocol/field';

import { formatExcerpt, formatPlainValue } from './cell-excerpts';

interface PreviewCell {
	readonly text: string;
	readonly detail?: string;
	readonly isInvalid?: boolean;
}

export interface PreviewColumn {
	readonly title: string;
	readonly isNumeric: boolean;
	/** In points, at the default text size. */
	readonly minWidth: number;
	/** One per preview row. */
	readonly cells: readonly PreviewCell[];
}

function createColumn(
	title: string,
	cells: readonly PreviewCell[],
	isNumeric = false,
): PreviewColumn {
	const cellTexts = cells.map(({ text }) => text);
	return { title, isNumeric, cells, minWidth: estimateColumnWidth(title.length, cellTexts) };
}

function createInvalidCell({ translate }: Formatter, cellText: string): PreviewCell {
	return { text: formatExcerpt(cellText) || translate(msg`Empty`), isInvalid: true };
}

function createDateCell(formatter: Formatter, { measuredAt, errors }: PreviewRow): PreviewCell {
	if (measuredAt !== undefined) {
		return {
			text: formatter.formatDate(measuredAt, 'dayMonthYear'),
			detail: formatter.formatTime(measuredAt),
		};
	}
	const [error] = errors;
	return error && 'cellText' in error
		? createInvalidCell(formatter, error.cellText)
		: { text: '' };
}

function createValueCell(
	formatter: Formatter,
	field: FieldDef,
	{ values, errors }: PreviewRow,
): PreviewCell {
	const value = values[field.id];
	if (value !== undefined)
		return { text: formatExcerpt(formatPlainValue(formatter, field, value)) };
	const error = errors
		.filter((other) => 'field' in other)
		.find((other) => other.field.id === field.id);
	return error ? createInvalidCell(formatter, error.cellText) : { text: '' };
}

/** Shows each valid cell as it will be stored, and each invalid one as the file has it. */
export function createPreviewColumns(
	formatter: Formatter,
	{ sheet, topic, mapping }: ImportPlan,
	rows: readonly PreviewRow[],
): PreviewColumn[] {
	const columns = [
		createColumn(
			sheet.isTransposed ? formatter.translate(msg`Column`) : formatter.translate(msg`Row`),
			rows.map(({ rowNumber }) => ({
				text: sheet.isTransposed ? getColumnLetters(rowNumber - 1) : String(rowNumber),
			})),
		),
		createColumn(
			formatter.translate(msg`Date`),
			rows.map((row) => createDateCell(formatter, row)),
		),
		...listMappedFields(topic.fields, mapping).map(({ field }) =>
			createColumn(
				field.name,
				rows.map((row) => createValueCell(formatter, field, row)),
				isNumericField(field),
			),
		),
	];
	if (!rows.some(({ note }) => note)) return columns;
	return [
		...columns,
		createColumn(
			formatter.translate(msg`Note`),
			rows.map(({ note = '' }) => ({ text: formatExcerpt(note) })),
		),
	];
}
