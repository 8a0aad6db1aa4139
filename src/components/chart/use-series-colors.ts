import { useThemeColor } from 'heroui-native/hooks';

import { useTopicPalette } from '@/components/topic/topic-palette';
import type { TopicColor } from '@tare/protocol/topic-appearance';

/** Returns a function from a series' index to its colour. Only the first has the topic's. */
export function useSeriesColors(color: TopicColor): (seriesIndex: number) => string {
	const { accent } = useTopicPalette(color);
	const mutedColor = useThemeColor('muted');
	return (seriesIndex) => (seriesIndex === 0 ? accent : mutedColor);
}
