import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import type { Column } from '@/domain/columns';
import { joinValueAndUnit } from '@/domain/format/value-format';
import { formatTrend } from '@/domain/helpers/helper-format';
import type { Trend } from '@/domain/helpers/trend';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { TopicColor } from '@tare/protocol/topic-appearance';

interface TrendBadgeProps {
	readonly trend: Trend;
	readonly column: Column;
	readonly color: TopicColor;
	readonly caption: string;
}

/** A trend's arrow and change, such as "↑ +9 s", with a caption. */
export function TrendBadge({ trend, column, color, caption }: TrendBadgeProps): ReactNode {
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
				<Text variant="label">
					{joinValueAndUnit(formatTrend(formatter, column, trend))}
				</Text>
			</View>
			<Text variant="caption" tone="muted">
				{caption}
			</Text>
		</View>
	);
}
