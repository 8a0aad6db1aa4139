import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { getNameLineProps } from '@/components/topic/name-line-props';
import { StatusFigure } from '@/components/topic/status-figure';
import { TopicBanner } from '@/components/topic/topic-banner';
import { TopicIcon } from '@/components/topic/topic-icon';
import { useTopicStatusText } from '@/components/topic/use-topic-status-text';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Topic } from '@/domain/topic';
import { listBannerValues, listRecentEntries } from '@/domain/topic-overview';
import { useSeriesSource } from '@/hooks/topics/use-series-source';

import { useEntryCountText } from './use-entry-count-text';

const LAYOUTS = {
	/** The value is beside the name. */
	row: { bannerHeight: 88, padding: 16, valueFraction: 0.5 },
	stacked: { bannerHeight: 64, padding: 12, valueFraction: 1 },
};

interface TopicCardProps {
	readonly topic: Topic;
	readonly width: number;
	readonly layout: keyof typeof LAYOUTS;
	readonly onLongPress: () => void;
}

export function TopicCard({ topic, width, layout, onLongPress }: TopicCardProps): ReactNode {
	const { t } = useLingui();
	const source = useSeriesSource(topic);
	const status = useTopicStatusText(source);
	const entryCountText = useEntryCountText(topic.id);
	const bannerValues = listBannerValues(topic, listRecentEntries(source));
	const { bannerHeight, padding, valueFraction } = LAYOUTS[layout];
	const maxValueWidth = (width - 2 * padding) * valueFraction;
	const isRow = layout === 'row';
	const entryCount = (
		<Text variant="caption" tone="muted">
			{entryCountText}
		</Text>
	);

	return (
		<Card style={{ width }}>
			<Touchable
				accessibilityActions={[{ name: 'longpress', label: t`Show actions` }]}
				onAccessibilityAction={() => onLongPress()}
				onPress={() => router.push(`/topic/${topic.id}`)}
				onLongPress={() => onLongPress()}
				className="grow"
			>
				<TopicBanner color={topic.color} values={bannerValues} height={bannerHeight} />
				<View
					className={cn('py-3', isRow ? 'flex-row items-end gap-2' : 'gap-0.5')}
					style={{ paddingHorizontal: padding }}
				>
					<View className={cn(isRow && 'flex-1 gap-1')}>
						<View className="flex-row items-center gap-2">
							<TopicIcon topic={topic} size={isRow ? 20 : 16} />
							<Text
								variant={isRow ? 'label' : 'smallLabel'}
								{...getNameLineProps(topic.name, 3)}
								className="flex-1"
							>
								{topic.name}
							</Text>
						</View>
						{isRow && entryCount}
					</View>
					<View className={cn(isRow && 'items-end')} style={{ maxWidth: maxValueWidth }}>
						<StatusFigure status={status} maxWidth={maxValueWidth} />
						<Text
							variant="caption"
							tone="muted"
							numberOfLines={2}
							className={cn(isRow && 'text-right')}
						>
							{status.label}
						</Text>
					</View>
					{!isRow && entryCount}
				</View>
			</Touchable>
		</Card>
	);
}
