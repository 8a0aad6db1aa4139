import { RELATIVE_TOLERANCE } from '@/domain/format/precision';

import type { DataPoint, SeriesPoint } from './series';

export interface Summary {
	/** The number of entries. */
	readonly count: number;
	readonly sum: number;
	/** For a quotient of amounts, total ÷ total. */
	readonly mean: number;
	readonly min: number;
	readonly max: number;
	readonly last: number;
}

type SummaryPoint = DataPoint & Pick<SeriesPoint, 'weight' | 'isInterpolated'>;

/** Returns 0 if `result` is only the floating-point error of values that cancel: 0.1 + 0.2 − 0.3. */
export function removeCancellationError(
	result: number,
	{ min, max }: Pick<Summary, 'min' | 'max'>,
): number {
	return Math.abs(result) < Math.max(max, -min) * RELATIVE_TOLERANCE ? 0 : result;
}

/** Returns undefined, never zeros, if there are no points. `points` is oldest first. */
export function summarizePoints(points: readonly SummaryPoint[]): Summary | undefined {
	const last = points[points.length - 1]?.value;
	if (last === undefined) return undefined;

	let count = points.length;
	let min = last;
	let max = last;
	let total = 0;
	let compensation = 0;
	let weightedTotal = 0;
	let totalWeight = 0;
	for (const { value, weight, isInterpolated } of points) {
		// Kahan summation, which is several times faster than d3's `fsum` on Hermes.
		const addend = value - compensation;
		const nextTotal = total + addend;
		compensation = nextTotal - total - addend;
		total = nextTotal;
		if (value < min) min = value;
		if (value > max) max = value;
		if (isInterpolated) count -= 1;
		if (weight) {
			weightedTotal += value * weight;
			totalWeight += weight;
		}
	}
	const sum = removeCancellationError(total, { min, max });
	const mean = totalWeight === 0 ? sum / points.length : weightedTotal / totalWeight;
	return { count, sum, mean, min, max, last };
}
