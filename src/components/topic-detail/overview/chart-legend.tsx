import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSeriesColors } from '@/components/chart/use-series-colors';
import { Text } from '@/components/ui/text';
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
	readonly color: TopicColor;
	readonly seriesNames: readonly string[];
	/** Names a line that does not pass through the dots. */
	readonly lineName?: string;
	/** A finding, such as "Down 10 kg in 28 days". */
	readonly note?: string;
}

export function ChartLegend({ color, seriesNames, lineName, note }: ChartLegendProps): ReactNode {
	const getColor = useSeriesColors(color);
	return (
		<View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-1">
			<View aria-hidden className="max-w-full flex-row flex-wrap gap-x-3 gap-y-1">
				{seriesNames.map((name, index) => (
					<LegendItem
						key={name}
						label={name}
						color={getColor(index)}
						markClassName="size-2 rounded-full"
					/>
				))}
				{lineName !== undefined && (
					<LegendItem
						label={lineName}
						color={getColor(0)}
						markClassName="h-0.5 w-3 rounded-full"
					/>
				)}
			</View>
			{note !== undefined && (
				<Text variant="caption" className="max-w-full font-medium">
					{note}
				</Text>
			)}
		</View>
	);
}
