import type { ReactNode } from 'react';

import { BarChart } from '@/components/chart/bar-chart';
import type { ChartData } from '@/domain/chart/prepare-chart';
import type { BarUnit } from '@/domain/series/period';
import { formatTotal } from '@/domain/series/summary-format';
import { useChartSelection } from '@/hooks/topics/use-chart-selection';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { ChartHeader, type ChartReading } from './chart-header';
import { ChartLegend } from './chart-legend';
import { describeBars, describeSeriesCount, describeInterval } from './overview-text';
import { useChartTargets } from './use-chart-targets';

interface TotalChartViewProps {
	readonly chart: ChartData;
	readonly unit: BarUnit;
	readonly color: TopicColor;
	readonly summary: ChartReading;
}

export function TotalChartView({ chart, unit, color, summary }: TotalChartViewProps): ReactNode {
	const formatter = useFormatter();
	const { columns, interval, currentTime } = chart.request;
	const [column] = columns;
	const targets = useChartTargets(chart.request);
	const [selectedStart, selectStart] = useChartSelection<number>();
	const selectedTotal = chart.bars.find(({ start }) => start === selectedStart);
	const selection = selectedTotal && {
		value: formatTotal(formatter, column, selectedTotal.value),
		label: [
			describeInterval(formatter, selectedTotal, currentTime),
			describeSeriesCount(formatter, column, selectedTotal.entryCount),
		].join(' · '),
	};
	const name = describeBars(formatter, columns, unit);
	return (
		<>
			<ChartHeader
				summary={summary}
				selection={selection}
				onClearSelection={() => selectStart(undefined)}
			/>
			<BarChart
				name={name}
				totals={chart.bars}
				unit={unit}
				column={column}
				color={color}
				interval={interval}
				targets={targets}
				selectedTotal={selectedTotal}
				onSelectTotal={({ start }) => selectStart(start)}
			/>
			<ChartLegend color={color} seriesNames={[name]} targets={targets} />
		</>
	);
}
