import { isNumericField } from '@/domain/columns';
import type { ProgressListener } from '@/domain/progress-listener';
import { renameValues } from '@/domain/repair/rename-text';
import { TimeSlicer } from '@/domain/time-slicer';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

import type { CellOptions } from './cells/cell-parser';
import { hasQualifier } from './cells/qualifier';
import type { Conversion, ConvertedRow, RowError, SkippedRow } from './converted-row';
import { parseHeader } from './header';
import { type ColumnMapping, listMappedFields } from './mapping/column-mapping';
import { getCell, type Sheet, type SheetRow } from './sheet';
import { createTimestampReader } from './timestamp-reader';
import { createRowValueReader, isEmptyText } from './value-reader';

interface ConversionOptions extends ColumnMapping, Pick<CellOptions, 'unitChanges'> {
	readonly fields: readonly FieldDef[];
	readonly locale: string;
	/** Resolves dates without a year, and ends the valid dates. Defaults to the current time. */
	readonly referenceTime?: Date;
	readonly onProgress?: ProgressListener;
}

type ResolvedOptions = ConversionOptions & { readonly referenceTime: Date };

/** A field stores only the number of a cell such as "<0.03", so the note gains a line with the whole cell. */
function createNoteReader(
	sheet: Sheet,
	options: ResolvedOptions,
): (row: SheetRow) => string | undefined {
	const numericColumns = listMappedFields(options.fields.filter(isNumericField), options).map(
		({ columnIndex }) => ({
			columnIndex,
			name: parseHeader(sheet.headers[columnIndex] ?? '').name,
		}),
	);
	return (row) => {
		const noteCell = getCell(row, options.noteColumnIndex);
		const lines = isEmptyText(sheet, noteCell) ? [] : [String(noteCell)];
		for (const { columnIndex, name } of numericColumns) {
			const cell = getCell(row, columnIndex);
			if (hasQualifier(cell)) lines.push(`${name}: ${cell}`);
		}
		return lines.join('\n') || undefined;
	};
}

function createRowConverter(
	sheet: Sheet,
	options: ResolvedOptions,
): (row: SheetRow) => ConvertedRow | SkippedRow {
	const readTimestamp = createTimestampReader(sheet, options);
	const readNote = createNoteReader(sheet, options);
	const valueReaders = options.fields.map((field) => ({
		fieldId: field.id,
		readValue: createRowValueReader(sheet, field, options),
	}));
	const renames = (options.textRenames ?? []).flatMap((rename) => {
		const field = options.fields.find(({ id }) => id === rename.fieldId);
		return field ? { ...rename, field } : [];
	});

	return (row) => {
		const { rowNumber, layoutError } = row;
		if (layoutError) return { rowNumber, values: {}, errors: [{ code: layoutError }] };

		const errors: RowError[] = [];
		const values: Record<string, FieldValue> = {};
		for (const { fieldId, readValue } of valueReaders) {
			const result = readValue(row);
			if (typeof result === 'object') errors.push(result);
			else if (result !== undefined) values[fieldId] = result;
		}
		for (const rename of renames) Object.assign(values, renameValues(rename, values));

		const note = readNote(row);
		if (note && note.length > MAX_TEXT_LENGTH) errors.push({ code: 'note-too-long' });

		const time = readTimestamp(row);
		if ('code' in time) return { rowNumber, values, note, errors: [time, ...errors] };
		const isEmpty = errors.length === 0 && !note && Object.keys(values).length === 0;
		// A topic without fields counts its entries.
		if (isEmpty && options.fields.length > 0) errors.push({ code: 'no-values' });
		const convertedRow: ConvertedRow = { rowNumber, ...time, values, note };
		return errors.length > 0 ? { ...convertedRow, errors } : convertedRow;
	};
}

/** Converts each row of `sheet` to valid values of `options.fields`, or lists it as skipped. */
export async function convertSheet(sheet: Sheet, options: ConversionOptions): Promise<Conversion> {
	const { referenceTime = new Date(), onProgress } = options;
	const convertRow = createRowConverter(sheet, { ...options, referenceTime });
	const results = await new TimeSlicer().mapItems(sheet.rows, convertRow, onProgress);
	return {
		rows: results.filter((row): row is ConvertedRow => !('errors' in row)),
		skippedRows: results.filter((row) => 'errors' in row),
	};
}
