import { useLingui } from '@lingui/react/macro';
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
	const { t } = useLingui();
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
						title={t`No topics yet`}
						description={t`Add one of yours, so that members measure the same things.`}
					>
						<Button label={t`Add a topic`} onPress={() => setIsAdding(true)} />
					</StateMessage>
				}
				actionLabel={t`Add a topic`}
				onAction={() => setIsAdding(true)}
			/>
			<Sheet
				title={t`Add a topic`}
				description={t`Pick one of yours. Members see its name and fields, and none of your entries.`}
				isOpen={isAdding}
				onClose={() => setIsAdding(false)}
			>
				<PublishTopicForm communityId={communityId} onDone={() => setIsAdding(false)} />
			</Sheet>
			{topicSheet}
		</>
	);
}
