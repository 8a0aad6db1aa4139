import { greatest, sum } from 'd3-array';

import { isNoteHeader } from '@/domain/import/header';
import type { Sheet } from '@/domain/import/sheet';
import type { FieldDef } from '@tare/protocol/field';

import { type ColumnMapping, indexColumnsByFieldId } from './column-mapping';
import type { ScoredColumn } from './column-score';
import { assignColumns, listFieldMatches } from './match-fields';
import { hasTimes, scoreDateColumns } from './score-date-columns';
import { scoreTimeOfDay } from './score-time-of-day';

interface TimestampChoice {
	readonly columnIndexes: readonly number[];
	readonly score: number;
}

const MAX_DATE_CHOICE_COUNT = 3;
/** Scales a time of day to `MATCH_SCORES`: an ambiguous one ranks below a field named "Time". */
const TIME_OF_DAY_WEIGHT = 12;

/** Scores each column as the time of day of `dateIndex`, unless those dates have their own. */
export function scoreTimeColumns(sheet: Sheet, dateIndex: number): ScoredColumn[] {
	if (hasTimes(sheet, dateIndex)) return [];
	return sheet.headers.map((_, columnIndex) => ({
		columnIndex,
		score: scoreTimeOfDay(sheet, columnIndex, dateIndex),
	}));
}

function listTimestampChoices(sheet: Sheet, locale: string): TimestampChoice[] {
	if (sheet.source === 'tare-csv') return [{ columnIndexes: [0], score: 0 }];
	return scoreDateColumns(sheet, locale)
		.slice(0, MAX_DATE_CHOICE_COUNT)
		.flatMap((date) => [
			{ columnIndexes: [date.columnIndex], score: date.score },
			...scoreTimeColumns(sheet, date.columnIndex)
				.filter(({ score }) => score > 0)
				.map((time) => ({
					columnIndexes: [date.columnIndex, time.columnIndex],
					score: date.score + time.score * TIME_OF_DAY_WEIGHT,
				})),
		]);
}

/** Suggests the date, time of day and field columns that score highest together, and the note column. */
export function suggestMapping(
	sheet: Sheet,
	fields: readonly FieldDef[],
	locale: string,
): ColumnMapping {
	const exportedNoteIndex = sheet.source === 'tare-csv' ? sheet.headers.length - 1 : undefined;
	const allMatches = listFieldMatches(sheet, fields, locale);
	const bestChoice = greatest(listTimestampChoices(sheet, locale), ({ columnIndexes, score }) => {
		const matches = assignColumns(allMatches, [...columnIndexes, exportedNoteIndex]);
		return score + sum(matches, (match) => match.score);
	});

	const timestampColumnIndexes = bestChoice?.columnIndexes ?? [];
	const matches = assignColumns(allMatches, [...timestampColumnIndexes, exportedNoteIndex]);
	const noteIndex = [...sheet.headers.keys()].find(
		(index) =>
			isNoteHeader(sheet.headers[index] ?? '') &&
			!matches.some(({ columnIndex }) => columnIndex === index),
	);
	return {
		columnIndexByFieldId: indexColumnsByFieldId(matches),
		timestampColumnIndexes,
		noteColumnIndex: exportedNoteIndex ?? noteIndex,
	};
}
