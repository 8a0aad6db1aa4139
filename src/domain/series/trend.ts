import { DAY_MS, HOUR_MS } from '@/domain/time';

import type { DataPoint } from './series';
import { removeCancellationError, summarizePoints } from './summary';

/** A slope per day below this fraction of the mean's magnitude is flat. */
const FLAT_SLOPE_FRACTION = 0.01;

/** Closer values give no slope per day; two consecutive mornings are at least this far apart. */
export const MIN_TREND_HOUR_COUNT = 20;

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

/** Returns undefined unless `points`, oldest first, spans `MIN_TREND_HOUR_COUNT` hours. */
export function computeTrend(
	points: readonly DataPoint[],
	summary = summarizePoints(points),
): Trend | undefined {
	const startTime = points[0]?.timestamp ?? 0;
	const endTime = points[points.length - 1]?.timestamp ?? 0;
	if (!summary || endTime - startTime < MIN_TREND_HOUR_COUNT * HOUR_MS) return undefined;

	// Squares of epoch milliseconds would lose precision, so times are days since the first point.
	let daySum = 0;
	for (const { timestamp } of points) daySum += (timestamp - startTime) / DAY_MS;
	const meanDay = daySum / points.length;
	const meanValue = summary.sum / points.length;
	let productSum = 0;
	let squareSum = 0;
	for (const { timestamp, value } of points) {
		const dayDeviation = (timestamp - startTime) / DAY_MS - meanDay;
		productSum += dayDeviation * (value - meanValue);
		squareSum += dayDeviation * dayDeviation;
	}

	const fittedSlope = productSum / squareSum;
	const change = removeCancellationError(fittedSlope * ((endTime - startTime) / DAY_MS), summary);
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
