import type { PayloadByKind } from '@tare/protocol/community/records';

import type { CommunityRow } from './community';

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

export interface CommunityReply extends CommunityRow {
	readonly recordId: string;
	readonly authorKey: string;
	readonly payload: PayloadByKind['reply'];
	/** By the service's clock once `isPublished`, and until then by this phone's. */
	readonly createdAt: number;
	/** Whether this row came from the service. */
	readonly isPublished: boolean;
}
