import { useLingui } from '@lingui/react/macro';
import { least } from 'd3-array';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { createValueAxis } from '@/domain/chart/value-axis';
import type { Column } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { BarUnit, TimeInterval } from '@/domain/series/period';
import { type DataPoint, getSeriesKind } from '@/domain/series/series';
import { listBounds } from '@/domain/targets/list-bounds';

import { LABEL_HEIGHT, TimeAxisLabels, ValueAxisLabels } from './chart-axes';
import {
	type ChartScales,
	createChartScales,
	measureDistance,
	type PlotPosition,
} from './chart-scales';
import { type ChartTarget, listLabelledValues, TargetBands, TargetLines } from './chart-targets';
import { type ChartThreshold, ThresholdLabels, ThresholdLines } from './chart-thresholds';

const PLOT_HEIGHT = 168;
const COMPACT_PLOT_HEIGHT = 104;

/** The height of a full-size chart with its time axis. */
export const CHART_HEIGHT = PLOT_HEIGHT + LABEL_HEIGHT;

/** A drag that first moves this far sideways reads values; one that moves vertically scrolls. */
const DRAG_OFFSET = 6;

/** A tap can pick an outlier from a dense series, while a drag visits the points in time order. */
const TAP_VERTICAL_WEIGHT = 0.3;
const DRAG_VERTICAL_WEIGHT = 0.001;

interface ChartFrameProps<Point extends DataPoint> {
	/** What a screen reader says in place of the chart. */
	readonly summary: string;
	readonly column: Column;
	readonly interval: TimeInterval;
	/** Present for bars, which a tap selects by time alone. */
	readonly barUnit?: BarUnit;
	/** The values that the value axis must cover. */
	readonly values: readonly number[];
	readonly thresholds?: readonly ChartThreshold[];
	readonly targets?: readonly ChartTarget[];
	readonly isCompact?: boolean;
	readonly selectablePoints: readonly Point[];
	readonly onSelectPoint?: (point: Point) => void;
	readonly renderMarks: (scales: ChartScales) => ReactNode;
}

/** The axes, grid, thresholds, targets and touch handling around a chart's marks. */
export function ChartFrame<Point extends DataPoint>({
	summary,
	column,
	interval,
	values,
	thresholds = [],
	targets = [],
	isCompact = false,
	selectablePoints,
	barUnit,
	onSelectPoint,
	renderMarks,
}: ChartFrameProps<Point>): ReactNode {
	const { t } = useLingui();
	const gridColor = useThemeColor('separator');
	const [width, setWidth] = useState(0);
	const height = isCompact ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;
	const valueAxis = createValueAxis(values, {
		isCompact,
		isCount: getSeriesKind(column) === 'count',
		isDuration: getTypeTraits(column.type).isInSeconds,
		thresholdValues: [...thresholds.map(({ value }) => value), ...listBounds(targets)],
	});
	const scales = createChartScales(interval, valueAxis, { width, height });

	function selectNearestPoint(position: PlotPosition, verticalWeight: number): void {
		const nearestPoint = least(selectablePoints, (point) =>
			measureDistance(scales, point, position, barUnit ? 0 : verticalWeight),
		);
		if (nearestPoint) onSelectPoint?.(nearestPoint);
	}

	const isSelectable = onSelectPoint !== undefined;
	const dragGesture = Gesture.Pan()
		.enabled(isSelectable)
		.runOnJS(true)
		.activeOffsetX([-DRAG_OFFSET, DRAG_OFFSET])
		.failOffsetY([-DRAG_OFFSET, DRAG_OFFSET])
		.onUpdate((event) => selectNearestPoint(event, DRAG_VERTICAL_WEIGHT));
	const tapGesture = Gesture.Tap()
		.enabled(isSelectable)
		.runOnJS(true)
		.maxDistance(2 * DRAG_OFFSET)
		.onStart((event) => selectNearestPoint(event, TAP_VERTICAL_WEIGHT));

	return (
		<View
			accessible
			role="img"
			aria-label={[
				summary,
				...targets.map(({ label: range }) => t`Your target: ${range}.`),
			].join(' ')}
		>
			<View className="flex-row gap-2" style={{ height }}>
				<GestureDetector
					gesture={Gesture.Race(dragGesture, tapGesture)}
					touchAction="pan-y"
				>
					<View
						collapsable={false}
						className="flex-1 overflow-hidden"
						onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
					>
						{width > 0 && (
							<Svg width={width} height={height}>
								{valueAxis.ticks.map((tick) => (
									<Line
										key={tick}
										x2={width}
										y1={scales.getY(tick)}
										y2={scales.getY(tick)}
										stroke={gridColor}
									/>
								))}
								<TargetBands targets={targets} scales={scales} />
								<ThresholdLines thresholds={thresholds} scales={scales} />
								{renderMarks(scales)}
								<TargetLines targets={targets} scales={scales} />
							</Svg>
						)}
						<ThresholdLabels thresholds={thresholds} scales={scales} />
					</View>
				</GestureDetector>
				<ValueAxisLabels
					ticks={listLabelledValues(valueAxis, { targets, scales })}
					column={column}
					scales={scales}
				/>
			</View>
			<View style={{ height: LABEL_HEIGHT }}>
				{width > 0 && (
					<TimeAxisLabels interval={interval} barUnit={barUnit} scales={scales} />
				)}
			</View>
		</View>
	);
}
