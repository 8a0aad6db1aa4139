import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { EmptyTopics } from '@/components/topics/empty-topics';
import { TopicList } from '@/components/topics/topic-list';
import { useTopics } from '@/hooks/use-topics';

export default function TopicsScreen(): ReactNode {
	const topics = useTopics();
	if (topics.length === 0) {
		return (
			<Screen>
				<EmptyTopics />
			</Screen>
		);
	}
	return (
		<Screen>
			<TopicList />
		</Screen>
	);
}
