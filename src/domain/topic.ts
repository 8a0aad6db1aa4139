import { ascending } from 'd3-array';

import type { TopicDefinition } from '@tare/protocol/topic-snapshot';

import type { RecordVersion } from './record-version';
import type { UnitChange } from './repair/unit-change';

export type Visibility = 'private' | 'public';

/** What the user chooses in the topic editor. */
export interface TopicInput extends TopicDefinition {
	readonly defaultVisibility: Visibility;
}

export interface Topic extends TopicInput, RecordVersion {
	readonly id: string;
	/** The topic's index in the user's order. Absent until the user reorders the topics. */
	readonly sortIndex?: number;
	readonly archivedAt?: number;
	/** Oldest first. A merge converts a backup's rows by the changes that its topic lacks. */
	readonly unitChanges?: readonly UnitChange[];
}

export function isActiveTopic({ archivedAt }: Topic): boolean {
	return archivedAt === undefined;
}

/** Returns `topics` in the user's order. Those without a `sortIndex` come last, oldest first. */
export function sortTopics(topics: Iterable<Topic>): Topic[] {
	return [...topics].sort(
		(left, right) =>
			ascending(left.sortIndex ?? Infinity, right.sortIndex ?? Infinity) ||
			left.createdAt - right.createdAt,
	);
}
