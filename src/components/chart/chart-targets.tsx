import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';

import type { ValueAxis } from '@/domain/chart/value-axis';
import type { TargetRange } from '@/domain/helper';
import { listBounds } from '@/domain/targets/list-bounds';

import type { ChartScales } from './chart-scales';

export const BAND_OPACITY = 0.14;

/** Axis labels that are closer than this overlap. */
const MIN_LABEL_DISTANCE = 16;

/** Two bounds are drawn as a band, and one as a line. */
export interface ChartTarget extends TargetRange {
	readonly color: string;
	/** For example, "At least 30 km". */
	readonly label: string;
}

interface TargetsProps {
	readonly targets: readonly ChartTarget[];
	readonly scales: ChartScales;
}

export function isBand(target: ChartTarget): target is Required<ChartTarget> {
	return target.min !== undefined && target.max !== undefined && target.min < target.max;
}

function listLineValues(targets: readonly ChartTarget[]): number[] {
	return [...new Set(listBounds(targets.filter((target) => !isBand(target))))];
}

/** Returns the values to label on the axis: each target line, and the ticks that do not overlap it. */
export function listLabelledValues(
	{ min, max, ticks }: ValueAxis,
	{ targets, scales: { getY } }: TargetsProps,
): number[] {
	const lineValues = listLineValues(targets).filter((value) => value >= min && value <= max);
	const clearTicks = ticks.filter((tick) =>
		lineValues.every((value) => Math.abs(getY(value) - getY(tick)) >= MIN_LABEL_DISTANCE),
	);
	return [...clearTicks, ...lineValues];
}

export function TargetBands({ targets, scales: { getY, width, height } }: TargetsProps): ReactNode {
	const getClampedY = (value: number): number => Math.min(Math.max(getY(value), 0), height);
	return targets
		.filter(isBand)
		.map(({ min, max, color }) => (
			<Path
				key={color}
				d={`M0,${getClampedY(max)}H${width}V${getClampedY(min)}H0Z`}
				fill={color}
				fillOpacity={BAND_OPACITY}
			/>
		));
}

export function TargetLines({ targets, scales }: TargetsProps): ReactNode {
	const color = useThemeColor('foreground');
	return listLineValues(targets).map((value) => (
		<Line
			key={value}
			x2={scales.width}
			y1={scales.getY(value)}
			y2={scales.getY(value)}
			stroke={color}
			strokeDasharray="3 3"
		/>
	));
}
