import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import { Pill } from '@/components/ui/pill';
import type { ChartField } from '@/domain/chart/chart-fields';
import { extractDataPoints } from '@/domain/chart/data-points';
import {
	type ChartRequest,
	type ColumnSeries,
	prepareValueChart,
} from '@/domain/chart/prepare-chart';
import { getColumnValues } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { type FormattedValue, formatValue, joinHeadlineValues } from '@/domain/format/value-format';
import { formatStat } from '@/domain/helpers/helper-format';
import type { Topic } from '@/domain/topic';
import { useChartSelection } from '@/hooks/topics/use-chart-selection';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

import { ChartFooter } from './chart-footer';
import { ChartHeader, type ChartReading } from './chart-header';
import { ChartLegend } from './chart-legend';
import { ChartTrend } from './chart-trend';
import { EmptyRange } from './empty-range';
import { useChartThresholds } from './use-chart-thresholds';

interface ValueChartViewProps extends ChartRequest {
	readonly topic: Topic;
	readonly field: ChartField;
	readonly modePicker: ReactNode;
}

export function ValueChartView({
	topic,
	field,
	modePicker,
	entries,
	range,
	currentTime,
}: ValueChartViewProps): ReactNode {
	const formatter = useFormatter();
	const { columns } = field;
	const thresholds = useChartThresholds(topic.id, columns);
	const chart = useMemo(
		() => prepareValueChart({ entries, range, currentTime }, columns),
		[entries, range, currentTime, columns],
	);
	const [selectedEntryId, selectEntryId] = useChartSelection<string>();
	const storedEntry = useJournal((state) => state.entries.get(selectedEntryId ?? ''));
	const { start, end } = chart.interval;
	// An edit can move the selected entry out of the range.
	const isInRange =
		storedEntry && storedEntry.measuredAt >= start && storedEntry.measuredAt <= end;
	const selectedEntry = isInRange ? storedEntry : undefined;

	function readEntry({ id, values, measuredAt }: Entry): ChartReading | undefined {
		const headline = joinHeadlineValues(
			getColumnValues(columns, values).map(({ column, value }) =>
				formatValue(formatter, column, value),
			),
		);
		if (!headline) return undefined;
		return {
			value: headline,
			label: `${formatter.formatShortDate(measuredAt, currentTime)} · ${formatter.formatTime(measuredAt)}`,
			trailing: (
				<Pill
					label="Open"
					accessibilityLabel="Open entry"
					onPress={() => router.push(`/entry/${id}`)}
				/>
			),
		};
	}

	function formatMean({ column, points, mean }: ColumnSeries): FormattedValue | undefined {
		if (mean === undefined) return undefined;
		// The mean of one value is that value, which is shown without rounding.
		return formatStat(formatter, column, points.length === 1 ? 'last' : 'mean', mean);
	}

	const average = joinHeadlineValues(chart.series.flatMap((series) => formatMean(series) ?? []));
	if (!average) return <EmptyRange range={range} />;

	const [mainSeries, pairedSeries] = chart.series;
	const entryCount = Math.max(...chart.series.map(({ points }) => points.length));
	return (
		<View className="gap-2">
			<ChartHeader
				summary={{
					value: average,
					label:
						entryCount === 1
							? '1 entry'
							: `Average · ${formatter.formatNumber(entryCount)} entries`,
					trailing: mainSeries && !pairedSeries && (
						<ChartTrend series={mainSeries} color={topic.color} />
					),
				}}
				selection={selectedEntry && readEntry(selectedEntry)}
				onClearSelection={() => selectEntryId(undefined)}
			/>
			<TimeSeriesChart
				series={chart.series}
				column={columns[0]}
				color={topic.color}
				interval={chart.interval}
				thresholds={thresholds}
				selectedPoints={
					selectedEntry &&
					columns.flatMap((column) => extractDataPoints([selectedEntry], column))
				}
				onSelectPoint={({ entryId }) => selectEntryId(entryId)}
			/>
			<ChartFooter trailing={modePicker}>
				<ChartLegend chart={chart} color={topic.color} />
			</ChartFooter>
		</View>
	);
}
