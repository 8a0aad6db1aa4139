import { greatest, sum } from 'd3-array';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { unescapeFormula } from '@/domain/import/formula-escape';
import { MAX_COLUMN_COUNT, MAX_LINE_COUNT, MAX_UNQUOTED_ROW_LENGTH } from '@/domain/import/limits';
import type { Grid, SheetRow } from '@/domain/import/sheet';
import { assertWithinLimit, SpreadsheetError } from '@/domain/import/spreadsheet-error';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';

import { createGridCounter } from './grid-counter';
import { normalizeCellText } from './normalize-cell-text';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_384;
/** Papa Parse copies the remaining text at each pause, so the number of pauses must be bounded. */
const PAUSE_ROW_COUNT = 1000;
const MAX_VALUE_LENGTH = 40;
const MAX_CONTROL_CHARACTER_SHARE = 0.02;
/** Without NUL and ESC, which fixed-width exports and terminal output leave in text. */
const CONTROL_CHARACTER_PATTERN = /[\x01-\x08\x0e-\x1a]/g;
/** PDF, RTF, JSON, XML and HTML. */
const OTHER_FORMAT_PATTERN = /^\s*(?:%PDF|\{\s*["\\]|\[\s*[{[]|<[?!]|<html|<table)/i;
/** Excel's delimiter declaration, which it does not show as a row. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?\r?\n/i;
const TARE_EXPORT_PATTERN = /^"?Measured at"?,[^]*?Note"?(\r?\n)"?[\d-]{10}T[\d:]{8}\.\d{3}[Z+-]/;
/** A cell with a digit, and no delimiter other than one decimal comma. */
const SINGLE_VALUE_PATTERN = /^[^,;\t|]*\d(?:,\d+)?[^,;\t|]*$/;
/** A header without a comma above nothing but numbers such as 25,4. */
const DECIMAL_COMMA_COLUMN_PATTERN = /^[^,;\t|\n]+(?:\n+(?:-?\d+,\d*|[^,;\t|\n]+))+\n*$/;
/** Exports write `="007"` so that Excel does not convert the text. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

function assertCsvText(sample: string): void {
	const controlCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
	const isBinary = controlCount > sample.length * MAX_CONTROL_CHARACTER_SHARE;
	if (isBinary || OTHER_FORMAT_PATTERN.test(sample)) {
		throw new SpreadsheetError('unsupported', 'bytes is neither CSV text nor a workbook');
	}
}

/** Runs before the replacements, which allocate for each line of the whole text. */
function assertLineCount(text: string): void {
	const lineEndPattern = /\r\n?|\n/g;
	for (let lineCount = 1; lineEndPattern.test(text); lineCount += 1) {
		assertWithinLimit('too-many-rows', 'lineCount', lineCount, MAX_LINE_COUNT);
	}
}

/** Runs before Papa Parse, which allocates every cell of a row before it reports that row. */
function assertRowLengths(text: string): void {
	const boundaryPattern = /(?<![^,;\t|\n])(?:"[^"]*")+|\n|$/g;
	let rowLength = 0;
	let offset = 0;
	for (const { 0: boundary, index } of text.matchAll(boundaryPattern)) {
		rowLength += index - offset;
		assertWithinLimit('too-many-columns', 'rowLength', rowLength, MAX_UNQUOTED_ROW_LENGTH);
		if (boundary === '\n') rowLength = 0;
		offset = index + boundary.length;
	}
}

/**
 * Returns the delimiter that isolates the most numbers and dates. Papa Parse's own guess compares
 * row lengths, which title rows and decimal commas distort.
 */
function detectDelimiter(sample: string): string {
	if (DECIMAL_COMMA_COLUMN_PATTERN.test(sample)) return ';';
	const candidates = DELIMITERS.map((delimiter) => {
		const cells = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data.flat();
		const valueCount = sum(cells, (cell) =>
			Number(cell.length <= MAX_VALUE_LENGTH && SINGLE_VALUE_PATTERN.test(cell)),
		);
		return { delimiter, valueCount, cellCount: cells.length };
	});
	const bestCandidate = greatest(
		candidates,
		(left, right) => left.valueCount - right.valueCount || left.cellCount - right.cellCount,
	);
	return bestCandidate?.delimiter ?? ',';
}

/** Papa Parse recognises an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
	if (!text.includes(' "')) return text;
	const boundary = `[${delimiter}\r\n]`;
	const quotedCell = new RegExp(`(^|${boundary}) *((?:"[^"]*")+)(?= *(?:${boundary}|$))`, 'g');
	return text.replace(quotedCell, '$1$2');
}

function readCellText(cellText: string): string {
	const text = normalizeCellText(cellText);
	return text.startsWith('=') ? text.replace(TEXT_FORMULA_PATTERN, '$1') : unescapeFormula(text);
}

/** Returns the non-blank rows, and stops at the first that exceeds a limit. */
async function parseRows(
	text: string,
	config: Pick<Papa.ParseConfig, 'delimiter' | 'newline'>,
	readCell: (cellText: string) => string,
): Promise<SheetRow[]> {
	if (text.length > MAX_UNQUOTED_ROW_LENGTH) assertRowLengths(text);
	const countRow = createGridCounter();
	const rows: SheetRow[] = [];
	let rowNumber = 0;
	let pausedParser: Papa.Parser | undefined;

	function addRow(
		{ data: record, errors }: Papa.ParseStepResult<string[]>,
		parser: Papa.Parser,
	): void {
		rowNumber += 1;
		// An unbalanced quote merges the following rows into one cell.
		const quoteError = errors.find(({ type }) => type === 'Quotes');
		if (quoteError) {
			const message = `row ${rowNumber} is invalid CSV: ${quoteError.message}`;
			throw new SpreadsheetError('unbalanced-quotes', message, rowNumber);
		}
		const columnCount = record.findLastIndex((cell) => cell && readCell(cell)) + 1;
		if (columnCount === 0) return;
		countRow(columnCount);
		// Trailing empty cells reveal an unquoted delimiter, so some are kept.
		rows.push({
			rowNumber,
			cells: record.slice(0, columnCount + MAX_COLUMN_COUNT).map(readCell),
		});
		if (rows.length % PAUSE_ROW_COUNT !== 0) return;
		parser.pause();
		pausedParser = parser;
	}

	// The fast mode splits the whole text into lines before the first step.
	Papa.parse<string[]>(text, { ...config, fastMode: false, step: addRow });
	while (pausedParser) {
		const parser = pausedParser;
		pausedParser = undefined;
		await yieldToEventLoop();
		parser.resume();
	}
	return rows;
}

export async function readCsv(bytes: Uint8Array): Promise<Grid> {
	const fileText = ensureString(bytes);
	const sample = fileText.slice(0, SAMPLE_LENGTH);
	const exportMatch = TARE_EXPORT_PATTERN.exec(sample);
	if (exportMatch) {
		const newline = exportMatch[1] === '\n' ? '\n' : '\r\n';
		const rows = await parseRows(fileText, { delimiter: ',', newline }, unescapeFormula);
		return { name: '', source: 'tare-csv', rows };
	}

	assertCsvText(sample);
	assertLineCount(fileText);
	// The carriage return of a CRLF line end is trimmed with the last cell.
	const text = fileText.replace(/\r(?!\r?\n)/g, '\n').trimEnd();
	const delimiter =
		DELIMITER_LINE_PATTERN.exec(text)?.[1] ?? detectDelimiter(sample.replace(/\r\n?/g, '\n'));
	const rows = await parseRows(
		removeSpacesBeforeQuotes(text.replace(DELIMITER_LINE_PATTERN, ''), delimiter),
		{ delimiter, newline: '\n' },
		readCellText,
	);
	return { name: '', source: 'csv', rows, delimiter };
}
