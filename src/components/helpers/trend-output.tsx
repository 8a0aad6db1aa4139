import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import { TrendBadge } from '@/components/chart/trend-badge';
import { Text } from '@/components/ui/text';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { TrendHelperInput } from '@/domain/helper';
import { formatChange } from '@/domain/helpers/helper-format';
import { computeTrend } from '@/domain/helpers/trend';
import type { HelperWindow } from '@/hooks/helpers/use-helper-window';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { describeWindow, describeWindowPeriod } from './helper-text';
import { OutputHeader, OutputPlaceholder } from './output-header';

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
	const { windowDays, enabled } = helper;
	const trend = enabled ? computeTrend(points) : undefined;
	const caption = `Trend · ${describeWindow(formatter, windowDays)}`;

	if (!trend) {
		return (
			<View className="gap-2">
				<OutputHeader column={column} caption={caption}>
					<OutputPlaceholder text={enabled ? 'No trend yet' : 'Off'} />
				</OutputHeader>
				{enabled && (
					<Text variant="small" tone="muted">
						{`It needs values from two different times ${describeWindowPeriod(formatter, windowDays)}.`}
					</Text>
				)}
			</View>
		);
	}

	const slopeText = joinValueAndUnit(formatChange(formatter, column, trend.slopePerDay));
	return (
		<View className="gap-3">
			<OutputHeader column={column} caption={caption}>
				<TrendBadge
					trend={trend}
					column={column}
					color={color}
					caption={`${slopeText} a day`}
				/>
			</OutputHeader>
			<TimeSeriesChart
				isCompact
				series={[{ name: column.name, points }]}
				column={column}
				color={color}
				interval={interval}
				fittedLine={trend.fittedLine}
			/>
		</View>
	);
}
