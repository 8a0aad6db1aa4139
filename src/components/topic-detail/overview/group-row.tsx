import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Sparkline } from '@/components/chart/sparkline';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { Figure } from '@/components/ui/figure';
import { ChoiceMark } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Column } from '@/domain/columns';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { GroupFigures } from '@/domain/series/summarize-groups';
import { formatCompactStat } from '@/domain/series/summary-format';
import type { GroupStat } from '@/domain/topic-view';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { describeSeriesCount } from './overview-text';

const MIN_WIDE_WINDOW_WIDTH = 360;
const LINE_WIDTHS = { narrow: 36, wide: 56 };

interface GroupRowProps {
	readonly title: string;
	readonly group: GroupFigures;
	readonly column: Column;
	readonly stat: GroupStat;
	readonly color: TopicColor;
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

export function GroupRow({
	title,
	group,
	column,
	stat,
	color,
	isSelected,
	onPress,
}: GroupRowProps): ReactNode {
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
	const { accent } = useTopicPalette(color);
	const countText = describeSeriesCount(formatter, column, group.entryCount);
	const value = formatCompactStat(formatter, group, stat);
	const linePoints = group.periodSummaries.map(({ period, summary }) => ({
		timestamp: period.start,
		value: summary[stat],
	}));
	const figures = (
		<View className="max-w-full flex-row flex-wrap items-center gap-x-2">
			<Sparkline
				points={linePoints}
				color={accent}
				width={LINE_WIDTHS[isWide ? 'wide' : 'narrow']}
			/>
			<Figure
				isSmall
				value={value}
				className={isWide ? 'min-w-21 items-end' : 'min-w-17 items-end'}
			/>
		</View>
	);
	return (
		<Touchable
			role="checkbox"
			aria-checked={isSelected}
			aria-label={[title, countText, joinValueAndUnit(value)].join(', ')}
			onPress={() => onPress()}
			className="min-h-16 flex-row items-center gap-3 py-3"
		>
			<ChoiceMark role="radio" isSelected={isSelected} />
			<View className="flex-1">
				<Text variant="label" numberOfLines={3}>
					{title}
				</Text>
				<Text variant="small" tone="muted">
					{countText}
				</Text>
				{hasLargeText && figures}
			</View>
			{!hasLargeText && figures}
		</Touchable>
	);
}
