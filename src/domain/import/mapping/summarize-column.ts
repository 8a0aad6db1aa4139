import { hasWord, isClockHeader, parseHeader, splitWords } from '@/domain/import/header';
import { inferCellUnit, inferColumnType } from '@/domain/import/infer/infer-column-type';
import { estimateNumber, getSamples, type Sheet } from '@/domain/import/sheet';
import {
	AVERAGE_WORDS,
	DURATION_WORDS,
	EXTREME_WORDS,
	RATE_WORDS,
	TIME_WORDS,
} from '@/domain/import/vocabulary';
import { LANGUAGES } from '@/domain/parser/languages/languages';
import { translateTokens } from '@/domain/parser/languages/translate-tokens';
import { tokenizeText } from '@/domain/parser/readers/tokenize-text';
import type { FieldType } from '@tare/protocol/field';

export interface ColumnSummary {
	readonly header: string;
	readonly words: readonly string[];
	/** The header's words joined, with and without its unit. */
	readonly keys: readonly string[];
	/** The name's English words, if it is read in each language. A file need not be in the phone's. */
	readonly translations: readonly (readonly string[])[];
	readonly unitText: string | undefined;
	/** Undefined for an empty column. */
	readonly type: FieldType | 'clock' | undefined;
	readonly numbers: readonly number[];
	/** Words such as "max" or "pace", which name another quantity than the rest of the header. */
	readonly qualifiers: readonly string[];
}

function getColumnType(sheet: Sheet, columnIndex: number): ColumnSummary['type'] {
	if (getSamples(sheet, columnIndex).length === 0) return undefined;
	const type = inferColumnType(sheet, columnIndex);
	return type === 'duration' && isClockHeader(sheet.headers[columnIndex] ?? '') ? 'clock' : type;
}

export function summarizeColumn(sheet: Sheet, columnIndex: number): ColumnSummary {
	const header = sheet.headers[columnIndex] ?? '';
	const { name, bracketText, unitWord } = parseHeader(header);
	const headerWords = splitWords(header);
	const words = splitWords(name);
	const copyNumber = sheet.headers
		.slice(0, columnIndex + 1)
		.filter((other) => other === header).length;
	const wordLists = [
		headerWords,
		words,
		words.filter((word) => word !== unitWord),
		words.filter((word) => !AVERAGE_WORDS.has(word)),
		// A new topic numbers the fields of a repeated header.
		[...words, String(copyNumber)],
	];
	const type = getColumnType(sheet, columnIndex);
	const isDuration =
		type === 'duration' && (hasWord(header, DURATION_WORDS) || hasWord(header, TIME_WORDS));
	return {
		header,
		words: headerWords,
		keys: wordLists.map((wordList) => wordList.join('')).filter((key) => key !== ''),
		translations: LANGUAGES.map(({ code }) =>
			translateTokens(tokenizeText(name), name, code).map(({ text }) => text),
		),
		unitText: isDuration ? 's' : (bracketText ?? unitWord ?? inferCellUnit(sheet, columnIndex)),
		type,
		numbers: getSamples(sheet, columnIndex).map(estimateNumber).filter(Number.isFinite),
		qualifiers: headerWords.filter((word) => EXTREME_WORDS.has(word) || RATE_WORDS.has(word)),
	};
}
