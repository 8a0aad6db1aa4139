import { bytesToHex } from '@noble/hashes/utils.js';

import type { NearbyAddress } from '@/domain/nearby-address';
import { getDestinationKey, isSameDestination, type Person } from '@/domain/sharing/destination';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { putCapabilities } from '@/services/sharing/announcements';
import { renameDestination } from '@/services/sharing/rename-destination';
import { removeDestinations } from '@/services/sharing/sharing-service';
import type { Transaction } from '@/stores/transaction';

import type { Greeting } from './greeting';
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
	await write.catch(context.adapters.errorLog.logError);
}

/** Updates the copies of a peer's name, which outlast an unpairing. */
function replaceNameCopies(transaction: Transaction, person: Person, name: string): void {
	const conversation = transaction.findRow('conversations', getDestinationKey(person));
	if (conversation) transaction.putRow('conversations', { ...conversation, name });
	renameDestination(transaction, person, name);
	for (const link of transaction.getRows('partnerLinks')) {
		if (isSameDestination(link.person, person))
			transaction.putRow('partnerLinks', { ...link, name });
	}

	for (const entry of transaction.state.entries.values()) {
		const { origin, authorKey, source } = entry;
		if (source && origin === 'nearby' && authorKey === person.publicKey) {
			transaction.putRow('entries', { ...entry, source: { ...source, authorName: name } });
		}
	}
}

/** Never rejects: after a failed write, the next session brings the same greeting. */
export async function saveGreeting(
	context: ServiceContext,
	peerKey: string,
	{ displayName, capabilities }: Greeting,
): Promise<void> {
	const person: Person = { kind: 'peer', publicKey: peerKey };
	const write = runTransaction(context, (transaction) => {
		const peer = transaction.findRow('peers', peerKey);
		if (!peer) return;
		putCapabilities(transaction, person, capabilities);
		if (displayName === undefined || displayName === peer.displayName) return;
		transaction.putRow('peers', { ...peer, displayName });
		replaceNameCopies(transaction, person, displayName);
	});
	await write.catch(context.adapters.errorLog.logError);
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
