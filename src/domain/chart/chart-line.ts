import type { DataPoint } from '@/domain/series/series';

import { downsamplePoints } from './downsample-points';

/** A year of daily values is drawn in full. */
export const MAX_DRAWN_POINT_COUNT = 400;

export interface ChartLine<Point extends DataPoint = DataPoint> {
	readonly name: string;
	/** Oldest first. */
	readonly points: readonly Point[];
	/** A moving average, which the line follows instead of the points. */
	readonly averagePoints?: readonly DataPoint[];
}

export function downsampleLine<Point extends DataPoint>(line: ChartLine<Point>): ChartLine<Point> {
	return { ...line, points: downsamplePoints(line.points, MAX_DRAWN_POINT_COUNT) };
}
