import { restrictTopic } from '@/domain/sharing/create-shared-entry';
import type { PayloadByKind } from '@tare/protocol/community/records';
import type { SharedEntry } from '@tare/protocol/shared-entry';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { Community, CommunityRow, RecordRow } from './community';
import { convertPairedValues, type FieldPair } from './field-mapping';

export interface CommunityPost extends CommunityRow {
	readonly recordId: string;
	readonly authorKey: string;
	readonly payload: PayloadByKind['post'];
	/** Absent from a post that the user has just sent, until the service's copy arrives. */
	readonly sequence?: number;
	readonly receivedAt: number;
	/** The user's own entry, or the received entry that shows the post in the Feed. It may be absent. */
	readonly entryId: string;
	/** Replies that the service reported with the post, and that this phone has not fetched. */
	readonly unloadedReplyCount: number;
}

export interface CommunityReply extends RecordRow<'reply'> {
	/** Only another member's reply to a post of the user's can be unread. */
	readonly isUnread?: boolean;
}

/** Returns false for a post of the user's own that stays cached beyond the loaded pages. */
export function isInLoadedHistory(
	{ historyCursor = 0 }: Community,
	{ sequence = Infinity }: CommunityPost,
): boolean {
	return sequence >= historyCursor;
}

/** Returns `sharedEntry` as members see it: with the names and units of `communityTopic`. */
export function convertSharedEntry(
	sharedEntry: SharedEntry,
	communityTopic: TopicSnapshot,
	fieldPairs: readonly FieldPair[],
): SharedEntry {
	const fieldIds = fieldPairs.map(({ communityField }) => communityField.id);
	return {
		...sharedEntry,
		topic: restrictTopic(communityTopic, fieldIds),
		values: convertPairedValues(fieldPairs, sharedEntry.values),
	};
}
