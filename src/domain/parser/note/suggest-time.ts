import { HOUR_BY_PART_OF_DAY, OTHER_TIME_PREFIXES } from '@/domain/parser/languages/english';
import type { TimeSuggestion } from '@/domain/parser/parse-result';
import type { ClockTime } from '@/domain/parser/readers/read-clock-time';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { skipTerms, type Term } from './term';

const CONNECTORS = createWordSet(', at @ on am in the around about');
const NOON_HOUR = 12;
/** An earlier hour of a night belongs to the next calendar day. */
const NIGHT_END_HOUR = 6;
/** A part of the current day means the present until this many hours after its usual hour. */
const PART_OF_DAY_HOUR_COUNT = 4;

/** Returns the usual hour of "evening", "this morning" or "last night". */
function getUsualHour({ kind, text }: Term): number | undefined {
	return kind === 'word' || kind === 'date'
		? HOUR_BY_PART_OF_DAY.get(text.slice(text.indexOf('_') + 1))
		: undefined;
}

export function isTimeTerm(term: Term): boolean {
	return term.kind === 'date' || term.kind === 'clock' || getUsualHour(term) !== undefined;
}

/** "Am" and "pm" are parts of the day where they head a value: "am 131/84, pm 124/80". */
function expandMeridiem(term: Term, index: number, terms: readonly Term[]): Term {
	const nextTerm = terms[index + 1];
	const isHeading = nextTerm?.kind === 'ignored' || nextTerm?.text === ':';
	if (!isHeading || (term.text !== 'am' && term.text !== 'pm')) return term;
	return { ...term, text: term.text === 'am' ? 'morning' : 'evening' };
}

/** Returns the day, part of the day and time of day that start at `startIndex`, at most one of each. */
function listTimeTerms(terms: readonly Term[], startIndex: number): Term[] {
	const timeTerms: Term[] = [];
	for (const term of terms.slice(startIndex)) {
		if (isTimeTerm(term) && !timeTerms.some(({ kind }) => kind === term.kind))
			timeTerms.push(term);
		else if (!CONNECTORS.has(term.text)) break;
	}
	return timeTerms;
}

/** Returns the hours since the start of the day: 22 for "evening 10:15", 26 for "last night at 2am". */
function resolveHour({ hours, hasSuffix }: ClockTime, usualHour = 0): number {
	if (usualHour <= NOON_HOUR) return hours;
	const isLate =
		usualHour >= (HOUR_BY_PART_OF_DAY.get('night') ?? 0) ||
		(hours % 12 === 0 && usualHour > (HOUR_BY_PART_OF_DAY.get('afternoon') ?? 0));
	if (isLate && hours % 12 < NIGHT_END_HOUR && hours <= NOON_HOUR) return 24 + (hours % 12);
	return hours < NOON_HOUR && !(hasSuffix && isLate) ? hours + 12 : hours;
}

function resolveTime(
	timeTerms: readonly Term[],
	referenceTime: Date,
	defaultDay: Date | undefined,
): Date | undefined {
	const day = timeTerms.find((term) => term.kind === 'date')?.value ?? defaultDay;
	const clock = timeTerms.find((term) => term.kind === 'clock')?.value;
	const usualHour = timeTerms.map(getUsualHour).find((hour) => hour !== undefined);
	const time = new Date(day ?? referenceTime);
	if (clock) {
		const hour = resolveHour(clock, usualHour);
		time.setHours(day ? hour : hour % 24, clock.minutes, clock.seconds, 0);
		if (!day && time > referenceTime) time.setDate(time.getDate() - 1);
	} else {
		const isToday = time.toDateString() === referenceTime.toDateString();
		if (isToday && referenceTime.getHours() < (usualHour ?? Infinity) + PART_OF_DAY_HOUR_COUNT)
			return undefined;
		time.setHours(usualHour ?? NOON_HOUR, 0, 0, 0);
	}
	return time > referenceTime ? undefined : time;
}

/**
 * Returns the first time in `noteTerms`, if it is past. A time without a day is on `defaultDay`, or else
 * its latest occurrence, and a day without a time is 12:00. "Today" alone suggests nothing.
 */
export function suggestTime(
	noteTerms: readonly Term[],
	referenceTime: Date,
	defaultDay?: Date,
): TimeSuggestion | undefined {
	const terms = noteTerms.map(expandMeridiem);
	const firstIndex = skipTerms(
		terms,
		0,
		1,
		({ kind, text }) => kind === 'symbol' || CONNECTORS.has(text),
	);
	const startIndex = terms.findIndex(
		(term, index) =>
			isTimeTerm(term) &&
			(index === firstIndex ||
				(term.kind !== 'word' && !OTHER_TIME_PREFIXES.has(getText(terms, index - 1)))),
	);
	const timeTerms = startIndex < 0 ? [] : listTimeTerms(terms, startIndex);
	const start = timeTerms[0]?.start;
	const end = timeTerms.at(-1)?.end;
	if (start === undefined || end === undefined) return undefined;
	const time = resolveTime(timeTerms, referenceTime, defaultDay);
	return time && { timestamp: time.getTime(), start, end, isLeading: startIndex === firstIndex };
}
