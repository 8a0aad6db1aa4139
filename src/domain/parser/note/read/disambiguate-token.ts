import type { NoteContext } from '@/domain/parser/note/note-context';
import { isContentWord, type NoteLabel, type Term } from '@/domain/parser/note/term';
import { CLOCK_PREFIXES } from '@/domain/parser/note/vocabulary/cue-words';
import {
	DETERMINERS,
	LABEL_SEPARATORS,
	RUN_OPERATORS,
} from '@/domain/parser/note/vocabulary/word-classes';
import { acceptsNegativeValues } from '@/domain/parser/numeric-field';
import { WEEKDAY_INDEXES } from '@/domain/parser/readers/date-words';
import { readQuantity } from '@/domain/parser/readers/read-quantity';
import { readUnit } from '@/domain/parser/readers/read-unit';
import { getText, type Token } from '@/domain/parser/readers/tokenize-text';

export interface Position {
	readonly tokens: readonly Token[];
	readonly index: number;
	readonly token: Token;
	/** The terms before `index`. */
	readonly terms: readonly Term[];
	/** The label directly before `index`, apart from terms such as ":" or "was". */
	readonly precedingLabel: NoteLabel | undefined;
	/** Only symbols and dates precede `index`. */
	readonly isLeading: boolean;
}

/** An alias such as "in" or "out" is no label in "in the morning", "in 28 s", "18/36 in 28" or "out of". */
export function isPrepositionInsteadOfLabel(
	{ tokens, index, terms }: Position,
	context: NoteContext,
): boolean {
	const word = getText(tokens, index);
	if (word !== 'in' && word !== 'out') return false;
	const nextWord = getText(tokens, index + 1);
	if (DETERMINERS.has(nextWord) || nextWord === 'of') return true;
	if (word === 'out') return false;
	const followsPair =
		RUN_OPERATORS.has(getText(terms, terms.length - 2)) && terms.at(-3)?.kind === 'quantity';
	return (
		followsPair ||
		readQuantity(tokens, index + 1, context)?.value.readings[0]?.unit?.dimension === 'time'
	);
}

/** Digits without a four-digit year ("8/10", "10/5/20") are a date only where one is expected. */
export function isDateExpected(
	{ tokens, index, precedingLabel, isLeading }: Position,
	nextIndex: number,
	context: NoteContext,
): boolean {
	const parts = tokens.slice(index, nextIndex);
	if (parts.some(({ kind, text }) => kind === 'word' || /^(?:\d{4}|0\d)$/.test(text)))
		return true;
	if (precedingLabel) return precedingLabel.field.type === 'date';
	if (['on', 'am', 'le'].includes(getText(tokens, index - 1))) return true;
	const isScore =
		parts.length === 3 && context.fields.some(({ max }) => String(max) === parts[2]?.text);
	const isFraction = readUnit(tokens, nextIndex, context.findUnits) !== undefined;
	return isLeading && nextIndex < tokens.length && !isScore && !isFraction;
}

/** Decides whether "7:40" is a time of day instead of a duration. */
export function isClockTimeExpected(
	{ tokens, index, terms, precedingLabel, isLeading }: Position,
	nextIndex: number,
	context: NoteContext,
): boolean {
	const timeFieldIndex = context.numericFields.findIndex(
		({ unit }) => unit?.dimension === 'time' || unit?.symbol.startsWith('min/'),
	);
	if (timeFieldIndex < 0) return true;
	if (precedingLabel?.numericField?.unit) return false;
	if (['/', 'per', 'pace', 'min', 'mins'].includes(getText(tokens, nextIndex))) return false;
	const previousText = getText(tokens, index - 1);
	if (CLOCK_PREFIXES.has(previousText) || WEEKDAY_INDEXES.has(previousText)) return true;
	if (previousText === '-' && terms.at(-2)?.kind === 'clock' && tokens[index]?.isAttached)
		return true;
	if (nextIndex !== index + 3) return false;
	// A word names an event in "high tide 6:40", unless it can title the first field: "plank 1:30".
	const eventTerm = terms.at(precedingLabel || previousText === 'was' ? -2 : -1);
	const followsEvent = timeFieldIndex > 0 && isContentWord(eventTerm);
	if (!isLeading) return followsEvent && Number(getText(tokens, index)) <= 12;
	const followsDate = index > 0 && tokens[index - 1]?.kind !== 'symbol';
	const precedesValues = tokens[nextIndex] !== undefined && getText(tokens, nextIndex) !== ',';
	return (
		/^0[1-9]/.test(getText(tokens, index)) ||
		(followsDate && precedesValues) ||
		LABEL_SEPARATORS.has(getText(tokens, nextIndex))
	);
}

/** The "-" of "dose-18" and "18g-36g" is a hyphen, while that of "temp-1" is a minus sign. */
export function isHyphen({ tokens, index, precedingLabel }: Position): boolean {
	const token = tokens[index];
	if (
		token?.text !== '-' ||
		!token.isAttached ||
		':=(~/,;\n'.includes(getText(tokens, index - 1))
	)
		return false;
	return !precedingLabel?.numericField || !acceptsNegativeValues(precedingLabel.numericField);
}

/** A field's initial is a label in "F 33 R 38", but not in "V60" or "vitamin D 1000". */
export function isInitialExpected({ tokens, index, terms }: Position): boolean {
	const value = tokens[index + (getText(tokens, index + 1) === ':' ? 2 : 1)];
	return value?.kind === 'number' && !value.isAttached && terms.at(-1)?.kind !== 'word';
}
