import { indexWords } from './word-set';

/** English, German, French and Spanish month names; January is 0. */
export const MONTH_INDEXES = indexWords([
	'january jan januar janvier janv enero',
	'february feb februar fevrier fevr febrero',
	'march mar marz mars marzo',
	'april apr avril abril',
	'may mai mayo',
	'june jun juni juin junio',
	'july jul juli juillet julio',
	'august aug aout agosto',
	'september sep sept septembre septiembre',
	'october oct oktober okt octobre octubre',
	'november nov novembre noviembre',
	'december dec dezember dez decembre diciembre',
]);

/** Sunday is 0. "Sat" and "sun" are absent because they are also ordinary words. */
export const WEEKDAY_INDEXES = indexWords([
	'sunday sonntag dimanche',
	'monday mon montag lundi',
	'tuesday tue tues dienstag mardi',
	'wednesday wed mittwoch mercredi',
	'thursday thu thur thurs donnerstag jeudi',
	'friday fri freitag vendredi',
	'saturday samstag samedi',
]);

/** Days after the reference day, by a phrase of up to three words. */
export const DAY_OFFSETS: ReadonlyMap<string, number> = new Map([
	['today', 0],
	['tonight', 0],
	['this morning', 0],
	['this afternoon', 0],
	['this evening', 0],
	['heute', 0],
	['hoy', 0],
	['yesterday', -1],
	['yday', -1],
	['last night', -1],
	['gestern', -1],
	['ayer', -1],
	['day before yesterday', -2],
	['vorgestern', -2],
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
