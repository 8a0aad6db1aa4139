import { randomBytes } from 'node:crypto';

import { completeItem } from '@/services/outbox/item-results';
import { runTransaction } from '@/services/run-transaction';

import { buildPeerDestination } from './builders';

/** Stores a paired phone that is never on the network, and returns it as a correspondent. */
export async function addAbsentPeer(device, name) {
	const person = buildPeerDestination();
	const pairedAt = device.adapters.clock.getTime();
	const pairKey = randomBytes(32).toString('hex');
	await device.putRows('peers', [
		{ id: person.publicKey, displayName: name, pairKey, pairedAt, lastSeenAt: pairedAt },
	]);
	return { person, name };
}

/** Completes every outbox item, as if its peer had acknowledged it. */
export function deliverQueuedItems(device) {
	return runTransaction(device.services, (transaction) => {
		for (const item of transaction.getRows('outbox'))
			completeItem(transaction, item, 'delivered');
	});
}
