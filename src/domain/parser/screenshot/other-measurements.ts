import { greatest } from 'd3-array';

import { CURRENT_CAPTION_WORDS, OTHER_STATISTIC_WORDS } from '@/domain/parser/languages/english';
import type { Term } from '@/domain/parser/note/term';

import type { ScreenLine } from './classify-lines';
import { isSameColumn, isSameRow } from './frame-geometry';

export function namesOtherMeasurement(terms: readonly Term[]): boolean {
	return terms.some(
		({ kind, text }, index) =>
			kind !== 'label' && OTHER_STATISTIC_WORDS.has(text) && terms[index - 1]?.text !== '/',
	);
}

export function namesCurrentMeasurement(terms: readonly Term[]): boolean {
	return terms.some(({ text }) => CURRENT_CAPTION_WORDS.has(text));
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
