import { foldText } from '@/domain/units/find-unit';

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

// Groups: a numeral; a dotted abbreviation or a word. Anything else is a symbol.
const TOKEN_PATTERN =
	/(\d+(?:[.,]\d+|['\u00a0\u202f\u2009]\d{3}(?!\d))*|[²³₀-₉])|((?:[A-Za-z]\.){2,4}|[wW]\/[oO]\b|\p{L}[\p{L}\p{M}]*(?:'(?:[a-z]{1,2}|clock)\b)?)|--?>|=>|\n|[^\s\ufe0f\u200e\u200f\u061c]/gu;
const NON_ASCII_PATTERN = /[^\n -~]/;

/** Each replacement has the length of its key, so offsets remain valid. */
const CHARACTER_REPLACEMENTS: Readonly<Record<string, string>> = {
	'−': '-',
	'–': '-',
	'’': "'",
	'‘': "'",
	'′': "'",
	'“': '"',
	'”': '"',
	'″': '"',
	º: '°',
	'˚': '°',
	'⁄': '/',
	'٫': '.',
	'٬': "'",
	'：': ':',
};
/** The digit zero in Arabic, Persian, Devanagari, Bengali and full-width forms. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const SYMBOL_SYNONYMS: Readonly<Record<string, string>> = {
	'->': '→',
	'-->': '→',
	'=>': '→',
	'➡': '→',
	'×': 'x',
	'℃': 'celsius',
	'℉': 'fahrenheit',
};

function replaceCharacter(character: string): string {
	const codePoint = character.charCodeAt(0);
	const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
	if (zero !== undefined) return String(codePoint - zero);
	return CHARACTER_REPLACEMENTS[character] ?? character;
}

function normalizeWord(word: string): string {
	if (/^[A-Za-z]+$/.test(word)) return word.toLowerCase();
	return foldText(word).replace(/['.]/g, '');
}

function appendToken(
	tokens: Token[],
	kind: Token['kind'],
	text: string,
	start: number,
	length = text.length,
): void {
	const isAttached = tokens.length > 0 && tokens[tokens.length - 1]?.end === start;
	tokens.push({ kind, text, start, end: start + length, isAttached });
}

/** Splits digits that are no single numeral: the list "18.5,36,28" or the date "8.1.2027". */
function appendDigits(tokens: Token[], digits: string, start: number): void {
	const numeral = digits.length > 4 ? digits.replace(/['\s]/g, '') : digits;
	if (numeral.length < 5 || isNumeral(numeral)) {
		const isScriptDigit = numeral > ':';
		appendToken(
			tokens,
			'number',
			isScriptDigit ? foldText(numeral) : numeral,
			start,
			digits.length,
		);
		return;
	}
	const separator = digits.includes(',') ? ',' : '.';
	let offset = start;
	for (const part of digits.split(separator)) {
		if (offset > start) appendToken(tokens, 'symbol', separator, offset - 1);
		appendDigits(tokens, part, offset);
		offset += part.length + 1;
	}
}

/** Splits `text` into numerals, words and symbols, in linear time. */
export function tokenizeText(text: string): Token[] {
	const source = NON_ASCII_PATTERN.test(text)
		? text.replace(/[^\n -~]/g, replaceCharacter)
		: text;
	const tokens: Token[] = [];
	for (const match of source.matchAll(TOKEN_PATTERN)) {
		const matchText = match[0];
		const start = match.index;
		if (match[1] !== undefined) {
			appendDigits(tokens, matchText, start);
		} else if (match[2] === undefined) {
			appendToken(
				tokens,
				'symbol',
				SYMBOL_SYNONYMS[matchText] ?? matchText,
				start,
				matchText.length,
			);
		} else {
			appendWord(tokens, matchText, start, source);
		}
	}
	return tokens;
}

/** Splits the multiplication sign from a unit between two digits, as in "100kgx5". */
function appendWord(tokens: Token[], word: string, start: number, source: string): void {
	const text = normalizeWord(word);
	const end = start + word.length;
	const endsWithSign =
		text.length > 1 &&
		text.endsWith('x') &&
		/^\d\d$/.test(source.charAt(start - 1) + source.charAt(end));
	if (!endsWithSign) {
		appendToken(tokens, 'word', text, start, word.length);
		return;
	}
	appendToken(tokens, 'word', text.slice(0, -1), start, word.length - 1);
	appendToken(tokens, 'word', 'x', end - 1);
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
