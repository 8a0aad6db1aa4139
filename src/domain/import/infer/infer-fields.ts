import { isNumericField } from '@/domain/columns';
import { findUnitColumn } from '@/domain/import/header';
import {
	type ColumnMapping,
	indexColumnsByFieldId,
	type MappedField,
} from '@/domain/import/mapping/column-mapping';
import { suggestMapping } from '@/domain/import/mapping/suggest-mapping';
import { getSamples, type Sheet } from '@/domain/import/sheet';
import type { ParseOptions } from '@/domain/parser/parse-result';
import { createUniqueName } from '@/domain/unique-name';
import { validateName } from '@/domain/validate-topic';
import type { FieldDef } from '@tare/protocol/field';
import { MAX_FIELD_COUNT, MAX_NAME_LENGTH } from '@tare/protocol/limits';

import { findIrregularColumns } from './find-irregular-columns';
import { formatName } from './format-name';
import { inferColumnFields } from './infer-column-fields';
import { inferMeanings } from './infer-meanings';
import { findSharedUnit } from './infer-unit';

export interface InferenceOptions extends ParseOptions {
	readonly createId: () => string;
}

interface InferredFields {
	/** At least one per column. Only the mapped ones become part of the topic. */
	readonly fields: readonly FieldDef[];
	/** The column of each field, whether or not it is mapped. */
	readonly sourceColumnIndexes: readonly number[];
	readonly mapping: ColumnMapping;
}

function createFields(sheet: Sheet, { locale, createId }: InferenceOptions): MappedField[] {
	return sheet.headers.flatMap((_, columnIndex) =>
		inferColumnFields(sheet, columnIndex, locale).map((field) => ({
			field: { ...field, id: createId(), required: false, aliases: [] },
			columnIndex,
		})),
	);
}

/** Lists the columns that have values and are not the date, the time, the note or a unit. */
function listValueColumns(
	sheet: Sheet,
	columnFields: readonly MappedField[],
	mapping: ColumnMapping,
	locale: string,
): number[] {
	const unitColumnIndexes = columnFields
		.filter(
			({ field, columnIndex }) =>
				isNumericField(field) && findSharedUnit(sheet, columnIndex, locale),
		)
		.map(({ columnIndex }) => findUnitColumn(sheet, columnIndex));
	const reservedIndexes = [
		...mapping.timestampColumnIndexes,
		mapping.noteColumnIndex,
		...unitColumnIndexes,
		...(sheet.datePartIndexes ?? []),
	];
	return [...sheet.headers.keys()]
		.filter((columnIndex) => !reservedIndexes.includes(columnIndex))
		.filter(
			(columnIndex) =>
				sheet.source === 'tare-csv' || getSamples(sheet, columnIndex).length > 0,
		);
}

function assignUniqueNames(sheet: Sheet, columnFields: readonly MappedField[]): MappedField[] {
	const usedNames: string[] = [];
	return columnFields.map(({ field, columnIndex }) => {
		const isVerbatim = sheet.source === 'tare-csv' && !validateName(field.name);
		const validName = isVerbatim ? field.name : formatName(field.name) || 'Field';
		const name = createUniqueName(validName, usedNames, MAX_NAME_LENGTH);
		usedNames.push(name);
		return { field: { ...field, name }, columnIndex };
	});
}

/** Infers the fields of a new topic, and maps as many as a topic holds. */
export function inferFields(sheet: Sheet, options: InferenceOptions): InferredFields {
	const typedFields = createFields(sheet, options);
	const mapping = suggestMapping(sheet, [], options.locale);
	const valueIndexes = listValueColumns(sheet, typedFields, mapping, options.locale);
	const isIncluded = ({ columnIndex }: MappedField): boolean =>
		valueIndexes.includes(columnIndex);

	const fallbackByColumnIndex = findIrregularColumns(
		sheet,
		typedFields.filter(isIncluded),
		options,
	);
	const losslessFields = typedFields.flatMap((mappedField, index): MappedField[] => {
		const { field, columnIndex } = mappedField;
		const fallback = fallbackByColumnIndex.get(columnIndex);
		const keptFields = fallback === 'text' ? [] : [mappedField];
		if (!fallback || typedFields[index + 1]?.columnIndex === columnIndex) return keptFields;
		const name =
			fallback === 'text' ? (sheet.headers[columnIndex] ?? '') : `${field.name} (text)`;
		return [
			...keptFields,
			{
				columnIndex,
				field: { id: options.createId(), name, type: 'text', required: false, aliases: [] },
			},
		];
	});

	const columnFields = assignUniqueNames(sheet, losslessFields);
	const mappedFields = columnFields.filter(isIncluded).slice(0, MAX_FIELD_COUNT);
	return {
		fields: inferMeanings(sheet, columnFields),
		sourceColumnIndexes: columnFields.map(({ columnIndex }) => columnIndex),
		mapping: { ...mapping, columnIndexByFieldId: indexColumnsByFieldId(mappedFields) },
	};
}
