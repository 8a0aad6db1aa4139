import type { Assignments, Proposal } from '@/domain/parser/note/assignments';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { getTypedNumber } from '@/domain/parser/note/term';
import { fitQuantity } from '@/domain/parser/numeric-field';

import type { UnitQuantity } from './list-unit-quantities';

/** Assigns the quantities whose unit leaves one field. A weak link precedes those that are in prose. */
export function assignByUnit(
	quantities: readonly UnitQuantity[],
	weakLinks: readonly Proposal[],
	assignments: Assignments,
): void {
	const proposals = quantities.flatMap(({ term, rank, isInProse, candidates }) =>
		candidates[0] && candidates.length === 1
			? { field: candidates[0], quantity: term, rank, isInProse }
			: [],
	);
	const claimedFields = new Set(
		proposals.flatMap(({ field, quantity, isInProse }) =>
			isInProse && quantity.value.occasion !== 'current' ? [] : field,
		),
	);
	assignments.assignUndisputed(weakLinks.filter(({ field }) => !claimedFields.has(field)));
	assignments.assignUndisputed(proposals);
}

/**
 * Assigns the quantities whose unit suits several fields, in field order. One in prose ("fibre 9 g")
 * is skipped, unless it is the first and suits the first field.
 */
export function assignByUnitAndOrder(
	quantities: readonly UnitQuantity[],
	context: NoteContext,
	assignments: Assignments,
): void {
	quantities.forEach(({ term, candidates, isInProse }, index) => {
		if (candidates.length < 2 || assignments.isConsumed(term)) return;
		const field = candidates.find(({ definition }) => !assignments.hasValue(definition));
		const isMainValue = index === 0 && field === context.numericFields[0];
		if (field && (!isInProse || isMainValue)) assignments.assignQuantity(field, term);
	});
}

/**
 * Passes "at 150 °C" on to validation if it is outside the limits of the only field of its unit. In
 * prose ("room was 20 °C"), in another unit or with a sign ("-2 kg"), it measures something else.
 */
export function assignOutOfRange(
	quantities: readonly UnitQuantity[],
	context: NoteContext,
	assignments: Assignments,
): void {
	for (const { term, candidates, isInProse } of quantities) {
		if (candidates.length > 0 || isInProse || getTypedNumber(term) < 0) continue;
		const groups = context.unitGroups.filter(
			(fields) => fields[0] && fitQuantity(term.value, fields[0])?.typedUnit,
		);
		const field = groups[0]?.[0];
		if (!field || groups.length > 1 || groups[0]?.length !== 1) continue;
		const fit = fitQuantity(term.value, field);
		const isConverted = field.definition.type === 'number' && fit?.typedUnit !== field.unit;
		if (!fit?.isInRange && !isConverted) assignments.assignQuantity(field, term);
	}
}
