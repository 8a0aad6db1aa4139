import type { SharedTopic } from '@tare/protocol/topic-snapshot';

import type { CommunityRow } from './community';

export interface CommunityTopic extends CommunityRow {
	readonly recordId: string;
	readonly snapshot: SharedTopic;
}

/**
 * The user's membership of the community topic with the same `id`. A local topic has at most one
 * link per community.
 */
export interface TopicLink extends CommunityRow {
	readonly recordId: string;
	/** The link outlives a deleted local topic, so the user still reads the topic's posts. */
	readonly localTopicId: string;
	/** The pairs at the time of joining, so that renaming a local field does not unlink it. */
	readonly localFieldIdByFieldId: Readonly<Record<string, string>>;
}
