import type { Assignments } from '@/domain/parser/note/assignments';
import type { NoteContext } from '@/domain/parser/note/note-context';
import { isBareNumber, type QuantityTerm, type Term } from '@/domain/parser/note/term';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';

import { listCandidateFields } from './list-candidate-fields';
import { listRuns } from './list-runs';

/** Returns the next field, or, if its limits exclude the number, a later one whose limits include it. */
export function findFieldForNumber(
	{ value }: QuantityTerm,
	fields: readonly NumericField[],
): NumericField | undefined {
	return fields.find((field, index) => {
		const fit = fitQuantity(value, field);
		return index === 0
			? (fit?.isInRange ?? true)
			: fit?.isInRange && field.definition.max !== undefined;
	});
}

/** Returns a field for each unassigned value of `run`, or nothing if a bare number fits none. */
function planRun(
	run: readonly QuantityTerm[],
	context: NoteContext,
	assignments: Assignments,
): Map<NumericField, QuantityTerm> {
	const fields = context.numericFields;
	const plan = new Map<NumericField, QuantityTerm>();
	const isEmpty = (field: NumericField): boolean =>
		!plan.has(field) && !assignments.hasValue(field.definition);
	let nextFieldIndex = 0;
	for (const term of run) {
		let field = assignments.getField(term);
		if (!assignments.isConsumed(term)) {
			field = isBareNumber(term)
				? findFieldForNumber(term, fields.slice(nextFieldIndex).filter(isEmpty))
				: listCandidateFields(term.value, context).find(isEmpty);
			if (!field) return new Map();
			plan.set(field, term);
		}
		if (field) nextFieldIndex = fields.indexOf(field) + 1;
	}
	return plan;
}

/** One number after an assigned value ("score 284/300") needs limits or an equal unit as evidence. */
function isConfirmed(
	{ definition, unit }: NumericField,
	previousField: NumericField | undefined,
): boolean {
	if (!previousField || definition.max !== undefined) return true;
	return unit !== undefined && unit.symbol === previousField.unit?.symbol;
}

/** "Blood pressure was 118/76" is one measurement, so both numbers have one unit. */
function isSingleMeasurement(terms: readonly Term[], [first, ...rest]: readonly Term[]): boolean {
	return (
		first !== undefined &&
		rest.length === 1 &&
		getText(terms, terms.indexOf(first) - 1) === 'was'
	);
}

function haveOneUnit(fields: readonly NumericField[]): boolean {
	return fields.every(({ definition }) => definition.unit === fields[0]?.definition.unit);
}

/** Assigns the bare numbers in each run of values by field order. */
export function assignRuns(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): void {
	for (const run of listRuns(terms)) {
		if (!run.some((term) => isBareNumber(term) && !assignments.isConsumed(term))) continue;
		const plan = planRun(run, context, assignments);
		if (isSingleMeasurement(terms, run) && !haveOneUnit([...plan.keys()])) continue;
		plan.forEach((term, field) => {
			const previousTerm = run[run.indexOf(term) - 1];
			const previousField = previousTerm && assignments.getField(previousTerm);
			if (plan.size > 1 || isConfirmed(field, previousField))
				assignments.assignQuantity(field, term);
		});
	}
}
