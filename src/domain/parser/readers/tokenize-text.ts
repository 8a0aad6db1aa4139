import { foldText } from '@/domain/fold-text';

import { normalizeCharacters } from './normalize-characters';
import { isNumeral } from './numeral';

export interface Token {
	readonly kind: 'number' | 'word' | 'symbol';
	/** Lowercase and without accents. A line break is the symbol "\n". */
	readonly text: string;
	/** UTF-16 offsets into the source text; `end` is exclusive. */
	readonly start: number;
	readonly end: number;
	/** No whitespace separates the token from the previous one. */
	readonly isAttached: boolean;
}

/** What a reader found, and the index of the first token after it. */
export interface ReadResult<Value> {
	readonly value: Value;
	readonly nextIndex: number;
}

const LETTER_PATTERN = /\p{L}/u;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u0900-\u0e4e]/;
/** Whitespace, direction marks and the emoji variation selector. */
const INVISIBLE_PATTERN = /\s|\u200e|\u200f|\u061c|\ufe0f/;
/** "O.G.", "a.m.", "w/" or "w/o". */
const ABBREVIATION_PATTERN = /^(?:(?:[a-z]\.){2,4}|w\/o\b|w\/(?= ))/i;
const CONTRACTION_PATTERN = /^'(?:[a-z]{1,2}|clock)\b/i;
/** An elided article or pronoun ends at its apostrophe: "d'eau", "j'ai". */
const ELISION_PATTERN = /^(?:[cdjlmn]|qu)'/i;
const DIGIT_GROUP_PATTERN = /^.\d{3}(?!\d)/;
const MAX_PATTERN_LENGTH = 8;
const GROUP_SEPARATORS = new Set(["'", '\u00a0', '\u202f', '\u2009']);
const SCRIPT_DIGITS = '²³₀₁₂₃₄₅₆₇₈₉';
const SYMBOL_SYNONYMS: ReadonlyMap<string, string> = new Map([
	['->', '→'],
	['=>', '→'],
	['➡', '→'],
	['×', 'x'],
	['℃', 'celsius'],
	['℉', 'fahrenheit'],
]);

function isDigit(character: string | undefined): boolean {
	return character !== undefined && character >= '0' && character <= '9';
}

function isLetter(character: string | undefined): boolean {
	if (character === undefined) return false;
	if (character >= 'À' && character <= 'ɏ') return character !== '×' && character !== '÷';
	if (character > '~')
		return LETTER_PATTERN.test(character) || COMBINING_MARK_PATTERN.test(character);
	return (character >= 'a' && character <= 'z') || (character >= 'A' && character <= 'Z');
}

/** Every `append` function returns the offset after its last token. */
function appendToken(
	tokens: Token[],
	kind: Token['kind'],
	text: string,
	start: number,
	end: number,
): number {
	const isAttached = tokens.length > 0 && tokens[tokens.length - 1]?.end === start;
	tokens.push({ kind, text, start, end, isAttached });
	return end;
}

/** Splits digits that are no single numeral: the list "18.5,36,28" or the date "8.1.2027". */
function appendDigits(tokens: Token[], digits: string, start: number): number {
	const end = start + digits.length;
	if (digits.length < '1.2.3'.length) return appendToken(tokens, 'number', digits, start, end);
	const numeral = digits.replace(/['\s]/g, '');
	if (isNumeral(numeral)) return appendToken(tokens, 'number', numeral, start, end);

	const separator = digits.includes(',') ? ',' : '.';
	let offset = start;
	for (const part of digits.split(separator)) {
		if (offset > start) offset = appendToken(tokens, 'symbol', separator, offset, offset + 1);
		offset = appendDigits(tokens, part, offset);
	}
	return end;
}

function continuesNumber(source: string, offset: number): boolean {
	const character = source[offset] ?? '';
	if (character === '.' || character === ',') return isDigit(source[offset + 1]);
	if (!GROUP_SEPARATORS.has(character)) return isDigit(character);
	return DIGIT_GROUP_PATTERN.test(source.slice(offset, offset + MAX_PATTERN_LENGTH));
}

function appendNumber(tokens: Token[], source: string, start: number): number {
	let end = start + 1;
	while (continuesNumber(source, end)) end += 1;
	return appendDigits(tokens, source.slice(start, end), start);
}

function getMatchLength(pattern: RegExp, source: string, offset: number): number {
	return pattern.exec(source.slice(offset, offset + MAX_PATTERN_LENGTH))?.[0].length ?? 0;
}

/** Drops apostrophes ("didnt"), and the whole "'s" after a noun ("pH's"). */
function normalizeWord(word: string): string {
	const text = foldText(word);

	if (text.endsWith("'s") && !/^(?:it|s?he|today)'/.test(text)) return text.slice(0, -2);
	return text.replace(/['.]/g, '');
}

function appendWord(tokens: Token[], source: string, start: number): number {
	let lettersEnd = start;
	let isAscii = true;
	for (; isLetter(source[lettersEnd]); lettersEnd += 1)
		isAscii &&= (source[lettersEnd] ?? '') <= 'z';

	let end = lettersEnd;
	const nextCharacter = source[end];
	if (nextCharacter === "'") {
		const isElided = getMatchLength(ELISION_PATTERN, source, start) > 0;
		end += isElided ? 1 : getMatchLength(CONTRACTION_PATTERN, source, end);
	} else if (end === start + 1 && (nextCharacter === '.' || nextCharacter === '/')) {
		end = Math.max(end, start + getMatchLength(ABBREVIATION_PATTERN, source, start));
	} else if (
		end > start + 1 &&
		source[end - 1] === 'x' &&
		isDigit(nextCharacter) &&
		isDigit(source[start - 1])
	) {
		// The "x" of "100kgx5" is the next token.
		end -= 1;
	}
	const word = source.slice(start, end);

	const text = isAscii && end <= lettersEnd ? word.toLowerCase() : normalizeWord(word);
	return appendToken(tokens, 'word', text, start, end);
}

function appendSymbol(tokens: Token[], source: string, start: number): number {
	const character = source[start] ?? '';
	if (
		(character > '~' || (character < ' ' && character !== '\n')) &&
		INVISIBLE_PATTERN.test(character)
	)
		return start + 1;
	if (character > '~' && SCRIPT_DIGITS.includes(character)) {
		return appendToken(tokens, 'number', foldText(character), start, start + 1);
	}
	const isArrow = source[start + 1] === '>' && (character === '-' || character === '=');
	const isSurrogatePair = character >= '\ud800' && (source.codePointAt(start) ?? 0) > 0xffff;
	const symbol = isArrow || isSurrogatePair ? source.slice(start, start + 2) : character;
	return appendToken(
		tokens,
		'symbol',
		SYMBOL_SYNONYMS.get(symbol) ?? symbol,
		start,
		start + symbol.length,
	);
}

/** Splits `text` into numerals, words and symbols, in linear time. */
export function tokenizeText(text: string): Token[] {
	const source = normalizeCharacters(text);
	const tokens: Token[] = [];
	let offset = 0;
	while (offset < source.length) {
		const character = source[offset];
		if (character === ' ') offset += 1;
		else if (isDigit(character)) offset = appendNumber(tokens, source, offset);
		else if (isLetter(character)) offset = appendWord(tokens, source, offset);
		else offset = appendSymbol(tokens, source, offset);
	}
	return tokens;
}

/** Returns the text of the token at `index`, or "" outside the list. */
export function getText(tokens: readonly Pick<Token, 'text'>[], index: number): string {
	return index < 0 ? '' : (tokens[index]?.text ?? '');
}

/** Returns the text of the token at `index` if no whitespace precedes it, otherwise "". */
export function getAttachedText(tokens: readonly Token[], index: number): string {
	const token = tokens[index];
	return token?.isAttached ? token.text : '';
}
