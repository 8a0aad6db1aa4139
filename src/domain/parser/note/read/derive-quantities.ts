import {
	NEGATIONS,
	RANGE_CONNECTORS,
	REPETITION_COUNT_BY_WORD,
	VERB_NEGATIONS,
	WAKING_WORDS,
} from '@/domain/parser/languages/english';
import { findFieldByRole, type NoteContext } from '@/domain/parser/note/note-context';
import {
	type ClockTerm,
	getLabelledField,
	getTypedNumber,
	isClauseBoundary,
	isContentWord,
	type NoteQuantity,
	type QuantityTerm,
	skipTerms,
	type Term,
	toIgnoredTerm,
} from '@/domain/parser/note/term';
import {
	createBareQuantity,
	createUnitQuantity,
	MINUTE,
	type Quantity,
} from '@/domain/parser/readers/quantity';
import { getText } from '@/domain/parser/readers/tokenize-text';
import { convertBetweenUnits } from '@/domain/units/convert-value';

const MINUTES_PER_HALF_DAY = 12 * 60;
/** The relative difference up to which two quantities state one amount. */
const EQUIVALENCE_TOLERANCE = 0.02;

function createQuantityTerm(value: NoteQuantity, first: Term, last: Term): QuantityTerm {
	return {
		kind: 'quantity',
		value,
		text: '',
		start: first.start,
		end: last.end,
		isAttached: first.isAttached,
	};
}

function canBeZero(term: Term | undefined): boolean {
	const field = getLabelledField(term);
	if (!field || (term?.kind === 'label' && term.value.isFunctionWord)) return false;
	return field.isCount || field.definition.min === 0;
}

/** Reads the negation of "no eggs", "didn't fall" or "eggs: none" as 0. */
function deriveZero(term: Term, index: number, terms: readonly Term[]): Term {
	if (term.kind !== 'word' || !NEGATIONS.has(term.text)) return term;
	const afterLabel = terms[index + 2];
	const precedesLabel =
		(['no', 'not', 'without'].includes(term.text) || VERB_NEGATIONS.has(term.text)) &&
		canBeZero(terms[index + 1]) &&
		!isContentWord(afterLabel);
	const followsLabel =
		term.text === 'none' &&
		canBeZero(terms[index - (getText(terms, index - 1) === ':' ? 2 : 1)]);
	return precedesLabel || followsLabel
		? createQuantityTerm(createBareQuantity([0]), term, term)
		: term;
}

/** Reads the article of "a wake-up" as 1, if the count's label ends the clause. */
function deriveOne(term: Term, index: number, terms: readonly Term[]): Term {
	return term.text === 'a' &&
		getLabelledField(terms[index + 1])?.isCount &&
		isClauseBoundary(terms[index + 2])
		? createQuantityTerm(createBareQuantity([1]), term, term)
		: term;
}

/** Reads "a single" or "triples" as a number of repetitions. */
function deriveRepetitions(term: Term, index: number, terms: readonly Term[]): Term {
	const count = term.kind === 'word' ? REPETITION_COUNT_BY_WORD.get(term.text) : undefined;
	if (count === undefined || isContentWord(terms[index + 1]) || terms[index + 1]?.kind === 'name')
		return term;
	return createQuantityTerm({ ...createBareQuantity([count]), role: 'repetitions' }, term, term);
}

/** "1:16" is a ratio, and no duration, in a note with two masses of that proportion. */
function ignoreRatio(term: Term, _index: number, terms: readonly Term[]): Term {
	if (term.kind !== 'quantity' || term.value.notation !== 'colon') return term;
	const ratio = getTypedNumber(term) - 60;
	if (ratio <= 0 || ratio >= 60) return term;
	const [first = NaN, second = NaN] = terms.flatMap((other) =>
		other.kind === 'quantity' &&
		['g', 'ml'].includes(other.value.readings[0]?.unit?.symbol ?? '')
			? getTypedNumber(other)
			: [],
	);
	return Math.abs(Math.max(second / first, first / second) - ratio) < 1
		? toIgnoredTerm(term)
		: term;
}

/** Times that do not state their half of the day are less than 12 hours apart: "11:10 to 6:45". */
function measureMinutes({ value: start }: ClockTerm, { value: end }: ClockTerm): number {
	const isTwelveHourClock =
		[start, end].some(({ hours, hasSuffix }) => !hasSuffix && hours >= 1 && hours <= 12) &&
		[start, end].every(({ hours, hasSuffix }) => hasSuffix || hours <= 12);
	const period = MINUTES_PER_HALF_DAY * (isTwelveHourClock ? 1 : 2);
	const difference = (end.hours - start.hours) * 60 + end.minutes - start.minutes;
	return (difference + 2 * MINUTES_PER_HALF_DAY) % period;
}

/**
 * Replaces two times of day with the duration between them. A connector must join them ("23:10 to
 * 6:45"), except in a topic of hours whose note states no duration ("bed at 11pm, up at 6:30").
 */
function deriveDurations(terms: readonly Term[], { numericFields }: NoteContext): readonly Term[] {
	if (!numericFields.some(({ unit }) => unit?.dimension === 'time')) return terms;
	const allowsAnyWords =
		(numericFields.some(({ colonFormat }) => colonFormat === 'hours-minutes') ||
			terms.some(({ text }) => text === 'bed')) &&
		!terms.some(
			(term) =>
				term.kind === 'quantity' && term.value.readings[0]?.unit?.dimension === 'time',
		);
	const result: Term[] = [];
	for (const term of terms) {
		const startIndex =
			term.kind === 'clock'
				? skipTerms(
						result,
						result.length - 1,
						-1,
						({ kind }) => kind !== 'clock' && kind !== 'quantity',
					)
				: -1;
		const start = result[startIndex];
		const isJoined =
			startIndex === result.length - 2 &&
			RANGE_CONNECTORS.has(getText(result, startIndex + 1));
		const isPeriod =
			isJoined || (allowsAnyWords && !WAKING_WORDS.has(getText(result, startIndex - 2)));
		if (term.kind === 'clock' && start?.kind === 'clock' && isPeriod) {
			const duration = createUnitQuantity([measureMinutes(start, term)], [MINUTE]);
			result.length = startIndex - (getText(result, startIndex - 1) === 'from' ? 1 : 0);
			result.push(createQuantityTerm(duration, start, term));
		} else result.push(term);
	}
	return result;
}

function areEquivalent(first: Quantity, second: Quantity): boolean {
	const [from] = first.readings;
	const [to] = second.readings;
	if (
		!from?.unit ||
		!to?.unit ||
		from.unit === to.unit ||
		from.unit.dimension !== to.unit.dimension
	)
		return false;
	return (
		Math.abs(convertBetweenUnits(from.value, from.unit, to.unit) / to.value - 1) <
		EQUIVALENCE_TOLERANCE
	);
}

/** Merges one amount in two units, "85C/185F", into a quantity with both readings. */
function mergeEquivalents(terms: readonly Term[]): Term[] {
	const result: Term[] = [];
	for (const term of terms) {
		const first = result[result.length - 2];
		const separator = result[result.length - 1];
		const isJoined = separator?.kind === 'symbol' || !isClauseBoundary(separator);
		if (
			term.kind === 'quantity' &&
			first?.kind === 'quantity' &&
			isJoined &&
			separator?.kind !== 'label' &&
			areEquivalent(first.value, term.value)
		) {
			const readings = [...first.value.readings, ...term.value.readings];
			result.splice(-2, 2, createQuantityTerm({ ...first.value, readings }, first, term));
		} else result.push(term);
	}
	return result;
}

/** Rewrites the terms that state one quantity without being one numeral. */
export function deriveQuantities(terms: readonly Term[], context: NoteContext): Term[] {
	const countedTerms = findFieldByRole(context, 'repetitions')
		? terms.map(deriveRepetitions)
		: terms;
	return mergeEquivalents(
		deriveDurations(countedTerms.map(deriveZero).map(deriveOne).map(ignoreRatio), context),
	);
}
