import type { ReactNode } from 'react';

import type { Entry } from '@/domain/entry';
import { useOwnKey } from '@/hooks/community/use-member-details';
import { useJournal } from '@/hooks/use-journal';
import { deriveRecordId } from '@tare/protocol/community/records';

import { ReplyThread } from './posts/reply-thread';

interface EntryRepliesProps {
	readonly entry: Entry;
}

/** One thread per community that has `entry` as a post; nothing for any other entry. */
export function EntryReplies({ entry }: EntryRepliesProps): ReactNode {
	const posts = useJournal((state) => state.communityPosts);
	const ownKey = useOwnKey();

	if (entry.origin !== 'own' || ownKey === undefined) {
		const post = [...posts.values()].find(({ entryId }) => entryId === entry.id);
		return post && <ReplyThread communityId={post.communityId} postId={post.recordId} />;
	}
	return entry.grants.map(
		({ destination, sentAt }) =>
			destination.kind === 'community' &&
			sentAt !== undefined && (
				<ReplyThread
					key={destination.communityId}
					communityId={destination.communityId}
					postId={deriveRecordId('post', ownKey, entry.id)}
					ownEntryId={entry.id}
				/>
			),
	);
}
