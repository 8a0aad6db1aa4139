import { MAX_DRAWN_POINT_COUNT } from '@/domain/chart/chart-line';
import { removeCancellationError, summarizePoints } from '@/domain/series/summary';
import type { TimeSlicer } from '@/domain/time-slicer';

import type { Contrast, Pair, PairGroup, Conclusion } from './comparison';
import { computeLinkScores, isSignificant, type LinkScores } from './link-statistics';
import type { Partition } from './list-partitions';
import { samplePairs, thinPairs } from './sample-pairs';

const MIN_GROUP_PAIR_COUNT = 5;
const MIN_PAIR_COUNT = 2 * MIN_GROUP_PAIR_COUNT;

/** Bounds the one step that cannot be sliced. This many pairs detect a correlation of 0.1. */
const MAX_TESTED_PAIR_COUNT = 1000;

export const NO_PAIRS_CONCLUSION: Conclusion = {
	kind: 'too-few',
	missingCount: MIN_PAIR_COUNT,
	groupName: 'any',
};

export interface Assessment {
	readonly contrast: Contrast;
	readonly conclusion: Conclusion;
	/** Orders assessments: the magnitude of the z-score, or minus the number of missing pairs. */
	readonly strength: number;
}

async function createGroup(pairs: readonly Pair[], slicer: TimeSlicer): Promise<PairGroup> {
	const drawnPairs = await thinPairs(pairs, MAX_DRAWN_POINT_COUNT, slicer);
	const outcomes = await slicer.mapItems(pairs, ({ outcome }) => outcome);
	return { pairCount: pairs.length, summary: summarizePoints(outcomes), drawnPairs };
}

async function createContrast(
	pairs: readonly Pair[],
	{ condition, isMatching }: Partition,
	slicer: TimeSlicer,
): Promise<Contrast> {
	const matchingPairs: Pair[] = [];
	const otherPairs: Pair[] = [];
	await slicer.visitItems(pairs, (pair) =>
		(isMatching(pair) ? matchingPairs : otherPairs).push(pair),
	);
	return {
		condition,
		matching: await createGroup(matchingPairs, slicer),
		other: await createGroup(otherPairs, slicer),
	};
}

/** Returns why the groups cannot be tested, if they cannot. */
function checkGroupSizes({ condition, matching, other }: Contrast): Conclusion | undefined {
	const pairCount = matching.pairCount + other.pairCount;
	const smallerCount = Math.min(matching.pairCount, other.pairCount);
	if (smallerCount >= MIN_GROUP_PAIR_COUNT) return undefined;

	const isNumber = condition.kind === 'number';
	const areBothSmall = pairCount - smallerCount < MIN_GROUP_PAIR_COUNT;
	if (areBothSmall || (isNumber && pairCount < MIN_PAIR_COUNT)) {
		return { kind: 'too-few', missingCount: MIN_PAIR_COUNT - pairCount, groupName: 'any' };
	}
	if (isNumber && smallerCount === 0) return { kind: 'constant-factor' };
	return {
		kind: 'too-few',
		missingCount: MIN_GROUP_PAIR_COUNT - smallerCount,
		groupName: smallerCount === matching.pairCount ? 'matching' : 'other',
	};
}

function classifyContrast(
	{ matching, other }: Contrast,
	scores: LinkScores,
	testCount: number,
): Conclusion {
	const difference =
		matching.summary && other.summary
			? removeCancellationError(matching.summary.mean - other.summary.mean, other.summary)
			: 0;
	// An outlier can give the means the opposite order to the ranks.
	if (difference * scores.uncorrectedZScore <= 0) return { kind: 'no-link' };
	if (isSignificant(scores.zScore, testCount)) return { kind: 'link', difference };
	return {
		kind: isSignificant(scores.uncorrectedZScore, testCount) ? 'shared-trend' : 'no-link',
	};
}

/** Tests whether the outcome differs across `partition`, which is one of `testCount`. */
export async function assessPartition(
	pairs: readonly Pair[],
	partition: Partition,
	testCount: number,
	slicer: TimeSlicer,
): Promise<Assessment> {
	const contrast = await createContrast(pairs, partition, slicer);
	const sizeConclusion = checkGroupSizes(contrast);
	if (sizeConclusion) {
		const strength = sizeConclusion.kind === 'too-few' ? -sizeConclusion.missingCount : 0;
		return { contrast, conclusion: sizeConclusion, strength };
	}

	await slicer.yieldIfDue();
	const sample = samplePairs(pairs, MAX_TESTED_PAIR_COUNT);
	const isNumber = partition.condition.kind === 'number';
	const scores = computeLinkScores(
		sample.map((pair) => (isNumber ? pair.factor.value : Number(partition.isMatching(pair)))),
		sample.map(({ outcome }) => outcome.value),
	);
	const conclusion = classifyContrast(contrast, scores, testCount);
	return { contrast, conclusion, strength: Math.abs(scores.zScore) };
}
