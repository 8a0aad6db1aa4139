import type { Mention } from '@/domain/parser/note/mentions/mention';
import { isBareNumber } from '@/domain/parser/note/term';

import { type Feature, sumWeights } from './feature-weights';
import type { Candidate } from './list-candidates';

/** Candidates with distinct mentions and distinct fields, in text order. */
interface Assignment {
	readonly candidates: readonly Candidate[];
	readonly score: number;
}

// These bound the search, so that its cost is linear in the number of mentions.
const BEAM_WIDTH = 8;
const MAX_EXTENSION_COUNT = 6;
const MAX_SCORE_DEFICIT = 100;

/** Returns the features of giving `mention` the meaning `candidate`, or none, after `earlier`. */
function listOrderFeatures(
	earlier: readonly Candidate[],
	mention: Mention,
	candidate: Candidate | undefined,
	openCandidates: readonly Candidate[],
): Feature[] {
	const last = earlier[earlier.length - 1];
	const previous = mention.joint && last?.mention === mention.previous ? last : undefined;
	const features: Feature[] = [];
	if (mention.joint === 'operator' && !previous !== !candidate) features.push('brokenRun');
	if (!candidate || candidate.isLabelled) return features;
	if (mention.quantity.notation !== 'bare' && openCandidates[0]?.field === candidate.field)
		features.push('firstOfUnit');
	// A quantity whose unit suits only one field may skip a field: "18 g, 27 s".
	const maxStep = candidate.typedUnit && candidate.features.includes('onlyFieldOfUnit') ? 2 : 1;
	const step = candidate.field.index - (previous?.field.index ?? 0);
	if (!previous || step < 1 || step > maxStep) return features;

	// A bare number after a unit continues the run only as a value whose unit was left out.
	const isBare = isBareNumber(mention.term);
	if (isBare && !candidate.field.unit && !isBareNumber(previous.mention.term)) return features;
	if (isBare && mention.joint === 'operator') features.push('nextInRun');
	else features.push(isBare && !previous.isLabelled ? 'nextInList' : 'nextField');
	return features;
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
		const extensions: Assignment[] = [];
		let minScore = -Infinity;
		for (const { candidates, score: baseScore } of beam) {
			const filledFields = candidates.map(({ field }) => field);
			const openCandidates = alternatives.filter(
				({ field }) => !filledFields.includes(field),
			);
			const likeliest = openCandidates
				.slice()
				.sort(compareScores)
				.slice(0, MAX_EXTENSION_COUNT);
			for (const candidate of [...likeliest, undefined]) {
				const score =
					baseScore +
					(candidate?.score ?? 0) +
					sumWeights(listOrderFeatures(candidates, mention, candidate, openCandidates));
				minScore = Math.max(minScore, score - MAX_SCORE_DEFICIT);
				if (score >= minScore)
					extensions.push({ candidates: candidates.concat(candidate ?? []), score });
			}
		}
		beam = extensions
			.filter(({ score }) => score >= minScore)
			.sort(compareScores)
			.slice(0, BEAM_WIDTH);
	}
	return beam;
}
