import type { NumericField } from '@/domain/parser/numeric-field';
import type { TextRange } from '@/domain/parser/parse-result';
import type { Quantity } from '@/domain/parser/readers/quantity';
import type { ClockTime } from '@/domain/parser/readers/read-clock-time';
import type { Token } from '@/domain/parser/readers/tokenize-text';

import type { LabelMatch } from './labels/read-label';
import type { Occasion } from './vocabulary/cue-words';
import { BASE_FORM_BY_WORD } from './vocabulary/irregular-forms';
import { CLAUSE_SEPARATORS, FILLER_WORDS } from './vocabulary/word-classes';

export interface NoteQuantity extends Quantity {
	/** The 10 of "8/10". */
	readonly scale?: number;
	/** A denominator follows that no field's unit has: "8:45/mi". */
	readonly isRate?: boolean;
	/** Undefined if the note does not say. */
	readonly occasion?: Occasion;
}

export interface NoteLabel extends LabelMatch {
	readonly numericField: NumericField | undefined;
	/** A label such as "in" or "before", which can also be a part of the sentence. */
	readonly isFunctionWord: boolean;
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
export type DateTerm = ValueTerm<'date', Date>;
export type LabelTerm = ValueTerm<'label', NoteLabel>;

/** Consecutive tokens with one meaning. An ignored term is a number that measures no field. */
export type Term =
	| QuantityTerm
	| LabelTerm
	| DateTerm
	| ValueTerm<'clock', ClockTime>
	| ValueTerm<'ignored', undefined>
	| Token;

/** A number that differs by a larger factor measures something else. */
const MAX_CHANGE_FACTOR = 4;

export function toIgnoredTerm({ start, end, isAttached }: Term): Term {
	return { kind: 'ignored', value: undefined, text: '', start, end, isAttached };
}

export function isBareNumber(term: Term | undefined): boolean {
	return term?.kind === 'quantity' && term.value.notation === 'bare';
}

/** Returns the number of the likeliest reading. */
export function getTypedNumber({ value }: QuantityTerm): number {
	return value.readings[0]?.value ?? NaN;
}

export function haveSimilarMagnitude(first: QuantityTerm, second: QuantityTerm): boolean {
	const factor = getTypedNumber(second) / getTypedNumber(first);
	return factor >= 1 / MAX_CHANGE_FACTOR && factor <= MAX_CHANGE_FACTOR;
}

/** Returns whether `term` can name something that no numeric field measures: "eggs", "cried". */
export function isContentWord(term: Term | undefined): boolean {
	if (term?.kind === 'label') return !term.value.numericField;
	return term?.kind === 'word' && !FILLER_WORDS.has(term.text) && !term.text.includes('_');
}

/** Recognises past tenses and participles: "watered", "ran", "sitting". */
export function isVerb(term: Term | undefined): boolean {
	if (term?.kind !== 'word' && term?.kind !== 'label') return false;
	return /..(?:[^e]ed|.ing)$/.test(term.text) || BASE_FORM_BY_WORD.has(term.text);
}

export function isPluralNoun(term: Term | undefined): boolean {
	return term !== undefined && isContentWord(term) && /[^su]s$/.test(term.text);
}

/** The start and the end of the note, where `term` is undefined, are boundaries too. */
export function isClauseBoundary(term: Term | undefined): boolean {
	return !term || CLAUSE_SEPARATORS.has(term.text);
}

/** Returns the index after a value and its trailing label, if it has one: "left" in "12 puffs left". */
export function getSuffixIndex(terms: readonly Term[], valueIndex: number): number {
	const labelIndex = valueIndex + (terms[valueIndex + 1]?.text === 'of' ? 2 : 1);
	return (terms[labelIndex]?.kind === 'label' ? labelIndex : valueIndex) + 1;
}

export function listQuantities(terms: readonly Term[]): { term: QuantityTerm; index: number }[] {
	const quantities: { term: QuantityTerm; index: number }[] = [];
	terms.forEach((term, index) => {
		if (term.kind === 'quantity') quantities.push({ term, index });
	});
	return quantities;
}
