import { least } from 'd3-array';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { PlotPosition, PlotSize } from '@/components/chart/chart-scales';
import type { Pair } from '@/domain/compare/comparison';

/** A tap selects the nearest dot within this distance. */
const TAP_RADIUS = 28;
const MAX_TAP_MOVEMENT = 12;
const MAX_LARGE_DOT_COUNT = 120;

interface PairDot extends PlotPosition {
	readonly pair: Pair;
}

interface PairPlotProps {
	readonly size: PlotSize;
	readonly color: string;
	readonly dots: readonly PairDot[];
	readonly gridPath: string;
	readonly meanPath?: string;
	readonly onSelectPair: (pair: Pair) => void;
}

/** Each dot is the round cap of a short stroke, so that all share one native view. */
export function PairPlot({
	size: { width, height },
	color,
	dots,
	gridPath,
	meanPath,
	onSelectPair,
}: PairPlotProps): ReactNode {
	const [gridColor, meanColor] = useThemeColor(['separator', 'foreground']);

	function selectNearestPair(position: PlotPosition): void {
		const getDistance = ({ x, y }: PlotPosition): number =>
			Math.hypot(x - position.x, y - position.y);
		const nearestDot = least(dots, getDistance);
		if (nearestDot && getDistance(nearestDot) <= TAP_RADIUS) onSelectPair(nearestDot.pair);
	}

	const tapGesture = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(MAX_TAP_MOVEMENT)
		.withTestId('pair-plot')
		.onStart((event) => selectNearestPair(event));
	return (
		<GestureDetector gesture={tapGesture} touchAction="pan-y">
			<View
				testID="pair-plot"
				collapsable={false}
				className="overflow-hidden"
				style={{ height }}
			>
				<Svg width={width} height={height} fill="none">
					<Path d={gridPath} stroke={gridColor} />
					<Path
						d={dots.map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}h0.01`).join('')}
						stroke={color}
						strokeOpacity={0.6}
						strokeWidth={dots.length > MAX_LARGE_DOT_COUNT ? 5 : 8}
						strokeLinecap="round"
					/>
					{meanPath !== undefined && (
						<Path
							d={meanPath}
							stroke={meanColor}
							strokeWidth={2.5}
							strokeLinecap="round"
						/>
					)}
				</Svg>
			</View>
		</GestureDetector>
	);
}
