import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import type { Assignments } from './assignments';
import type { NoteContext } from './note-context';
import { isBareNumber, isContentWord, type Term } from './term';

/** Words that introduce a reading. */
const READING_PREFIXES = createWordSet(
	'is was its shes hes im currently now still reads read reading says showed',
);
const MAX_NARROW_LIMIT_RATIO = 1.5;

function hasNarrowLimits({ definition: { type, min = 0, max = Infinity } }: NumericField): boolean {
	return type === 'number' && max <= MAX_NARROW_LIMIT_RATIO * min;
}

/** Assigns "she's 39.2" to the one field whose narrow limits, such as 34 to 43, contain the number. */
export function assignByLimits(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): void {
	const narrowFields = context.numericFields.filter(hasNarrowLimits);
	if (narrowFields.length === 0) return;
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity' || !isBareNumber(term) || assignments.isConsumed(term)) return;
		if (!READING_PREFIXES.has(getText(terms, index - 1)) || isContentWord(terms[index + 1]))
			return;
		const [field, otherField] = narrowFields.filter(
			(candidate) => fitQuantity(term.value, candidate)?.isInRange,
		);
		if (field && !otherField) assignments.assignQuantity(field, term);
	});
}
