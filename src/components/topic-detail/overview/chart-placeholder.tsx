import { useLingui } from '@lingui/react/macro';
import { range } from 'd3-array';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CHART_HEIGHT } from '@/components/chart/chart-frame';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { describeGroup } from './overview-text';

/** The header and legend of a chart, so that what follows stays in its usual position. */
const HEADER_HEIGHT = 72;
const LEGEND_HEIGHT = 28;

const GRID_LINE_COUNT = 4;

interface PlaceholderProps {
	readonly periodButton: ReactNode;
}

/** A message on an empty grid, at the size of a chart. */
function ChartPlaceholder({
	periodButton,
	children,
}: PropsWithChildren<PlaceholderProps>): ReactNode {
	return (
		<>
			<View className="items-end" style={{ minHeight: HEADER_HEIGHT }}>
				{periodButton}
			</View>
			<View className="justify-center" style={{ minHeight: CHART_HEIGHT + LEGEND_HEIGHT }}>
				<View className="absolute inset-x-0 inset-y-4 justify-between">
					{range(GRID_LINE_COUNT).map((index) => (
						<View key={index} className="h-px bg-separator" />
					))}
				</View>
				<View className="items-center gap-1 bg-surface px-2 py-4">{children}</View>
			</View>
		</>
	);
}

export function LoadingChart({ periodButton }: PlaceholderProps): ReactNode {
	const { t } = useLingui();
	return (
		<ChartPlaceholder periodButton={periodButton}>
			<ActivityIndicator aria-hidden colorClassName="accent-muted" />
			<Text variant="small" tone="muted" className="pt-2 text-center">
				{t`Loading your entries…`}
			</Text>
		</ChartPlaceholder>
	);
}

interface EmptyChartProps extends PlaceholderProps {
	readonly overview: Overview;
}

export function EmptyChart({ overview, periodButton }: EmptyChartProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { split, group } = overview.request;
	const isAllTime = overview.settings.span.kind === 'all';
	if (split && group) {
		const groupName = describeGroup(formatter, split, group);
		return (
			<ChartPlaceholder periodButton={periodButton}>
				<Text variant="label" className="text-center">
					{t`No values for ${groupName} in this period`}
				</Text>
				<Pill label={t`Show all entries`} onPress={() => overview.selectGroup(undefined)} />
			</ChartPlaceholder>
		);
	}
	return (
		<ChartPlaceholder periodButton={periodButton}>
			<Text variant="label" className="text-center">
				{isAllTime ? t`No values yet` : t`No values in this period`}
			</Text>
			<Text variant="small" tone="muted" className="text-center">
				{isAllTime
					? t`Fill in this field in an entry to see it here.`
					: t`Choose another period, or add an entry.`}
			</Text>
		</ChartPlaceholder>
	);
}
