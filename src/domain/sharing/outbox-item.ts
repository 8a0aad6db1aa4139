import type { Destination } from './destination';

export type OutboxFailure =
	| { readonly code: 'expired' }
	| { readonly code: 'too-large' }
	/** `reason` comes from the community service, in words fit to show the user. */
	| { readonly code: 'refused'; readonly reason: string };

/** A reference to a record that awaits sending. Its payload is built at send time. */
export interface OutboxItem {
	readonly id: string;
	/** An `entry` is a post if `destination` is a community, and otherwise an update. */
	readonly kind: 'message' | 'entry' | 'reply' | 'request' | 'answer';
	readonly recordId: string;
	readonly destination: Destination;
	/** Items with the same key are sent in `sequence` order. */
	readonly queueKey: string;
	readonly sequence: number;
	readonly queuedAt: number;
	/** A failed item stays, to show why, and is not retried unless the user asks. */
	readonly failure?: OutboxFailure;
}

/** Returns the state of the record that `item` refers to. A sent record has no item. */
export function getItemState(item: OutboxItem | undefined): 'queued' | 'failed' | 'sent' {
	if (!item) return 'sent';
	return item.failure ? 'failed' : 'queued';
}
