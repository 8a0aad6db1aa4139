import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { RecordVersion } from './record-version';
import type { Grant } from './sharing/grant';
import type { Visibility } from './topic';

/** The stored `topicId` of every received entry, so that none is taken for one of the user's. */
export const RECEIVED_TOPIC_ID = 'received';

export type EntryOrigin = 'own' | 'nearby' | 'community';

export interface EntrySource {
	readonly authorName: string;
	readonly topic: TopicSnapshot;
	/** Present if the entry arrived through a community, as a post or in a message. */
	readonly communityId?: string;
	/** Present, with `remoteId`, if the entry arrived through a `PartnerLink`. */
	readonly linkId?: string;
	/** The entry's id on its author's phone. */
	readonly remoteId?: string;
	/** The partner has deleted the entry or stopped sharing it. */
	readonly isWithdrawn?: boolean;
}

/** What the user chooses in the entry editor. */
export interface EntryInput {
	readonly id: string;
	readonly topicId: string;
	readonly values: FieldValues;
	readonly rawText?: string;
	/** A name rather than a URI, because iOS moves the app's directory on each update. */
	readonly photoFileName?: string;
	readonly visibility: Visibility;
	/** Empty unless `visibility` is public. */
	readonly grants: readonly Grant[];
	readonly measuredAt: number;
	/** The ids of the meter fields whose reading is the first of a new meter. */
	readonly replacedMeterIds?: readonly string[];
}

export interface Entry extends EntryInput, RecordVersion {
	readonly origin: EntryOrigin;
	readonly authorKey: string;
	/** Starts at 1 and increases with each edit. */
	readonly revision: number;
	/** The last grant of each destination that has lost one. Nothing is sent under these. */
	readonly formerGrants?: readonly Grant[];
	/** The user chose to keep the entry from someone, so it is never shared in bulk. */
	readonly isWithheld?: boolean;
	/** Present unless `origin` is own. */
	readonly source?: EntrySource;
}

/** All that remains of a deleted record. */
export interface Tombstone {
	readonly id: string;
	readonly deletedAt: number;
}
