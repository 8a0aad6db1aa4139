import { extent, sum } from 'd3-array';

export interface ScoredColumn {
	readonly columnIndex: number;
	readonly score: number;
}

/** Adds up the weights of the signals that are present. */
export function sumSignals(
	signals: readonly (readonly [isPresent: boolean, weight: number])[],
): number {
	return sum(signals, ([isPresent, weight]) => (isPresent ? weight : 0));
}

/** Returns whether the largest of several `values` is at most `factor` times the smallest. */
export function isWithinFactor(values: readonly number[], factor: number): boolean {
	const [minValue = NaN, maxValue = NaN] = extent(values);
	return maxValue <= minValue * factor;
}
