import { bytesToHex } from '@noble/hashes/utils.js';

import type { NearbyAddress } from '@/domain/nearby-address';
import { isSameDestination } from '@/domain/sharing/destination';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { removeDestinations } from '@/services/sharing/sharing-service';

import type { PairingResult } from './protocol/pairing';

/** Pairing again replaces the pair key and the name, and keeps the peer's grants and queue. */
export async function savePeer(
	context: ServiceContext,
	{ publicKey, displayName, pairKey }: PairingResult,
	address: NearbyAddress | undefined,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		transaction.putRow('peers', {
			id: publicKey,
			displayName,
			pairKey: bytesToHex(pairKey),
			pairedAt: transaction.currentTime,
			lastSeenAt: transaction.currentTime,
			lastAddress: address,
		});
	});
}

/** Never rejects: after a failed write, the next session records both values. */
export async function markPeerSeen(
	context: ServiceContext,
	peerKey: string,
	address?: NearbyAddress,
): Promise<void> {
	const write = runTransaction(context, (transaction) => {
		const peer = transaction.findRow('peers', peerKey);
		if (!peer) return;
		transaction.putRow('peers', {
			...peer,
			lastSeenAt: transaction.currentTime,
			lastAddress: address ?? peer.lastAddress,
		});
	});
	await Promise.allSettled([write]);
}

/** Erases the pair key, the peer's grants and its queue. Messages and received entries stay. */
export async function unpairPeer(context: ServiceContext, peerKey: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		transaction.removeRow('peers', peerKey);
		removeDestinations(transaction, (destination) =>
			isSameDestination(destination, { kind: 'peer', publicKey: peerKey }),
		);
	});
}
