import { rank } from 'd3-array';
import { probit, sampleCorrelation, standardDeviation } from 'simple-statistics';

const SIGNIFICANCE_LEVEL = 0.05;

/** The variance of a rank correlation's Fisher transform is this ÷ (n − 3). */
const RANK_VARIANCE_FACTOR = 1.06;

export interface LinkScores {
	/** Standard normal for unrelated series, and positive if they rise together. */
	readonly zScore: number;
	/** The same without the correction for autocorrelation. */
	readonly uncorrectedZScore: number;
}

/** Returns 0 if either series is constant. */
function computeCorrelation(first: readonly number[], second: readonly number[]): number {
	const correlation = sampleCorrelation(first, second);
	return Number.isNaN(correlation) ? 0 : correlation;
}

/** Returns the lag-1 autocorrelation, without the downward bias of a short sample. */
function estimateAutocorrelation(values: readonly number[]): number {
	const correlation = computeCorrelation(values.slice(1), values.slice(0, -1));
	return Math.min(Math.max(correlation + (1 + 3 * correlation) / values.length, -1), 1);
}

/** Yates's correction for two binary series, so that one coincidence of rare events is no link. */
function getContinuityCorrection(first: readonly number[], second: readonly number[]): number {
	const isBinary = (value: number): boolean => value === 0 || value === 1;
	if (!first.every(isBinary) || !second.every(isBinary)) return 0;
	return 1 / (2 * first.length * standardDeviation(first) * standardDeviation(second));
}

/**
 * Scores the rank correlation of two series of at least three values, in time order. Consecutive
 * values that resemble each other count as fewer, by Bartlett's effective sample size.
 */
export function computeLinkScores(first: readonly number[], second: readonly number[]): LinkScores {
	const firstRanks = Array.from(rank(first));
	const secondRanks = Array.from(rank(second));
	const correlation = computeCorrelation(firstRanks, secondRanks);
	const magnitude = Math.abs(correlation) - getContinuityCorrection(first, second);
	const fisherValue =
		Math.sign(correlation) * Math.atanh(Math.min(Math.max(magnitude, 0), 1 - Number.EPSILON));
	const getZScore = (sampleSize: number): number =>
		fisherValue * Math.sqrt(Math.max(sampleSize - 3, 0) / RANK_VARIANCE_FACTOR);

	const product = Math.max(
		estimateAutocorrelation(firstRanks) * estimateAutocorrelation(secondRanks),
		0,
	);
	return {
		zScore: getZScore((first.length * (1 - product)) / (1 + product)),
		uncorrectedZScore: getZScore(first.length),
	};
}

/** A two-sided test, with the Bonferroni correction for the best of `testCount` scores. */
export function isSignificant(zScore: number, testCount: number): boolean {
	return Math.abs(zScore) > probit(1 - SIGNIFICANCE_LEVEL / 2 / testCount);
}
