import {
	APPROXIMATORS,
	CLOCK_PREFIXES,
	FUNCTION_WORDS,
	HOUR_BY_PART_OF_DAY,
	LABEL_SEPARATORS,
	LINKING_WORDS,
	MEASURE_NOUNS,
} from '@/domain/parser/languages/english';
import { readLabel } from '@/domain/parser/note/labels/read-label';
import { readName } from '@/domain/parser/note/labels/read-name';
import type { NoteContext } from '@/domain/parser/note/note-context';
import type { Note } from '@/domain/parser/note/read-note';
import {
	isContentWord,
	type NameTerm,
	type NoteLabel,
	skipTerms,
	type Term,
	type ValueTerm,
} from '@/domain/parser/note/term';
import { readDate } from '@/domain/parser/readers/read-date';
import { getText, type ReadResult, type Token } from '@/domain/parser/readers/tokenize-text';

import {
	isDateExpected,
	isHyphen,
	isInitialExpected,
	isPrepositionInsteadOfLabel,
	type Position,
} from './disambiguate-token';
import {
	canHoldOrdinal,
	findIdentifierEnd,
	readLabelledOrdinal,
	readPairStart,
} from './read-identifier';
import { canStartQuantity, readNoteQuantity } from './read-note-quantity';
import { readPhrase } from './read-phrase';
import { readTimeOfDay } from './read-time-of-day';

/** Bounds the work per keystroke. A text with more values and labels is a table, which Import reads. */
const MAX_READING_COUNT = 200;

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
	const followsWord = isContentWord(position.tokens[position.index - 1]);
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
	if (label) return label;
	const pairStart = readPairStart(position, context);
	if (pairStart) return createTerm('quantity', position, pairStart);
	const time = readTimeOfDay(position, context);
	if (time) return createTerm('clock', position, time);
	return canStartQuantity(token, tokens[index + 1])
		? readQuantityTerm(position, context)
		: undefined;
}

/** Returns whether the label still awaits its value, as in "kart #7" but not in "dose #2". */
function continuesLabel({ field }: NoteLabel, { text }: Term): boolean {
	if (text === '#') return canHoldOrdinal(field);
	return LABEL_SEPARATORS.has(text) || (LINKING_WORDS.has(text) && !CLOCK_PREFIXES.has(text));
}

/** Names are indexed as they were typed, so they are read from the tokens before translation. */
function readNameTerm(
	position: Position,
	sourceTokens: readonly Token[],
	sourceIndex: number,
	context: NoteContext,
): ReadResult<NameTerm> | undefined {
	const { tokens, index, token } = position;
	const name =
		token.kind === 'symbol'
			? undefined
			: readName(sourceTokens, sourceIndex, context.nameIndexes);
	if (!name) return undefined;
	const end = sourceTokens[name.nextIndex - 1]?.end ?? 0;
	return createTerm('name', position, {
		value: name.value,
		nextIndex: skipTerms(tokens, index + 1, 1, ({ start }) => start < end),
	});
}

/** The longer reading wins. At equal length a name yields to anything but a word or a partial label. */
function chooseReading(
	name: ReadResult<NameTerm> | undefined,
	other: ReadResult<Term> | undefined,
): ReadResult<Term> | undefined {
	if (!name || !other) return name ?? other;
	if (name.nextIndex !== other.nextIndex) return name.nextIndex > other.nextIndex ? name : other;
	const isWeak =
		other.value.kind === 'word' ||
		(other.value.kind === 'label' && other.value.value.isPartial);
	return isWeak && name.value.value.isExact ? name : other;
}

/**
 * Groups a note's tokens into dates, labels, names, clock times and quantities. Every other word or
 * symbol is a term of its own, except an approximator before a quantity.
 */
export function readTerms(
	{ tokens: sourceTokens, englishTokens: tokens }: Note,
	context: NoteContext,
): Term[] {
	const terms: Term[] = [];
	let precedingLabel: NoteLabel | undefined;
	let isLeading = true;
	let index = 0;
	let sourceIndex = 0;
	let readingCount = 0;
	for (let token = tokens[0]; token && readingCount < MAX_READING_COUNT; token = tokens[index]) {
		while ((sourceTokens[sourceIndex]?.start ?? Infinity) < token.start) sourceIndex += 1;
		const position: Position = { tokens, index, token, terms, precedingLabel, isLeading };
		const result = chooseReading(
			readNameTerm(position, sourceTokens, sourceIndex, context),
			readTerm(position, context),
		);
		const term: Term = result?.value ?? token;
		if (result) readingCount += 1;

		const lastTerm = terms[terms.length - 1];
		if (
			term.kind === 'quantity' &&
			lastTerm?.kind !== 'label' &&
			APPROXIMATORS.has(lastTerm?.text ?? '')
		)
			terms.pop();
		terms.push(term);
		index = result?.nextIndex ?? index + 1;
		isLeading =
			term.text === '\n' ||
			(isLeading &&
				(term.kind === 'symbol' ||
					term.kind === 'date' ||
					HOUR_BY_PART_OF_DAY.has(term.text)));
		if (term.kind === 'label') precedingLabel = term.value;
		else if (precedingLabel && !continuesLabel(precedingLabel, term))
			precedingLabel = undefined;
	}
	return terms;
}
