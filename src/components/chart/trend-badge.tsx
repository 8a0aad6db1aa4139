import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import type { Column } from '@/domain/columns';
import type { Trend } from '@/domain/series/trend';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { describeChange, describeSlope } from './trend-text';

interface TrendBadgeProps {
	readonly trend: Trend;
	readonly column: Column;
	readonly color: TopicColor;
}

/** A trend's change in words, above its arrow and slope. */
export function TrendBadge({ trend, column, color }: TrendBadgeProps): ReactNode {
	const formatter = useFormatter();
	const hasLargeText = useHasLargeText();
	const { tint } = useTopicPalette(color);
	return (
		<View
			className={cn(
				'max-w-full gap-x-3 gap-y-1',
				hasLargeText ? 'w-full flex-row flex-wrap items-center' : 'items-end',
			)}
		>
			<View className="max-w-full rounded-3xl px-3 py-1" style={{ backgroundColor: tint }}>
				<Text variant="label">{describeChange(formatter, column, trend)}</Text>
			</View>
			<Text variant="caption" tone="muted">
				{describeSlope(formatter, column, trend)}
			</Text>
		</View>
	);
}
