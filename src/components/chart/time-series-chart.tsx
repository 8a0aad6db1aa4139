import { extent } from 'd3-array';
import { Fragment, type ReactNode, useMemo } from 'react';

import { type ChartLine, downsampleLine } from '@/domain/chart/chart-line';
import type { Column } from '@/domain/columns';
import { formatValueText } from '@/domain/format/value-format';
import { createDayInterval, type TimeInterval } from '@/domain/series/period';
import type { DataPoint } from '@/domain/series/series';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { ChartFrame } from './chart-frame';
import { Curve, CurveShade, Dots, SelectionMarks } from './chart-marks';
import type { ChartScales } from './chart-scales';
import { describeChartInterval, describeSeries } from './chart-summary';
import type { ChartTarget } from './chart-targets';
import type { ChartThreshold } from './chart-thresholds';
import { useSeriesColors } from './use-series-colors';

interface TimeSeriesChartProps<Point extends DataPoint> {
	/** One or two series in the same unit. The chart downsamples long ones. */
	readonly series: readonly ChartLine<Point>[];
	/** Gives the type and unit of the values. */
	readonly column: Column;
	readonly color: TopicColor;
	/** Defaults to the days that the points cover. */
	readonly interval?: TimeInterval;
	readonly thresholds?: readonly ChartThreshold[];
	readonly targets?: readonly ChartTarget[];
	/** The two ends of a straight line. */
	readonly fittedLine?: readonly DataPoint[];
	readonly isCompact?: boolean;
	/** The points to mark, which share one timestamp. */
	readonly selectedPoints?: readonly DataPoint[];
	/** Called with the point nearest to a tap or a sideways drag. */
	readonly onSelectPoint?: (point: Point) => void;
}

/** Draws values over time as dots on a line, and gives screen readers a summary of them. */
export function TimeSeriesChart<Point extends DataPoint>({
	series,
	column,
	color,
	interval,
	thresholds = [],
	targets = [],
	fittedLine = [],
	isCompact,
	selectedPoints = [],
	onSelectPoint,
}: TimeSeriesChartProps<Point>): ReactNode {
	const formatter = useFormatter();
	const getColor = useSeriesColors(color);
	const drawnSeries = useMemo(() => series.map(downsampleLine), [series]);
	const drawnPoints = drawnSeries.flatMap(({ points }) => points);
	const linePoints = drawnSeries.flatMap(({ averagePoints = [] }) => averagePoints);
	const [firstTime = 0, lastTime = 0] = extent(drawnPoints, ({ timestamp }) => timestamp);
	const drawnInterval = interval ?? createDayInterval(firstTime, lastTime);

	const summary = [
		describeChartInterval(formatter, drawnInterval),
		...drawnSeries.map(({ name, points }) =>
			describeSeries(formatter, name, points, (value) =>
				formatValueText(formatter, column, value),
			),
		),
		...thresholds.map(({ label }) => `${label}.`),
	].join(' ');

	function renderMarks(scales: ChartScales): ReactNode {
		return (
			<>
				{drawnSeries.length === 1 && targets.length === 0 && (
					<CurveShade points={linePoints} color={getColor(0)} scales={scales} />
				)}
				{drawnSeries.map(({ name, points, averagePoints }, index) => (
					<Fragment key={name}>
						<Dots
							points={points}
							color={getColor(index)}
							scales={scales}
							isTranslucent={averagePoints !== undefined || fittedLine.length > 1}
						/>
						{fittedLine.length === 0 && (
							<Curve
								points={averagePoints ?? points}
								color={getColor(index)}
								scales={scales}
							/>
						)}
					</Fragment>
				))}
				<Curve points={fittedLine} color={getColor(0)} scales={scales} />
				<SelectionMarks points={selectedPoints} color={getColor(0)} scales={scales} />
			</>
		);
	}

	return (
		<ChartFrame
			summary={summary}
			column={column}
			interval={drawnInterval}
			values={[...drawnPoints, ...linePoints, ...fittedLine].map(({ value }) => value)}
			thresholds={thresholds}
			targets={targets}
			isCompact={isCompact}
			selectablePoints={drawnPoints}
			onSelectPoint={onSelectPoint}
			renderMarks={renderMarks}
		/>
	);
}
