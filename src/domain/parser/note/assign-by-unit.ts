import type { NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';

import type { Assignments } from './assignments';
import { listCandidateFields } from './list-candidate-fields';
import { findFieldByLabel, type NoteContext } from './note-context';
import { isBareNumber, isContentWord, type QuantityTerm, type Term } from './term';
import { FUNCTION_WORDS, HEIGHT_LABELS, SENTENCE_SEPARATORS } from './vocabulary';

/** A quantity that has a unit but no label. */
export interface UnitQuantity {
	readonly term: QuantityTerm;
	readonly candidates: readonly NumericField[];
	/** The evidence that the quantity measures something else; 0 if there is none. */
	readonly penalty: number;
}

/** "200 g chicken" and "200 g of chicken" are stronger evidence than "chicken 200 g". */
function computePenalty(terms: readonly Term[], index: number, term: QuantityTerm): number {
	const previousText = getText(terms, index - 1);
	const nounIndex = getText(terms, index + 1) === 'of' ? index + 2 : index + 1;
	const labelsNextValue =
		terms[nounIndex + 1]?.kind === 'quantity' && isBareNumber(terms[nounIndex + 1]);
	let penalty = 0;
	if (terms[nounIndex]?.kind === 'word' && isContentWord(terms[nounIndex]) && !labelsNextValue)
		penalty += 2;
	if (isContentWord(terms[previousText === ':' ? index - 2 : index - 1])) penalty += 1;
	if ((previousText === '+' && term.isAttached) || previousText === 'like') penalty += 2;
	// A leading "18:30" can be a time of day, and "1:16" a ratio.
	const secondCount = term.value.readings[0]?.value ?? 0;
	if (term.value.notation === 'colon' && (index === 0 || (secondCount >= 70 && secondCount < 80)))
		penalty += 2;
	return penalty;
}

/** "4x400m" states neither the count nor the total, unless a field took the count. */
function isRepeatedAmount(
	terms: readonly Term[],
	index: number,
	assignments: Assignments,
): boolean {
	return [-1, 1].some((step) => {
		const count = terms[index + 2 * step];
		return (
			getText(terms, index + step) === 'x' &&
			count !== undefined &&
			isBareNumber(count) &&
			!assignments.isConsumed(count)
		);
	});
}

/** Puts the fields of the likeliest reading first: "45m" is a length, but "in 45m" a duration. */
function orderByReading(
	fields: readonly NumericField[],
	term: QuantityTerm,
	previousWord: string,
): readonly NumericField[] {
	if (fields.length < 2 || term.value.readings.length < 2) return fields;
	const dimension = ['in', 'took'].includes(previousWord)
		? 'time'
		: term.value.readings[0]?.unit?.dimension;
	return [
		...fields.filter(({ unit }) => unit?.dimension === dimension),
		...fields.filter(({ unit }) => unit?.dimension !== dimension),
	];
}

/** A label earlier in the sentence decides between candidates: "nitrate creeping up, 40 ppm". */
export function listUnitQuantities(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): UnitQuantity[] {
	const quantities: UnitQuantity[] = [];
	const heightField = findFieldByLabel(context, HEIGHT_LABELS);
	const usesColonLabels = terms.some(
		({ kind }, index) => kind === 'label' && getText(terms, index + 1) === ':',
	);
	let mentionedField: NumericField | undefined;
	terms.forEach((term, index) => {
		if (SENTENCE_SEPARATORS.has(term.text)) mentionedField = undefined;
		if (
			term.kind === 'label' &&
			!assignments.hasValue(term.value.field) &&
			!FUNCTION_WORDS.has(term.text)
		) {
			mentionedField = term.value.numericField ?? mentionedField;
		}
		if (term.kind !== 'quantity' || isBareNumber(term) || assignments.isConsumed(term)) return;
		if (isRepeatedAmount(terms, index, assignments)) return;

		let candidates = orderByReading(
			listCandidateFields(term.value, context.numericFields),
			term,
			getText(terms, index - 1),
		);
		// "Fan: 50%" names another measurement, but "Run: 5 km" is the title of the main value.
		if (
			usesColonLabels &&
			getText(terms, index - 1) === ':' &&
			isContentWord(terms[index - 2])
		) {
			candidates = candidates.filter((field) => field === context.numericFields[0]);
		}
		if (mentionedField && candidates.includes(mentionedField)) {
			candidates = [mentionedField];
			mentionedField = undefined;
		}
		const isFeetAndInches =
			term.value.notation === 'compound' && term.value.readings[0]?.unit?.symbol === 'in';
		if (isFeetAndInches && heightField && candidates.includes(heightField))
			candidates = [heightField];
		quantities.push({ term, candidates, penalty: computePenalty(terms, index, term) });
	});
	return quantities;
}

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
