import { RecordNotFoundError } from '@/domain/errors';
import type { NearbyAddress } from '@/domain/nearby-address';
import { isSameDestination, type Person } from '@/domain/sharing/destination';
import { createOutboxSender } from '@/services/outbox/outbox-sender';
import type { TransferStore } from '@/services/outbox/transfer-store';
import type { ServiceContext } from '@/services/service-context';
import { buildDirectPayload } from '@/services/sharing/build-direct-payload';
import { receiveDirectPayload } from '@/services/sharing/receive-direct-payload';
import { getIdentity } from '@/stores/selectors';
import type { DirectPayload } from '@tare/protocol/direct-payload';

import type { NearbyStore } from './nearby-state';
import { markPeerSeen } from './peer-service';
import { NearbyError } from './protocol/nearby-error';
import type { Session } from './protocol/session';
import { openRecordChannel, type RecordChannel } from './record-channel';

/** The sessions with one peer, its presence and its outbox sender. */
export interface PeerLink {
	/** Exchanges records over `session`, and resolves once it has ended. */
	readonly runSession: (session: Session, dialedAddress?: NearbyAddress) => Promise<void>;
	readonly closeSessions: () => void;
}

export function createPeerLink(
	context: ServiceContext,
	store: NearbyStore,
	transferStore: TransferStore,
	peerKey: string,
): PeerLink {
	const journalStore = context.journal.store;
	const person: Person = { kind: 'peer', publicKey: peerKey };
	// Two phones that dial each other can see the sessions in different orders, so only one chooses.
	const shouldCloseDuplicates = getIdentity(journalStore.getState()).id < peerKey;
	/** Oldest first. Records are received on all of them, and sent on the newest. */
	let channels: RecordChannel[] = [];

	const sender = createOutboxSender(
		context,
		{
			acceptsItem: (item) => isSameDestination(item.destination, person),
			async sendItem(item) {
				const directPayload = await buildDirectPayload(context, item);
				const channel = channels.at(-1);
				if (!channel) throw new NearbyError('disconnected');
				await channel.sendRecord(directPayload);
				return 'delivered';
			},
			// The next session resumes the sender.
			onError: closeSessions,
		},
		transferStore,
	);

	function closeSessions(): void {
		for (const channel of channels) channel.close();
	}

	function setChannels(nextChannels: RecordChannel[]): void {
		channels = nextChannels;
		const presentPeerKeys = new Set(store.getState().presentPeerKeys);
		// Restarting the sender makes it ignore the failure of a send on a replaced channel.
		sender.pause();
		if (channels.length > 0) {
			presentPeerKeys.add(peerKey);
			sender.resume();
		} else {
			presentPeerKeys.delete(peerKey);
		}
		store.setState({ presentPeerKeys });
	}

	async function storeRecord(directPayload: DirectPayload): Promise<void> {
		const peer = journalStore.getState().peers.get(peerKey);
		if (!peer) throw new RecordNotFoundError('peers', peerKey);
		await receiveDirectPayload(context, { person, name: peer.displayName }, directPayload);
	}

	async function runSession(session: Session, dialedAddress?: NearbyAddress): Promise<void> {
		if (shouldCloseDuplicates) closeSessions();
		const channel = openRecordChannel(session, {
			ownAddress: store.getState().ownAddress,
			storeAddress: (address) => markPeerSeen(context, peerKey, dialedAddress ?? address),
			storeRecord,
		});
		setChannels([...channels, channel]);
		await channel.closed;
		setChannels(channels.filter((other) => other !== channel));
		await markPeerSeen(context, peerKey);
	}

	return { runSession, closeSessions };
}
