import type { Assignments } from '@/domain/parser/note/assignments';
import {
	endsClause,
	isFrequency,
	lacksSubject,
	listAdjacentWords,
	rankValue,
} from '@/domain/parser/note/clause';
import {
	getTypedNumber,
	haveSimilarMagnitude,
	listQuantities,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { fitQuantity } from '@/domain/parser/numeric-field';
import { createWordSet } from '@/domain/parser/readers/word-set';

/** Words before a value that the entry's is only compared with: "down from 82", "his was 67". */
const COMPARISON_WORDS = createWordSet('from of by like close_to average started total his theirs');

/** "And I got 7" or "ended at 84", unlike "down from 82" or "and 7 eggs". */
function canBeAlternative(terms: readonly Term[], index: number, { value }: QuantityTerm): boolean {
	const words = listAdjacentWords(terms, index, -1);
	if (words.some(({ text }) => COMPARISON_WORDS.has(text))) return false;
	// A value without any words continues a list, unless it is a later one.
	const isLater = value.occasion === 'current' || terms[index - 1]?.text === 'then';
	if (words.length === 0 && !isLater) return false;
	if (words.at(-1)?.text === 'i' && endsClause(terms[index + 1])) return true;
	return (
		terms[index + 1]?.text !== '/' && !isFrequency(terms, index) && lacksSubject(terms, index)
	);
}

/** An integer after a decimal is a count or an hour: "glucose 9.1, had 4". */
function areConflicting(first: QuantityTerm, second: QuantityTerm): boolean {
	const [firstNumber, secondNumber] = [first, second].map(getTypedNumber);
	const losesPrecision = !Number.isInteger(firstNumber) && Number.isInteger(secondNumber);
	return firstNumber !== secondNumber && !losesPrecision && haveSimilarMagnitude(first, second);
}

/**
 * Empties a field if a later clause states a similar value that names no subject and fills no other
 * field: "grind 11, grind 12", "tempo started at 60 and ended at 84".
 */
export function retractDisputedValues(terms: readonly Term[], assignments: Assignments): void {
	const values = listQuantities(terms);
	values.forEach(({ term, index }, valueIndex) => {
		const previous = values[valueIndex - 1];
		const field = previous && assignments.getField(previous.term);
		if (!field || (assignments.getField(term) ?? field) !== field) return;
		const isDisputed =
			canBeAlternative(terms, index, term) &&
			areConflicting(previous.term, term) &&
			rankValue(terms, index) >= rankValue(terms, previous.index) &&
			terms.slice(previous.index, index).some(endsClause) &&
			fitQuantity(term.value, field)?.isInRange;
		if (isDisputed) assignments.removeValue(field.definition, previous.term);
	});
}
