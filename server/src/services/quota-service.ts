import { MINUTE_MS, SECOND_MS } from '@tare/protocol/time';

import { RefusalError } from '../errors';
import type { ServiceContext } from './context';
import type { StoreTransaction } from '../store/store';

const MAX_WRITES_PER_MINUTE = 600;
const STORAGE_QUOTA_BYTE_LENGTH = 1024 ** 3;
/** Covers what a change stores beside its content: a row, its index entries and a checkpoint. */
const CHANGE_OVERHEAD_BYTE_LENGTH = 1024;

/** Counts one write. The count is in the store, so it spans HTTP, sockets and instances. */
export async function enforceWriteLimit(
	{ store, getCurrentTime }: ServiceContext,
	memberKey: string,
): Promise<void> {
	const currentTime = getCurrentTime();
	const remainingMs = MINUTE_MS - (currentTime % MINUTE_MS);
	const writeCount = await store.incrementWriteCount(memberKey, currentTime + remainingMs);
	if (writeCount <= MAX_WRITES_PER_MINUTE) return;

	const retryAfterSeconds = Math.ceil(remainingMs / SECOND_MS);
	throw new RefusalError('rate-limited', { retryAfterSeconds });
}

/** Counts one change and its `content` towards the member's storage quota, or throws beyond it. */
export async function enforceStorageQuota(
	transaction: StoreTransaction,
	memberKey: string,
	content = '',
): Promise<void> {
	const byteLength = CHANGE_OVERHEAD_BYTE_LENGTH + Buffer.byteLength(content);
	const usedByteLength = await transaction.addStorageUsage(memberKey, byteLength);
	if (usedByteLength > STORAGE_QUOTA_BYTE_LENGTH)
		throw new RefusalError('storage-quota-exceeded');
}

/** Stops counting erased `content`. The overhead of its change still counts, since its rows remain. */
export async function releaseStorage(
	transaction: StoreTransaction,
	memberKey: string,
	content: string | null | undefined,
): Promise<void> {
	if (content) await transaction.addStorageUsage(memberKey, -Buffer.byteLength(content));
}
