import {
	AMBIGUOUS_WEEKDAYS,
	APPROXIMATORS,
	DETERMINERS,
	RUN_OPERATORS,
} from '@/domain/parser/languages/english';
import { readLabel } from '@/domain/parser/note/labels/read-label';
import { findFieldByRole, type NoteContext } from '@/domain/parser/note/note-context';
import { type NoteLabel, skipTerms, type Term } from '@/domain/parser/note/term';
import { acceptsNegativeValues } from '@/domain/parser/numeric-field';
import { MINUTE } from '@/domain/parser/readers/quantity';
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
	/** Only symbols, dates and parts of the day precede `index` in its line. */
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
	const valueIndex = skipTerms(
		tokens,
		index + 1,
		1,
		({ text }) => ['only', 'just', 'around'].includes(text) || APPROXIMATORS.has(text),
	);
	const followsPair =
		RUN_OPERATORS.has(getText(terms, terms.length - 2)) && terms.at(-3)?.kind === 'quantity';
	return (
		followsPair ||
		readQuantity(tokens, valueIndex, context)?.value.readings[0]?.unit?.dimension === 'time'
	);
}

/** Digits without a four-digit year ("8/10", "10/5/20") are a date only where one is expected. */
export function isDateExpected(
	{ tokens, index, terms, precedingLabel, isLeading }: Position,
	nextIndex: number,
	context: NoteContext,
): boolean {
	const parts = tokens.slice(index, nextIndex);
	if (parts.length === 1 && AMBIGUOUS_WEEKDAYS.has(getText(tokens, index))) {
		// "Sat" is a day in "sat 81.4", but not in "sat 5 min first" or "full sun".
		const value = readQuantity(
			tokens,
			nextIndex + (getText(tokens, nextIndex) === ':' ? 1 : 0),
			context,
		)?.value;
		const isMinuteCount = value?.notation === 'unit' && value.readings[0]?.unit === MINUTE;
		const opensPart = isLeading || terms.some(({ kind }) => kind === 'date');
		return (
			opensPart &&
			value !== undefined &&
			!isMinuteCount &&
			!readLabel(tokens, index, context.labelIndex)
		);
	}
	if (parts.some(({ kind, text }) => kind === 'word' || /^(?:\d{4}|0\d)$/.test(text)))
		return true;
	if (precedingLabel) return precedingLabel.field.type === 'date';
	if (['on', 'am', 'the'].includes(getText(terms, terms.length - 1))) return true;
	const isScore =
		parts.length === 3 && context.fields.some(({ max }) => String(max) === parts[2]?.text);
	const isFraction = readUnit(tokens, nextIndex, context.findUnits) !== undefined;
	const isSetList = findFieldByRole(context, 'repetitions') !== undefined;
	const endsLine = ['', '\n'].includes(getText(tokens, nextIndex));
	return isLeading && !endsLine && !isScore && !isFraction && !isSetList;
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
	const previousKind = terms.at(-1)?.kind;
	return (
		value?.kind === 'number' &&
		(value.isAttached ? previousKind === 'quantity' : previousKind !== 'word')
	);
}
