import type { DataPoint } from '@/domain/series/series';

interface Bucket<Point> {
	readonly index: number;
	lowest: Point;
	highest: Point;
}

/**
 * Returns at most `maxPointCount` of `points`, which are oldest first: the first, the last, and the
 * lowest and highest of each equal interval of time. `maxPointCount` is at least 4.
 */
export function downsamplePoints<Point extends DataPoint>(
	points: readonly Point[],
	maxPointCount: number,
): readonly Point[] {
	const firstPoint = points[0];
	const lastPoint = points[points.length - 1];
	if (!firstPoint || !lastPoint || points.length <= maxPointCount) return points;

	const bucketCount = Math.floor((maxPointCount - 2) / 2);
	const bucketMs = (lastPoint.timestamp - firstPoint.timestamp + 1) / bucketCount;
	const buckets: Bucket<Point>[] = [];
	let bucket: Bucket<Point> | undefined;
	for (const point of points) {
		const offsetMs = point.timestamp - firstPoint.timestamp;
		if (!bucket || offsetMs / bucketMs >= bucket.index + 1) {
			bucket = { index: Math.floor(offsetMs / bucketMs), lowest: point, highest: point };
			buckets.push(bucket);
		}
		if (point.value < bucket.lowest.value) bucket.lowest = point;
		if (point.value > bucket.highest.value) bucket.highest = point;
	}

	const extremes = buckets
		.flatMap(({ lowest, highest }) => (lowest === highest ? [lowest] : [lowest, highest]))
		.filter((point) => point !== firstPoint && point !== lastPoint)
		.sort((left, right) => left.timestamp - right.timestamp);
	return [firstPoint, ...extremes, lastPoint];
}
