import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Line, Rect } from 'react-native-svg';

import type { ValueAxis } from '@/domain/chart/value-axis';
import type { TargetRange } from '@/domain/helper';

import { ChartLabel, LABEL_HEIGHT } from './chart-axes';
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
	return target.min !== undefined && target.max !== undefined;
}

export function listBounds(targets: readonly ChartTarget[]): number[] {
	return targets.flatMap(({ min, max }) => [min, max].filter((bound) => bound !== undefined));
}

function listLineValues(targets: readonly ChartTarget[]): number[] {
	return [...new Set(listBounds(targets.filter((target) => !isBand(target))))];
}

/** Returns the values to label on the axis: each target line, and the ticks that leave it room. */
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

/** Returns the part of each band that is within the plot. */
function listBands({
	targets,
	scales,
}: TargetsProps): { top: number; bottom: number; color: string }[] {
	const getClampedY = (value: number): number =>
		Math.min(Math.max(scales.getY(value), 0), scales.height);
	return targets
		.filter(isBand)
		.map(({ min, max, color }) => ({ top: getClampedY(max), bottom: getClampedY(min), color }));
}

export function TargetBands(props: TargetsProps): ReactNode {
	return listBands(props).map(({ top, bottom, color }) => (
		<Rect
			key={color}
			y={top}
			width={props.scales.width}
			height={bottom - top}
			fill={color}
			fillOpacity={BAND_OPACITY}
		/>
	));
}

/** Names the first band that is tall enough for a label. */
export function TargetBandLabel(props: TargetsProps): ReactNode {
	const band = listBands(props).find(({ top, bottom }) => bottom - top >= LABEL_HEIGHT);
	if (!band) return null;
	return (
		<View
			className="absolute left-1.5 justify-center"
			style={{ top: band.bottom - LABEL_HEIGHT, height: LABEL_HEIGHT }}
		>
			<ChartLabel>Your range</ChartLabel>
		</View>
	);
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
