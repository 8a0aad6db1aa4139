import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { BarChart } from '@/components/chart/bar-chart';
import { Text } from '@/components/ui/text';
import type { PeriodTotal, TotalPeriod } from '@/domain/chart/period-totals';
import { type ChartRequest, prepareTotalChart } from '@/domain/chart/prepare-chart';
import type { Column } from '@/domain/columns';
import { formatDerivedValue } from '@/domain/format/value-format';
import { useChartSelection } from '@/hooks/topics/use-chart-selection';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { ChartFooter } from './chart-footer';
import { ChartHeader, type ChartReading } from './chart-header';
import { EmptyRange } from './empty-range';

interface TotalChartViewProps extends ChartRequest {
	readonly column: Column;
	readonly color: TopicColor;
	readonly period: TotalPeriod;
	readonly modePicker: ReactNode;
}

export function TotalChartView({
	column,
	color,
	period,
	modePicker,
	entries,
	range,
	currentTime,
}: TotalChartViewProps): ReactNode {
	const formatter = useFormatter();
	const { firstWeekday } = formatter;
	const chart = useMemo(
		() => prepareTotalChart({ entries, range, currentTime }, column, period, firstWeekday),
		[entries, range, currentTime, column, period, firstWeekday],
	);
	const [selectedStart, selectStart] = useChartSelection<number>();
	const selectedTotal = chart.totals.find(({ start }) => start === selectedStart);
	const name = `${column.name} per ${period}`;

	function describePeriod({ start }: PeriodTotal): string {
		if (period === 'month') return formatter.formatDate(start, 'monthYear');
		const dateText = formatter.formatShortDate(start, currentTime);
		return period === 'week' ? `Week of ${dateText}` : dateText;
	}

	function createReading(sum: number, title: string, entryCount: number): ChartReading {
		return {
			value: formatDerivedValue(formatter, column, sum),
			label: `${title} · ${formatter.formatCount(entryCount, 'entry', 'entries')}`,
		};
	}

	if (chart.entryCount === 0) return <EmptyRange range={range} />;
	return (
		<View className="gap-2">
			<ChartHeader
				summary={createReading(chart.sum, 'Total', chart.entryCount)}
				selection={
					selectedTotal &&
					createReading(
						selectedTotal.value,
						describePeriod(selectedTotal),
						selectedTotal.pointCount,
					)
				}
				onClearSelection={() => selectStart(undefined)}
			/>
			<BarChart
				name={name}
				totals={chart.totals}
				column={column}
				color={color}
				interval={chart.interval}
				selectedTotal={selectedTotal}
				onSelectTotal={({ start }) => selectStart(start)}
			/>
			<ChartFooter trailing={modePicker}>
				<Text variant="caption" tone="muted">
					{`${name}, since ${formatter.formatShortDate(chart.interval.start, currentTime)}`}
				</Text>
			</ChartFooter>
		</View>
	);
}
