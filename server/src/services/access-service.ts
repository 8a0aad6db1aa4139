import type { Member } from '@tare/protocol/community/member';

import { RefusalError } from '../errors';
import type { StoreReader } from '../store/store';

/** Every write calls this inside its transaction, so that none commits after a removal. */
export async function requireMember(reader: StoreReader, publicKey: string): Promise<Member> {
	const member = await reader.findMember(publicKey);
	if (member?.status === 'removed') throw new RefusalError('member-removed');
	if (member?.status !== 'active') throw new RefusalError('not-a-member');
	return member;
}
