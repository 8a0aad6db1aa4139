import type { DataPoint } from './data-points';
import { thinPoints } from './thin-points';

/** A year of daily values is drawn in full. */
export const MAX_DRAWN_POINT_COUNT = 400;

export interface ChartSeries {
	readonly name: string;
	/** Oldest first. */
	readonly points: readonly DataPoint[];
	/** A moving average, drawn as a line. */
	readonly averagePoints?: readonly DataPoint[];
}

export function thinSeries(series: ChartSeries): ChartSeries {
	return { ...series, points: thinPoints(series.points, MAX_DRAWN_POINT_COUNT) };
}
