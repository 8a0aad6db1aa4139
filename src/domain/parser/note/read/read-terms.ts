import { readLabel } from '@/domain/parser/note/labels/read-label';
import type { NoteContext } from '@/domain/parser/note/note-context';
import type { NoteLabel, Term, ValueTerm } from '@/domain/parser/note/term';
import { CLOCK_PREFIXES } from '@/domain/parser/note/vocabulary/cue-words';
import {
	APPROXIMATORS,
	FUNCTION_WORDS,
	LABEL_SEPARATORS,
	LINKING_WORDS,
	MEASURE_NOUNS,
} from '@/domain/parser/note/vocabulary/word-classes';
import { readClockTime } from '@/domain/parser/readers/read-clock-time';
import { readDate } from '@/domain/parser/readers/read-date';
import { getText, type ReadResult, type Token } from '@/domain/parser/readers/tokenize-text';
import { MAX_FIELD_COUNT } from '@tare/protocol/limits';

import {
	isClockTimeExpected,
	isDateExpected,
	isHyphen,
	isInitialExpected,
	isPrepositionInsteadOfLabel,
	type Position,
} from './disambiguate-token';
import { canHoldOrdinal, findIdentifierEnd, readLabelledOrdinal } from './read-identifier';
import { canStartQuantity, readNoteQuantity } from './read-note-quantity';
import { readPhrase } from './read-phrase';

/** Bounds the work per keystroke. A note with more values is a pasted table, not one entry. */
const MAX_VALUE_COUNT = 2 * MAX_FIELD_COUNT;

function createTerm<Kind extends Term['kind'], Value>(
	kind: Kind,
	{ tokens, index, token }: Position,
	{ value, nextIndex }: ReadResult<Value>,
): ReadResult<ValueTerm<Kind, Value>> {
	const isPhrase = kind === 'date' && token.kind === 'word' && nextIndex === index + 2;
	let text = nextIndex === index + 1 ? token.text : '';
	if (isPhrase) text = `${token.text}_${getText(tokens, index + 1)}`;
	const { end } = tokens[nextIndex - 1] ?? token;
	return {
		value: { kind, value, text, start: token.start, end, isAttached: token.isAttached },
		nextIndex,
	};
}

function readLabelTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const label = readLabel(position.tokens, position.index, context.labelIndex);
	if (!label) return undefined;
	const { field, isPartial, isNegated } = label.value;
	const word = label.nextIndex === position.index + 1 ? position.token.text : '';
	// "Level" continues the word before it in "pain level 7".
	const followsWord = position.tokens[position.index - 1]?.kind === 'word';
	if (isPartial && followsWord && MEASURE_NOUNS.has(word)) return undefined;
	if (isPartial && word.length === 1 && !isInitialExpected(position)) return undefined;
	if (word !== '' && isPrepositionInsteadOfLabel(position, context)) return undefined;

	const numericField = context.numericFields.find(({ definition }) => definition === field);
	const isFunctionWord = FUNCTION_WORDS.has(word) && !MEASURE_NOUNS.has(word);
	const value = { field, isPartial, isNegated, numericField, isFunctionWord };
	return createTerm('label', position, { value, nextIndex: label.nextIndex });
}

function readDateTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const date = readDate(position.tokens, position.index, context);
	return date && isDateExpected(position, date.nextIndex, context)
		? createTerm('date', position, date)
		: undefined;
}

function readClockTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const time = readClockTime(position.tokens, position.index);
	if (!time) return undefined;
	const isClockTime =
		time.value.hasSuffix || isClockTimeExpected(position, time.nextIndex, context);
	return isClockTime ? createTerm('clock', position, time) : undefined;
}

function readQuantityTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const { tokens, index, precedingLabel } = position;
	if (isHyphen(position)) return undefined;
	const ordinal = readLabelledOrdinal(position, context);
	if (ordinal) return createTerm('quantity', position, ordinal);
	const identifierEnd = findIdentifierEnd(tokens, index, precedingLabel !== undefined);
	if (identifierEnd !== undefined)
		return createTerm('ignored', position, { value: undefined, nextIndex: identifierEnd });
	const quantity = readNoteQuantity(tokens, index, precedingLabel?.numericField, context);
	return quantity && createTerm('quantity', position, quantity);
}

function readTerm(position: Position, context: NoteContext): ReadResult<Term> | undefined {
	const { tokens, index, token } = position;
	const date = token.kind === 'symbol' ? undefined : readDateTerm(position, context);
	if (date) return date;
	const label = readLabelTerm(position, context);
	const phrase = readPhrase(tokens, index, token);
	if (phrase && phrase.nextIndex > (label?.nextIndex ?? 0)) return phrase;
	if (label || !canStartQuantity(token, tokens[index + 1])) return label;
	return readClockTerm(position, context) ?? readQuantityTerm(position, context);
}

/** Returns whether the label still awaits its value, as in "kart #7" but not in "dose #2". */
function continuesLabel({ field }: NoteLabel, { text }: Term): boolean {
	if (text === '#') return canHoldOrdinal(field);
	return LABEL_SEPARATORS.has(text) || (LINKING_WORDS.has(text) && !CLOCK_PREFIXES.has(text));
}

/**
 * Groups tokens into dates, labels, clock times and quantities. Every other word or symbol is a term
 * of its own, except an approximator before a quantity. Reading stops after MAX_VALUE_COUNT values.
 */
export function readTerms(tokens: readonly Token[], context: NoteContext): Term[] {
	const terms: Term[] = [];
	let precedingLabel: NoteLabel | undefined;
	let isLeading = true;
	let valueCount = 0;
	let index = 0;
	for (let token = tokens[0]; token; token = tokens[index]) {
		const result = readTerm(
			{ tokens, index, token, terms, precedingLabel, isLeading },
			context,
		);
		const term: Term = result?.value ?? token;
		if (result && term.kind !== 'label' && term.kind !== 'word') valueCount += 1;
		if (valueCount > MAX_VALUE_COUNT) break;

		if (term.kind === 'quantity' && APPROXIMATORS.has(getText(terms, terms.length - 1)))
			terms.pop();
		terms.push(term);
		index = result?.nextIndex ?? index + 1;
		isLeading &&= term.kind === 'symbol' || term.kind === 'date';
		if (term.kind === 'label') precedingLabel = term.value;
		else if (precedingLabel && !continuesLabel(precedingLabel, term))
			precedingLabel = undefined;
	}
	return terms;
}
