import { type DecimalSeparator, parseNumeral } from './numeral';
import { NUMBER_WORDS, readNumberWords } from './read-number-words';
import { getAttachedText, getText, type ReadResult, type Token } from './tokenize-text';
import { createWordSet } from './word-set';

const FRACTION_SYMBOLS: ReadonlyMap<string, number> = new Map([
	['½', 1 / 2],
	['⅓', 1 / 3],
	['⅔', 2 / 3],
	['¼', 1 / 4],
	['¾', 3 / 4],
	['⅛', 1 / 8],
	['⅜', 3 / 8],
	['⅝', 5 / 8],
	['⅞', 7 / 8],
]);
const FRACTION_WORDS: ReadonlyMap<string, number> = new Map([
	['half', 1 / 2],
	['quarter', 1 / 4],
	['quarters', 1 / 4],
]);
/** Apart from small fractions ("1/250"), other denominators denote a score ("4/5"), a date or a pair of values. */
const FRACTION_DENOMINATORS = createWordSet('2 3 4 8 16 32');
const MINUS_WORDS = createWordSet('minus negative');

/** The words and symbols that a number can start with. */
export const NUMBER_FIRST_TEXTS: readonly string[] = [
	...NUMBER_WORDS,
	...FRACTION_SYMBOLS.keys(),
	...FRACTION_WORDS.keys(),
	...MINUS_WORDS,
	...createWordSet('a - . ,'),
];

/** Reads "½", "3/4", "half", "a quarter" or "three quarters". */
export function readFraction(
	tokens: readonly Token[],
	index: number,
): ReadResult<number> | undefined {
	const text = getText(tokens, index);
	if (tokens[index]?.kind === 'number') {
		if (getAttachedText(tokens, index + 1) !== '/') return undefined;
		const denominator = getAttachedText(tokens, index + 2);
		const value = Number(text) / Number(denominator);
		const isInList = getText(tokens, index - 1) === '/' || getText(tokens, index + 3) === '/';
		const isFraction =
			(FRACTION_DENOMINATORS.has(denominator) || (text === '1' && value < 0.01)) &&
			/^[1-9]\d?$/.test(text) &&
			value < 1;
		return isFraction && !isInList ? { value, nextIndex: index + 3 } : undefined;
	}
	const value = FRACTION_SYMBOLS.get(text) ?? FRACTION_WORDS.get(text);
	if (value !== undefined) return { value, nextIndex: index + 1 };

	const part = FRACTION_WORDS.get(getText(tokens, index + 1));
	if (part === undefined) return undefined;
	if (text === 'a') return { value: part, nextIndex: index + 2 };
	return text === 'three' && part === 1 / 4 ? { value: 3 / 4, nextIndex: index + 2 } : undefined;
}

/** Reads "15 284", unless the digits are more likely a list of values such as "135 110 70". */
function readSpaceGroups(
	tokens: readonly Token[],
	index: number,
): ReadResult<number[]> | undefined {
	const firstGroup = getText(tokens, index);
	let digits = firstGroup;
	let nextIndex = index + 1;
	while (nextIndex < index + 3 && isSpaceGroup(tokens, nextIndex) && /^[1-9]\d*$/.test(digits)) {
		digits += getText(tokens, nextIndex);
		nextIndex += 1;
	}
	if (digits === firstGroup || firstGroup.length > 3) return undefined;
	const isInList =
		tokens[nextIndex]?.kind === 'number' ||
		tokens[index - 1]?.kind === 'number' ||
		['/', 'x', 'h'].includes(getText(tokens, index - 1)) ||
		getText(tokens, nextIndex) === '/';
	return isInList ? undefined : { value: [Number(digits.replace(',', '.'))], nextIndex };
}

function isSpaceGroup(tokens: readonly Token[], index: number): boolean {
	const token = tokens[index];
	if (token?.kind !== 'number' || token.text.length < 3) return false;
	return tokens[index - 1]?.end === token.start - 1 && /^\d{3}(?:,\d+)?$/.test(token.text);
}

function readWholePart(
	tokens: readonly Token[],
	index: number,
	decimalSeparator: DecimalSeparator,
): ReadResult<number[]> | undefined {
	const token = tokens[index];
	if (token?.kind === 'number') {
		const grouped = decimalSeparator === ',' ? readSpaceGroups(tokens, index) : undefined;
		return (
			grouped ?? { value: parseNumeral(token.text, decimalSeparator), nextIndex: index + 1 }
		);
	}
	if (token?.text === '.' || token?.text === decimalSeparator) {
		const decimals = getAttachedText(tokens, index + 1);
		const isPunctuation = token.isAttached && !'-~(:='.includes(getText(tokens, index - 1));
		if (isPunctuation || !/^\d+$/.test(decimals)) return undefined;
		return { value: [Number(`0.${decimals}`)], nextIndex: index + 2 };
	}
	const words = readNumberWords(tokens, index);
	return words && { value: [words.value], nextIndex: words.nextIndex };
}

function readUnsignedNumber(
	tokens: readonly Token[],
	index: number,
	decimalSeparator: DecimalSeparator,
): ReadResult<number[]> | undefined {
	const fraction = readFraction(tokens, index);
	if (fraction) {
		// "Half a dozen".
		const hasArticle = getText(tokens, fraction.nextIndex) === 'a';
		const total = hasArticle ? readNumberWords(tokens, fraction.nextIndex) : undefined;
		return {
			value: [fraction.value * (total?.value ?? 1)],
			nextIndex: (total ?? fraction).nextIndex,
		};
	}

	const whole = readWholePart(tokens, index, decimalSeparator);
	if (!whole || !Number.isFinite(whole.value[0])) return undefined;
	const hasConjunction = getText(tokens, whole.nextIndex) === 'and';
	const rest = readFraction(tokens, whole.nextIndex + (hasConjunction ? 1 : 0));
	if (!rest || !Number.isInteger(whole.value[0])) return whole;
	return { value: whole.value.map((value) => value + rest.value), nextIndex: rest.nextIndex };
}

/**
 * Reads a signed number in digits or words, with an optional fraction. Returns its possible values,
 * the likeliest first.
 */
export function readNumber(
	tokens: readonly Token[],
	index: number,
	decimalSeparator: DecimalSeparator,
): ReadResult<number[]> | undefined {
	const text = getText(tokens, index);
	const isNegative = text === '-' ? tokens[index + 1]?.isAttached : MINUS_WORDS.has(text);
	if (!isNegative) return readUnsignedNumber(tokens, index, decimalSeparator);

	const number = readUnsignedNumber(tokens, index + 1, decimalSeparator);
	// Subtraction, unlike negation, never produces -0.
	return number && { value: number.value.map((value) => 0 - value), nextIndex: number.nextIndex };
}
