import { useLingui } from '@lingui/react/macro';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';

import { SectionList } from '@/components/community/section-list';
import { useTopicSheet } from '@/components/community/topics/use-topic-sheet';
import { Button } from '@/components/ui/button';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import type { Community } from '@/domain/community/community';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { type PostListRow, usePostListRows } from '@/hooks/community/use-community-posts';
import { useJoinedTopics } from '@/hooks/community/use-joined-topics';
import { useMemberNameLookup } from '@/hooks/community/use-member-details';
import { useCurrentTime } from '@/hooks/use-current-time';

import { OlderPostsFooter } from './older-posts-footer';
import { PostCard } from './post-card';
import { PostEntrySheet } from './post-entry-sheet';
import { UnsentPostCard } from './unsent-post-card';
import { UnsentReplyCard } from './unsent-reply-card';

interface PostsSectionProps {
	readonly community: Community;
	readonly onShowTopics: () => void;
}

export function PostsSection({ community, onShowTopics }: PostsSectionProps): ReactNode {
	const { t } = useLingui();
	const { id: communityId, isHistoryComplete } = community;
	const rows = usePostListRows(community);
	const isConnected = useConnectionStatus(communityId).state === 'connected';
	const topicIds = useJoinedTopics(communityId).flatMap(({ localTopic }) => localTopic?.id ?? []);
	const getMemberName = useMemberNameLookup(communityId);
	const currentTime = useCurrentTime();
	const { topicSheet, openTopic } = useTopicSheet();
	const [isPosting, setIsPosting] = useState(false);
	const action =
		topicIds.length > 0
			? { label: t`Post an entry`, onPress: () => setIsPosting(true) }
			: { label: t`Join a topic`, onPress: onShowTopics };

	function renderRow(row: PostListRow): ReactNode {
		if (row.kind === 'reply') return <UnsentReplyCard reply={row.reply} />;
		if (row.kind === 'unsent')
			return (
				<UnsentPostCard
					communityId={communityId}
					item={row.item}
					currentTime={currentTime}
				/>
			);
		return (
			<PostCard
				post={row.post}
				authorName={getMemberName(row.post.authorKey)}
				replyCount={row.replyCount}
				unreadReplyCount={row.unreadReplyCount}
				currentTime={currentTime}
				onOpenTopic={openTopic}
			/>
		);
	}

	const emptyState =
		isConnected && !isHistoryComplete ? (
			<LoadingMessage label={t`Loading posts…`} />
		) : (
			<StateMessage
				icon={Newspaper}
				title={t`No posts yet`}
				description={t`Members post their entries here, in the topics they have joined.`}
			>
				<Button {...action} />
			</StateMessage>
		);
	return (
		<>
			<SectionList
				communityId={communityId}
				rows={rows}
				renderRow={renderRow}
				getKey={(row) => row.key}
				getItemType={(row) => row.kind}
				ListFooterComponent={
					isHistoryComplete ? null : <OlderPostsFooter communityId={communityId} />
				}
				emptyState={emptyState}
				actionLabel={action.label}
				onAction={action.onPress}
			/>
			<PostEntrySheet
				community={community}
				topicIds={topicIds}
				isOpen={isPosting}
				onClose={() => setIsPosting(false)}
			/>
			{topicSheet}
		</>
	);
}
