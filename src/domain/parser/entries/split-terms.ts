import { COPULAS, PART_WORDS, PAST_WORDS, TOTAL_WORDS } from '@/domain/parser/languages/english';
import { type Interpretation, interpretTerms } from '@/domain/parser/note/interpret-terms';
import { isUnknownWord, type NoteContext } from '@/domain/parser/note/note-context';
import type { Note } from '@/domain/parser/note/read-note';
import type { Candidate } from '@/domain/parser/note/score/list-candidates';
import { isUnusual } from '@/domain/parser/note/score/measure-likelihood';
import type { Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

import { isHeading, listCutIndexes } from './list-cut-indexes';
import { expandSetList, findSetLists } from './set-lists';

export interface Part {
	readonly terms: readonly Term[];
	/** That of the first set, if `terms` list several. */
	readonly interpretation: Interpretation;
}

/** Two parts are two entries only if they score this much more than they do as one. */
const MIN_SPLIT_GAIN = 5;
/** Bounds the product of pieces and numeric fields. A longer list is a table, which Import reads. */
const MAX_PIECE_FIELD_COUNT = 300;
/** Bounds the work per keystroke, since each further piece reads the whole part again. */
const MAX_PART_PIECE_COUNT = 12;

function getOpeningTerms({ terms }: Interpretation): readonly Term[] {
	return terms.slice(
		0,
		terms.findIndex(({ kind }) => kind === 'quantity'),
	);
}

/** A total or a value of the past comments on another value. */
function isComment({ terms }: Interpretation): boolean {
	return terms.some(
		({ kind, text }) => kind === 'word' && (TOTAL_WORDS.has(text) || PAST_WORDS.has(text)),
	);
}

/** A writer drops labels and units as a list goes on, and does not add them. */
function repeatsNotation(previous: Candidate, next: Candidate, isTerse: boolean): boolean {
	if (
		previous.field !== next.field ||
		next.features.includes('modifiedLabel') !== previous.features.includes('modifiedLabel')
	)
		return false;
	if (previous.isLabelled !== next.isLabelled) return previous.isLabelled && isTerse;
	return (
		next.isLabelled ||
		next.mention.quantity.notation === 'bare' ||
		previous.mention.quantity.notation !== 'bare'
	);
}

/**
 * Returns whether `next` repeats the fields of `previous`. Without a heading it must repeat at
 * least half of them in the same notation, and a single value must be usual and have no other words.
 */
function isParallel(
	previous: Interpretation,
	next: Interpretation,
	opensLine: boolean,
	context: NoteContext,
): boolean {
	if ([previous, next].some(isComment)) return false;
	if (PART_WORDS.has(getOpeningTerms(next).at(-1)?.text ?? '') && next.candidates[0]?.typedUnit)
		return false;
	// A single value after a verb is a comment too: "was 140", "his was 67".
	const copulaIndex = getOpeningTerms(next).findIndex(({ text }) => COPULAS.has(text));
	if (
		copulaIndex === 0 ||
		(copulaIndex > 0 &&
			next.candidates.length === 1 &&
			!getOpeningTerms(previous).some(isHeading))
	)
		return false;
	if (getOpeningTerms(next).some(isHeading))
		return next.candidates.some(({ field }) =>
			previous.candidates.some((other) => other.field === field),
		);

	if (
		[previous, next].some(
			({ candidates }) => candidates.length === 1 && candidates.some(isUnusual),
		)
	)
		return false;
	const isTerse = [previous, next].every(
		({ terms }) =>
			!terms.some(
				(term) =>
					isUnknownWord(term, context) ||
					(term.kind === 'label' && term.value.field.type === 'bool'),
			),
	);
	const sharedCount = next.candidates.filter((candidate) =>
		previous.candidates.some((other) => repeatsNotation(other, candidate, isTerse)),
	).length;
	const valueCount = Math.max(previous.candidates.length, next.candidates.length, 1);
	return (
		2 * sharedCount >= valueCount &&
		(sharedCount > 1 || isTerse || (opensLine && valueCount === 1))
	);
}

function countPlausibleValues({ candidates }: Interpretation): number {
	return candidates.filter((candidate) => !isUnusual(candidate)).length;
}

/** Returns whether two pieces evidently compete: for two fields, or for one after a new name. */
function repeatsFields(first: Interpretation, second: Interpretation): boolean {
	const shared = second.candidates.filter(({ field }) =>
		first.candidates.some((other) => other.field === field),
	);
	if (getOpeningTerms(second).some(({ kind }) => kind === 'name')) return shared.length > 0;
	return shared.filter((candidate) => candidate.isLabelled || !isUnusual(candidate)).length > 1;
}

/** Returns the cut indexes after which a piece competes with the terms before it for a field. */
function selectCompetingCuts(
	terms: readonly Term[],
	interpretRange: (start: number, end?: number) => Interpretation,
	context: NoteContext,
): number[] {
	const cutIndexes = listCutIndexes(terms, context);
	if (cutIndexes.length * context.numericFields.length > MAX_PIECE_FIELD_COUNT) return [];
	const selectedIndexes: number[] = [];
	let part = interpretRange(0, cutIndexes[0]);
	let pieceCount = 1;
	for (const [position, cutIndex] of cutIndexes.entries()) {
		if (pieceCount > MAX_PART_PIECE_COUNT) break;
		const piece = interpretRange(cutIndex, cutIndexes[position + 1]);
		const merged = repeatsFields(part, piece)
			? undefined
			: interpretRange(selectedIndexes.at(-1) ?? 0, cutIndexes[position + 1]);
		const isCompeting =
			!merged ||
			(part.score + piece.score - merged.score >= MIN_SPLIT_GAIN &&
				countPlausibleValues(merged) <
					countPlausibleValues(part) + countPlausibleValues(piece));
		if (isCompeting) selectedIndexes.push(cutIndex);
		part = isCompeting ? piece : merged;
		pieceCount = isCompeting ? 1 : pieceCount + 1;
	}
	return selectedIndexes;
}

/** Splits `terms` into one part for each entry or list of sets. */
export function splitTerms(
	{ terms, interpretation: whole }: Part,
	note: Note,
	context: NoteContext,
): Part[] {
	const interpretationByRange = new Map<string, Interpretation>();
	if (findSetLists(terms, context).length === 0)
		interpretationByRange.set(`0-${terms.length}`, whole);
	const interpretRange = (start: number, end = terms.length): Interpretation => {
		const key = `${start}-${end}`;
		const interpretation =
			interpretationByRange.get(key) ??
			interpretTerms(expandSetList(terms.slice(start, end), context)[0] ?? [], note, context);
		interpretationByRange.set(key, interpretation);
		return interpretation;
	};
	const cutIndexes = selectCompetingCuts(terms, interpretRange, context);
	const startIndexes = [0];
	cutIndexes.forEach((cutIndex, position) => {
		const previous = interpretRange(cutIndexes[position - 1] ?? 0, cutIndex);
		const next = interpretRange(cutIndex, cutIndexes[position + 1]);
		if (isParallel(previous, next, getText(terms, cutIndex - 1) === '\n', context))
			startIndexes.push(cutIndex);
	});
	return startIndexes.map((startIndex, position) => ({
		terms: terms.slice(startIndex, startIndexes[position + 1]),
		interpretation: interpretRange(startIndex, startIndexes[position + 1]),
	}));
}
