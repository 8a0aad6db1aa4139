import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import type { ColumnSeries } from '@/domain/chart/prepare-chart';
import { countDays, createDayInterval } from '@/domain/chart/time-axis';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatTrend } from '@/domain/helpers/helper-format';
import { computeTrend } from '@/domain/helpers/trend';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

/** A longer span is easier to read as the month in which it starts. */
const MAX_SHOWN_DAY_COUNT = 365;

interface TrendBadgeProps {
	readonly series: ColumnSeries;
	readonly color: TopicColor;
}

/** Shows the fitted change over the days that `series` covers, such as "↑ +9 s in 30 days". */
export function TrendBadge({ series, color }: TrendBadgeProps): ReactNode {
	const formatter = useFormatter();
	const { tint } = useTopicPalette(color);
	const trend = useMemo(() => computeTrend(series.points), [series.points]);
	if (!trend) return null;

	const [firstPoint, lastPoint] = trend.fittedLine;
	const dayCount = countDays(createDayInterval(firstPoint.timestamp, lastPoint.timestamp));
	const spanText =
		dayCount > MAX_SHOWN_DAY_COUNT
			? `since ${formatter.formatDate(firstPoint.timestamp, 'shortMonthYear')}`
			: `in ${formatter.formatCount(dayCount, 'day', 'days')}`;
	return (
		<View className="max-w-full rounded-3xl px-3 py-2" style={{ backgroundColor: tint }}>
			<Text variant="smallLabel">
				{`${joinValueAndUnit(formatTrend(formatter, series.column, trend))} ${spanText}`}
			</Text>
		</View>
	);
}
