import {
	BEDTIME_WORDS,
	CLOCK_PREFIXES,
	HOUR_BY_PART_OF_DAY,
	LABEL_SEPARATORS,
	RANGE_CONNECTORS,
} from '@/domain/parser/languages/english';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { isContentWord } from '@/domain/parser/note/term';
import { type ClockTime, readClockTime } from '@/domain/parser/readers/read-clock-time';
import { readUnit } from '@/domain/parser/readers/read-unit';
import {
	getAttachedText,
	getText,
	type ReadResult,
	type Token,
} from '@/domain/parser/readers/tokenize-text';

import type { Position } from './disambiguate-token';

const MIDNIGHT: ClockTime = { hours: 0, minutes: 0, seconds: 0, hasSuffix: true };

/** Reads "23h", "7h30" or a bare hour, each of which is more often a quantity. */
function readHour(tokens: readonly Token[], index: number): ReadResult<ClockTime> | undefined {
	const text = getText(tokens, index);
	if (text.length > 2 || !/^(?:[01]?\d|2[0-3])$/.test(text)) return undefined;
	const hasMark = getAttachedText(tokens, index + 1) === 'h';
	const minutes = hasMark ? /^[0-5]\d$/.exec(getAttachedText(tokens, index + 2))?.[0] : undefined;
	return {
		value: { hours: Number(text), minutes: Number(minutes ?? 0), seconds: 0, hasSuffix: false },
		nextIndex: index + 1 + Number(hasMark) + Number(minutes !== undefined),
	};
}

/** Returns whether the time that ends before `nextIndex` starts or ends a period: "23:10 to 6:45". */
function isInPeriod({ tokens, index, terms }: Position, nextIndex: number): boolean {
	if (
		terms[terms.length - 2]?.kind === 'clock' &&
		RANGE_CONNECTORS.has(getText(tokens, index - 1))
	)
		return true;
	const connector = getText(tokens, nextIndex);
	if (!RANGE_CONNECTORS.has(connector)) return false;
	// "22:10 at 4:26" is a time and a pace.
	if (readClockTime(tokens, nextIndex + 1))
		return connector !== 'at' || getText(tokens, index - 1) === 'of';
	if (getText(tokens, index + 1) === 'h') return getText(tokens, nextIndex + 2) === 'h';
	// "11 to 7" descends, so it is no range.
	return (
		connector !== 'at' &&
		(readHour(tokens, nextIndex + 1)?.value.hours ?? Infinity) < Number(getText(tokens, index))
	);
}

/** Decides whether "7:40" is a time of day instead of a duration. */
function isClockTimeExpected(
	position: Position,
	nextIndex: number,
	{ numericFields }: NoteContext,
): boolean {
	const { tokens, index, terms, precedingLabel, isLeading } = position;
	const timeField = numericFields.find(
		({ unit }) => unit?.dimension === 'time' || unit?.symbol.startsWith('min/'),
	);
	if (!timeField || isInPeriod(position, nextIndex)) return true;
	if (precedingLabel?.numericField?.unit) return false;
	if (['/', 'per', 'pace', 'min', 'mins'].includes(getText(tokens, nextIndex))) return false;
	const previousText = getText(tokens, index - 1);
	if (nextIndex !== index + 3) return CLOCK_PREFIXES.has(previousText);

	// After another value, "done at 2:30" is a duration if that is a usual one.
	const [min = 0, max = 0] = timeField.usualRange ?? [];
	const seconds = Number(getText(tokens, index)) * 60 + Number(getText(tokens, index + 2));
	if (seconds >= min && seconds <= max && terms.some(({ kind }) => kind === 'quantity'))
		return false;
	if (CLOCK_PREFIXES.has(previousText)) return true;
	// A word names an event in "high tide 6:40", unless it can title the first field: "plank 1:30".
	const eventTerm = terms.at(precedingLabel || previousText === 'was' ? -2 : -1);
	if (!isLeading)
		return (
			timeField.index > 0 && isContentWord(eventTerm) && Number(getText(tokens, index)) <= 12
		);

	const nextText = getText(tokens, nextIndex);
	const followsDate = index > 0 && tokens[index - 1]?.kind !== 'symbol';
	if (['', '\n'].includes(nextText)) return false;
	return (
		/^0[1-9]/.test(getText(tokens, index)) ||
		(followsDate && nextText !== ',') ||
		LABEL_SEPARATORS.has(nextText)
	);
}

/** An hour is a time of day in a period, after an opening "at", or as a bedtime: "bed 23h, up 7h". */
function isHourExpected(position: Position, nextIndex: number, context: NoteContext): boolean {
	const { tokens, index, terms } = position;
	const hasMark = nextIndex > index + 1;
	const previousText = getText(tokens, index - 1);
	const isBedtime = ['at', 'around', 'by'].includes(previousText)
		? BEDTIME_WORDS.has(getText(tokens, index - 2))
		: BEDTIME_WORDS.has(previousText) &&
			['bed', 'up'].every((word) => tokens.some(({ text }) => text === word));
	const opensNote =
		previousText === 'at' &&
		tokens.some(({ kind }, otherIndex) => kind === 'number' && otherIndex >= nextIndex) &&
		terms
			.slice(0, -1)
			.every(({ kind, text }) => kind === 'date' || HOUR_BY_PART_OF_DAY.has(text));
	const continuesList = previousText === 'and' && terms[terms.length - 2]?.kind === 'clock';
	if (!isBedtime && !opensNote && !continuesList && !isInPeriod(position, nextIndex))
		return false;
	if (hasMark) return true;
	const isQuantity =
		readUnit(tokens, nextIndex, context.findUnits) ??
		['/', 'x', 'times'].includes(getText(tokens, nextIndex));
	return (
		!isQuantity &&
		(opensNote ||
			context.numericFields.some(({ colonFormat }) => colonFormat === 'hours-minutes'))
	);
}

/** Reads a time of day, where the words around it and the topic's fields rule out a quantity. */
export function readTimeOfDay(
	position: Position,
	context: NoteContext,
): ReadResult<ClockTime> | undefined {
	if (position.token.text === 'midnight')
		return { value: MIDNIGHT, nextIndex: position.index + 1 };
	if (position.token.kind !== 'number') return undefined;
	const time = readClockTime(position.tokens, position.index);
	if (time)
		return time.value.hasSuffix || isClockTimeExpected(position, time.nextIndex, context)
			? time
			: undefined;
	const hour = readHour(position.tokens, position.index);
	return hour && isHourExpected(position, hour.nextIndex, context) ? hour : undefined;
}
