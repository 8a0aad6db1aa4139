import { area, curveMonotoneX } from 'd3-shape';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useId } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { DataPoint } from '@/domain/series/series';

import { createCurvePath, createDotsPath } from './chart-paths';
import type { ChartScales } from './chart-scales';

interface MarkProps {
	readonly points: readonly DataPoint[];
	readonly color: string;
	readonly scales: ChartScales;
}

interface DotsProps extends MarkProps {
	/** Dots are translucent behind a line. */
	readonly isTranslucent?: boolean;
	readonly diameter?: number;
}

function getDotDiameter(pointCount: number): number {
	if (pointCount <= 7) return 9;
	return pointCount <= 90 ? 6 : 4;
}

export function Dots({
	points,
	color,
	scales,
	isTranslucent,
	diameter = getDotDiameter(points.length),
}: DotsProps): ReactNode {
	if (points.length === 0) return null;
	return (
		<Path
			d={createDotsPath(points, scales)}
			fill="none"
			stroke={color}
			strokeOpacity={isTranslucent ? 0.4 : 1}
			strokeWidth={diameter}
			strokeLinecap="round"
		/>
	);
}

export function Curve({ points, color, scales }: MarkProps): ReactNode {
	if (points.length < 2) return null;
	return (
		<Path
			d={createCurvePath(points, scales)}
			fill="none"
			stroke={color}
			strokeWidth={2}
			strokeLinecap="round"
			strokeLinejoin="round"
		/>
	);
}

/** Fades from the `Curve` through `points` down to the time axis. */
export function CurveShade({ points, color, scales }: MarkProps): ReactNode {
	const gradientId = useId();
	if (points.length < 2) return null;
	const createPath = area<DataPoint>()
		.x(({ timestamp }) => scales.getX(timestamp))
		.y0(scales.height)
		.y1(({ value }) => scales.getY(value))
		.curve(curveMonotoneX);
	return (
		<>
			<Defs>
				<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
					<Stop offset="0" stopColor={color} stopOpacity={0.22} />
					<Stop offset="1" stopColor={color} stopOpacity={0} />
				</LinearGradient>
			</Defs>
			<Path d={createPath(points) ?? ''} fill={`url(#${gradientId})`} />
		</>
	);
}

/** Marks each of `points` with a ring on a vertical line. */
export function SelectionMarks({ points, color, scales }: MarkProps): ReactNode {
	const [mutedColor, surfaceColor] = useThemeColor(['muted', 'surface']);
	const [firstPoint] = points;
	if (!firstPoint) return null;

	const x = scales.getX(firstPoint.timestamp);
	return (
		<>
			<Line x1={x} x2={x} y2={scales.height} stroke={mutedColor} />
			{points.map(({ value }, index) => (
				<Circle
					key={index}
					cx={x}
					cy={scales.getY(value)}
					r={5}
					fill={surfaceColor}
					stroke={color}
					strokeWidth={3}
				/>
			))}
		</>
	);
}
