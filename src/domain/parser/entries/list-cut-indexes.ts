import { RUN_OPERATORS } from '@/domain/parser/languages/english';
import { isCorrection } from '@/domain/parser/note/mentions/link-restatements';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { isTimeTerm } from '@/domain/parser/note/suggest-time';
import { repeatsNumber, type Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

import { findSetLists } from './set-lists';

/** From the strongest separators to the weakest. */
const SEPARATOR_CLASSES = [['\n'], [';', '|'], ['.', '!'], [',', 'then', 'and', '&', '+', '•']];

/** Returns whether `term` can open an entry: a time, a name, or the label of either. */
export function isHeading(term: Term): boolean {
	if (term.kind === 'label')
		return term.value.field.type === 'text' || term.value.field.type === 'date';
	return term.kind === 'name' || isTimeTerm(term);
}

/** Returns the offset in `gap` after its strongest separator. A heading stays with the value after it. */
function findSeparatorEnd(gap: readonly Term[]): number | undefined {
	for (const separators of SEPARATOR_CLASSES) {
		const offsets = gap.flatMap(({ text }, index) =>
			separators.includes(text) ? index + 1 : [],
		);
		const [firstOffset] = offsets;
		if (firstOffset === undefined) continue;
		const headingOffset = gap.findIndex(
			(term, index) => index >= firstOffset && isHeading(term),
		);
		return offsets.findLast((offset) => headingOffset < 0 || offset <= headingOffset);
	}
	return undefined;
}

/** Returns the indexes at which a further entry can start, at most one between two quantities. */
export function listCutIndexes(terms: readonly Term[], context: NoteContext): number[] {
	const quantityIndexes = terms.flatMap(({ kind }, index) =>
		kind === 'quantity' || (kind === 'clock' && terms[index + 2]?.kind === 'clock')
			? index
			: [],
	);
	const opensWithHeading = terms.slice(0, quantityIndexes[0]).some(isHeading);
	const firstOperator = quantityIndexes
		.map((index) => getText(terms, index + 1))
		.find((text) => RUN_OPERATORS.has(text));
	const lists = findSetLists(terms, context);

	return quantityIndexes.slice(1).flatMap((index, previousPosition) => {
		if (lists.some(({ startIndex, endIndex }) => index > startIndex && index < endIndex))
			return [];
		const gapIndex = (quantityIndexes[previousPosition] ?? 0) + 1;
		const gap = terms.slice(gapIndex, index);
		// An asterisk that is not attached to the value is a bullet.
		if (isCorrection(gap.filter(({ text }) => text !== '*' || terms[index]?.isAttached)))
			return [];
		const separatorEnd = findSeparatorEnd(gap);
		if (separatorEnd !== undefined) return gapIndex + separatorEnd;
		if (gap.some(isHeading))
			return (
				gapIndex +
				(opensWithHeading ? gap.findIndex(isHeading) : gap.findLastIndex(isHeading) + 1)
			);
		const repeatsNotation =
			getText(terms, index + 1) === firstOperator &&
			getText(terms, index - 1) !== firstOperator;
		return repeatsNotation ||
			(gap.length === 0 && repeatsNumber(terms[gapIndex - 1], terms[index]))
			? gapIndex
			: [];
	});
}
