import { type ReactNode, useMemo } from 'react';

import { TrendBadge } from '@/components/chart/trend-badge';
import type { ColumnSeries } from '@/domain/chart/prepare-chart';
import { countDays, createDayInterval } from '@/domain/chart/time-axis';
import { computeTrend } from '@/domain/helpers/trend';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

/** A longer span is easier to read as the month in which it starts. */
const MAX_SHOWN_DAY_COUNT = 365;

interface ChartTrendProps {
	readonly series: ColumnSeries;
	readonly color: TopicColor;
}

/** Shows the fitted change over the days that `series` covers, such as "↑ +9 s in 30 days". */
export function ChartTrend({ series, color }: ChartTrendProps): ReactNode {
	const formatter = useFormatter();
	const trend = useMemo(() => computeTrend(series.points), [series.points]);
	if (!trend) return null;

	const [firstPoint, lastPoint] = trend.fittedLine;
	const dayCount = countDays(createDayInterval(firstPoint.timestamp, lastPoint.timestamp));
	const spanText =
		dayCount > MAX_SHOWN_DAY_COUNT
			? `since ${formatter.formatDate(firstPoint.timestamp, 'shortMonthYear')}`
			: `in ${formatter.formatCount(dayCount, 'day', 'days')}`;
	return <TrendBadge trend={trend} column={series.column} color={color} caption={spanText} />;
}
