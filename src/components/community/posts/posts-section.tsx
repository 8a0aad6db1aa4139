import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';

import { SectionList } from '@/components/community/section-list';
import { useTopicSheet } from '@/components/community/topics/use-topic-sheet';
import { useConfirmWithdrawal } from '@/components/community/use-confirm-withdrawal';
import { TopicIcon } from '@/components/topic/topic-icon';
import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { useCommunity, useConnectionStatus } from '@/hooks/community/use-community';
import { type PostListRow, usePostListRows } from '@/hooks/community/use-community-posts';
import { useJoinedTopics } from '@/hooks/community/use-joined-topics';
import { useMemberNameLookup } from '@/hooks/community/use-member-details';
import { useCurrentTime } from '@/hooks/use-current-time';

import { OlderPostsFooter } from './older-posts-footer';
import { PostCard } from './post-card';
import { UnsentPostCard } from './unsent-post-card';

function openNewEntry(topicId: string): void {
	router.push({ pathname: '/entry/new', params: { topicId } });
}

interface PostsSectionProps {
	readonly communityId: string;
	readonly onShowTopics: () => void;
}

export function PostsSection({ communityId, onShowTopics }: PostsSectionProps): ReactNode {
	const rows = usePostListRows(communityId);
	const isHistoryComplete = useCommunity(communityId)?.isHistoryComplete;
	const isConnected = useConnectionStatus(communityId).state === 'connected';
	const localTopics = useJoinedTopics(communityId).flatMap(({ localTopic }) => localTopic ?? []);
	const getMemberName = useMemberNameLookup(communityId);
	const currentTime = useCurrentTime();
	const { topicSheet, openTopic } = useTopicSheet();
	const { confirmWithdrawal } = useConfirmWithdrawal(communityId);
	const [isChoosingTopic, setIsChoosingTopic] = useState(false);

	function startPost(): void {
		const [firstTopic, secondTopic] = localTopics;
		if (secondTopic) setIsChoosingTopic(true);
		else if (firstTopic) openNewEntry(firstTopic.id);
		else onShowTopics();
	}

	function renderRow(row: PostListRow): ReactNode {
		if (row.kind === 'unsent')
			return <UnsentPostCard item={row.item} currentTime={currentTime} />;
		return (
			<PostCard
				post={row.post}
				authorName={getMemberName(row.post.authorKey)}
				replyCount={row.replyCount}
				currentTime={currentTime}
				onOpenTopic={openTopic}
				onRemove={() => confirmWithdrawal({ kind: 'post', recordId: row.post.recordId })}
			/>
		);
	}

	const actionLabel = localTopics.length > 0 ? 'New entry' : 'Join a topic';
	const emptyState =
		isConnected && !isHistoryComplete ? (
			<LoadingMessage label="Loading posts…" />
		) : (
			<StateMessage
				icon={Newspaper}
				title="No posts yet"
				description="To post, make an entry in a joined topic Public and pick this community."
			>
				<Button label={actionLabel} onPress={startPost} />
			</StateMessage>
		);
	return (
		<>
			<SectionList
				communityId={communityId}
				rows={rows}
				renderRow={renderRow}
				keyExtractor={(row) => row.key}
				getItemType={(row) => row.kind}
				ListFooterComponent={
					isHistoryComplete ? null : <OlderPostsFooter communityId={communityId} />
				}
				emptyState={emptyState}
				actionLabel={actionLabel}
				onAction={startPost}
			/>
			<OptionSheet
				title="New entry"
				isOpen={isChoosingTopic}
				onClose={() => setIsChoosingTopic(false)}
				options={localTopics.map((topic) => ({
					value: topic.id,
					title: topic.name,
					leading: <TopicIcon topic={topic} />,
				}))}
				selectedValue={undefined}
				onSelect={openNewEntry}
			/>
			{topicSheet}
		</>
	);
}
