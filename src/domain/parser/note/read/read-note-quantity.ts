import { DETERMINERS, FREQUENCY_WORDS } from '@/domain/parser/languages/english';
import { readLabel } from '@/domain/parser/note/labels/read-label';
import type { NoteContext } from '@/domain/parser/note/note-context';
import type { NoteQuantity } from '@/domain/parser/note/term';
import type { NumericField } from '@/domain/parser/numeric-field';
import { parseNumeral } from '@/domain/parser/readers/numeral';
import { createBareQuantity, type Quantity } from '@/domain/parser/readers/quantity';
import { readNumber } from '@/domain/parser/readers/read-number';
import { QUANTITY_FIRST_TEXTS, readQuantity } from '@/domain/parser/readers/read-quantity';
import { readUnit } from '@/domain/parser/readers/read-unit';
import {
	getAttachedText,
	getText,
	type ReadResult,
	type Token,
} from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { isLabelInsteadOfUnit, isPreposition } from './disambiguate-unit';

const COMMON_SCALES = [5, 10, 100];
const STAR_SCALE = 5;
const STAR_SYMBOLS = ['★', '⭐'];
const STAR_SUFFIXES = [...STAR_SYMBOLS, 'star', 'stars'];

const FIRST_TEXTS = new Set([...QUANTITY_FIRST_TEXTS, ...STAR_SYMBOLS, ...FREQUENCY_WORDS.keys()]);
const RATE_PERIODS = createWordSet('day night week month year');
const SUBJECT_STARTS = createWordSet('i you he she it we they', DETERMINERS);
const PREFIXES = createWordSet('a - . ,');

/** A fast test that is true wherever `readNoteQuantity` can succeed. */
export function canStartQuantity(token: Token, nextToken: Token | undefined): boolean {
	if (token.kind === 'number') return true;
	if (!FIRST_TEXTS.has(token.text)) return false;
	if (!PREFIXES.has(token.text) || nextToken?.kind === 'number') return true;
	return token.kind === 'word'
		? (nextToken?.text.length ?? 0) > 1
		: nextToken?.text === '.' && token.text === '-';
}

/** Reads "★★★★" as 4 out of 5. A single star is decoration. */
function readStars(tokens: readonly Token[], index: number): ReadResult<NoteQuantity> | undefined {
	let nextIndex = index;
	while (STAR_SYMBOLS.includes(getText(tokens, nextIndex))) nextIndex += 1;
	const starCount = nextIndex - index;
	return starCount < 2
		? undefined
		: { value: { ...createBareQuantity([starCount]), scale: STAR_SCALE }, nextIndex };
}

/** Reads the "/10", "out of ten" or "stars" after a score, or the "of 14" after a count. */
function readScale(
	tokens: readonly Token[],
	index: number,
	context: NoteContext,
): ReadResult<number> | undefined {
	const text = getText(tokens, index);
	if (STAR_SUFFIXES.includes(text) && !readLabel(tokens, index, context.labelIndex)) {
		return { value: STAR_SCALE, nextIndex: index + 1 };
	}
	const isSpelledOut = text === 'out' && getText(tokens, index + 1) === 'of';
	if (!isSpelledOut && !['/', 'over', 'of'].includes(text)) return undefined;

	const scale = readNumber(tokens, index + (isSpelledOut ? 2 : 1), context.decimalSeparator);
	const value = scale?.value[0];
	if (!scale || value === undefined) return undefined;
	const isInList =
		getAttachedText(tokens, scale.nextIndex) === '/' ||
		getAttachedText(tokens, index - 2) === '/';
	const isScale =
		isSpelledOut ||
		(text === 'of' && !readUnit(tokens, scale.nextIndex, context.findUnits)) ||
		COMMON_SCALES.includes(value) ||
		context.numericFields.some(({ definition, unit }) => !unit && definition.max === value);
	return isScale && !isInList ? { value, nextIndex: scale.nextIndex } : undefined;
}

/** Returns the index after a denominator such as "/mi", "per day", "a week" or "/100m", if there is one. */
function findRateEnd(
	tokens: readonly Token[],
	{ value, nextIndex }: ReadResult<Quantity>,
	context: NoteContext,
): number | undefined {
	const text = getText(tokens, nextIndex);
	const denominator = tokens[nextIndex + 1];
	const isPrice = value.readings[0]?.unit?.dimension.startsWith('currency:') === true;
	const meansPer =
		(text === 'a' || text === 'an') && (isPrice || RATE_PERIODS.has(denominator?.text ?? ''));
	if (text !== 'per' && !meansPer && !(text === '/' && denominator?.isAttached)) return undefined;
	if (denominator?.kind === 'word') {
		const isLabel =
			text === '/' &&
			context.findUnits(denominator.text).length === 0 &&
			readLabel(tokens, nextIndex + 1, context.labelIndex);
		return isLabel ? undefined : nextIndex + 2;
	}
	const isPace = value.notation === 'colon' && /^[15]00$/.test(denominator?.text ?? '');
	const isConsumption = denominator?.text === '100' && getText(tokens, nextIndex + 2) === 'km';
	return isPace || isConsumption
		? readQuantity(tokens, nextIndex + 1, context)?.nextIndex
		: undefined;
}

/**
 * Reads a quantity, using the topic's fields to decide whether the word after the number is its
 * unit. `precedingField` is the field whose label comes directly before `index`.
 */
export function readNoteQuantity(
	tokens: readonly Token[],
	index: number,
	precedingField: NumericField | undefined,
	context: NoteContext,
): ReadResult<NoteQuantity> | undefined {
	const frequency = FREQUENCY_WORDS.get(getText(tokens, index));
	// "Once" is a conjunction before a subject: "once it cooled".
	if (
		frequency !== undefined &&
		!(frequency === 1 && SUBJECT_STARTS.has(getText(tokens, index + 1)))
	)
		return {
			value: { ...createBareQuantity([frequency]), isFrequency: true },
			nextIndex: index + 1,
		};

	const stars = readStars(tokens, index);
	if (stars) return stars;

	// "1/10" is neither a score nor a fraction after the label list "min/max".
	const startsList =
		getAttachedText(tokens, index - 2) === '/' && getText(tokens, index + 1) === '/';
	if (precedingField && startsList && tokens[index]?.kind === 'number') {
		const values = parseNumeral(getText(tokens, index), context.decimalSeparator);
		return { value: createBareQuantity(values), nextIndex: index + 1 };
	}

	let quantity = readQuantity(tokens, index, context);
	if (!quantity) return undefined;
	const { notation } = quantity.value;
	const number =
		notation === 'unit' || notation === 'compound'
			? readNumber(tokens, index, context.decimalSeparator)
			: undefined;
	if (number) {
		const endsWithIn =
			getText(tokens, number.nextIndex) === 'in' &&
			quantity.nextIndex === number.nextIndex + 1;
		const isBare =
			(endsWithIn && isPreposition(tokens, number.nextIndex, context)) ||
			isLabelInsteadOfUnit(tokens, number.nextIndex, quantity, precedingField, context);
		if (isBare)
			quantity = { value: createBareQuantity(number.value), nextIndex: number.nextIndex };
	}
	if (
		quantity.value.notation === 'bare' &&
		quantity.nextIndex === index + 1 &&
		['half', 'quarter'].includes(getText(tokens, index))
	)
		return undefined;

	// "In" selects the minutes of "10k in 52m".
	const timeReadings = quantity.value.readings.filter(({ unit }) => unit?.dimension === 'time');
	if (timeReadings.length > 0 && ['in', 'during'].includes(getText(tokens, index - 1)))
		quantity = { ...quantity, value: { ...quantity.value, readings: timeReadings } };

	const scale =
		quantity.value.notation === 'bare'
			? readScale(tokens, quantity.nextIndex, context)
			: undefined;
	if (
		scale &&
		(precedingField?.definition.max === scale.value ||
			(quantity.value.readings[0]?.value ?? 0) <= scale.value)
	) {
		return { value: { ...quantity.value, scale: scale.value }, nextIndex: scale.nextIndex };
	}
	const isTimesSign =
		getAttachedText(tokens, quantity.nextIndex) === 'x' &&
		tokens[quantity.nextIndex + 1]?.kind !== 'number';
	if (
		quantity.value.notation === 'bare' &&
		(isTimesSign || getText(tokens, quantity.nextIndex) === 'times')
	)
		return { ...quantity, value: { ...quantity.value, isFrequency: true } };
	const rateEnd = findRateEnd(tokens, quantity, context);
	return rateEnd === undefined
		? quantity
		: { value: { ...quantity.value, isRate: true }, nextIndex: rateEnd };
}
