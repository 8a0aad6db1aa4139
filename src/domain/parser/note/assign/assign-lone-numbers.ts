import type { Assignments } from '@/domain/parser/note/assignments';
import { endsClause, isFrequency, isHourOfDay, lacksSubject } from '@/domain/parser/note/clause';
import type { NoteContext } from '@/domain/parser/note/note-context';
import {
	getTypedNumber,
	isBareNumber,
	listQuantities,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { TIME_WORDS } from '@/domain/parser/note/vocabulary/word-classes';
import { fitQuantity, type NumericField } from '@/domain/parser/numeric-field';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { findFieldForNumber } from './assign-runs';
import { findOpenField } from './find-open-field';

/** Next to one of these, a number is a change, a factor, a part or an identifier. */
const OPERAND_MARKS = createWordSet('+ / x * of from by no');
const PRONOUN_NUMBERS = createWordSet('one half');
/** In a sentence, an integer up to this is more likely a score, a count or an hour than an amount. */
const MAX_SMALL_INTEGER = 12;

function isLoneNumber(terms: readonly Term[], index: number): boolean {
	const isOperand = [terms[index - 1], terms[index + 1]].some(
		(neighbor) => neighbor?.kind === 'ignored' || OPERAND_MARKS.has(neighbor?.text ?? ''),
	);
	return !isOperand && !isFrequency(terms, index) && lacksSubject(terms, index);
}

/** Returns whether only times and symbols precede `index`: "this morning: 72.6". */
function opensNote(terms: readonly Term[], index: number): boolean {
	return terms
		.slice(0, index)
		.every(
			({ kind, text }) =>
				['symbol', 'date', 'clock'].includes(kind) ||
				(kind === 'word' && TIME_WORDS.has(text)),
		);
}

function isPlausibleValue(term: QuantityTerm, field: NumericField): boolean {
	const number = getTypedNumber(term);
	if (number < 0 || PRONOUN_NUMBERS.has(term.text) || !fitQuantity(term.value, field)?.isInRange)
		return false;
	return !field.unit || !Number.isInteger(number) || number > MAX_SMALL_INTEGER;
}

/**
 * Assigns a bare number whose clause has no subject ("back up to 80.1") to the field that was named
 * last. As the note's first value, it measures the topic's first field.
 */
export function assignLoneNumbers(
	terms: readonly Term[],
	{ numericFields }: NoteContext,
	assignments: Assignments,
): void {
	const values = listQuantities(terms);
	const freeNumbers = values.filter(
		({ term, index }) =>
			isBareNumber(term) && !assignments.isConsumed(term) && !isHourOfDay(terms, index),
	);

	function findField(term: QuantityTerm, index: number): NumericField | undefined {
		const isFirstValue = term === values[0]?.term;
		// "-3 out" is the weather.
		const isAside = getTypedNumber(term) < 0 && !endsClause(terms[index + 1]);
		if (isFirstValue && !isAside && opensNote(terms, index)) {
			// The number reaches the validation of the only field, whatever its limits.
			if (numericFields.length === 1) return numericFields[0];
			return findFieldForNumber(
				term,
				numericFields.filter(({ definition }) => !assignments.hasValue(definition)),
			);
		}
		const mainField = isFirstValue && freeNumbers.length === 1 ? numericFields[0] : undefined;
		const field = findOpenField(terms, index, term, assignments) ?? mainField;
		return field && isPlausibleValue(term, field) ? field : undefined;
	}

	for (const { term, index } of freeNumbers) {
		const field = isLoneNumber(terms, index) ? findField(term, index) : undefined;
		if (field) assignments.assignQuantity(field, term);
	}
}
