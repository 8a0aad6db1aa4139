import { scaleLinear } from 'd3-scale';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Curve, Dots } from '@/components/chart/chart-marks';
import type { ChartScales } from '@/components/chart/chart-scales';

const HEIGHT = 76;
const PADDING = 8;

interface RankChartProps {
	/** Oldest first. */
	readonly values: readonly number[];
	readonly color: string;
}

/** Evenly spaced values, with a ring on the last. The text above it is its summary. */
export function RankChart({ values, color }: RankChartProps): ReactNode {
	const surfaceColor = useThemeColor('surface');
	const [width, setWidth] = useState(0);
	const points = values.map((value, index) => ({ timestamp: index, value }));
	const scales: ChartScales = {
		width,
		height: HEIGHT,
		getX: scaleLinear([0, values.length - 1], [PADDING / 2, width - PADDING]),
		getY: scaleLinear([Math.min(...values), Math.max(...values)], [HEIGHT - PADDING, PADDING]),
	};
	return (
		<View
			aria-hidden
			className="mt-2"
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
		>
			<Svg width={width} height={HEIGHT}>
				<Curve points={points} color={color} scales={scales} />
				<Dots points={points} color={color} scales={scales} diameter={5} />
				<Dots points={points.slice(-1)} color={color} scales={scales} diameter={15} />
				<Dots points={points.slice(-1)} color={surfaceColor} scales={scales} diameter={9} />
			</Svg>
		</View>
	);
}
