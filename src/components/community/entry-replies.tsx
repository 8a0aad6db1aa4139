import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import type { Entry } from '@/domain/entry';
import { usePostedCommunityIds, useReceivedPost } from '@/hooks/community/use-community-posts';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { deriveRecordId } from '@tare/protocol/community/records';

import { AuthorRow } from './members/author-row';
import { ReplyThread } from './posts/reply-thread';

interface EntryRepliesProps {
	readonly entry: Entry;
}

/** One thread per community that has `entry` as a post; nothing for any other entry. */
export function EntryReplies({ entry }: EntryRepliesProps): ReactNode {
	const { t } = useLingui();
	const post = useReceivedPost(entry);
	const communityIds = usePostedCommunityIds(entry);
	const ownKey = useOwnKey();

	if (post) {
		return (
			<>
				<Section title={t`Posted by`}>
					<ListGroup>
						<AuthorRow record={post} />
					</ListGroup>
				</Section>
				<ReplyThread communityId={post.communityId} postId={post.recordId} />
			</>
		);
	}
	if (ownKey === undefined) return null;
	const postId = deriveRecordId('post', ownKey, entry.id);
	return communityIds.map((communityId) => (
		<ReplyThread
			key={communityId}
			communityId={communityId}
			postId={postId}
			ownEntryId={entry.id}
		/>
	));
}
