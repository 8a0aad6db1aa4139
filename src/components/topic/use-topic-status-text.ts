import type { SeriesSource } from '@/domain/series/series';
import { getTopicStatus } from '@/domain/topic-status';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeTopicStatus, type TopicStatusText } from './topic-status-text';

export function useTopicStatusText(source: SeriesSource): TopicStatusText {
	const currentTime = useCurrentTime();
	return describeTopicStatus(useFormatter(), getTopicStatus(source, currentTime), currentTime);
}
