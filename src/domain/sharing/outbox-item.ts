import type { RefusalDetails } from '@/domain/community/refusal-details';
import type { Message } from '@/domain/message';
import type { Withdrawal } from '@tare/protocol/partner-records';

import type { OutgoingEntry } from './create-shared-entry';
import type { Destination } from './destination';

type OutboxFailureCode =
	| 'expired'
	| 'too-large'
	/** The recipient's version of the app cannot decode the record. */
	| 'unsupported'
	/** A 1.0 peer, which cannot give a reason, closed the session each time it got the record. */
	| 'not-accepted'
	/** The recipient left the community, or was removed, before collecting the record. */
	| 'recipient-left'
	/** The service erased the record after holding it for 30 days. */
	| 'uncollected'
	/** The service's database was restored from a backup that lacks the record. */
	| 'lost'
	/** Recovery rebuilt the item, because the stored outbox was unreadable. */
	| 'interrupted'
	/** The entry's topic is linked to none of the community's. */
	| 'no-joined-topic';

export type OutboxFailure =
	{ readonly code: OutboxFailureCode } | ({ readonly code: 'refused' } & RefusalDetails);

/** What one record of a shared topic carries. An entry that is no longer granted is left out. */
export interface EntryBatch {
	readonly entryIds: readonly string[];
	readonly withdrawals: readonly Withdrawal[];
}

/** A `link-entry` is a batch of one entry, which can have a photo. */
type LinkItemKind = 'link-offer' | 'link-batch' | 'link-entry' | 'link-stop';

export interface OutboxRecord {
	/** An `entry` is a post if `destination` is a community, and otherwise an update. */
	readonly kind: 'message' | 'entry' | 'reply' | 'request' | 'answer' | LinkItemKind;
	readonly recordId: string;
	readonly destination: Destination;
	/** The version of the entry that a person holds until this update or attachment arrives. */
	readonly heldEntry?: OutgoingEntry;
	/** Present for every `LinkItemKind`. */
	readonly linkId?: string;
	readonly batch?: EntryBatch;
}

/** A reference to a record that awaits sending. Its payload is built at send time. */
export interface OutboxItem extends OutboxRecord {
	/** Also the id of the envelope that carries the record through a community. */
	readonly id: string;
	/** Items with the same key are sent in `sequence` order. */
	readonly queueKey: string;
	readonly sequence: number;
	readonly queuedAt: number;
	/** A failed item stays, to show why, and is not retried unless the user asks. */
	readonly failure?: OutboxFailure;
}

/** An item that a community service holds for one member, until its receipt or its failure. */
export type SentItem = OutboxRecord & Pick<OutboxItem, 'id' | 'queuedAt'>;

/** Returns the state of the record that `item` refers to. A sent record has no item. */
export function getItemState(item: OutboxItem | undefined): 'queued' | 'failed' | 'sent' {
	if (!item) return 'sent';
	return item.failure ? 'failed' : 'queued';
}

/** Returns the entry of a post, an update or an attachment. `message` has the id `recordId`. */
export function findItemEntryId(
	{ kind, recordId }: OutboxRecord,
	message: Message | undefined,
): string | undefined {
	return kind === 'entry' ? recordId : message?.entryId;
}
