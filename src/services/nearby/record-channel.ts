import type { NearbyAddress } from '@/domain/nearby-address';
import type { DirectPayload } from '@tare/protocol/direct-payload';

import { createDeferred, type Deferred } from './protocol/deferred';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './protocol/limits';
import { NearbyError } from './protocol/nearby-error';
import type { Session } from './protocol/session';
import { decodeSessionPayload, encodeSessionPayload, type SessionPayload } from './session-payload';

interface RecordChannelOptions {
	/** Sent to the peer, which otherwise cannot dial this phone without discovery. */
	readonly ownAddress: NearbyAddress | undefined;
	readonly storeAddress: (address: NearbyAddress) => Promise<void>;
	/** The record is acknowledged once this resolves. A rejection closes the session. */
	readonly storeRecord: (directPayload: DirectPayload) => Promise<void>;
}

/** Acknowledged records over one session. Any invalid payload closes it. */
export interface RecordChannel {
	/** Resolves once the peer has stored the record. Await it before sending the next one. */
	readonly sendRecord: (directPayload: DirectPayload) => Promise<void>;
	/** Resolves once the session has ended and nothing more will be stored. */
	readonly closed: Promise<void>;
	readonly close: () => void;
}

export function openRecordChannel(session: Session, options: RecordChannelOptions): RecordChannel {
	let pendingAcknowledgement: Deferred<undefined> | undefined;
	let acknowledgementTimer: ReturnType<typeof setTimeout> | undefined;

	/** Does not wait: if both receive loops waited for a send, neither would return credits. */
	function queuePayload(payload: SessionPayload): void {
		session.sendPayload(encodeSessionPayload(payload)).catch(session.close);
	}

	function acceptAcknowledgement(): void {
		if (!pendingAcknowledgement) {
			throw new NearbyError('invalid-frame', 'Received an acknowledgement of no record');
		}
		pendingAcknowledgement.resolve(undefined);
		pendingAcknowledgement = undefined;
	}

	async function receivePayloads(): Promise<never> {
		for (;;) {
			const payload = decodeSessionPayload(await session.receivePayload());
			if (payload.kind === 'acknowledgement') {
				acceptAcknowledgement();
			} else if (payload.kind === 'address') {
				await options.storeAddress(payload.address);
			} else {
				await options.storeRecord(payload.directPayload);
				queuePayload({ kind: 'acknowledgement' });
			}
		}
	}

	function endChannel(error: unknown): void {
		session.close();
		pendingAcknowledgement?.reject(error);
		pendingAcknowledgement = undefined;
	}

	async function writeRecord(directPayload: DirectPayload): Promise<void> {
		await session.sendPayload(encodeSessionPayload({ kind: 'record', directPayload }));
		if (!pendingAcknowledgement) return;
		acknowledgementTimer = setTimeout(session.close, ACKNOWLEDGEMENT_TIMEOUT_MS);
	}

	async function sendRecord(directPayload: DirectPayload): Promise<void> {
		pendingAcknowledgement = createDeferred();
		try {
			await Promise.all([pendingAcknowledgement.promise, writeRecord(directPayload)]);
		} finally {
			clearTimeout(acknowledgementTimer);
		}
	}

	if (options.ownAddress) queuePayload({ kind: 'address', address: options.ownAddress });
	return { sendRecord, closed: receivePayloads().catch(endChannel), close: session.close };
}
