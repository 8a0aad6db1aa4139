import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSeriesColors } from '@/components/chart/use-series-colors';
import { Text } from '@/components/ui/text';
import type { ValueChartData } from '@/domain/chart/prepare-chart';
import type { TopicColor } from '@tare/protocol/topic-appearance';

interface LegendItemProps {
	readonly label: string;
	readonly color: string;
	readonly markClassName: string;
}

function LegendItem({ label, color, markClassName }: LegendItemProps): ReactNode {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<View className={markClassName} style={{ backgroundColor: color }} />
			<Text variant="caption" tone="muted" className="shrink">
				{label}
			</Text>
		</View>
	);
}

interface ChartLegendProps {
	readonly chart: ValueChartData;
	readonly color: TopicColor;
}

export function ChartLegend({ chart, color }: ChartLegendProps): ReactNode {
	const getColor = useSeriesColors(color);
	const hasAverage = chart.series.some(({ averagePoints = [] }) => averagePoints.length > 1);
	return (
		<View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
			{chart.series.map(({ name }, index) => (
				<LegendItem
					key={name}
					label={name}
					color={getColor(index)}
					markClassName="size-2 rounded-full"
				/>
			))}
			{hasAverage && (
				<LegendItem
					label={`${chart.averageWindowDays}-day average`}
					color={getColor(0)}
					markClassName="h-0.5 w-3 rounded-full"
				/>
			)}
		</View>
	);
}
