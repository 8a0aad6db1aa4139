import type { Assignments, Proposal } from '@/domain/parser/note/assignments';
import { rankValue } from '@/domain/parser/note/clause';
import { findFieldByLabel, type NoteContext } from '@/domain/parser/note/note-context';
import type { Term } from '@/domain/parser/note/term';
import { PACE_LABELS, SCORE_LABELS } from '@/domain/parser/note/vocabulary/field-labels';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';

import { findOpenField } from './find-open-field';

function isScoredOutOf({ definition, unit }: NumericField, scale: number): boolean {
	return definition.max === scale && (!unit || SCORE_LABELS.has(unit.symbol));
}

/** Assigns an unlabelled "8/10" to a field whose maximum is 10, and "5:30/km" to a pace. */
export function assignScoresAndRates(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): void {
	const paceField = findFieldByLabel(context, PACE_LABELS);
	const scoreField = findFieldByLabel(context, SCORE_LABELS);

	function findScoredField(
		scale: number,
		openField: NumericField | undefined,
	): NumericField | undefined {
		if (openField && isScoredOutOf(openField, scale)) return openField;
		if (scoreField && (scoreField.definition.max ?? scale) === scale) return scoreField;
		return context.numericFields.find(
			(field) => isScoredOutOf(field, scale) && !assignments.hasValue(field.definition),
		);
	}

	const proposals: Proposal[] = [];
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity' || assignments.isConsumed(term)) return;
		const { scale, isRate } = term.value;
		if (scale === undefined && !isRate) return;
		const field =
			scale === undefined
				? paceField
				: findScoredField(scale, findOpenField(terms, index, term, assignments));
		if (field && fitQuantity(term.value, field)?.isInRange)
			proposals.push({ field, quantity: term, rank: rankValue(terms, index) });
		assignments.discardQuantity(term);
	});
	assignments.assignUndisputed(proposals);
}
