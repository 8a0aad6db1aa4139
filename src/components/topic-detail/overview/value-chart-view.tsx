import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import { describeTrend } from '@/components/chart/trend-text';
import { Pill } from '@/components/ui/pill';
import type { ChartData } from '@/domain/chart/prepare-chart';
import { type Column, getColumnValue } from '@/domain/columns';
import { formatStandaloneValue, joinPairValues } from '@/domain/format/value-format';
import type { DataPoint, SeriesPoint } from '@/domain/series/series';
import type { Topic } from '@/domain/topic';
import { useChartSelection } from '@/hooks/topics/use-chart-selection';
import { useFormatter } from '@/hooks/use-formatter';

import { ChartHeader, type ChartReading } from './chart-header';
import { ChartLegend } from './chart-legend';
import { useChartTargets } from './use-chart-targets';
import { useChartThresholds } from './use-chart-thresholds';

/** Returns the entry's point in each column, since downsampling can drop one point of a pair. */
function listEntryPoints(
	columns: readonly Column[],
	point: SeriesPoint,
): (DataPoint | undefined)[] {
	if (columns.length === 1) return [point];
	return columns.map((column) => {
		const value = getColumnValue(column, point.entry.values);
		return typeof value === 'number' ? { ...point, value } : undefined;
	});
}

interface ValueChartViewProps {
	readonly topic: Topic;
	readonly chart: ChartData;
	readonly summary: ChartReading;
}

export function ValueChartView({ topic, chart, summary }: ValueChartViewProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { lines, trend, averageWindowDays } = chart;
	const { columns, interval, currentTime } = chart.request;
	const [column] = columns;
	const thresholds = useChartThresholds(topic.id, columns);
	const targets = useChartTargets(chart.request);
	const [selectedEntryId, selectEntryId] = useChartSelection<string>();
	const selectedPoint = lines
		.flatMap(({ points }) => points)
		.find(({ entry }) => entry.id === selectedEntryId);
	const entryPoints = selectedPoint ? listEntryPoints(columns, selectedPoint) : [];

	function readSelection({ entry, timestamp }: SeriesPoint): ChartReading {
		return {
			value: joinPairValues(
				entryPoints.map(
					(point, index) =>
						point &&
						formatStandaloneValue(formatter, columns[index] ?? column, point.value),
				),
			),
			label: `${formatter.formatShortDate(timestamp, currentTime)} · ${formatter.formatTime(timestamp)}`,
			trailing: (
				<Pill
					label={t({ message: 'Open', context: 'Verb: open an entry' })}
					accessibilityLabel={t`Open entry`}
					onPress={() => router.push(`/entry/${entry.id}`)}
				/>
			),
		};
	}

	return (
		<>
			<ChartHeader
				summary={summary}
				selection={selectedPoint && readSelection(selectedPoint)}
				onClearSelection={() => selectEntryId(undefined)}
			/>
			<TimeSeriesChart
				series={lines}
				column={column}
				color={topic.color}
				interval={interval}
				thresholds={thresholds}
				targets={targets}
				selectedPoints={entryPoints.filter((point) => point !== undefined)}
				onSelectPoint={({ entry }) => selectEntryId(entry.id)}
			/>
			<ChartLegend
				color={topic.color}
				seriesNames={lines.map(({ name }) => name)}
				targets={targets}
				lineName={
					averageWindowDays === undefined
						? undefined
						: t`${averageWindowDays}-day average`
				}
				note={trend && [t`Trend`, describeTrend(formatter, column, trend)].join(' · ')}
			/>
		</>
	);
}
