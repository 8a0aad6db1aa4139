import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { useJoinedTopics } from '@/hooks/community/use-joined-topics';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { leaveCommunityTopic } from '@/services/community/community-topic-service';

import { describeFieldPairs } from './describe-fields';
import { LinkTopicForm } from './link-topic-form';

interface TopicMembershipProps {
	readonly topic: CommunityTopic;
	readonly onDone: () => void;
}

export function TopicMembership({ topic, onDone }: TopicMembershipProps): ReactNode {
	const services = useServices();
	const showDialog = useShowDialog();
	const joinedTopic = useJoinedTopics(topic.communityId).find(
		({ communityTopic }) => communityTopic.id === topic.id,
	);

	const leaveAction = useAsyncAction(async () => {
		onDone();
		const isConfirmed = await showDialog({
			title: 'Leave this topic?',
			description:
				'Its posts leave your Feed. Your own entries stay, and so do the copies you already posted.',
			confirmLabel: 'Leave',
			isDestructive: true,
		});
		if (isConfirmed) await leaveCommunityTopic(services, topic.id);
	}, 'Couldn’t leave the topic');

	function openLocalTopic(topicId: string): void {
		onDone();
		router.push(`/topic/${topicId}`);
	}

	if (!joinedTopic)
		return <LinkTopicForm topic={topic} submitLabel="Join topic" onDone={onDone} />;

	const { localTopic, fieldPairs } = joinedTopic;
	return (
		<>
			{localTopic ? (
				<ListRow
					leading={<TopicIcon topic={localTopic} />}
					title={`Linked to your ${localTopic.name}`}
					description={describeFieldPairs(fieldPairs, topic.snapshot)}
					onPress={() => openLocalTopic(localTopic.id)}
				/>
			) : (
				<LinkTopicForm topic={topic} submitLabel="Link topic" onDone={onDone} />
			)}
			<Button variant="dangerGhost" label="Leave topic" onPress={leaveAction.run} />
		</>
	);
}
