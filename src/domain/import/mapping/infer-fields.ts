import { isNumericField } from '@/domain/columns';
import { findUnitColumn } from '@/domain/import/header';
import { getSamples, type Sheet } from '@/domain/import/sheet';
import { createUniqueName } from '@/domain/unique-name';
import { validateName } from '@/domain/validate-topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';

import type { ColumnMapping, MappedField } from './column-mapping';
import { formatName } from './format-name';
import { inferColumnFields } from './infer-column-fields';
import { findSharedUnit } from './infer-unit';
import { suggestMapping } from './suggest-mapping';

interface InferredFields {
	/** At least one per column. Only the mapped ones become part of the topic. */
	readonly fields: readonly FieldDef[];
	/** The column of each field, whether or not it is mapped. */
	readonly sourceColumnIndexes: readonly number[];
	readonly mapping: ColumnMapping;
}

function createFields(sheet: Sheet, locale: string, createId: () => string): MappedField[] {
	const usedNames: string[] = [];
	return sheet.headers.flatMap((_, columnIndex) =>
		inferColumnFields(sheet, columnIndex, locale).map(({ name: rawName, type, unit }) => {
			const isVerbatim = sheet.source === 'tare-csv' && !validateName(rawName);
			const validName = isVerbatim ? rawName : formatName(rawName) || 'Field';
			const name = createUniqueName(validName, usedNames, MAX_NAME_LENGTH);
			usedNames.push(name);
			const field = { id: createId(), name, type, unit, required: false, aliases: [] };
			return { field, columnIndex };
		}),
	);
}

/** Infers the fields of a new topic, and maps every column that is not the date, time, note or a unit. */
export function inferFields(sheet: Sheet, locale: string, createId: () => string): InferredFields {
	const columnFields = createFields(sheet, locale, createId);
	const mapping = suggestMapping(sheet, [], locale);
	const unitColumnIndexes = columnFields
		.filter(({ field }) => isNumericField(field))
		.filter(({ columnIndex }) => findSharedUnit(sheet, columnIndex, locale))
		.map(({ columnIndex }) => findUnitColumn(sheet, columnIndex));
	const reservedIndexes = [
		...mapping.timestampColumnIndexes,
		mapping.noteColumnIndex,
		...unitColumnIndexes,
	];
	const isExport = sheet.source === 'tare-csv';
	const mappedColumns = columnFields
		.filter(({ columnIndex }) => !reservedIndexes.includes(columnIndex))
		.filter(({ columnIndex }) => isExport || getSamples(sheet, columnIndex).length > 0)
		.slice(0, MAX_FIELD_COUNT)
		.map(({ field, columnIndex }) => [field.id, columnIndex] as const);
	return {
		fields: columnFields.map(({ field }) => field),
		sourceColumnIndexes: columnFields.map(({ columnIndex }) => columnIndex),
		mapping: { ...mapping, columnIndexByFieldId: Object.fromEntries(mappedColumns) },
	};
}
