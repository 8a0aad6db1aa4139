import { restrictTopic } from '@/domain/sharing/create-shared-entry';
import type { PayloadByKind } from '@tare/protocol/community/records';
import type { SharedEntry } from '@tare/protocol/shared-entry';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { CommunityRow, RecordRow } from './community';
import { convertPairedValues, type FieldPair } from './field-mapping';

/** The newest posts of each community that stay readable offline. */
export const CACHED_POST_COUNT = 500;

export interface CommunityPost extends CommunityRow {
	readonly recordId: string;
	readonly authorKey: string;
	readonly payload: PayloadByKind['post'];
	readonly sequence: number;
	readonly receivedAt: number;
	/** The user's own entry, or the received entry that shows the post in the Feed. It may be absent. */
	readonly entryId: string;
	/** Replies that the service reported with the post, and that this phone has not fetched. */
	readonly unloadedReplyCount: number;
}

export type CommunityReply = RecordRow<'reply'>;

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
