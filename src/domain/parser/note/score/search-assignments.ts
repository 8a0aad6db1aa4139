import type { Mention } from '@/domain/parser/note/mentions/mention';
import { isBareNumber } from '@/domain/parser/note/term';

import { type Feature, sumWeights } from './feature-weights';
import type { Candidate } from './list-candidates';

/** Candidates with distinct mentions and distinct fields, in text order. */
export interface Assignment {
	readonly candidates: readonly Candidate[];
	readonly score: number;
}

// These bound the search, so that its cost is linear in the number of mentions.
const BEAM_WIDTH = 12;
const MAX_SCORE_DEFICIT = 110;
const MAX_CANDIDATE_COUNT = 8;

/** Returns the features of giving `mention` the meaning `candidate`, or none, after `earlier`. */
export function listOrderFeatures(
	earlier: readonly Candidate[],
	mention: Mention,
	candidate: Candidate | undefined,
	alternatives: readonly Candidate[],
): Feature[] {
	const last = earlier[earlier.length - 1];
	const followsValue = last !== undefined && last.mention.term === mention.neighbor;
	const previous = mention.joint && followsValue ? last : undefined;
	const features: Feature[] = [];
	if (mention.joint === 'operator' && !previous !== !candidate) features.push('brokenRun');
	if (!candidate) return features;
	if (followsValue) features.push('amongValues');
	if (candidate.isLabelled) return features;

	const isBare = isBareNumber(mention.term);
	if (mention.quantity.notation !== 'bare' && !candidate.features.includes('onlyFieldOfUnit')) {
		const firstEmpty = alternatives.find(
			({ field }) => !earlier.some((other) => other.field === field),
		);
		if (firstEmpty?.field === candidate.field) features.push('firstOfUnit');
	}
	if (!previous) return features;

	// A bare number after a unit continues the run only as a value whose unit was left out.
	const endsRun = isBare && !candidate.field.unit && !isBareNumber(previous.mention.term);
	const step = candidate.field.index - previous.field.index;
	const followsLabel = previous.isLabelled && !previous.features.includes('impliedLabel');
	if (step === 1 && !endsRun && (!isBare || (followsLabel && mention.joint === 'list')))
		features.push('nextField');
	else if (step === 1 && !endsRun)
		features.push(mention.joint === 'operator' ? 'nextInRun' : 'nextInList');
	if (
		step < 0 &&
		!previous.isLabelled &&
		alternatives.some(({ field }) => field === previous.field)
	)
		features.push('reversedInRun');
	return features;
}

function extendAssignment(
	assignment: Assignment,
	mention: Mention,
	alternatives: readonly Candidate[],
	likeliest: readonly Candidate[],
): Assignment[] {
	const { candidates, score } = assignment;
	const extensions = [
		{
			candidates,
			score:
				score + sumWeights(listOrderFeatures(candidates, mention, undefined, alternatives)),
		},
	];
	for (const candidate of likeliest) {
		if (extensions.length > MAX_CANDIDATE_COUNT) break;
		if (candidates.some(({ field }) => field === candidate.field)) continue;
		extensions.push({
			candidates: candidates.concat(candidate),
			score:
				score +
				candidate.score +
				sumWeights(listOrderFeatures(candidates, mention, candidate, alternatives)),
		});
	}
	return extensions;
}

function compareScores(first: { score: number }, second: { score: number }): number {
	return second.score - first.score;
}

/**
 * Returns the best one-to-one assignments, best first. It is a beam search in text order, because
 * the order features depend on the previous value's field. A mention without a field scores 0.
 */
export function searchAssignments(candidateLists: readonly (readonly Candidate[])[]): Assignment[] {
	let beam: Assignment[] = [{ candidates: [], score: 0 }];
	for (const alternatives of candidateLists) {
		const mention = alternatives[0]?.mention;
		if (!mention) continue;
		const likeliest = alternatives
			.filter(({ score }) => score > -MAX_SCORE_DEFICIT)
			.sort(compareScores);
		const extensions = beam
			.flatMap((assignment) => extendAssignment(assignment, mention, alternatives, likeliest))
			.sort(compareScores);
		const minScore = (extensions[0]?.score ?? 0) - MAX_SCORE_DEFICIT;
		beam = extensions.slice(0, BEAM_WIDTH).filter(({ score }) => score >= minScore);
	}
	return beam;
}
