import type { DataPoint } from './data-points';

interface MovingAverageOptions {
	/** A point exactly this much older is outside the window. */
	readonly windowMs: number;
	/** Earlier points count in the first windows, but get no average of their own. */
	readonly startTime: number;
	/** The least time between two averages, except for the last. */
	readonly minSpacingMs: number;
}

/** Returns the trailing mean at the timestamps of `points`, which are oldest first. */
export function computeMovingAverage(
	points: readonly DataPoint[],
	{ windowMs, startTime, minSpacingMs }: MovingAverageOptions,
): DataPoint[] {
	const averagePoints: DataPoint[] = [];
	let windowSum = 0;
	let windowStartIndex = 0;
	let nextSampleTime = startTime;

	points.forEach(({ timestamp, value }, index) => {
		windowSum += value;
		let oldestPoint = points[windowStartIndex];
		while (oldestPoint && oldestPoint.timestamp <= timestamp - windowMs) {
			windowSum -= oldestPoint.value;
			windowStartIndex += 1;
			oldestPoint = points[windowStartIndex];
		}

		const nextPoint = points[index + 1];
		const isSampled = nextPoint
			? nextPoint.timestamp > timestamp && timestamp >= nextSampleTime
			: timestamp >= startTime;
		if (!isSampled) return;
		averagePoints.push({ timestamp, value: windowSum / (index + 1 - windowStartIndex) });
		nextSampleTime = timestamp + minSpacingMs;
	});
	return averagePoints;
}
