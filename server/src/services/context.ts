import type { Change } from '@tare/protocol/community/change';
import type { CommunityDetails } from '@tare/protocol/community/invitation';

import { encodeLatestCheckpoint } from './checkpoint';
import type { Store, StoreTransaction } from '../store/store';

export interface Community extends CommunityDetails {
	readonly origin: string;
}

export interface ServiceContext {
	readonly store: Store;
	readonly community: Community;
	readonly getCurrentTime: () => number;
	readonly broadcastChange: (change: Change, checkpoint: string) => void;
}

/** Returns the change or changes that it made, if any. */
type ChangeOperation = (transaction: StoreTransaction) => Promise<Change | Change[] | undefined>;

/** Runs `operation` in a transaction, and broadcasts its changes after the commit. */
export async function commitChange(
	context: ServiceContext,
	operation: ChangeOperation,
): Promise<void> {
	const commit = await context.store.runTransaction(async (transaction) => {
		const changes = [(await operation(transaction)) ?? []].flat();
		if (changes.length === 0) return undefined;
		return { changes, checkpoint: await encodeLatestCheckpoint(transaction) };
	});
	commit?.changes.forEach((change) => context.broadcastChange(change, commit.checkpoint));
}
