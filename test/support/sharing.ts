import { randomBytes } from 'node:crypto';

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
