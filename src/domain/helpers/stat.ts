import { max, min } from 'd3-array';

import type { DataPoint } from '@/domain/chart/data-points';
import type { StatKind } from '@/domain/helper';

const RELATIVE_TOLERANCE = 1e-13;

function getValue({ value }: DataPoint): number {
	return value;
}

/** Returns 0 if `result` is only the floating-point error of values that cancel: 0.1 + 0.2 − 0.3. */
export function removeCancellationError(result: number, points: readonly DataPoint[]): number {
	const magnitude = Math.abs(result) / RELATIVE_TOLERANCE;
	for (const { value } of points) {
		if (value > magnitude || value < -magnitude) return 0;
	}
	return result;
}

/** Uses Kahan summation, which is several times faster than d3's `fsum` on Hermes. */
export function computeSum(points: readonly DataPoint[]): number {
	let sum = 0;
	let compensation = 0;
	for (const { value } of points) {
		const addend = value - compensation;
		const nextSum = sum + addend;
		compensation = nextSum - sum - addend;
		sum = nextSum;
	}
	return removeCancellationError(sum, points);
}

/** `points` must not be empty. */
export function computeMean(points: readonly DataPoint[]): number {
	return computeSum(points) / points.length;
}

/** Returns undefined, never 0, if there are no points. `points` is oldest first. */
export function computeStat(stat: StatKind, points: readonly DataPoint[]): number | undefined {
	if (points.length === 0) return undefined;
	switch (stat) {
		case 'mean':
			return computeMean(points);
		case 'min':
			return min(points, getValue);
		case 'max':
			return max(points, getValue);
		case 'sum':
			return computeSum(points);
		case 'last':
			return points[points.length - 1]?.value;
	}
}

/** Returns `point`'s value minus the mean, or undefined if `points` has no other entry's value. */
export function computeDifferenceFromMean(
	point: DataPoint,
	points: readonly DataPoint[],
): number | undefined {
	if (points.every(({ entryId }) => entryId === point.entryId)) return undefined;
	return removeCancellationError(point.value - computeMean(points), points);
}
