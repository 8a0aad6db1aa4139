import type { Findings } from '@/domain/parser/note/findings';
import { isWithinLimits } from '@/domain/parser/numeric-field';

import { MIN_MARGIN, MIN_QUESTION_SCORE } from './feature-weights';
import type { Candidate } from './list-candidates';
import { EMPTY_ASSIGNMENT, searchAssignments } from './search-assignments';

export interface QuantityFindings extends Findings {
	/** The score of the best assignment. */
	readonly score: number;
	/** The pairs that filled a field. */
	readonly candidates: readonly Candidate[];
	/** The pairs of the best assignment, including those that the margin left unfilled. */
	readonly bestCandidates: readonly Candidate[];
	/** The number of quantities that filled no field, although their unit suits one. */
	readonly unassignedCount: number;
}

/**
 * Fills each field on whose value all assignments within MIN_MARGIN of the best agree. Any other
 * mention with a plausible field is an ambiguity.
 */
export function assignQuantities(
	candidateLists: readonly (readonly Candidate[])[],
): QuantityFindings {
	const [best = EMPTY_ASSIGNMENT, ...others] = searchAssignments(candidateLists);
	const closeAssignments = others.filter(({ score }) => best.score - score < MIN_MARGIN);
	const certainCandidates = best.candidates.filter(({ field, value }) =>
		closeAssignments.every(({ candidates }) =>
			candidates.some((other) => other.field === field && other.value === value),
		),
	);
	const unassigned = candidateLists.flatMap((candidates) => {
		const mention = candidates[0]?.mention;
		return !mention || certainCandidates.some((other) => other.mention === mention)
			? []
			: { mention, candidates };
	});
	return {
		score: best.score,
		matches: certainCandidates.map(({ mention: { term }, field, value, typedUnit }) => ({
			fieldId: field.definition.id,
			value,
			isConverted:
				field.definition.unit !== undefined &&
				typedUnit !== undefined &&
				typedUnit.symbol !== field.unit?.symbol,
			start: term.start,
			end: term.end,
		})),
		ambiguities: unassigned.map(({ mention: { term }, candidates }) => ({
			start: term.start,
			end: term.end,
			options: candidates
				.filter(
					(candidate) =>
						(candidate.score > MIN_QUESTION_SCORE &&
							isWithinLimits(candidate.value, candidate.field)) ||
						best.candidates.includes(candidate),
				)
				.sort((first, second) => second.score - first.score)
				.map(({ field, value }) => ({ fieldId: field.definition.id, value })),
		})),
		candidates: certainCandidates,
		bestCandidates: best.candidates,
		unassignedCount: unassigned.length,
	};
}
