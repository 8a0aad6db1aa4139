import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

export type Visibility = 'private' | 'public';

/** What the user chooses in the topic editor. */
export interface TopicInput extends TopicSnapshot {
	readonly defaultVisibility: Visibility;
}

export interface Topic extends TopicInput {
	readonly id: string;
	readonly createdAt: number;
	readonly updatedAt: number;
}
