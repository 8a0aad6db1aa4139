import type { Community } from '@/domain/community/community';
import type { DeletedEntry, Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import type { Helper } from '@/domain/helper';
import type { Identity } from '@/domain/identity';
import type { Conversation, Message } from '@/domain/message';
import type { Peer } from '@/domain/peer';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import type { Topic } from '@/domain/topic';

/** Increase this, with a tested migration, when a collection is added or a row type changes. */
export const FORMAT_VERSION = 1;

/** The row type of each collection. `identities` and `settings` hold at most one row. */
export interface Rows {
	identities: Identity;
	settings: Settings;
	topics: Topic;
	entries: Entry;
	deletedEntries: DeletedEntry;
	drafts: EntryDraft;
	helpers: Helper;
	reminders: Reminder;
	peers: Peer;
	conversations: Conversation;
	messages: Message;
	outbox: OutboxItem;
	communities: Community;
}

export type CollectionName = keyof Rows;

/** A collection that grows without bound loads after the first screen is shown. */
export const LOAD_PHASES: Readonly<Record<CollectionName, 'start-up' | 'background'>> = {
	identities: 'start-up',
	settings: 'start-up',
	topics: 'start-up',
	entries: 'background',
	deletedEntries: 'background',
	drafts: 'start-up',
	helpers: 'start-up',
	reminders: 'start-up',
	peers: 'start-up',
	conversations: 'start-up',
	messages: 'background',
	outbox: 'background',
	communities: 'start-up',
};

export const COLLECTION_NAMES = Object.keys(LOAD_PHASES) as CollectionName[];
