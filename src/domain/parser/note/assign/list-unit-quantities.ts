import type { Assignments } from '@/domain/parser/note/assignments';
import { findContentWord, precedesNoun, rankValue } from '@/domain/parser/note/clause';
import { hasLabelIn, type NoteContext } from '@/domain/parser/note/note-context';
import {
	getTypedNumber,
	isBareNumber,
	isContentWord,
	type QuantityTerm,
	type Term,
} from '@/domain/parser/note/term';
import { HEIGHT_LABELS } from '@/domain/parser/note/vocabulary/field-labels';
import { THIRD_PERSON_PRONOUNS } from '@/domain/parser/note/vocabulary/word-classes';
import type { NumericField } from '@/domain/parser/numeric-field';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { createWordSet } from '@/domain/parser/readers/word-set';

import { filterBySubject } from './filter-by-subject';
import { findOpenField } from './find-open-field';
import { listCandidateFields } from './list-candidate-fields';

/** A quantity that has a unit but no label. */
export interface UnitQuantity {
	readonly term: QuantityTerm;
	readonly candidates: readonly NumericField[];
	/** The nearest word on either side, apart from function words, is not one of the topic's. */
	readonly isInProse: boolean;
	/** Decides between quantities that compete for one field. */
	readonly rank: number;
}

/** Words that attach a duration to the whole entry: "to the pub in 2 hours". */
const DURATION_PREFIXES = createWordSet('in took lasted');

/** Beyond this, prime marks denote minutes and seconds: 25'10". */
const MAX_INCH_COUNT = 120;
/** What `rankQuantity` returns for a value without any cue. */
const PLAIN_RANK = 4;

/** Puts the likeliest fields first: 5'11" is a height, "45m" a length, and "in 45m" a duration. */
function orderCandidates(
	fields: NumericField[],
	terms: readonly Term[],
	index: number,
	term: QuantityTerm,
): NumericField[] {
	const { leadingUnit, readings } = term.value;
	const heightField =
		leadingUnit?.symbol === 'ft' &&
		fields.find(({ definition }) => hasLabelIn(definition, HEIGHT_LABELS));
	if (heightField) return [heightField];
	if (readings.length < 2) return fields;
	const typedUnit = readings[0]?.unit;
	const isInInches = typedUnit?.symbol === 'in';
	const isDuration =
		DURATION_PREFIXES.has(getText(terms, index - 1)) ||
		(isInInches && getTypedNumber(term) > MAX_INCH_COUNT);
	const dimension = isDuration ? 'time' : typedUnit?.dimension;
	const likelyFields = fields.filter(({ unit }) => unit?.dimension === dimension);
	if (likelyFields.length === 0 || likelyFields.length === fields.length) return fields;
	if (isInInches) return likelyFields;
	return likelyFields.concat(fields.filter(({ unit }) => unit?.dimension !== dimension));
}

/** "38 g from 18 g" states the result first, so the order of the fields does not apply. */
function isSourcePair(terms: readonly Term[], index: number): boolean {
	return [-1, 1].some(
		(step) =>
			getText(terms, index + step) === 'from' && terms[index + 2 * step]?.kind === 'quantity',
	);
}

function isInProseClause(terms: readonly Term[], index: number): boolean {
	const wordBefore = DURATION_PREFIXES.has(getText(terms, index - 1))
		? undefined
		: findContentWord(terms, index, -1);
	return (
		(wordBefore ?? findContentWord(terms, index, 1)) !== undefined || precedesNoun(terms, index)
	);
}

/** Among values of one `rankValue`, prefers that with no other subject: "90 s rest, 52 min". */
function rankQuantity(
	terms: readonly Term[],
	index: number,
	term: QuantityTerm,
	isInProse: boolean,
): number {
	const isPlain = !isInProse && !THIRD_PERSON_PRONOUNS.has(getText(terms, index - 2));
	// "12 V socket" describes the socket, while "6 min dip" can be the entry itself.
	const isAttribute =
		precedesNoun(terms, index) && term.value.readings[0]?.unit?.dimension !== 'time';
	const valueRank = rankValue(terms, index);
	// A total only ties with the value that opens a note, since "8 km, 120 km total" can be a year's.
	if (valueRank > 1 && index > 0 && terms[0]?.kind === 'quantity' && !isInProseClause(terms, 0))
		return PLAIN_RANK;
	return 3 * valueRank + Number(isPlain) - Number(isAttribute);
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
	terms.forEach((term, index) => {
		if (term.kind !== 'quantity' || isBareNumber(term) || assignments.isConsumed(term)) return;
		// "270 g each" is a rate.
		if (
			['each', 'apiece'].includes(getText(terms, index + 1)) &&
			getText(terms, index + 2) !== 'of'
		)
			return;

		const openField = findOpenField(terms, index, term, assignments);
		// "Fan: 50%" is no infill.
		const hasOtherLabel =
			usesColonLabels && getText(terms, index - 1) === ':' && isContentWord(terms[index - 2]);
		const fields = orderCandidates(
			listCandidateFields(term.value, context),
			terms,
			index,
			term,
		);
		const allowedFields = hasOtherLabel
			? fields.filter((field) => field === context.numericFields[0])
			: filterBySubject(fields, terms, index, term, context);
		const candidates = openField && fields.includes(openField) ? [openField] : allowedFields;
		if (candidates.length > 1 && isSourcePair(terms, index)) return;
		const isInProse = isInProseClause(terms, index);
		quantities.push({
			term,
			candidates,
			isInProse,
			rank: rankQuantity(terms, index, term, isInProse),
		});
	});
	return quantities;
}
