import { msg } from '@lingui/core/macro';
import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BAND_OPACITY, type ChartTarget, isBand } from '@/components/chart/chart-targets';
import { useSeriesColors } from '@/components/chart/use-series-colors';
import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

interface LegendItemProps {
	readonly label: string;
	/** The mark. */
	readonly children: ReactNode;
}

function LegendItem({ label, children }: LegendItemProps): ReactNode {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			{children}
			<Text variant="caption" tone="muted" className="shrink">
				{label}
			</Text>
		</View>
	);
}

function TargetMark(target: ChartTarget): ReactNode {
	if (isBand(target)) {
		return (
			<View
				className="h-2.5 w-3.5 rounded-xs"
				style={{ backgroundColor: target.color, opacity: 2 * BAND_OPACITY }}
			/>
		);
	}
	return (
		<View className="flex-row gap-0.5">
			{range(3).map((index) => (
				<View key={index} className="h-px w-[3px] bg-foreground" />
			))}
		</View>
	);
}

/** The bands of a pair share one item, since their colours say which is which. */
function listLegendTargets(
	{ translate }: Formatter,
	targets: readonly ChartTarget[],
): ChartTarget[] {
	const [band, pairedBand] = targets.filter(isBand);
	const lines = targets.filter((target) => !isBand(target));
	if (!band) return lines;
	const rangeText = band.label;
	return [
		{
			...band,
			label: translate(pairedBand ? msg`Your ranges` : msg`Your range: ${rangeText}`),
		},
		...lines,
	];
}

interface ChartLegendProps {
	readonly color: TopicColor;
	readonly seriesNames: readonly string[];
	readonly targets: readonly ChartTarget[];
	/** Names a line that does not pass through the dots. */
	readonly lineName?: string;
	/** A finding, such as "Down 10 kg in 28 days". */
	readonly note?: string;
}

export function ChartLegend({
	color,
	seriesNames,
	targets,
	lineName,
	note,
}: ChartLegendProps): ReactNode {
	const formatter = useFormatter();
	const getColor = useSeriesColors(color);
	return (
		<View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-1">
			<View aria-hidden className="max-w-full flex-row flex-wrap gap-x-3 gap-y-1">
				{seriesNames.map((name, index) => (
					<LegendItem key={index} label={name}>
						<View
							className="size-2 rounded-full"
							style={{ backgroundColor: getColor(index) }}
						/>
					</LegendItem>
				))}
				{lineName !== undefined && (
					<LegendItem label={lineName}>
						<View
							className="h-0.5 w-3 rounded-full"
							style={{ backgroundColor: getColor(0) }}
						/>
					</LegendItem>
				)}
				{listLegendTargets(formatter, targets).map((target) => (
					<LegendItem key={target.color} label={target.label}>
						<TargetMark {...target} />
					</LegendItem>
				))}
			</View>
			{note !== undefined && (
				<Text variant="caption" className="max-w-full font-medium">
					{note}
				</Text>
			)}
		</View>
	);
}
