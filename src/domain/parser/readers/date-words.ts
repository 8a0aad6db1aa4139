import { foldText } from '@/domain/fold-text';
import { LANGUAGES } from '@/domain/parser/languages/languages';

import { indexWords } from './word-set';

/** The month names of every language, in lowercase and without accents. January is 0. */
export const MONTH_INDEXES: ReadonlyMap<string, number> = new Map(
	LANGUAGES.flatMap(({ months }) => [...indexWords(months.map(foldText))]),
);

/** Sunday is 0. */
export const WEEKDAY_INDEXES: ReadonlyMap<string, number> = new Map(
	LANGUAGES.flatMap(({ weekdays }) => [...indexWords(weekdays.map(foldText))]),
);

/** Days after the reference day, by a phrase of up to three words. */
export const DAY_OFFSETS: ReadonlyMap<string, number> = new Map([
	['today', 0],
	['tonight', 0],
	['this morning', 0],
	['this afternoon', 0],
	['this evening', 0],
	['yesterday', -1],
	['yday', -1],
	['last night', -1],
	['day before yesterday', -2],
	['tomorrow', 1],
]);

export const DAY_COUNT_BY_PERIOD: ReadonlyMap<string, number> = new Map([
	['d', 1],
	['day', 1],
	['days', 1],
	['week', 7],
	['weeks', 7],
	['wks', 7],
	['fortnight', 14],
]);

/** The words that a date can start with, apart from the count in "two days ago". */
export const DATE_FIRST_WORDS: ReadonlySet<string> = new Set([
	...MONTH_INDEXES.keys(),
	...WEEKDAY_INDEXES.keys(),
	...[...DAY_OFFSETS.keys()].flatMap((phrase) => phrase.split(' ', 1)),
]);
