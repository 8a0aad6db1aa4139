import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { DataPoint } from '@/domain/series/series';

import { Curve, Dots } from './chart-marks';
import type { ChartScales } from './chart-scales';

const HEIGHT = 28;
const PADDING = 3;

interface SparklineProps {
	/** Oldest first. */
	readonly points: readonly DataPoint[];
	readonly color: string;
	readonly width: number;
}

/** A decorative line without axes, stretched over its own times and values. */
export function Sparkline({ points, color, width }: SparklineProps): ReactNode {
	const [firstTime = 0, lastTime = 0] = extent(points, ({ timestamp }) => timestamp);
	const [minValue = 0, maxValue = 0] = extent(points, ({ value }) => value);
	const scales: ChartScales = {
		width,
		height: HEIGHT,
		getX: scaleLinear([firstTime, lastTime], [PADDING, width - PADDING]),
		getY: scaleLinear([minValue, maxValue], [HEIGHT - PADDING, PADDING]),
	};
	return (
		<View aria-hidden>
			<Svg width={width} height={HEIGHT}>
				{points.length === 1 ? (
					<Dots points={points} color={color} scales={scales} diameter={5} />
				) : (
					<Curve points={points} color={color} scales={scales} />
				)}
			</Svg>
		</View>
	);
}
