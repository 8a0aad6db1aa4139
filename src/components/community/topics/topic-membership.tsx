import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import type { CommunityTopic } from '@/domain/community/community-topic';
import { isSameDestination } from '@/domain/sharing/destination';
import { useJoinedTopics } from '@/hooks/community/use-joined-topics';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { leaveCommunityTopic } from '@/services/community/community-topic-service';
import type { JournalState } from '@/stores/journal-state';

import { describeFieldPairs } from './describe-fields';
import { LinkTopicForm } from './link-topic-form';

const LEAVE_TEXT =
	'The topic’s posts leave your Feed. Your own entries stay, and so do the copies you already posted.';

function countUnsentPosts(state: JournalState, communityId: string, localTopicId?: string): number {
	return [...state.outbox.values()].filter(
		({ kind, recordId, destination }) =>
			kind === 'entry' &&
			isSameDestination(destination, { kind: 'community', communityId }) &&
			state.entries.get(recordId)?.topicId === localTopicId,
	).length;
}

function describeLeaving(unsentPostCount: number): string {
	if (unsentPostCount === 0) return LEAVE_TEXT;
	return unsentPostCount === 1
		? `Your post that hasn’t been sent yet is cancelled.\n\n${LEAVE_TEXT}`
		: `Your ${unsentPostCount} posts that haven’t been sent yet are cancelled.\n\n${LEAVE_TEXT}`;
}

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
	const unsentPostCount = useJournal((state) =>
		countUnsentPosts(state, topic.communityId, joinedTopic?.localTopic?.id),
	);

	const leaveAction = useAsyncAction(async () => {
		onDone();
		const isConfirmed = await showDialog({
			title: 'Leave this topic?',
			description: describeLeaving(unsentPostCount),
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
