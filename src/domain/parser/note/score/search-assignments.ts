import type { NoteField } from '@/domain/parser/note/note-field';
import { isBareNumber } from '@/domain/parser/note/term';

import { type Feature, sumWeights } from './feature-weights';
import type { Candidate } from './list-candidates';

/** Candidates with distinct mentions and distinct fields, in text order. */
interface Assignment {
	readonly candidates: readonly Candidate[];
	readonly fields: readonly NoteField[];
	readonly score: number;
}

export const EMPTY_ASSIGNMENT: Assignment = { candidates: [], fields: [], score: 0 };

// These bound the work of the search.
const BEAM_WIDTH = 8;
/** Divided by the number of mentions, so that the beam of a long note is narrower. */
const MAX_STATE_COUNT = 128;
const MAX_EXTENSION_COUNT = 6;
const MAX_SCORE_DEFICIT = 100;

/** Returns the features of `candidate` after `last`. `firstOpenField` is the first empty one that its unit suits. */
function listOrderFeatures(
	candidate: Candidate,
	last: Candidate | undefined,
	firstOpenField: NoteField | undefined,
): Feature[] {
	const { mention } = candidate;
	const previous = mention.joint && last?.mention === mention.previous ? last : undefined;
	const features: Feature[] = [];
	if (candidate.isLabelled) return features;
	if (mention.quantity.notation !== 'bare' && firstOpenField === candidate.field)
		features.push('firstOfUnit');
	// A quantity whose unit suits only one field may skip a field: "18 g, 27 s".
	const maxStep = candidate.typedUnit && candidate.features.includes('onlyFieldOfUnit') ? 2 : 1;
	const step = candidate.field.index - (previous?.field.index ?? 0);
	if (!previous || step < 1 || step > maxStep) return features;

	// A bare number after a unit continues the run only as a value whose unit was left out.
	const isBare = isBareNumber(mention.term);
	if (isBare && !candidate.field.unit && !isBareNumber(previous.mention.term)) return features;
	const isRun =
		isBare &&
		(mention.joint === 'operator' ||
			(!previous.isLabelled && isBareNumber(previous.mention.term)));
	features.push(isRun ? 'nextNumber' : 'nextQuantity');
	return features;
}

function compareScores(first: { score: number }, second: { score: number }): number {
	return second.score - first.score;
}

/** Returns the best continuations of `beam` by one of a mention's `alternatives`, or by none. */
function extendBeam(
	beam: readonly Assignment[],
	alternatives: readonly Candidate[],
	width: number,
): Assignment[] {
	const likeliest = [...alternatives].sort(compareScores).slice(0, MAX_EXTENSION_COUNT);
	const nextBeam = [...beam];
	for (const { candidates, fields, score: baseScore } of beam) {
		const last = candidates[candidates.length - 1];
		const firstOpenField = alternatives.find(({ field }) => !fields.includes(field))?.field;
		for (const candidate of likeliest) {
			if (fields.includes(candidate.field)) continue;
			const score =
				baseScore +
				candidate.score +
				sumWeights(listOrderFeatures(candidate, last, firstOpenField));
			let rank = nextBeam.length;
			while (score > (nextBeam[rank - 1]?.score ?? Infinity)) rank -= 1;
			if (rank >= width) continue;
			nextBeam.splice(rank, 0, {
				candidates: candidates.concat(candidate),
				fields: fields.concat(candidate.field),
				score,
			});
			if (nextBeam.length > width) nextBeam.pop();
		}
	}
	const minScore = (nextBeam[0]?.score ?? 0) - MAX_SCORE_DEFICIT;
	return nextBeam.filter(({ score }) => score >= minScore);
}

/**
 * Returns the best one-to-one assignments, best first. It is a beam search in text order, because
 * the order features depend on the previous value's field. A mention without a field scores 0.
 */
export function searchAssignments(candidateLists: readonly (readonly Candidate[])[]): Assignment[] {
	const width = Math.min(Math.ceil(MAX_STATE_COUNT / candidateLists.length), BEAM_WIDTH);
	let beam = [EMPTY_ASSIGNMENT];
	for (const alternatives of candidateLists)
		beam = extendBeam(beam, alternatives, Math.max(width, 2));
	return beam;
}
