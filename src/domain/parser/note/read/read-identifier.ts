import { INDEX_WORDS } from '@/domain/parser/languages/english';
import { readLabel } from '@/domain/parser/note/labels/read-label';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { measureLikelihood } from '@/domain/parser/note/score/measure-likelihood';
import { isContentWord } from '@/domain/parser/note/term';
import { isCountField } from '@/domain/parser/numeric-field';
import { createBareQuantity, type Quantity } from '@/domain/parser/readers/quantity';
import { ORDINAL_SUFFIXES } from '@/domain/parser/readers/read-date';
import {
	getAttachedText,
	getText,
	type ReadResult,
	type Token,
} from '@/domain/parser/readers/tokenize-text';
import type { FieldDef } from '@tare/protocol/field';

import type { Position } from './disambiguate-token';

/** In tokens. */
const MAX_PAIR_DISTANCE = 20;

function isAttachedNumber(token: Token | undefined): boolean {
	return token?.kind === 'number' && token.isAttached;
}

/** "12st" is a weight, because the ordinal would be "12th"; so is "21st 4lb". */
function isOrdinal(tokens: readonly Token[], index: number): boolean {
	const suffix = getAttachedText(tokens, index + 1);
	if (suffix !== 'st') return ORDINAL_SUFFIXES.has(suffix);
	return (
		/(?:^|[^1])1$/.test(getText(tokens, index)) && !getText(tokens, index + 3).startsWith('lb')
	);
}

/** Recognises the "2." or "2)" that opens an item of a numbered list. */
function isItemNumber(tokens: readonly Token[], index: number): boolean {
	return (
		['', '\n'].includes(getText(tokens, index - 1)) &&
		['.', ')'].includes(getAttachedText(tokens, index + 1)) &&
		/^\d$/.test(getText(tokens, index)) &&
		tokens.some(({ text }) => text === '\n')
	);
}

/** A range has two ascending parts, so "126-79" and "18-36-28" are runs of values, unlike the score "3-1". */
function isHyphenatedRun(tokens: readonly Token[], index: number): boolean {
	const upperBound =
		getAttachedText(tokens, index + 1) === '-' ? getAttachedText(tokens, index + 2) : '';
	const isScore = upperBound.length === 1 && getText(tokens, index - 1) !== '-';
	if (upperBound === '' || isScore) return false;
	return (
		Number(upperBound) < Number(getText(tokens, index)) ||
		(getAttachedText(tokens, index + 3) === '-' &&
			Number(getText(tokens, index + 4)) < Number(upperBound))
	);
}

/**
 * Reads the 18 of "18:36", if both numbers are usual for the topic's first two fields, which have
 * one unit, and no later pair of numbers is.
 */
export function readPairStart(
	{ tokens, index }: Position,
	{ numericFields: [input, output] }: NoteContext,
): ReadResult<Quantity> | undefined {
	if (getAttachedText(tokens, index + 1) !== ':' || !isAttachedNumber(tokens[index + 2]))
		return undefined;
	if (!input?.unit || input.unit !== output?.unit) return undefined;
	const numbers = tokens
		.slice(index, index + MAX_PAIR_DISTANCE)
		.flatMap(({ kind, text }) => (kind === 'number' ? Number(text) : []));
	const lastPairIndex = numbers.findLastIndex(
		(number, numberIndex) =>
			measureLikelihood(number, input) > 0 &&
			measureLikelihood(numbers[numberIndex + 1] ?? NaN, output) > 0,
	);
	return lastPairIndex === 0 && tokens[index]?.kind === 'number'
		? { value: createBareQuantity(numbers.slice(0, 1)), nextIndex: index + 1 }
		: undefined;
}

/** "Position" and "Flush" can number an item, while "Sets" counts items and "Pain" rates one. */
export function canHoldOrdinal(field: FieldDef): boolean {
	const { type, unit, max } = field;
	return (
		type === 'number' && unit === undefined && !isCountField(field) && max !== 5 && max !== 10
	);
}

/** Reads the number of "finished 2nd" or "3rd flush". */
export function readLabelledOrdinal(
	{ tokens, index, token, precedingLabel }: Position,
	{ labelIndex }: NoteContext,
): ReadResult<Quantity> | undefined {
	if (!/^\d{1,3}$/.test(token.text) || !isOrdinal(tokens, index)) return undefined;
	const nextIndex = index + 2;
	const label =
		readLabel(tokens, nextIndex, labelIndex)?.value ??
		(isContentWord(tokens[nextIndex]) ? undefined : precedingLabel);
	if (!label || label.isPartial || !canHoldOrdinal(label.field)) return undefined;
	return { value: createBareQuantity([Number(token.text)]), nextIndex };
}

/**
 * Returns the index after digits that are no single value: "#2", "shot 2:", "3rd",
 * the ratio "1:2", or the
 * range "8-10". Returns undefined for any other token.
 */
export function findIdentifierEnd(
	tokens: readonly Token[],
	index: number,
	isLabelled: boolean,
): number | undefined {
	if (tokens[index]?.kind !== 'number') return undefined;

	// "Day" is no unit in "week 4 day 2", and "250" is no digit group in "day 3 250 ml".
	const isIndex =
		INDEX_WORDS.has(getText(tokens, index - 1)) &&
		(INDEX_WORDS.has(getText(tokens, index + 1)) || /^\d{3}$/.test(getText(tokens, index + 1)));
	const isHeading =
		tokens[index - 1]?.kind === 'word' &&
		getText(tokens, index).length === 1 &&
		getAttachedText(tokens, index + 1) === ':' &&
		!tokens[index + 2]?.isAttached;
	if (!isLabelled && (isIndex || isHeading || getText(tokens, index - 1) === '#'))
		return index + 1;
	if (isOrdinal(tokens, index)) return index + 2;
	if (isItemNumber(tokens, index)) return index + 2;
	if (isHyphenatedRun(tokens, index)) return undefined;

	let endIndex = index + 1;
	let isDuration = true;
	while (
		['-', ':'].includes(getAttachedText(tokens, endIndex)) &&
		isAttachedNumber(tokens[endIndex + 1])
	) {
		isDuration &&=
			getText(tokens, endIndex) === ':' &&
			/^[0-5]\d(?!\d)/.test(getText(tokens, endIndex + 1));
		endIndex += 2;
	}
	return isDuration && endIndex <= index + 5 ? undefined : endIndex;
}
