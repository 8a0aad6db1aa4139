import type { Option } from '@/components/ui/option-sheet';
import { type Cell, getSamples, type Sheet } from '@/domain/import/sheet';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

export type ColumnOption = Option<number | undefined>;

const MAX_EXCERPT_LENGTH = 32;
const MAX_SAMPLE_COUNT = 3;
const MAX_SAMPLE_TEXT_LENGTH = 22;

/** Returns the start of a cell, on one line. */
export function formatExcerpt(cell: Cell): string {
	const characters = Array.from(String(cell).slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' '));
	const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
	return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

/** Returns excerpts of as many of the first cells as fit one line. */
export function takeExcerpts(cells: readonly Cell[]): string[] {
	const texts = cells.slice(0, MAX_SAMPLE_COUNT).map(formatExcerpt);
	while (texts.length > 1 && texts.join(' · ').length > MAX_SAMPLE_TEXT_LENGTH) texts.pop();
	return texts;
}

export function describeSamples(sheet: Sheet, columnIndex: number): string {
	return takeExcerpts(getSamples(sheet, columnIndex)).join(' · ') || 'Empty';
}

export function listColumnOptions(sheet: Sheet): ColumnOption[] {
	const options = sheet.headers.map((header, columnIndex) => ({
		value: columnIndex,
		title: header,
		description: describeSamples(sheet, columnIndex),
	}));
	return [{ value: undefined, title: 'No column' }, ...options];
}
