import type { ColumnFormat } from '@/domain/import/cells/column-format';
import type { FieldDef } from '@tare/protocol/field';

interface RememberedRename {
	readonly fieldId: string;
	readonly oldText: string;
	readonly newText: string;
}

export interface ColumnMapping {
	/** A field without a column gets no values. */
	readonly columnIndexByFieldId: Readonly<Record<string, number | undefined>>;
	/** The date column, then an optional time column. If empty, rows take the reference time. */
	readonly timestampColumnIndexes: readonly number[];
	readonly noteColumnIndex?: number;
	/** The user's answers to ambiguities. */
	readonly formatByColumnIndex?: Readonly<Record<number, Partial<ColumnFormat> | undefined>>;
	/** The user's year for the earliest date that has none. */
	readonly firstYear?: number;
	/** The text values that the user has renamed since the first import, oldest first. */
	readonly textRenames?: readonly RememberedRename[];
}

export interface MappedField {
	readonly field: FieldDef;
	readonly columnIndex: number;
}

/** Stands for the date column wherever a column is interpreted through a field. */
export const TIMESTAMP_FIELD: FieldDef = {
	id: 'measuredAt',
	name: 'Date',
	type: 'date',
	required: true,
	aliases: [],
};

export function listMappedFields(
	fields: readonly FieldDef[],
	{ columnIndexByFieldId }: ColumnMapping,
): MappedField[] {
	return fields.flatMap((field) => {
		const columnIndex = columnIndexByFieldId[field.id];
		return columnIndex === undefined ? [] : [{ field, columnIndex }];
	});
}

/** Lists the date column, then the mapped fields. */
export function listReadColumns(
	fields: readonly FieldDef[],
	mapping: ColumnMapping,
): MappedField[] {
	const dateColumns = mapping.timestampColumnIndexes
		.slice(0, 1)
		.map((columnIndex) => ({ field: TIMESTAMP_FIELD, columnIndex }));
	return [...dateColumns, ...listMappedFields(fields, mapping)];
}

export function indexColumnsByFieldId(
	mappedFields: readonly MappedField[],
): Record<string, number> {
	return Object.fromEntries(
		mappedFields.map(({ field, columnIndex }) => [field.id, columnIndex]),
	);
}

export function listUsedColumns(mapping: ColumnMapping): number[] {
	return [
		...Object.values(mapping.columnIndexByFieldId),
		...mapping.timestampColumnIndexes,
		mapping.noteColumnIndex,
	].filter((columnIndex) => columnIndex !== undefined);
}

export function setColumnFormat(
	mapping: ColumnMapping,
	columnIndex: number,
	format: Partial<ColumnFormat>,
): ColumnMapping {
	const { formatByColumnIndex } = mapping;
	const columnFormat = { ...formatByColumnIndex?.[columnIndex], ...format };
	return {
		...mapping,
		formatByColumnIndex: { ...formatByColumnIndex, [columnIndex]: columnFormat },
	};
}

/** Also discards the unit that was chosen for the column, since it depended on the field. */
export function setFieldColumn(
	mapping: ColumnMapping,
	fieldId: string,
	columnIndex: number | undefined,
): ColumnMapping {
	const columnIndexByFieldId = { ...mapping.columnIndexByFieldId, [fieldId]: columnIndex };
	const updatedMapping = { ...mapping, columnIndexByFieldId };
	if (columnIndex === undefined) return updatedMapping;
	return setColumnFormat(updatedMapping, columnIndex, { unit: undefined });
}
