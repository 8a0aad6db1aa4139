import { scaleLinear } from 'd3-scale';

import type { ValueAxis } from '@/domain/chart/value-axis';
import type { TimeInterval } from '@/domain/series/period';
import type { DataPoint } from '@/domain/series/series';

/** Keeps a selected point at the edge of the plot from being clipped. */
const PLOT_PADDING = 8;

export interface PlotSize {
	readonly width: number;
	readonly height: number;
}

export interface ChartScales extends PlotSize {
	readonly getX: (timestamp: number) => number;
	readonly getY: (value: number) => number;
}

export interface PlotPosition {
	readonly x: number;
	readonly y: number;
}

export function createChartScales(
	interval: TimeInterval,
	valueAxis: ValueAxis,
	{ width, height }: PlotSize,
): ChartScales {
	return {
		width,
		height,
		getX: scaleLinear([interval.start, interval.end], [PLOT_PADDING, width - PLOT_PADDING]),
		getY: scaleLinear([valueAxis.min, valueAxis.max], [height - PLOT_PADDING, PLOT_PADDING]),
	};
}

/** Returns the distance in points from `position` to `point`, scaling its vertical part. */
export function measureDistance(
	{ getX, getY }: ChartScales,
	point: DataPoint,
	position: PlotPosition,
	verticalWeight: number,
): number {
	return Math.hypot(
		getX(point.timestamp) - position.x,
		(getY(point.value) - position.y) * verticalWeight,
	);
}
