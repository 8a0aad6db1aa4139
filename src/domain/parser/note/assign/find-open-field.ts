import type { Assignments } from '@/domain/parser/note/assignments';
import { isContentWord, type QuantityTerm, type Term } from '@/domain/parser/note/term';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';

/** In terms: about one sentence. */
const MAX_LABEL_DISTANCE = 14;

/**
 * Returns the nearest empty field that is named before the quantity and can hold it: "pain was bad
 * all day, maybe a 7". A bare number must be the first value after the label.
 */
export function findOpenField(
	terms: readonly Term[],
	quantityIndex: number,
	{ value }: QuantityTerm,
	assignments: Assignments,
): NumericField | undefined {
	for (
		let index = quantityIndex - 1;
		index >= Math.max(quantityIndex - MAX_LABEL_DISTANCE, 0);
		index -= 1
	) {
		const term = terms[index];
		if (term?.kind === 'quantity' && value.notation === 'bare') return undefined;
		if (term?.kind !== 'label' || term.value.isFunctionWord) continue;
		const field = term.value.numericField;
		if (!field || assignments.hasValue(field.definition) || getText(terms, index - 1) === 'no')
			continue;
		// The label is part of another expression in "woke up late, 8".
		if (
			value.notation === 'bare' &&
			value.scale === undefined &&
			isContentWord(terms[index + 1])
		)
			continue;
		if (fitQuantity(value, field)?.isInRange) return field;
	}
	return undefined;
}
