import { sort } from 'd3-array';

import type { Sheet } from '@/domain/import/sheet';
import type { FieldDef } from '@tare/protocol/field';

import type { MappedField } from './column-mapping';
import { createMatchScorer, MATCH_SCORES } from './score-match';
import { summarizeColumn } from './summarize-column';

export interface FieldMatch extends MappedField {
	readonly score: number;
}

/** Scores every column against every field, and returns the matches, the best first. */
export function listFieldMatches(
	sheet: Sheet,
	fields: readonly FieldDef[],
	locale: string,
): FieldMatch[] {
	if (fields.length === 0) return [];
	const columns = sheet.headers.map((_, columnIndex) => summarizeColumn(sheet, columnIndex));
	const matches = fields.flatMap((field) => {
		const scoreColumn = createMatchScorer(field, locale);
		return columns.map((column, columnIndex) => ({
			field,
			columnIndex,
			score: scoreColumn(column),
		}));
	});
	return sort(
		matches.filter(({ score }) => score > MATCH_SCORES.none),
		({ score }) => -score,
	);
}

function isConflict(match: FieldMatch, other: FieldMatch): boolean {
	return match.field === other.field || match.columnIndex === other.columnIndex;
}

/** Gives each field one column outside `reservedIndexes`. A unit alone counts only if it leaves a single choice. */
export function assignColumns(
	matches: readonly FieldMatch[],
	reservedIndexes: readonly (number | undefined)[],
): FieldMatch[] {
	const assignedMatches: FieldMatch[] = [];
	const isOpen = (match: FieldMatch): boolean =>
		!reservedIndexes.includes(match.columnIndex) &&
		!assignedMatches.some((other) => isConflict(match, other));
	const hasCompetingMatch = (match: FieldMatch): boolean =>
		matches.some(
			(other) =>
				other !== match &&
				other.score >= match.score &&
				isConflict(match, other) &&
				isOpen(other),
		);
	for (const match of matches) {
		if (isOpen(match) && (match.score > MATCH_SCORES.unit || !hasCompetingMatch(match)))
			assignedMatches.push(match);
	}
	return assignedMatches;
}
