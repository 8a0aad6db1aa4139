import type { ProgressListener } from '@/domain/progress-listener';
import type { FieldDef, FieldValue } from '@tare/protocol/field';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

import type { Conversion, ConvertedRow, RowError, SkippedRow } from './converted-row';
import { mapInBatches } from './map-in-batches';
import type { ColumnMapping } from './mapping/column-mapping';
import { getCell, type Sheet, type SheetRow } from './sheet';
import { createTimestampReader } from './timestamp-reader';
import { createValueReader, isEmptyText } from './value-reader';

interface ConversionOptions extends ColumnMapping {
	readonly fields: readonly FieldDef[];
	readonly locale: string;
	/** Resolves dates without a year. Defaults to the current time. */
	readonly referenceTime?: Date;
	readonly onProgress?: ProgressListener;
}

type ResolvedOptions = ConversionOptions & { readonly referenceTime: Date };

function createRowConverter(
	sheet: Sheet,
	options: ResolvedOptions,
): (row: SheetRow) => ConvertedRow | SkippedRow {
	const readTimestamp = createTimestampReader(sheet, options);
	const isUndated = options.timestampColumnIndexes.length === 0 ? true : undefined;
	const valueReaders = options.fields.map((field) => ({
		fieldId: field.id,
		readValue: createValueReader(sheet, field, options),
	}));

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

		const noteCell = getCell(row, options.noteColumnIndex);
		const note = isEmptyText(sheet, noteCell) ? undefined : String(noteCell);
		if (note && note.length > MAX_TEXT_LENGTH) errors.push({ code: 'note-too-long' });

		const timestamp = readTimestamp(row);
		if (typeof timestamp === 'object') {
			return { rowNumber, values, note, errors: [timestamp, ...errors] };
		}
		if (errors.length === 0 && !note && Object.keys(values).length === 0) {
			errors.push({ code: 'no-values' });
		}
		const convertedRow: ConvertedRow = {
			rowNumber,
			measuredAt: timestamp,
			isUndated,
			values,
			note,
		};
		return errors.length > 0 ? { ...convertedRow, errors } : convertedRow;
	};
}

/** Converts each row of `sheet` to valid values of `options.fields`, or lists it as skipped. */
export async function convertSheet(sheet: Sheet, options: ConversionOptions): Promise<Conversion> {
	const { fields, referenceTime = new Date(), onProgress } = options;
	const convertRow = createRowConverter(sheet, { ...options, referenceTime });
	const results = await mapInBatches(sheet.rows, convertRow, {
		cellCountPerItem: fields.length + options.timestampColumnIndexes.length,
		onProgress,
	});
	return {
		rows: results.filter((row): row is ConvertedRow => !('errors' in row)),
		skippedRows: results.filter((row) => 'errors' in row),
	};
}
