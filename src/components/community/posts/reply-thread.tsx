import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { CallErrorNotice } from '@/components/community/call-error-notice';
import { useConfirmWithdrawal } from '@/components/community/use-confirm-withdrawal';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCommunity, useConnectionStatus } from '@/hooks/community/use-community';
import { useRepliesQuery } from '@/hooks/community/use-community-calls';
import { usePostReplies } from '@/hooks/community/use-community-posts';
import { useMemberNameLookup } from '@/hooks/community/use-member-details';
import { useMarkRepliesRead } from '@/hooks/community/use-unread-replies';
import { hasRefusalCode } from '@/services/community/service-error';

import { ReplyComposer } from './reply-composer';
import { ReplyRow } from './reply-row';

interface ReplyThreadProps {
	readonly communityId: string;
	/** The post's record id. */
	readonly postId: string;
	/** Present if the post is the user's own. */
	readonly ownEntryId?: string;
	readonly onPostRemoved?: () => void;
}

export function ReplyThread({
	communityId,
	postId,
	ownEntryId,
	onPostRemoved,
}: ReplyThreadProps): ReactNode {
	const { t } = useLingui();
	const community = useCommunity(communityId);
	const { state } = useConnectionStatus(communityId);
	const query = useRepliesQuery(communityId, postId);
	const replies = usePostReplies(communityId, postId);
	const getMemberName = useMemberNameLookup(communityId);
	const { confirmWithdrawal, isPending } = useConfirmWithdrawal(communityId);
	useMarkRepliesRead(communityId, postId);
	if (!community) return null;

	const communityName = community.name;
	const canReply = state !== 'refused' && !hasRefusalCode(query.error, 'post-not-found');
	const isLoading = query.isLoading || (query.isPending && state === 'connecting');
	return (
		<Section title={ownEntryId === undefined ? t`Replies` : t`Replies · ${communityName}`}>
			{query.hasNextPage && (
				<Button
					variant="ghost"
					isCompact
					label={t`Show earlier replies`}
					isPending={query.isFetchingNextPage}
					onPress={() => void query.fetchNextPage()}
				/>
			)}
			{replies.length > 0 && (
				<ListGroup>
					{replies.map((reply) => (
						<ReplyRow
							key={reply.id}
							reply={reply}
							authorName={getMemberName(reply.authorKey)}
						/>
					))}
				</ListGroup>
			)}
			{replies.length === 0 && (isLoading || query.isSuccess) && (
				<Text variant="small" tone="muted" className="px-1">
					{isLoading ? t`Loading replies…` : t`No replies yet.`}
				</Text>
			)}
			{state === 'unreachable' ? (
				<Notice
					icon={CloudOff}
				>{t`This community is unreachable, so some replies may be missing.`}</Notice>
			) : (
				<CallErrorNotice error={query.error} />
			)}
			{canReply && <ReplyComposer communityId={communityId} postId={postId} />}
			{ownEntryId !== undefined && (
				<Button
					variant="dangerGhost"
					isCompact
					label={t`Remove post`}
					accessibilityLabel={t`Remove post from ${communityName}`}
					isPending={isPending}
					onPress={() =>
						confirmWithdrawal(
							{ kind: 'post', recordId: postId, entryId: ownEntryId },
							onPostRemoved,
						)
					}
				/>
			)}
		</Section>
	);
}
