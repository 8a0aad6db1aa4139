import { curveMonotoneX, line } from 'd3-shape';

import type { DataPoint } from '@/domain/series/series';
import type { PeriodTotal } from '@/domain/series/summarize-periods';

import type { ChartScales } from './chart-scales';

const BAR_WIDTH_FRACTION = 0.7;
const MIN_BAR_WIDTH = 1;
const MAX_BAR_WIDTH = 40;
const MAX_CORNER_RADIUS = 6;

/** Rounds the two corners furthest from zero. */
export function createBarPath(total: PeriodTotal, { getX, getY }: ChartScales): string {
	const periodWidth = getX(total.end) - getX(total.start);
	const width = Math.min(
		MAX_BAR_WIDTH,
		Math.max(MIN_BAR_WIDTH, periodWidth * BAR_WIDTH_FRACTION),
	);
	const left = getX(total.timestamp) - width / 2;
	const right = left + width;
	const baseY = getY(0);
	const tipY = getY(total.value);
	const radius = Math.min(MAX_CORNER_RADIUS, width / 2, Math.abs(baseY - tipY));
	const cornerY = tipY + radius * Math.sign(total.value);
	return (
		`M${left},${baseY}V${cornerY}Q${left},${tipY} ${left + radius},${tipY}` +
		`H${right - radius}Q${right},${tipY} ${right},${cornerY}V${baseY}Z`
	);
}

/** Each dot is the round cap of a short stroke, so that all share one native view. */
export function createDotsPath(points: readonly DataPoint[], { getX, getY }: ChartScales): string {
	return points
		.map(
			({ timestamp, value }) =>
				`M${getX(timestamp).toFixed(1)},${getY(value).toFixed(1)}h0.01`,
		)
		.join('');
}

export function createCurvePath(points: readonly DataPoint[], { getX, getY }: ChartScales): string {
	const createPath = line<DataPoint>()
		.x(({ timestamp }) => getX(timestamp))
		.y(({ value }) => getY(value))
		.curve(curveMonotoneX);
	return createPath(points) ?? '';
}
