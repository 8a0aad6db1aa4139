import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import type { CommunityTopic } from '@/domain/community/community-topic';
import type { Formatter } from '@/domain/format/formatter';
import { isSameDestination } from '@/domain/sharing/destination';
import { useJoinedTopics } from '@/hooks/community/use-joined-topics';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { leaveCommunityTopic } from '@/services/community/community-topic-service';
import type { JournalState } from '@/stores/journal-state';

import { describeFieldPairs } from './describe-fields';
import { LinkTopicForm } from './link-topic-form';

function countUnsentPosts(state: JournalState, communityId: string, localTopicId?: string): number {
	return [...state.outbox.values()].filter(
		({ kind, recordId, destination }) =>
			kind === 'entry' &&
			isSameDestination(destination, { kind: 'community', communityId }) &&
			state.entries.get(recordId)?.topicId === localTopicId,
	).length;
}

function describeLeaving({ formatNumber, translate }: Formatter, unsentPostCount: number): string {
	const consequences = translate(
		msg`The topic’s posts leave your Feed. Your own entries stay, and so do the copies you already posted.`,
	);
	if (unsentPostCount === 0) return consequences;
	const count = formatNumber(unsentPostCount);
	const cancellation = translate(
		msg`${plural(unsentPostCount, {
			one: `Your post that hasn’t been sent yet is cancelled.`,
			other: `Your ${count} posts that haven’t been sent yet are cancelled.`,
		})}`,
	);
	return `${cancellation}\n\n${consequences}`;
}

interface TopicMembershipProps {
	readonly topic: CommunityTopic;
	readonly onDone: () => void;
}

export function TopicMembership({ topic, onDone }: TopicMembershipProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const services = useServices();
	const showDialog = useShowDialog();
	const joinedTopic = useJoinedTopics(topic.communityId).find(
		({ communityTopic }) => communityTopic.id === topic.id,
	);
	const unsentPostCount = useJournal((state) =>
		countUnsentPosts(state, topic.communityId, joinedTopic?.localTopic?.id),
	);

	const leaveAction = useAsyncAction(
		async () => {
			onDone();
			const isConfirmed = await showDialog({
				title: t`Leave this topic?`,
				description: describeLeaving(formatter, unsentPostCount),
				confirmLabel: t`Leave`,
				isDestructive: true,
			});
			if (isConfirmed) await leaveCommunityTopic(services, topic.id);
		},
		t`Couldn’t leave the topic`,
	);

	function openLocalTopic(topicId: string): void {
		onDone();
		router.push(`/topic/${topicId}`);
	}

	if (!joinedTopic)
		return <LinkTopicForm topic={topic} submitLabel={t`Join topic`} onDone={onDone} />;

	const { localTopic, fieldPairs } = joinedTopic;
	const topicName = localTopic?.name ?? '';
	return (
		<>
			{localTopic ? (
				<ListRow
					leading={<TopicIcon topic={localTopic} />}
					title={t`Linked to your ${topicName}`}
					description={describeFieldPairs(formatter, fieldPairs, topic.snapshot)}
					onPress={() => openLocalTopic(localTopic.id)}
				/>
			) : (
				<LinkTopicForm topic={topic} submitLabel={t`Link topic`} onDone={onDone} />
			)}
			<Button variant="dangerGhost" label={t`Leave topic`} onPress={leaveAction.run} />
		</>
	);
}
