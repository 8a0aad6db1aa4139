import type { Assignments } from './assignments';
import type { UnitQuantity } from './list-unit-quantities';
import type { NoteContext } from './note-context';
import { getTypedNumber } from './term';

/**
 * Assigns the quantities whose unit leaves one field. Of several, the lowest penalty wins; the field
 * stays empty if equally good ones disagree.
 */
export function assignByUnit(quantities: readonly UnitQuantity[], assignments: Assignments): void {
	const unambiguousQuantities = quantities.filter(({ candidates }) => candidates.length === 1);
	for (const field of new Set(unambiguousQuantities.flatMap(({ candidates }) => candidates))) {
		const competitors = unambiguousQuantities.filter(
			({ candidates }) => candidates[0] === field,
		);
		const minPenalty = Math.min(...competitors.map(({ penalty }) => penalty));
		const bestTerms = competitors
			.filter(({ penalty }) => penalty === minPenalty)
			.map(({ term }) => term);
		const areEqual = new Set(bestTerms.map(getTypedNumber)).size === 1;
		if (bestTerms[0] && areEqual) assignments.assignQuantity(field, bestTerms[0]);
	}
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
