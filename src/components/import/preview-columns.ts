import { max } from 'd3-array';

import { isNumericField } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { formatValueText } from '@/domain/format/value-format';
import type { ImportPlan } from '@/domain/import/import-plan';
import { listMappedFields } from '@/domain/import/mapping/column-mapping';
import type { PreviewRow } from '@/services/import/preview-import';
import type { FieldDef } from '@tare/protocol/field';

import { formatExcerpt } from './cell-excerpts';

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

const CHARACTER_WIDTH = 8;
/** Includes a margin for wide letters, as in "ppm". */
const CELL_PADDING = 20;
const MAX_TITLE_LENGTH = 14;
const MAX_CELL_LENGTH = 24;

function createColumn(
	title: string,
	cells: readonly PreviewCell[],
	isNumeric = false,
): PreviewColumn {
	const characterCount = Math.max(
		Math.min(title.length, MAX_TITLE_LENGTH),
		Math.min(max(cells, ({ text }) => text.length) ?? 0, MAX_CELL_LENGTH),
	);
	return { title, isNumeric, cells, minWidth: characterCount * CHARACTER_WIDTH + CELL_PADDING };
}

function createInvalidCell(cellText: string): PreviewCell {
	return { text: formatExcerpt(cellText) || 'Empty', isInvalid: true };
}

function createDateCell(formatter: Formatter, { measuredAt, errors }: PreviewRow): PreviewCell {
	if (measuredAt !== undefined) {
		return {
			text: formatter.formatDate(measuredAt, 'dayMonthYear'),
			detail: formatter.formatTime(measuredAt),
		};
	}
	const [error] = errors;
	return error && 'cellText' in error ? createInvalidCell(error.cellText) : { text: '' };
}

function createValueCell(
	formatter: Formatter,
	field: FieldDef,
	{ values, errors }: PreviewRow,
): PreviewCell {
	const value = values[field.id];
	if (value !== undefined)
		return { text: formatExcerpt(formatValueText(formatter, field, value)) };
	const error = errors
		.filter((other) => 'field' in other)
		.find((other) => other.field.id === field.id);
	return error ? createInvalidCell(error.cellText) : { text: '' };
}

/** Shows each valid cell as it will be stored, and each invalid one as the file has it. */
export function createPreviewColumns(
	formatter: Formatter,
	{ topic, mapping }: ImportPlan,
	rows: readonly PreviewRow[],
): PreviewColumn[] {
	const columns = [
		createColumn(
			'Row',
			rows.map(({ rowNumber }) => ({ text: String(rowNumber) })),
		),
		createColumn(
			'Date',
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
	if (mapping.noteColumnIndex === undefined) return columns;
	return [
		...columns,
		createColumn(
			'Note',
			rows.map(({ note = '' }) => ({ text: formatExcerpt(note) })),
		),
	];
}
