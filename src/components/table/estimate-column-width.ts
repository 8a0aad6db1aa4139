import { max } from 'd3-array';

const CHARACTER_WIDTH = 8;
/** Includes a margin for wide letters, as in "ppm". */
const CELL_PADDING = 20;
const MAX_TITLE_LENGTH = 15;
const MAX_CELL_LENGTH = 28;

/** A double m, as in "mmHg", exceeds the margin in `CELL_PADDING`. */
function estimateTextLength(text: string): number {
	return text.length + (text.includes('mm') ? 1 : 0);
}

/** Returns the width, in points at the default text size, that fits a title and its cells. */
export function estimateColumnWidth(titleLength: number, cellTexts: readonly string[]): number {
	const cellLength = max(cellTexts, estimateTextLength) ?? 0;
	const characterCount = Math.max(
		Math.min(titleLength, MAX_TITLE_LENGTH),
		Math.min(cellLength, MAX_CELL_LENGTH),
	);
	return characterCount * CHARACTER_WIDTH + CELL_PADDING;
}
