import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';

import { SectionList } from '@/components/community/section-list';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { StateMessage } from '@/components/ui/state-message';
import { useCommunityTopics } from '@/hooks/community/use-joined-topics';

import { CommunityTopicCard } from './community-topic-card';
import { PublishTopicForm } from './publish-topic-form';
import { useTopicSheet } from './use-topic-sheet';

interface TopicsSectionProps {
	readonly communityId: string;
}

export function TopicsSection({ communityId }: TopicsSectionProps): ReactNode {
	const topics = useCommunityTopics(communityId);
	const { topicSheet, openTopic } = useTopicSheet();
	const [isAdding, setIsAdding] = useState(false);

	return (
		<>
			<SectionList
				communityId={communityId}
				rows={topics}
				renderRow={(topic) => (
					<CommunityTopicCard topic={topic} onPress={() => openTopic(topic.id)} />
				)}
				getKey={(topic) => topic.id}
				emptyState={
					<StateMessage
						icon={Layers}
						title="No topics yet"
						description="Add one of yours, so that members measure the same things."
					>
						<Button label="Add a topic" onPress={() => setIsAdding(true)} />
					</StateMessage>
				}
				actionLabel="Add a topic"
				onAction={() => setIsAdding(true)}
			/>
			<Sheet
				title="Add a topic"
				description="Pick one of yours. Members see its name and fields, and none of your entries."
				isOpen={isAdding}
				onClose={() => setIsAdding(false)}
			>
				<PublishTopicForm communityId={communityId} onDone={() => setIsAdding(false)} />
			</Sheet>
			{topicSheet}
		</>
	);
}
