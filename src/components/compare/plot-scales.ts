import {
	type ChartScales,
	createChartScales,
	type PlotSize,
} from '@/components/chart/chart-scales';
import { createValueAxis, type ValueAxis } from '@/domain/chart/value-axis';
import type { Comparison, Pair } from '@/domain/compare/comparison';
import { getTypeTraits } from '@/domain/fields/field-behavior';

export function createRoleAxis(
	comparison: Comparison,
	role: 'factor' | 'outcome',
	pairs: readonly Pair[],
): ValueAxis {
	const values = pairs.map((pair) => pair[role].value);
	const isDuration = getTypeTraits(comparison[role].column.type).isInSeconds;
	return createValueAxis(values, {
		isDuration,
		isCount: !isDuration && values.every(Number.isInteger),
	});
}

/** Returns scales whose `getX` takes a value of `horizontalAxis` instead of a timestamp. */
export function createPlotScales(
	horizontalAxis: ValueAxis,
	verticalAxis: ValueAxis,
	size: PlotSize,
): ChartScales {
	return createChartScales(
		{ start: horizontalAxis.min, end: horizontalAxis.max },
		verticalAxis,
		size,
	);
}
