import { YEAR_FIRST_PATTERN } from '@/domain/import/cells/parse-date-time';
import { isPlaceholder } from '@/domain/import/cells/placeholders';
import {
	type Cell,
	type ColumnProfile,
	type DateOrderEvidence,
	type Evidence,
	getCell,
	type Grid,
	type SheetRow,
	takeSamples,
} from '@/domain/import/sheet';
import type { DateOrder } from '@/domain/parser/readers/locale-conventions';
import { normalizeCharacters } from '@/domain/parser/readers/normalize-characters';
import { type DecimalSeparator, isNumeral, parseNumeral } from '@/domain/parser/readers/numeral';

type Classifier<Notation> = (text: string) => Notation | 'ambiguous' | undefined;

const LEADING_NUMERAL_PATTERN = /^\W{0,3}(\d+[.,][\d.,]*\d)/;
/** The day and month, in either order, after an optional time or weekday. */
const DAY_AND_MONTH_PATTERN =
	/^(?:\d\d?:[\d:]+\D{0,16}\s|\D{2,12}\s)?(\d\d?)(?:[-/]|\. ?(?=\d+\.))(\d\d?)(?!\d)/;
const COLON_PATTERN = /^(?!0+:00)\d+:\d\d$/;
const BARE_NUMBER_PATTERN = /^[0.,]*[1-9][\d.,]*$/;

function classifyDecimalSeparator(text: string): ReturnType<Classifier<DecimalSeparator>> {
	const numeral = LEADING_NUMERAL_PATTERN.exec(text)?.[1];
	if (numeral === undefined || !isNumeral(numeral)) return undefined;
	const isAmbiguous = parseNumeral(numeral, '.')[0] !== parseNumeral(numeral, ',')[0];
	if (isAmbiguous && !text.endsWith('%')) return 'ambiguous';

	const lastSeparator = numeral.lastIndexOf('.') > numeral.lastIndexOf(',') ? '.' : ',';
	const isRepeated = numeral.indexOf(lastSeparator) !== numeral.lastIndexOf(lastSeparator);
	if (!isRepeated) return lastSeparator;
	return lastSeparator === '.' ? ',' : '.';
}

function classifyDateOrder(text: string): ReturnType<Classifier<DateOrder>> {
	const match = DAY_AND_MONTH_PATTERN.exec(text);
	if (!match) return undefined;
	const first = Number(match[1]);
	const second = Number(match[2]);
	if (first === second || Math.min(first, second) > 12) return undefined;
	if (first > 12) return 'day-first';
	return second > 12 ? 'month-first' : 'ambiguous';
}

function collectEvidence<Notation>(
	texts: readonly string[],
	classifyText: Classifier<Notation>,
): Evidence<Notation> {
	const notations = new Set<Notation>();
	let ambiguousCell: string | undefined;
	for (const text of texts) {
		const notation = classifyText(text);
		if (notation === 'ambiguous') ambiguousCell ??= text;
		else if (notation !== undefined) notations.add(notation);
	}
	return { notations: [...notations], ambiguousCell };
}

/**
 * A log has fewer years than days of the month, so a first part that varies less than the last can
 * be the year. That is the likelier order if the other would start the log before 2010.
 */
function findYearFirstEvidence(texts: readonly string[]): DateOrderEvidence | undefined {
	const matches: RegExpExecArray[] = [];
	for (const text of texts) {
		const match = YEAR_FIRST_PATTERN.exec(text);
		if (match) matches.push(match);
		else if (/^\d/.test(text)) return undefined;
	}
	const firstParts = new Set(matches.map((match) => match[1]));
	const lastParts = new Set(matches.map((match) => match[3]));
	if (firstParts.size >= lastParts.size) return undefined;

	const isYearFirstLikely = [...lastParts].some((part) => part?.startsWith('0'));
	return {
		notations: [],
		ambiguousCell: matches.find((match) => match[1] !== match[3])?.input,
		likelyOrder: isYearFirstLikely ? 'year-first' : 'day-first',
	};
}

function findMatchingCell(cells: readonly Cell[], pattern: RegExp): Cell | undefined {
	return cells.find((cell) => pattern.test(String(cell)));
}

/** Scans a whole column once, so that changing the mapping never has to. */
export function profileColumn(
	rows: readonly SheetRow[],
	columnIndex: number,
	{ source }: Grid,
): ColumnProfile {
	const columnCells = rows.map((row) => getCell(row, columnIndex));
	const countByCell = new Map<Cell, number>();
	for (const cell of columnCells) countByCell.set(cell, (countByCell.get(cell) ?? 0) + 1);
	for (const cell of countByCell.keys()) {
		if (isPlaceholder(cell)) countByCell.delete(cell);
	}
	const cells = [...countByCell.keys()];
	const texts = cells.filter((cell) => typeof cell === 'string').map(normalizeCharacters);
	const hasOnlyDecimalPoints = source === 'tare-csv' && !texts.some((text) => text.includes(','));
	return {
		countByCell,
		samples: takeSamples(columnCells.filter((cell) => countByCell.has(cell))),
		decimalSeparator: hasOnlyDecimalPoints
			? { notations: ['.'] }
			: collectEvidence(texts, classifyDecimalSeparator),
		dateOrder: findYearFirstEvidence(texts) ?? collectEvidence(texts, classifyDateOrder),
		colonCell: findMatchingCell(texts, COLON_PATTERN),
		bareNumberCell: findMatchingCell(cells, BARE_NUMBER_PATTERN),
	};
}

/** The cells of a whole column settle the notations of each part of it. */
export function inheritEvidence(
	profile: ColumnProfile,
	wholeProfile: ColumnProfile,
): ColumnProfile {
	const { notations } = wholeProfile.decimalSeparator;
	return {
		...profile,
		dateOrder: wholeProfile.dateOrder,
		decimalSeparator: notations.length === 1 ? { notations } : profile.decimalSeparator,
	};
}
