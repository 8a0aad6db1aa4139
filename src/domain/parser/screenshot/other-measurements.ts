import { greatest } from 'd3-array';

import type { Term } from '@/domain/parser/note/term';
import {
	OCCASION_BY_WORD,
	QUALIFIERS,
	REFERENCE_WORDS,
} from '@/domain/parser/note/vocabulary/cue-words';
import { createWordSet } from '@/domain/parser/readers/word-set';

import type { ScreenLine } from './classify-lines';
import { isSameColumn, isSameRow } from './frame-geometry';

/** Caption words that denote something other than the current measurement. */
const OTHER_MEASUREMENT_WORDS: ReadonlySet<string> = new Set([
	...REFERENCE_WORDS,
	...QUALIFIERS,
	...createWordSet(`
		best record remaining left change loss lost trend week weekly month monthly year lifetime
		yesterday starting ago next forecast threshold
	`),
]);
const CURRENT_WORDS = createWordSet('today todays now current latest day daily');

export function namesOtherMeasurement(terms: readonly Term[]): boolean {
	return terms.some(
		({ kind, text }) =>
			kind !== 'label' &&
			(OTHER_MEASUREMENT_WORDS.has(text) || OCCASION_BY_WORD.get(text) === 'other'),
	);
}

export function namesCurrentMeasurement(terms: readonly Term[]): boolean {
	return terms.some(({ text }) => CURRENT_WORDS.has(text));
}

/** Returns the nearest line above `value` that has no number. */
function findColumnHeading(
	value: ScreenLine,
	lines: readonly ScreenLine[],
): ScreenLine | undefined {
	const headings = lines.filter(
		({ frame, text }) =>
			frame.top < value.frame.top && isSameColumn(frame, value.frame) && !/\d/.test(text),
	);
	return greatest(headings, ({ frame }) => frame.top);
}

/** Removes the cells of a table's other columns, such as "Yesterday" or "Max" beside "Today". */
export function removeOtherColumns(lines: readonly ScreenLine[]): ScreenLine[] {
	const otherCells = lines.flatMap((caption) => {
		if (caption.role !== 'caption') return [];
		const cells = lines.filter(
			(line) => line !== caption && isSameRow(line.frame, caption.frame),
		);
		const isTableRow =
			cells.length > 1 &&
			cells.every(({ role, frame }) => role === 'value' && frame.left > caption.frame.left);
		if (!isTableRow) return [];
		const headings = cells.map((cell) => findColumnHeading(cell, lines)?.terms ?? []);
		const currentIndex = headings.findIndex(namesCurrentMeasurement);
		return cells.filter((_, index) =>
			currentIndex < 0
				? namesOtherMeasurement(headings[index] ?? [])
				: index !== currentIndex,
		);
	});
	return lines.filter((line) => !otherCells.includes(line));
}
