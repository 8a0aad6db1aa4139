import type { DataPoint } from './data-points';

interface Bucket<Point> {
	lowest: Point;
	highest: Point;
}

/**
 * Returns at most `maxPointCount` of `points`, which are oldest first: the first, the last, and the
 * lowest and highest of each equal interval of time. `maxPointCount` is at least 4.
 */
export function thinPoints<Point extends DataPoint>(
	points: readonly Point[],
	maxPointCount: number,
): readonly Point[] {
	const firstPoint = points[0];
	const lastPoint = points[points.length - 1];
	if (!firstPoint || !lastPoint || points.length <= maxPointCount) return points;

	const bucketCount = Math.floor((maxPointCount - 2) / 2);
	const bucketMs = (lastPoint.timestamp - firstPoint.timestamp + 1) / bucketCount;
	const bucketByIndex = new Map<number, Bucket<Point>>();
	for (const point of points) {
		const bucketIndex = Math.floor((point.timestamp - firstPoint.timestamp) / bucketMs);
		const bucket = bucketByIndex.get(bucketIndex);
		if (!bucket) bucketByIndex.set(bucketIndex, { lowest: point, highest: point });
		else if (point.value < bucket.lowest.value) bucket.lowest = point;
		else if (point.value > bucket.highest.value) bucket.highest = point;
	}

	const extremes = [...bucketByIndex.values()]
		.flatMap(({ lowest, highest }) => (lowest === highest ? [lowest] : [lowest, highest]))
		.filter((point) => point !== firstPoint && point !== lastPoint)
		.sort((left, right) => left.timestamp - right.timestamp);
	return [firstPoint, ...extremes, lastPoint];
}
