import type { Member } from '@tare/protocol/community/member';

import { RefusalError } from '../errors';
import type { StoreReader } from '../store/store';
import { MINUTE_MS, SECOND_MS } from '@tare/protocol/time';
import type { ServiceContext } from './context';

const MAX_WRITES_PER_MINUTE = 600;

/** Every write calls this inside its transaction, so that none commits after a removal. */
export async function requireMember(reader: StoreReader, publicKey: string): Promise<Member> {
	const member = await reader.findMember(publicKey);
	if (member?.status === 'removed') throw new RefusalError('member-removed');
	if (member?.status !== 'active') throw new RefusalError('not-a-member');
	return member;
}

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
