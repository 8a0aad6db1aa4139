import { useMemo } from 'react';

import { type ColumnTarget, listTopicTargets } from '@/domain/targets/topic-targets';
import { useJournal } from '@/hooks/use-journal';

/** Returns a topic's targets in the order of its columns. A received entry's topic has none. */
export function useTargets(topicId: string): readonly ColumnTarget[] {
	const topic = useJournal((state) => state.topics.get(topicId));
	const helpers = useJournal((state) => state.helpers);
	return useMemo(() => (topic ? listTopicTargets(helpers, topic) : []), [helpers, topic]);
}
