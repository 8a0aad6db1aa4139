import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeNewReplyCount } from '@/components/community/count-text';
import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getRowId } from '@/domain/community/community';
import type { CommunityPost } from '@/domain/community/post';
import type { Entry } from '@/domain/entry';
import { findGrant } from '@/domain/sharing/grant';
import { getOwnPostHref } from '@/hooks/community/community-hrefs';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import type { JournalState } from '@/stores/journal-state';

import { PostContent } from './post-content';

/** An own entry counts only while it is still shared with the community. */
function findPostEntry(
	state: JournalState,
	{ entryId, communityId }: CommunityPost,
): Entry | undefined {
	const entry = state.entries.get(entryId);
	if (entry?.origin !== 'own') return entry;
	return findGrant(entry.grants, { kind: 'community', communityId }) && entry;
}

interface PostCardProps {
	readonly post: CommunityPost;
	readonly authorName: string;
	readonly replyCount: number;
	readonly unreadReplyCount: number;
	readonly currentTime: number;
	/** Handles a press on another member's post in a topic that the user has not joined. */
	readonly onOpenTopic: (topicId: string) => void;
}

export function PostCard({
	post,
	authorName,
	replyCount,
	unreadReplyCount,
	currentTime,
	onOpenTopic,
}: PostCardProps): ReactNode {
	const { t } = useLingui();
	const { payload } = post;

	const formatter = useFormatter();
	const topicId = getRowId(post.communityId, payload.topicId);
	const topic = useJournal((state) => state.communityTopics.get(topicId));
	const entry = useJournal((state) => findPostEntry(state, post));
	const isOwn = post.authorKey === useOwnKey();
	const count = formatter.formatNumber(replyCount);
	if (!topic) return null;

	function handlePress(): void {
		if (entry) router.push(`/entry/${entry.id}`);
		else if (isOwn) router.push(getOwnPostHref(post.id));
		else onOpenTopic(topicId);
	}

	return (
		<Card>
			<PostContent
				authorKey={post.authorKey}
				authorName={authorName}
				content={{ ...payload, topic: topic.snapshot }}
				photoFileName={payload.mediaId ? entry?.photoFileName : undefined}
				currentTime={currentTime}
				onPress={handlePress}
			>
				{(isOwn || replyCount > 0) && (
					<View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
						{isOwn && (
							<DeliveryStatus
								state="sent"
								timeText={entry ? undefined : t`No longer updated`}
							/>
						)}
						{unreadReplyCount > 0 && (
							<View className="flex-row items-center gap-1 rounded-full bg-accent px-2 py-0.5">
								<Icon icon={MessageCircle} size={13} tone="inverse" />
								<Text variant="caption" tone="inverse">
									{describeNewReplyCount(formatter, unreadReplyCount)}
								</Text>
							</View>
						)}
						{unreadReplyCount === 0 && replyCount > 0 && (
							<View className="flex-row items-center gap-1">
								<Icon icon={MessageCircle} size={13} tone="muted" />
								<Text variant="caption" tone="muted">
									{t`${plural(replyCount, {
										one: `${count} reply`,
										other: `${count} replies`,
									})}`}
								</Text>
							</View>
						)}
					</View>
				)}
			</PostContent>
		</Card>
	);
}
