import type { DataPoint } from '@/domain/chart/data-points';
import { DAY_MS } from '@/domain/time';

import { computeMean, removeCancellationError } from './stat';

/** A slope per day below this fraction of the mean's magnitude is flat. */
const FLAT_SLOPE_FRACTION = 0.01;

export interface Trend {
	readonly direction: 'up' | 'down' | 'flat';
	/** In field units per 24 hours. */
	readonly slopePerDay: number;
	/** The rise of `fittedLine`, which is never extrapolated to days without points. */
	readonly change: number;
	/** The least-squares line at the first point's time and at the last's. */
	readonly fittedLine: readonly [DataPoint, DataPoint];
}

function getDirection(slopePerDay: number, mean: number): Trend['direction'] {
	if (slopePerDay === 0 || Math.abs(slopePerDay / mean) < FLAT_SLOPE_FRACTION) return 'flat';
	return slopePerDay > 0 ? 'up' : 'down';
}

/** Returns undefined unless `points`, oldest first, has two different timestamps. */
export function computeTrend(points: readonly DataPoint[]): Trend | undefined {
	const startTime = points[0]?.timestamp ?? 0;
	const endTime = points[points.length - 1]?.timestamp ?? 0;
	if (startTime === endTime) return undefined;

	// Squares of epoch milliseconds would lose precision, so times are days since the first point.
	const getDay = (timestamp: number): number => (timestamp - startTime) / DAY_MS;
	const meanDay = points.reduce((sum, point) => sum + getDay(point.timestamp), 0) / points.length;
	const meanValue = computeMean(points);
	let productSum = 0;
	let squareSum = 0;
	for (const { timestamp, value } of points) {
		const dayDeviation = getDay(timestamp) - meanDay;
		productSum += dayDeviation * (value - meanValue);
		squareSum += dayDeviation * dayDeviation;
	}

	const fittedSlope = productSum / squareSum;
	const change = removeCancellationError(fittedSlope * getDay(endTime), points);
	const slopePerDay = change === 0 ? 0 : fittedSlope;
	const startValue = meanValue - slopePerDay * meanDay;
	return {
		direction: getDirection(slopePerDay, meanValue),
		slopePerDay,
		change,
		fittedLine: [
			{ timestamp: startTime, value: startValue },
			{ timestamp: endTime, value: startValue + change },
		],
	};
}
