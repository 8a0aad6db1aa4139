import type { Change } from '@tare/protocol/community/change';
import type { CommunityDetails } from '@tare/protocol/community/invitation';

import type { Store, StoreTransaction } from '../store/store';

export const MEDIA_NOTICE = 'Anyone holding a photo’s link can fetch it.';

export interface Community extends CommunityDetails {
	readonly origin: string;
}

export interface ServiceContext {
	readonly store: Store;
	readonly community: Community;
	readonly getCurrentTime: () => number;
	readonly broadcastChange: (change: Change) => void;
}

/** Returns the change that it made, or undefined if there was nothing to change. */
export type ChangeOperation = (transaction: StoreTransaction) => Promise<Change | undefined>;

/** Runs `operation` in a transaction, and broadcasts its change after the commit. */
export async function commitChange(
	context: ServiceContext,
	operation: ChangeOperation,
): Promise<void> {
	const change = await context.store.runTransaction(operation);
	if (change) context.broadcastChange(change);
}
