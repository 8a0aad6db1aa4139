import type { NearbyAddress } from '@/domain/nearby-address';
import { isSameDestination, type Person } from '@/domain/sharing/destination';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { createOutboxSender, type SendResult } from '@/services/outbox/outbox-sender';
import type { TransferStore } from '@/services/outbox/transfer-store';
import type { ServiceContext } from '@/services/service-context';
import { buildDirectPayload } from '@/services/sharing/build-direct-payload';
import { getIdentity } from '@/stores/selectors';
import { encodeDirectPayload } from '@tare/protocol/direct-payload';

import { type NearbyStore, setPeerProblem } from './nearby-state';
import { markPeerSeen, saveGreeting } from './peer-service';
import { MAX_PAYLOAD_LENGTH } from './protocol/limits';
import { NearbyError } from './protocol/nearby-error';
import type { Session } from './protocol/session';
import { openRecordChannel, type RecordChannel } from './record-channel';
import { createRetryTimer } from './retry-timer';
import { storeRecord } from './store-record';

/** A 1.0 peer refuses a record by closing the session, which a lost connection also does. */
const MAX_UNANSWERED_ATTEMPT_COUNT = 3;

class PeerStorageError extends Error {
	override readonly name = 'PeerStorageError';
}

/** The sessions with one peer, its presence and its outbox sender. */
export interface PeerLink {
	/** Exchanges records over `session`, and resolves once it has ended. */
	readonly runSession: (session: Session, dialedAddress?: NearbyAddress) => Promise<void>;
	readonly sendDisplayName: (displayName: string) => void;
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

	const unansweredCountByItemId = new Map<string, number>();

	const sender = createOutboxSender(
		context,
		{
			acceptsItem: (item) => isSameDestination(item.destination, person),
			sendItem,
			onError: handleSendError,
		},
		transferStore,
	);
	const retryTimer = createRetryTimer(() => sender.resume());

	function countUnansweredAttempt({ id }: OutboxItem): number {
		const attemptCount = (unansweredCountByItemId.get(id) ?? 0) + 1;
		unansweredCountByItemId.set(id, attemptCount);
		return attemptCount;
	}

	async function sendItem(
		item: OutboxItem,
		reportProgress: (fraction: number) => void,
	): Promise<SendResult> {
		const record = encodeDirectPayload(await buildDirectPayload(context, item));
		const channel = channels.at(-1);
		if (!channel) throw new NearbyError('disconnected');
		if (item.linkId && !channel.hasCapability('shared-topics')) return { code: 'unsupported' };
		if (record.length >= MAX_PAYLOAD_LENGTH) return { code: 'too-large' };

		const result = await channel.sendRecord(record, reportProgress);
		if (result === 'storage-failed') throw new PeerStorageError();
		if (result === 'unanswered') {
			if (countUnansweredAttempt(item) >= MAX_UNANSWERED_ATTEMPT_COUNT)
				return { code: 'not-accepted' };
			throw new NearbyError('disconnected');
		}
		setPeerProblem(store, peerKey, undefined);
		return result === 'stored' ? 'delivered' : { code: result };
	}

	function handleSendError(error: unknown): void {
		if (error instanceof PeerStorageError) {
			setPeerProblem(store, peerKey, 'storage-failed');
			retryTimer.schedule();
		} else {
			// The next session resumes the sender.
			closeSessions();
		}
	}

	function closeSessions(): void {
		for (const channel of channels) channel.close();
	}

	function setChannels(nextChannels: RecordChannel[]): void {
		channels = nextChannels;
		const presentPeerKeys = new Set(store.getState().presentPeerKeys);
		// Restarting the sender makes it ignore the failure of a send on a replaced channel.
		sender.pause();
		retryTimer.reset();
		setPeerProblem(store, peerKey, undefined);
		if (channels.length > 0) {
			presentPeerKeys.add(peerKey);
			sender.resume();
		} else {
			presentPeerKeys.delete(peerKey);
		}
		store.setState({ presentPeerKeys });
	}

	function sendDisplayName(displayName: string): void {
		channels.at(-1)?.sendDisplayName(displayName);
	}

	async function runSession(session: Session, dialedAddress?: NearbyAddress): Promise<void> {
		if (shouldCloseDuplicates) closeSessions();
		const channel = openRecordChannel(session, {
			ownAddress: store.getState().ownAddress,
			storeAddress: (address) => markPeerSeen(context, peerKey, dialedAddress ?? address),
			storeGreeting: (greeting) => saveGreeting(context, peerKey, greeting),
			storeRecord: (record) => storeRecord(context, peerKey, record),
		});
		setChannels([...channels, channel]);
		await channel.closed;
		setChannels(channels.filter((other) => other !== channel));
		await markPeerSeen(context, peerKey);
	}

	return { runSession, sendDisplayName, closeSessions };
}
