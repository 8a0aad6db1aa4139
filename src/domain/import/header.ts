import { foldText } from '@/domain/fold-text';
import { findUnit } from '@/domain/units/find-unit';
import type { FieldDef } from '@tare/protocol/field';

import type { Sheet } from './sheet';
import { CLOCK_WORDS, DATE_WORDS, TIME_WORDS } from './vocabulary';

interface ParsedHeader {
	/** The header without `bracketText`. */
	readonly name: string;
	/** The "lbs" of "Weight (lbs)", but also the "left" of "Grip (left)". */
	readonly bracketText?: string;
	/** A word of the name that may be a unit: "weight_kg" or "Minutes asleep", but also "Probe F". */
	readonly unitWord?: string;
}

const BRACKET_PATTERN = /^(.*?)\s*[([（［]((?:[^()]|\([^()]*\))+)[)\]）］]$/;
const WORD_SEPARATOR_PATTERN = /[\s_,.:;'’()[\]-]+/;
const MAX_HEADER_LENGTH = 200;
const DATE_NAME_PATTERN = /^(?:when|(?:measured|recorded|created|logged) (?:at|on))$/;
/** These name a date only if their cells agree: "Day" can be a count, and "Data" is English too. */
const DAY_NAME_PATTERN = /^(?:day|data|tag|jour|dia|dag|giorno|日)$/;
const MOMENT_NAME_PATTERN =
	/^(?:end|stop|to|until|ende|bis|fin|in|out|am|pm|morning|evening|morgens|mittags|abends|(?:went )?(?:to )?bed|lights out|fell asleep|(?:wake|woke|got)(?: ?up)?) ?(?:time|zeit)?$| at$|^time (?:of day|in|out)$/;
const UNIT_NAME_PATTERN = /^(?:(.+) )?(?:units?|uom|einheit|unite|unidad|unita|eenheid)$/;
const NOTE_NAME_PATTERN =
	/^(?:notes?|comments?|remarks?|memo|notiz(?:en)?|kommentar|bemerkung(?:en)?|notas?|commentaires?|remarques?|comentarios?|observacoes|opmerking(?:en)?|メモ|备注)$/;

/** Returns the lowercase words of "Avg HR", "avg_hr" or "avgHr", without accents. */
export function splitWords(text: string): string[] {
	return foldText(text.slice(0, MAX_HEADER_LENGTH).replace(/([A-Za-z][a-z]{2})([A-Z])/g, '$1 $2'))
		.split(WORD_SEPARATOR_PATTERN)
		.filter((word) => word !== '');
}

export function hasWord(text: string, words: ReadonlySet<string>): boolean {
	return splitWords(text).some((word) => words.has(word));
}

/** Returns a key for each column that survives reordering. Repeated headers are numbered. */
export function listColumnKeys(headers: readonly string[]): string[] {
	const countByName = new Map<string, number>();
	return headers.map((header) => {
		const name = header.slice(0, MAX_HEADER_LENGTH).toLowerCase();
		const count = (countByName.get(name) ?? 0) + 1;
		countByName.set(name, count);
		return count === 1 ? name : `${name}\n${count}`;
	});
}

/** Returns whether `text` is in the unit table or is a ratio such as "mg/dL". */
export function isUnitText(text: string): boolean {
	return findUnit(text, 'en-US') !== undefined || /^\S{1,6}\/\S{1,6}$/.test(text);
}

/** Returns a field's header in Tare's own CSV files. */
export function formatHeader({ name, unit }: FieldDef): string {
	return unit ? `${name} (${unit})` : name;
}

export function parseHeader(header: string): ParsedHeader {
	const match = BRACKET_PATTERN.exec(header.slice(0, MAX_HEADER_LENGTH).replace(/\s+/g, ' '));
	const name = match?.[1] ?? header.slice(0, MAX_HEADER_LENGTH);
	const words = splitWords(name);
	const unitWord = [words.at(-1), words[0]].find((word) => word && findUnit(word, 'en-US'));
	return { name, bracketText: match?.[2]?.trim(), unitWord };
}

function normalizeName(header: string): string {
	return splitWords(parseHeader(header).name).join(' ');
}

export function isDateHeader(header: string): boolean {
	const words = splitWords(header.replace('/', ' '));
	return words.some((word) => DATE_WORDS.has(word)) || DATE_NAME_PATTERN.test(words.join(' '));
}

export function isDayHeader(header: string): boolean {
	return DAY_NAME_PATTERN.test(normalizeName(header));
}

/** Returns whether `header` can name a time of day. Its cells and the other columns decide. */
export function isTimeHeader(header: string): boolean {
	return hasWord(header, TIME_WORDS) || hasWord(header, CLOCK_WORDS);
}

/** Returns whether `header` names a moment, such as "Start", "End time" or "Woke up". */
export function isClockHeader(header: string): boolean {
	return hasWord(header, CLOCK_WORDS) || MOMENT_NAME_PATTERN.test(normalizeName(header));
}

export function isUnitHeader(header: string): boolean {
	return UNIT_NAME_PATTERN.test(normalizeName(header));
}

/** Returns the next column if it holds the unit of each value: "Distance", then "Distance Unit". */
export function findUnitColumn(
	{ headers, source }: Sheet,
	columnIndex: number,
): number | undefined {
	const [header = '', nextHeader = ''] = headers.slice(columnIndex);
	const match = UNIT_NAME_PATTERN.exec(normalizeName(nextHeader));
	if (!match || source === 'tare-csv') return undefined;
	return match[1] === undefined || match[1] === normalizeName(header)
		? columnIndex + 1
		: undefined;
}

export function isNoteHeader(header: string): boolean {
	return NOTE_NAME_PATTERN.test(normalizeName(header));
}
