import type { TimeSuggestion } from '@/domain/parser/parse-result';
import { createWordSet } from '@/domain/parser/readers/word-set';

import type { Term } from './term';

const CONNECTORS = createWordSet(', at @ on um');
const HOUR_BY_PART_OF_DAY: Readonly<Record<string, number>> = {
	morning: 8,
	afternoon: 15,
	evening: 19,
	night: 21,
};
const PART_OF_DAY_PATTERN = /morning|afternoon|evening|night/;

function isTimeTerm({ kind, text }: Term): boolean {
	return (
		kind === 'date' ||
		kind === 'clock' ||
		(kind === 'word' && Object.keys(HOUR_BY_PART_OF_DAY).includes(text))
	);
}

function listLeadingTimeTerms(terms: readonly Term[]): Term[] {
	const timeTerms: Term[] = [];
	for (const term of terms) {
		if (isTimeTerm(term) && !timeTerms.some(({ kind }) => kind === term.kind))
			timeTerms.push(term);
		else if (!CONNECTORS.has(term.text) && !(term.kind === 'symbol' && timeTerms.length === 0))
			break;
	}
	return timeTerms;
}

/**
 * Returns the past time that the note starts with. A time without a date is its latest occurrence,
 * and a date without a time is 12:00. "Today" alone suggests nothing.
 */
export function suggestTime(
	terms: readonly Term[],
	note: string,
	referenceTime: Date,
): TimeSuggestion | undefined {
	const timeTerms = listLeadingTimeTerms(terms);
	const start = timeTerms[0]?.start;
	const end = timeTerms.at(-1)?.end;
	if (start === undefined || end === undefined) return undefined;
	const date = timeTerms.find((term) => term.kind === 'date')?.value;
	const clock = timeTerms.find((term) => term.kind === 'clock')?.value;
	const time = new Date(date ?? referenceTime);
	if (!clock && time.toDateString() === referenceTime.toDateString()) return undefined;

	const partOfDay = PART_OF_DAY_PATTERN.exec(note.slice(start, end).toLowerCase())?.[0];
	const usualHour = HOUR_BY_PART_OF_DAY[partOfDay ?? ''] ?? 12;
	if (clock) {
		// "Yesterday evening 7:30" is 19:30.
		const isAfterNoon =
			usualHour > 12 && !clock.hasSuffix && Math.abs(clock.hours + 12 - usualHour) < 3;
		time.setHours(clock.hours + (isAfterNoon ? 12 : 0), clock.minutes, clock.seconds, 0);
	} else {
		time.setHours(usualHour);
	}
	if (!date && time > referenceTime) time.setDate(time.getDate() - 1);
	return time > referenceTime ? undefined : { timestamp: time.getTime(), start, end };
}
