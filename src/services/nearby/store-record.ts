import { RecordNotFoundError } from '@/domain/errors';
import type { ServiceContext } from '@/services/service-context';
import {
	receiveDirectPayload,
	receiveUnreadablePayload,
} from '@/services/sharing/receive-direct-payload';
import { decodeDirectPayload } from '@tare/protocol/direct-payload';

import type { RecordRefusalCode } from './session-payload';

/** Stores a record of the peer with `peerKey`, or resolves to the reason for refusing it. */
export async function storeRecord(
	context: ServiceContext,
	peerKey: string,
	record: Uint8Array,
): Promise<'stored' | RecordRefusalCode> {
	const peer = context.journal.store.getState().peers.get(peerKey);
	if (!peer) throw new RecordNotFoundError('peers', peerKey);

	const sender = {
		person: { kind: 'peer', publicKey: peerKey },
		name: peer.displayName,
	} as const;
	const payload = decodeDirectPayload(record);
	try {
		if (payload) await receiveDirectPayload(context, sender, payload);
		else await receiveUnreadablePayload(context, sender);
	} catch (error) {
		context.adapters.errorLog.logError(error);
		return 'storage-failed';
	}
	return payload ? 'stored' : 'unsupported';
}
