import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { sort } from 'd3-array';

import { getTypeTraits } from '@/domain/fields/field-behavior';
import { findDateParts } from '@/domain/import/cells/date-parts';
import { listColumnKeys } from '@/domain/import/header';
import type { ImportLayout } from '@/domain/import/import-layout';
import {
	type ColumnMapping,
	listMappedFields,
	listReadColumns,
	listUsedColumns,
	setColumnFormat,
} from '@/domain/import/mapping/column-mapping';
import { inferYears } from '@/domain/import/mapping/infer-years';
import { listAmbiguities } from '@/domain/import/mapping/list-ambiguities';
import { resolveColumnFormat } from '@/domain/import/mapping/resolve-column-format';
import type { Evidence, Sheet, SheetRow } from '@/domain/import/sheet';
import type { ParseOptions } from '@/domain/parser/parse-result';
import type { Topic } from '@/domain/topic';
import type { FieldDef } from '@tare/protocol/field';

import { getCellOptions, type ImportPlan, validateMapping } from './import-plan';

type ImportSource = Pick<ImportPlan, 'sheet' | 'sourceName'>;
type LayoutChoices = Pick<
	ImportLayout,
	'sourceName' | 'columnKeys' | 'mapping' | 'unitByFieldId' | 'firstRowHash'
>;

/** An export may gain or lose a few columns and still be the same log. */
const MIN_SHARED_COLUMN_SHARE = 2 / 3;

function hashRow({ title }: Sheet, { cells }: SheetRow): string {
	const titleYear = title?.isExportDate ? undefined : findDateParts(title?.text ?? '').year;
	return bytesToHex(sha256(utf8ToBytes(JSON.stringify([titleYear, cells]))));
}

function isRelevant(evidence: Evidence<string> | undefined): boolean {
	return Boolean(evidence?.ambiguousCell ?? evidence?.notations.length);
}

/** Fixes each format that this file made use of. One that it did not is still to be asked. */
function resolveFormats({ sheet, topic, mapping }: ImportPlan, locale: string): ColumnMapping {
	return listReadColumns(topic.fields, mapping)
		.filter(({ field }) => !getTypeTraits(field.type).isText)
		.reduce((result, column) => {
			const profile = sheet.profiles[column.columnIndex];
			const { decimalSeparator, dateOrder, colonFormat, unit } = resolveColumnFormat(
				sheet,
				column,
				mapping,
				locale,
			);
			return setColumnFormat(result, column.columnIndex, {
				...(isRelevant(profile?.decimalSeparator) && { decimalSeparator }),
				...(isRelevant(profile?.dateOrder) && { dateOrder }),
				...(profile?.colonCell !== undefined && { colonFormat }),
				...(profile?.bareNumberCell !== undefined && { unit }),
			});
		}, mapping);
}

/** Returns what a layout keeps of `plan`. */
export function getLayoutChoices(plan: ImportPlan, options: ParseOptions): LayoutChoices {
	const { sheet, sourceName, topic, mapping } = plan;
	const years = inferYears(sheet, mapping, options);
	return {
		sourceName,
		columnKeys: listColumnKeys(sheet.headers),
		mapping: { ...resolveFormats(plan, options.locale), firstYear: years?.firstYear },
		unitByFieldId: Object.fromEntries(
			listMappedFields(topic.fields, mapping).map(({ field }) => [field.id, field.unit]),
		),
		firstRowHash: years && hashRow(sheet, years.firstRow),
	};
}

/** Returns the share of columns that `layout` and `sheet` have in common, or 0 if a needed one is missing. */
function measureOverlap(layout: ImportLayout, sheet: Sheet): number {
	const keys = listColumnKeys(sheet.headers);
	const isPart = sheet.partName !== undefined;
	if (isPart !== (layout.excludedPartNames !== undefined)) return 0;
	if (isPart && keys[0] !== layout.columnKeys[0]) return 0;
	if (
		listUsedColumns(layout.mapping).some(
			(index) => !keys.includes(layout.columnKeys[index] ?? ''),
		)
	)
		return 0;
	return (
		layout.columnKeys.filter((key) => keys.includes(key)).length /
		Math.max(keys.length, layout.columnKeys.length)
	);
}

/** Returns the layout that fits `sheet`, preferring the same first row, the same file name, the closest and the latest. */
export function findLayout(
	layouts: readonly ImportLayout[],
	{ sheet, sourceName }: ImportSource,
	options: ParseOptions,
): ImportLayout | undefined {
	return sort(
		layouts.filter((layout) => measureOverlap(layout, sheet) >= MIN_SHARED_COLUMN_SHARE),
		(layout) => hasSameFirstRow(layout, sheet, options),
		(layout) => layout.sourceName === sourceName,
		(layout) => measureOverlap(layout, sheet),
		(layout) => layout.importedAt,
	).at(-1);
}

/** Moves each column index of a layout to the column of `sheet` that has the same header. */
function moveColumns(
	{ mapping, columnKeys }: ImportLayout,
	sheet: Sheet,
	fields: readonly FieldDef[],
): ColumnMapping {
	const keys = listColumnKeys(sheet.headers);
	const moveIndex = (index: number): number => keys.indexOf(columnKeys[index] ?? '');
	const formats = Object.entries(mapping.formatByColumnIndex ?? {});
	return {
		columnIndexByFieldId: Object.fromEntries(
			listMappedFields(fields, mapping).map(({ field, columnIndex }) => [
				field.id,
				moveIndex(columnIndex),
			]),
		),
		timestampColumnIndexes: mapping.timestampColumnIndexes.map(moveIndex),
		noteColumnIndex:
			mapping.noteColumnIndex === undefined ? undefined : moveIndex(mapping.noteColumnIndex),
		formatByColumnIndex: Object.fromEntries(
			formats.map(([index, format]) => [moveIndex(Number(index)), format]),
		),
		textRenames: mapping.textRenames,
	};
}

/** A remembered year holds only for the row that it dated. A sheet that states its years needs none. */
function hasSameFirstRow(layout: ImportLayout, sheet: Sheet, options: ParseOptions): boolean {
	const years = inferYears(sheet, moveColumns(layout, sheet, []), options);
	return !years || hashRow(sheet, years.firstRow) === layout.firstRowHash;
}

/** Plans `sheet` as `layout` was imported. */
export function createPlanFromLayout(
	layout: ImportLayout,
	{ sheet, sourceName }: ImportSource,
	topic: Topic,
	options: ParseOptions,
): ImportPlan {
	const movedMapping = moveColumns(layout, sheet, topic.fields);
	// The file's bare numbers are still in the unit that the field had.
	const changedFields = listMappedFields(topic.fields, movedMapping).filter(
		({ field }) => field.unit !== layout.unitByFieldId[field.id],
	);
	const mapping = changedFields.reduce(
		(result, { field, columnIndex }) =>
			setColumnFormat(result, columnIndex, {
				unit:
					result.formatByColumnIndex?.[columnIndex]?.unit ??
					layout.unitByFieldId[field.id] ??
					'',
			}),
		movedMapping,
	);

	const hasSameYears = hasSameFirstRow(layout, sheet, options);
	const hasNewQuestion = listAmbiguities(
		sheet,
		topic.fields,
		mapping,
		getCellOptions(topic, options),
	).some(
		({ columnIndex, property }) =>
			mapping.formatByColumnIndex?.[columnIndex]?.[property] === undefined,
	);
	const plan = {
		sheet,
		sourceName,
		topic,
		mapping: { ...mapping, firstYear: hasSameYears ? layout.mapping.firstYear : undefined },
	};
	const isUnchanged =
		measureOverlap(layout, sheet) === 1 && changedFields.length === 0 && hasSameYears;
	return { ...plan, isRemembered: isUnchanged && !hasNewQuestion && !validateMapping(plan) };
}
