import { isNoteHeader } from '@/domain/import/header';
import { getSamples, type Sheet } from '@/domain/import/sheet';
import type { FieldDef } from '@tare/protocol/field';

import type { ColumnMapping } from './column-mapping';
import { createMatchScorer, MATCH_SCORES, summarizeColumn } from './score-match';
import { suggestDateColumn, suggestTimeColumn } from './suggest-timestamp-columns';

/** Assigns the best matches first. A unit alone counts only if it leaves a single choice. */
function matchFields(
	sheet: Sheet,
	fields: readonly FieldDef[],
	columnIndexes: readonly number[],
	locale: string,
): Record<string, number> {
	if (fields.length === 0) return {};
	const columns = columnIndexes.map((columnIndex) => summarizeColumn(sheet, columnIndex));
	let matches = fields
		.flatMap((field) => {
			const scoreColumn = createMatchScorer(field, locale);
			return columns.map((column) => ({ field, column, score: scoreColumn(column) }));
		})
		.filter(({ score }) => score > MATCH_SCORES.none)
		.sort((left, right) => right.score - left.score);

	const columnIndexByFieldId: Record<string, number> = {};
	for (let [match] = matches; match && match.score > MATCH_SCORES.unit; [match] = matches) {
		const { field, column } = match;
		columnIndexByFieldId[field.id] = column.columnIndex;
		matches = matches.filter((other) => other.field !== field && other.column !== column);
	}
	for (const match of matches) {
		const { field, column } = match;
		const hasConflict = matches.some(
			(other) => other !== match && (other.field === field || other.column === column),
		);
		if (!hasConflict) columnIndexByFieldId[field.id] = column.columnIndex;
	}
	return columnIndexByFieldId;
}

function listOtherColumns(sheet: Sheet, usedIndexes: readonly (number | undefined)[]): number[] {
	return [...sheet.headers.keys()].filter((columnIndex) => !usedIndexes.includes(columnIndex));
}

/** Prefers a column that no date field matches, so "Roast date" is not taken for the entry's date. */
function selectDateColumn(
	sheet: Sheet,
	fields: readonly FieldDef[],
	locale: string,
): number | undefined {
	if (sheet.source === 'tare-csv') return 0;
	const allIndexes = [...sheet.headers.keys()];
	const dateFields = fields.filter(({ type }) => type === 'date');
	const matchedIndexes = Object.values(matchFields(sheet, dateFields, allIndexes, locale));
	return (
		suggestDateColumn(sheet, listOtherColumns(sheet, matchedIndexes)) ??
		suggestDateColumn(sheet, allIndexes)
	);
}

/** Suggests the date, time and note columns, and a column for each field by name, alias and unit. */
export function suggestMapping(
	sheet: Sheet,
	fields: readonly FieldDef[],
	locale: string,
): ColumnMapping {
	const dateIndex = selectDateColumn(sheet, fields, locale);
	const exportedNoteIndex = sheet.source === 'tare-csv' ? sheet.headers.length - 1 : undefined;
	// "7:40 am" is a time of day even if a duration field is named "Time".
	const clockIndexes = [...sheet.headers.keys()].filter((columnIndex) =>
		getSamples(sheet, columnIndex).some((cell) => /\d\s?[ap]\.?m\.?$/i.test(String(cell))),
	);
	const clockIndex = suggestTimeColumn(sheet, clockIndexes, dateIndex);
	const reservedIndexes = [dateIndex, clockIndex, exportedNoteIndex];

	const columnIndexByFieldId = matchFields(
		sheet,
		fields,
		listOtherColumns(sheet, reservedIndexes),
		locale,
	);
	const unusedIndexes = listOtherColumns(sheet, [
		...reservedIndexes,
		...Object.values(columnIndexByFieldId),
	]);
	const timeIndex = clockIndex ?? suggestTimeColumn(sheet, unusedIndexes, dateIndex);
	return {
		columnIndexByFieldId,
		timestampColumnIndexes: [dateIndex, timeIndex].filter((index) => index !== undefined),
		noteColumnIndex:
			exportedNoteIndex ??
			unusedIndexes.find((index) => isNoteHeader(sheet.headers[index] ?? '')),
	};
}
