import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { TrendHelperInput } from '@/domain/helper';
import { formatChange, formatTrend } from '@/domain/helpers/helper-format';
import { computeTrend } from '@/domain/helpers/trend';
import type { HelperWindow } from '@/hooks/helpers/use-helper-window';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { describeWindow, describeWindowPeriod } from './helper-text';
import { OutputCaption, OutputPlaceholder } from './output-caption';

const CHART_HEIGHT = 104;

interface TrendOutputProps extends HelperWindow {
	readonly helper: TrendHelperInput;
	readonly color: TopicColor;
}

export function TrendOutput({
	helper,
	color,
	column,
	interval,
	points,
}: TrendOutputProps): ReactNode {
	const formatter = useFormatter();
	const { tint } = useTopicPalette(color);
	const { windowDays, enabled } = helper;
	const trend = enabled ? computeTrend(points) : undefined;
	const caption = (
		<OutputCaption column={column} text={`Trend · ${describeWindow(formatter, windowDays)}`} />
	);

	if (!trend) {
		return (
			<View>
				<OutputPlaceholder text={enabled ? 'No trend yet' : 'Off'} />
				{caption}
				{enabled && (
					<Text variant="small" tone="muted" className="mt-2">
						{`It needs values from two different times ${describeWindowPeriod(formatter, windowDays)}.`}
					</Text>
				)}
			</View>
		);
	}
	return (
		<View className="gap-3">
			<View className="flex-row flex-wrap items-start justify-between gap-2">
				<View className="shrink">
					<Figure value={formatTrend(formatter, column, trend)} />
					{caption}
				</View>
				<View className="shrink rounded-2xl px-3 py-1.5" style={{ backgroundColor: tint }}>
					<Text variant="small">
						{`${joinValueAndUnit(formatChange(formatter, column, trend.slopePerDay))} a day`}
					</Text>
				</View>
			</View>
			<TimeSeriesChart
				series={[{ name: column.name, points }]}
				column={column}
				color={color}
				interval={interval}
				fittedLine={trend.fittedLine}
				height={CHART_HEIGHT}
			/>
		</View>
	);
}
