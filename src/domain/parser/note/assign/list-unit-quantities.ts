import type { Assignments } from '@/domain/parser/note/assignments';
import { hasLabelIn, type NoteContext } from '@/domain/parser/note/note-context';
import {
	isBareNumber,
	isContentWord,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { DIMENSION_LABELS, HEIGHT_LABELS } from '@/domain/parser/note/vocabulary/field-labels';
import { CONJUNCTIONS, SENTENCE_SEPARATORS } from '@/domain/parser/note/vocabulary/word-classes';
import type { NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { listCandidateFields } from './list-candidate-fields';

/** A quantity that has a unit but no label. */
export interface UnitQuantity {
	readonly term: QuantityTerm;
	readonly candidates: readonly NumericField[];
	/** The nearest word on either side, apart from function words, is not one of the topic's. */
	readonly isInProse: boolean;
}

/** Dimensions in which a note also measures things other than its topic. */
const GENERIC_DIMENSIONS = createWordSet('mass volume length time power percentage temperature');

/** "200 g chicken" or "200 g of chicken", but not "8 km cadence 172". */
function precedesNoun(terms: readonly Term[], index: number): boolean {
	const nounIndex = getText(terms, index + 1) === 'of' ? index + 2 : index + 1;
	const noun = terms[nounIndex];
	return noun?.kind === 'word' && isContentWord(noun) && !isBareNumber(terms[nounIndex + 1]);
}

/** Returns whether the phrase has an unknown word before (`step` -1) or after (1) `index`. */
function adjoinsContentWord(terms: readonly Term[], index: number, step: -1 | 1): boolean {
	for (let wordIndex = index + step; ; wordIndex += step) {
		const term = terms[wordIndex];
		if (term?.text === ':') continue;
		if (term?.kind !== 'word' || CONJUNCTIONS.has(term.text)) return false;
		if (term.text === 'in' && step < 0) return false;
		if (isContentWord(term)) return true;
	}
}

/** Puts the likeliest fields first: 5'11" is a height, "45m" a length, and "in 45m" a duration. */
function orderCandidates(
	fields: NumericField[],
	term: QuantityTerm,
	previousText: string,
): NumericField[] {
	if (fields.length < 2) return fields;
	const typedUnit = term.value.readings[0]?.unit;
	const isFeetAndInches = term.value.notation === 'compound' && typedUnit?.symbol === 'in';
	const dimension =
		previousText === 'in' || previousText === 'took' ? 'time' : typedUnit?.dimension;
	const isLikely = ({ definition, unit }: NumericField): boolean =>
		isFeetAndInches ? hasLabelIn(definition, HEIGHT_LABELS) : unit?.dimension === dimension;
	return [...fields.filter(isLikely), ...fields.filter((field) => !isLikely(field))];
}

/** Any noun can be the subject of the first field's amount: "900 g raspberries" for "Fruit". */
function isMainAmount({ value }: QuantityTerm, field: NumericField, context: NoteContext): boolean {
	const dimension = value.readings[0]?.unit?.dimension;
	return (
		field === context.numericFields[0] &&
		field.unit?.dimension === dimension &&
		dimension !== 'temperature'
	);
}

/** "200 g chicken" is no protein, and "cried for 5 min" no nap. */
function namesOtherSubject(
	terms: readonly Term[],
	index: number,
	{ definition, unit }: NumericField,
	{ isEnglish }: NoteContext,
): boolean {
	const previousText = getText(terms, index - 1);
	if (unit?.symbol === '%' && getText(terms, index + 1) === 'of')
		return terms[index + 3]?.kind !== 'label';
	if (!isEnglish || hasLabelIn(definition, DIMENSION_LABELS)) return false;
	if (GENERIC_DIMENSIONS.has(unit?.dimension ?? '') && precedesNoun(terms, index)) return true;
	if (unit?.dimension !== 'time') return false;
	// A duration belongs to the verb before it, unless it continues a value: "43 °C for 8 h".
	if (previousText !== 'for') return isContentWord(terms[index - 1]);
	return terms[index - 2]?.kind !== 'quantity' || isBareNumber(terms[index - 2]);
}

/** Returns the unassigned quantities that have a unit, each with the fields that it can fill. */
export function listUnitQuantities(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): UnitQuantity[] {
	const usesColonLabels = terms.some(
		({ kind }, index) => kind === 'label' && getText(terms, index + 1) === ':',
	);
	const quantities: UnitQuantity[] = [];
	// A label earlier in the sentence decides between candidates: "nitrate creeping up, 40 ppm".
	let mentionedField: NumericField | undefined;
	terms.forEach((term, index) => {
		if (mentionedField && SENTENCE_SEPARATORS.has(term.text)) mentionedField = undefined;
		const label = term.kind === 'label' && !term.value.isFunctionWord ? term.value : undefined;
		if (label?.numericField && !assignments.hasValue(label.field))
			mentionedField = label.numericField;
		if (term.kind !== 'quantity' || isBareNumber(term) || assignments.isConsumed(term)) return;

		// "Fan: 50%" is no infill.
		const hasOtherLabel =
			usesColonLabels && getText(terms, index - 1) === ':' && isContentWord(terms[index - 2]);
		const fields = listCandidateFields(term.value, context.numericFields).filter(
			(field) =>
				field === mentionedField ||
				isMainAmount(term, field, context) ||
				!(hasOtherLabel || namesOtherSubject(terms, index, field, context)),
		);
		let candidates = orderCandidates(fields, term, getText(terms, index - 1));
		if (mentionedField && candidates.includes(mentionedField)) {
			candidates = [mentionedField];
			mentionedField = undefined;
		}
		const isInProse =
			adjoinsContentWord(terms, index, -1) || adjoinsContentWord(terms, index, 1);
		quantities.push({ term, candidates, isInProse });
	});
	return quantities;
}
