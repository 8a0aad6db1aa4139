import type { NumericField } from '@/domain/parser/numeric-field';

import type { Assignments } from './assignments';
import type { UnitQuantity } from './list-unit-quantities';
import type { NoteContext } from './note-context';

/** Assigns the quantities whose unit leaves one field. Of several, the lowest penalty wins. */
export function assignByUnit(quantities: readonly UnitQuantity[], assignments: Assignments): void {
	const bestByField = new Map<NumericField, UnitQuantity>();
	for (const quantity of quantities) {
		const [field] = quantity.candidates;
		if (!field || quantity.candidates.length > 1) continue;
		if (quantity.penalty < (bestByField.get(field)?.penalty ?? Infinity))
			bestByField.set(field, quantity);
	}
	bestByField.forEach(({ term }, field) => assignments.assignQuantity(field, term));
}

/**
 * Assigns the quantities whose unit suits several fields, in field order. One that is next to an
 * unknown word ("fibre 9 g") is skipped, unless it opens the note and suits the first field.
 */
export function assignByUnitAndOrder(
	quantities: readonly UnitQuantity[],
	context: NoteContext,
	assignments: Assignments,
): void {
	quantities.forEach(({ term, candidates, penalty }, index) => {
		if (candidates.length < 2 || assignments.isConsumed(term)) return;
		const field = candidates.find(({ definition }) => !assignments.hasValue(definition));
		const isMainValue = index === 0 && field === context.numericFields[0];
		if (field && (penalty === 0 || isMainValue)) assignments.assignQuantity(field, term);
	});
}
