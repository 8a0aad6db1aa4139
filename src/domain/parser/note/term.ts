import { CLAUSE_SEPARATORS, CONJUNCTIONS, FILLER_WORDS } from '@/domain/parser/languages/english';
import type { TextRange } from '@/domain/parser/parse-result';
import type { Quantity } from '@/domain/parser/readers/quantity';
import type { ClockTime } from '@/domain/parser/readers/read-clock-time';
import type { Token } from '@/domain/parser/readers/tokenize-text';
import type { FieldDef } from '@tare/protocol/field';

import type { LabelMatch } from './labels/read-label';
import type { FieldRole, NoteField } from './note-field';

export interface NoteQuantity extends Quantity {
	/** The 10 of "8/10". */
	readonly scale?: number;
	/** A denominator follows that no field's unit has: "8:45/mi". */
	readonly isRate?: boolean;
	/** "Twice" or "3 times". */
	readonly isFrequency?: boolean;
	/** Set where a list has already decided what the number counts. */
	readonly role?: FieldRole;
}

export interface NoteLabel extends LabelMatch {
	readonly numericField: NoteField | undefined;
	/** A label such as "in" or "before", which can also be a part of the sentence. */
	readonly isFunctionWord: boolean;
}

/** Words that are a value of a text field even without its label. */
export interface NoteName {
	readonly field: FieldDef;
	/** The earlier values or choices that the words can mean; empty for a common name that is new. */
	readonly knownTexts: readonly string[];
	/** The words are the whole of a known text. */
	readonly isExact: boolean;
}

export interface ValueTerm<Kind, Value> extends TextRange {
	readonly kind: Kind;
	readonly value: Value;
	/** The text of one token or of a date such as "last_night"; otherwise "". */
	readonly text: string;
	/** No whitespace separates the term from the previous one. */
	readonly isAttached: boolean;
}

export type QuantityTerm = ValueTerm<'quantity', NoteQuantity>;
export type LabelTerm = ValueTerm<'label', NoteLabel>;
export type NameTerm = ValueTerm<'name', NoteName>;
export type ClockTerm = ValueTerm<'clock', ClockTime>;

/** Consecutive tokens with one meaning. An ignored term is text that fills no further field. */
export type Term =
	| QuantityTerm
	| LabelTerm
	| NameTerm
	| ClockTerm
	| ValueTerm<'date', Date>
	| ValueTerm<'ignored', undefined>
	| Token;

const MAX_REPEAT_DIFFERENCE = 0.1;

export function toIgnoredTerm({ start, end, isAttached }: Term): Term {
	return { kind: 'ignored', value: undefined, text: '', start, end, isAttached };
}

export function isQuantity(term: Term | undefined): term is QuantityTerm {
	return term?.kind === 'quantity';
}

export function isBareNumber(term: Term | undefined): boolean {
	return term?.kind === 'quantity' && term.value.notation === 'bare' && !term.value.scale;
}

/** Returns the number of the likeliest reading. */
export function getTypedNumber({ value }: QuantityTerm): number {
	return value.readings[0]?.value ?? NaN;
}

/** Returns whether two quantities differ by so little that both are readings of one thing. */
export function repeatsNumber(first: Term | undefined, second: Term | undefined): boolean {
	return (
		isQuantity(first) &&
		isQuantity(second) &&
		Math.abs(getTypedNumber(second) / getTypedNumber(first) - 1) < MAX_REPEAT_DIFFERENCE
	);
}

export function getLabelledField(term: Term | undefined): NoteField | undefined {
	return term?.kind === 'label' ? term.value.numericField : undefined;
}

/** Returns whether `term` can name something that no field measures: "eggs", "cried". */
export function isContentWord(term: Term | undefined): boolean {
	return term?.kind === 'word' && !FILLER_WORDS.has(term.text) && !term.text.includes('_');
}

/** The start and the end of the note, where `term` is undefined, are separators too. */
export function isClauseSeparator(term: Term | undefined): boolean {
	return !term || CLAUSE_SEPARATORS.has(term.text);
}

export function isClauseBoundary(term: Term | undefined): boolean {
	return !term || CLAUSE_SEPARATORS.has(term.text) || CONJUNCTIONS.has(term.text);
}

/** Returns the first index from `startIndex` in the direction `step` whose term is not skipped. */
export function skipTerms(
	terms: readonly Term[],
	startIndex: number,
	step: 1 | -1,
	isSkipped: (term: Term) => boolean,
): number {
	let index = startIndex;
	for (let term = terms[index]; term && isSkipped(term); term = terms[index]) index += step;
	return index;
}
