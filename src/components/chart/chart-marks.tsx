import { curveMonotoneX, line } from 'd3-shape';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import type { DataPoint } from '@/domain/chart/data-points';

import type { ChartScales } from './chart-scales';

const MAX_SPARSE_POINT_COUNT = 90;

interface MarkProps {
	readonly points: readonly DataPoint[];
	readonly color: string;
	readonly scales: ChartScales;
}

interface DotsProps extends MarkProps {
	/** Dots are translucent behind a line. */
	readonly isTranslucent: boolean;
}

/** Draws each dot as the round cap of a short stroke, so that all share one native view. */
export function Dots({ points, color, scales, isTranslucent }: DotsProps): ReactNode {
	if (points.length === 0) return null;
	const path = points
		.map(
			({ timestamp, value }) =>
				`M${scales.getX(timestamp).toFixed(1)},${scales.getY(value).toFixed(1)}h0.01`,
		)
		.join('');
	return (
		<Path
			d={path}
			fill="none"
			stroke={color}
			strokeOpacity={isTranslucent ? 0.4 : 1}
			strokeWidth={points.length > MAX_SPARSE_POINT_COUNT ? 4 : 7}
			strokeLinecap="round"
		/>
	);
}

export function Curve({ points, color, scales }: MarkProps): ReactNode {
	if (points.length < 2) return null;
	const createPath = line<DataPoint>()
		.x(({ timestamp }) => scales.getX(timestamp))
		.y(({ value }) => scales.getY(value))
		.curve(curveMonotoneX);
	return (
		<Path
			d={createPath(points) ?? ''}
			fill="none"
			stroke={color}
			strokeWidth={2.5}
			strokeLinecap="round"
			strokeLinejoin="round"
		/>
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
