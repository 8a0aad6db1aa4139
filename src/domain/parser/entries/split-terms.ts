import { COPULAS, PAST_WORDS, TOTAL_WORDS } from '@/domain/parser/languages/english';
import { type Interpretation, interpretTerms } from '@/domain/parser/note/interpret-terms';
import { isUnknownWord, type NoteContext } from '@/domain/parser/note/note-context';
import type { Note } from '@/domain/parser/note/read-note';
import type { Candidate } from '@/domain/parser/note/score/list-candidates';
import { isUnusual } from '@/domain/parser/note/score/value-features';
import type { Term } from '@/domain/parser/note/term';
import { getText } from '@/domain/parser/readers/tokenize-text';

import { isHeading, listCutIndexes } from './list-cut-indexes';
import { expandSetList } from './set-lists';

/** Two parts are two entries only if they score this much more than they do as one. */
const MIN_SPLIT_GAIN = 5;
/** A note with more pieces is a table, which Import reads without a cost per keystroke. */
const MAX_PIECE_COUNT = 100;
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
 * least half of them in the same notation, and a single value must stand without other words.
 */
function isParallel(
	previous: Interpretation,
	next: Interpretation,
	opensLine: boolean,
	context: NoteContext,
): boolean {
	if ([previous, next].some(isComment)) return false;
	// So does a single value after a verb: "was 140", "his was 67".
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

	const isTerse = [previous, next].every(
		({ terms }) => !terms.some((term) => isUnknownWord(term, context)),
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

/** Returns the cut indexes after which a piece competes with the terms before it for a field. */
function selectCompetingCuts(
	terms: readonly Term[],
	interpretRange: (start: number, end?: number) => Interpretation,
	context: NoteContext,
): number[] {
	const cutIndexes = listCutIndexes(terms, context);
	if (cutIndexes.length >= MAX_PIECE_COUNT) return [];
	const selectedIndexes: number[] = [];
	let part = interpretRange(0, cutIndexes[0]);
	let pieceCount = 1;
	for (const [position, cutIndex] of cutIndexes.entries()) {
		if (pieceCount > MAX_PART_PIECE_COUNT) break;
		const piece = interpretRange(cutIndex, cutIndexes[position + 1]);
		const merged = interpretRange(selectedIndexes.at(-1) ?? 0, cutIndexes[position + 1]);
		const isCompeting =
			part.score + piece.score - merged.score >= MIN_SPLIT_GAIN &&
			countPlausibleValues(merged) < countPlausibleValues(part) + countPlausibleValues(piece);
		if (isCompeting) selectedIndexes.push(cutIndex);
		part = isCompeting ? piece : merged;
		pieceCount = isCompeting ? 1 : pieceCount + 1;
	}
	return selectedIndexes;
}

/** Splits `terms` into one part for each entry. */
export function splitTerms(
	terms: readonly Term[],
	note: Note,
	context: NoteContext,
): (readonly Term[])[] {
	const interpretationByRange = new Map<string, Interpretation>();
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
	return startIndexes.map((startIndex, position) =>
		terms.slice(startIndex, startIndexes[position + 1]),
	);
}
