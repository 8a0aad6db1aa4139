import type { NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import type { Assignments } from './assignments';
import { listCandidateFields } from './list-candidate-fields';
import { hasLabelIn, type NoteContext } from './note-context';
import { getTypedNumber, isBareNumber, isContentWord, type QuantityTerm, type Term } from './term';
import { DIMENSION_LABELS, FUNCTION_WORDS, HEIGHT_LABELS, SENTENCE_SEPARATORS } from './vocabulary';

/** A quantity that has a unit but no label. */
export interface UnitQuantity {
	readonly term: QuantityTerm;
	readonly candidates: readonly NumericField[];
	/** The evidence that the quantity measures something else; 0 if there is none. */
	readonly penalty: number;
}

const OBJECT_DIMENSIONS = createWordSet('mass volume length power');
const WEAKENING_PREFIXES = createWordSet('like first last');

/** "200 g chicken" or "200 g of chicken", but not "8 km cadence 172". */
function precedesNoun(terms: readonly Term[], index: number): boolean {
	const nounIndex = getText(terms, index + 1) === 'of' ? index + 2 : index + 1;
	const noun = terms[nounIndex];
	return noun?.kind === 'word' && isContentWord(noun) && !isBareNumber(terms[nounIndex + 1]);
}

/** A leading "18:30" can be a time of day, and "1:10" to "1:19" a ratio. */
function isDoubtfulDuration(term: QuantityTerm, index: number): boolean {
	if (term.value.notation !== 'colon') return false;
	const secondCount = getTypedNumber(term);
	return index === 0 || (secondCount >= 70 && secondCount < 80);
}

function computePenalty(terms: readonly Term[], index: number, term: QuantityTerm): number {
	const previousText = getText(terms, index - 1);
	const previousTerm = terms[previousText === ':' ? index - 2 : index - 1];
	const followsNoun = isContentWord(previousTerm) && previousTerm?.text.length !== 1;
	const isDoubtful =
		precedesNoun(terms, index) ||
		isDoubtfulDuration(term, index) ||
		WEAKENING_PREFIXES.has(previousText) ||
		(previousText === 'for' && isContentWord(terms[index - 2])) ||
		(previousText === '+' && term.isAttached);
	return (isDoubtful ? 2 : 0) + (followsNoun ? 1 : 0);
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

function isNamedAfterDimension({ definition: { name } }: NumericField): boolean {
	return DIMENSION_LABELS.has(name.slice(name.lastIndexOf(' ') + 1).toLowerCase());
}

/** Returns the unassigned quantities that have a unit, each with the fields that it can fill. */
export function listUnitQuantities(
	terms: readonly Term[],
	context: NoteContext,
	assignments: Assignments,
): UnitQuantity[] {
	const [mainField] = context.numericFields;
	const usesColonLabels = terms.some(
		({ kind }, index) => kind === 'label' && getText(terms, index + 1) === ':',
	);

	/** "Fan: 50%" is no infill and "200 g chicken" no protein. Any word can title the main field. */
	function namesOtherSubject(index: number, field: NumericField): boolean {
		if (field === mainField) return false;
		if (field.unit?.symbol === '%' && getText(terms, index + 1) === 'of')
			return terms[index + 3]?.kind !== 'label';
		// A duration in a sentence belongs to the sentence's verb, not to a field such as "Nap".
		const isSpecificDuration =
			field.unit?.dimension === 'time' && !isNamedAfterDimension(field);
		if (
			isSpecificDuration &&
			(getText(terms, index - 1) === 'for' || isContentWord(terms[index - 1]))
		)
			return true;
		if (usesColonLabels && getText(terms, index - 1) === ':' && isContentWord(terms[index - 2]))
			return true;
		const isObjectSize =
			OBJECT_DIMENSIONS.has(field.unit?.dimension ?? '') && precedesNoun(terms, index);
		return context.isEnglish && isObjectSize && !isNamedAfterDimension(field);
	}

	const quantities: UnitQuantity[] = [];
	// A label earlier in the sentence decides between candidates: "nitrate creeping up, 40 ppm".
	let mentionedField: NumericField | undefined;
	terms.forEach((term, index) => {
		if (mentionedField && SENTENCE_SEPARATORS.has(term.text)) mentionedField = undefined;
		if (
			term.kind === 'label' &&
			!assignments.hasValue(term.value.field) &&
			!FUNCTION_WORDS.has(term.text)
		) {
			mentionedField = term.value.numericField ?? mentionedField;
		}
		if (term.kind !== 'quantity' || isBareNumber(term) || assignments.isConsumed(term)) return;

		const fields = listCandidateFields(term.value, context.numericFields).filter(
			(field) => field === mentionedField || !namesOtherSubject(index, field),
		);
		let candidates = orderCandidates(fields, term, getText(terms, index - 1));
		if (mentionedField && candidates.includes(mentionedField)) {
			candidates = [mentionedField];
			mentionedField = undefined;
		}
		quantities.push({ term, candidates, penalty: computePenalty(terms, index, term) });
	});
	return quantities;
}
