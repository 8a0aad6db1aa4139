import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import { TrendBadge } from '@/components/chart/trend-badge';
import { Text } from '@/components/ui/text';
import type { TrendHelperInput } from '@/domain/helper';
import type { HelperResult } from '@/domain/helpers/helper-result';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { OutputHeader, OutputPlaceholder } from './output-header';
import { describeTrendRequirement, describeWindow } from './window-text';

interface TrendOutputProps extends HelperResult<TrendHelperInput> {
	readonly color: TopicColor;
}

export function TrendOutput({
	helper,
	color,
	column,
	interval,
	points,
	trend,
}: TrendOutputProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { entryName, enabled } = helper;
	const caption = [t`Trend`, describeWindow(formatter, helper)].join(' · ');

	if (!enabled || !trend) {
		return (
			<View className="gap-2">
				<OutputHeader column={column} entryName={entryName} caption={caption}>
					<OutputPlaceholder
						text={
							enabled
								? t`No trend yet`
								: t({ message: 'Off', context: 'State of a helper' })
						}
					/>
				</OutputHeader>
				{enabled && (
					<Text variant="small" tone="muted">
						{describeTrendRequirement(formatter, helper)}
					</Text>
				)}
			</View>
		);
	}

	return (
		<View className="gap-3">
			<OutputHeader column={column} entryName={entryName} caption={caption}>
				<TrendBadge trend={trend} column={column} color={color} />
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
