import { type DataPoint, timestampBisector } from '@/domain/series/series';

interface MovingAverageOptions {
	/** A point exactly this much older is outside the window. */
	readonly windowMs: number;
	/** Earlier points count in the first windows, but get no average of their own. */
	readonly startTime: number;
	/** The least time between two averages, except for the last. */
	readonly minSpacingMs: number;
}

function computeWindowMean(
	points: readonly DataPoint[],
	endTime: number,
	windowMs: number,
): number {
	const startIndex = timestampBisector.right(points, endTime - windowMs);
	const endIndex = timestampBisector.right(points, endTime);
	let sum = 0;
	for (let index = startIndex; index < endIndex; index += 1) sum += points[index]?.value ?? 0;
	return sum / (endIndex - startIndex);
}

/** Returns the trailing mean at the timestamps of `points`, which are oldest first. */
export function computeMovingAverage(
	points: readonly DataPoint[],
	{ windowMs, startTime, minSpacingMs }: MovingAverageOptions,
): DataPoint[] {
	const lastTime = points.at(-1)?.timestamp ?? -Infinity;
	const sampleTimes = new Set<number>();
	let nextSampleTime = startTime;
	for (const { timestamp } of points) {
		if (timestamp < nextSampleTime) continue;
		sampleTimes.add(timestamp);
		nextSampleTime = Math.min(timestamp + minSpacingMs, lastTime);
	}
	return [...sampleTimes].map((timestamp) => ({
		timestamp,
		value: computeWindowMean(points, timestamp, windowMs),
	}));
}
