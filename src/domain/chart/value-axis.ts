import { range, tickStep } from 'd3-array';

import { SECONDS_PER_HOUR } from '@/domain/time';

export interface ValueAxis {
	readonly min: number;
	readonly max: number;
	/** Ascending and evenly spaced, from `min` to `max`. */
	readonly ticks: readonly number[];
}

interface ValueAxisOptions {
	/** The values are seconds. */
	readonly isDuration: boolean;
	/** The values are counts, so no tick is a fraction. */
	readonly isCount?: boolean;
	/** The axis is short, so it has fewer ticks. */
	readonly isCompact?: boolean;
	readonly thresholdValues?: readonly number[];
}

const TARGET_INTERVAL_COUNT = 3;
const COMPACT_INTERVAL_COUNT = 2;
const DURATION_STEPS_IN_SECONDS = [10, 15, 30, 60, 120, 300, 600, 900, 1800, SECONDS_PER_HOUR];
const MAX_DECIMAL_STEP_IN_SECONDS = 5;

/** A threshold further from the values than this multiple of their spread would flatten them. */
const MAX_THRESHOLD_DISTANCE_FACTOR = 2;

/** A smaller spread is the rounding error of a moving average of equal values. */
const MIN_RELATIVE_SPREAD = 1e-10;

function getStep(
	min: number,
	max: number,
	{ isDuration, isCount, isCompact }: ValueAxisOptions,
): number {
	const intervalCount = isCompact ? COMPACT_INTERVAL_COUNT : TARGET_INTERVAL_COUNT;
	const decimalStep = tickStep(min, max, intervalCount);
	if (isCount) return Math.max(decimalStep, 1);
	if (!isDuration || decimalStep <= MAX_DECIMAL_STEP_IN_SECONDS) return decimalStep;

	const minStep = (max - min) / (intervalCount + 1);
	return (
		DURATION_STEPS_IN_SECONDS.find((step) => step >= minStep) ??
		SECONDS_PER_HOUR * Math.ceil(tickStep(0, (max - min) / SECONDS_PER_HOUR, intervalCount))
	);
}

/** Widens the extent of equal values, which would otherwise have no scale. */
function getExtent(values: readonly number[]): readonly [number, number] {
	if (values.length === 0) return [0, 1];
	const min = Math.min(...values);
	const max = Math.max(...values);
	if (max - min > Math.abs(min) * MIN_RELATIVE_SPREAD) return [min, max];
	const margin = Math.abs(min) / 10;
	return min === 0 ? [0, 1] : [min - margin, max + margin];
}

function roundToTickPrecision(value: number): number {
	return Number(value.toPrecision(14));
}

/** Returns an axis that covers `values` and the thresholds near them, with round ticks. */
export function createValueAxis(values: readonly number[], options: ValueAxisOptions): ValueAxis {
	const { thresholdValues = [] } = options;
	const [minValue, maxValue] = getExtent(values);
	const maxDistance = (maxValue - minValue) * MAX_THRESHOLD_DISTANCE_FACTOR;
	const nearThresholds = thresholdValues.filter(
		(value) => value >= minValue - maxDistance && value <= maxValue + maxDistance,
	);
	const min = Math.min(minValue, ...nearThresholds);
	const max = Math.max(maxValue, ...nearThresholds);

	const step = getStep(min, max, options);
	const ticks = range(
		Math.floor(roundToTickPrecision(min / step)),
		Math.ceil(roundToTickPrecision(max / step)) + 1,
	).map((multiple) => roundToTickPrecision(multiple * step));
	return { min: Math.min(...ticks), max: Math.max(...ticks), ticks };
}
