import { bytesToNumberBE } from '@noble/ciphers/utils.js';

import type { Connection } from './connection';
import { createDeferred } from './deferred';
import { createUnexpectedMessageError, type Message } from './handshake-messages';
import { deriveKey, getRemoteRole, type KeyMaterial, type Role } from './key-schedule';
import { CONFIRMATION_TIMEOUT_MS, HANDSHAKE_TIMEOUT_MS } from './limits';
import { NearbyError, type NearbyErrorCode } from './nearby-error';
import {
	decodeIdentity,
	encodeIdentity,
	type LocalIdentity,
	type RemoteIdentity,
} from './pairing-identity';
import { createSecureChannel, MessageType } from './secure-channel';

const CODE_DIGIT_COUNT = 6;

export interface PairingResult extends RemoteIdentity {
	/** A 32-byte secret that both phones hold. */
	readonly pairKey: Uint8Array;
}

/** A pairing that waits for both users to compare `code`. It closes its own stream. */
export interface Pairing {
	/** Six decimal digits. */
	readonly code: string;
	/** Resolves once both users have confirmed. Otherwise rejects with a `NearbyError`. */
	readonly result: Promise<PairingResult>;
	/** Reports that the codes match. Only then is this phone's identity sent. */
	readonly confirm: () => void;
	/** Reports a mismatch or a cancellation, also after `confirm`. */
	readonly cancel: () => void;
}

function deriveCode(keyMaterial: KeyMaterial): string {
	const code = bytesToNumberBE(deriveKey(keyMaterial, 'code')) % BigInt(10 ** CODE_DIGIT_COUNT);
	return code.toString().padStart(CODE_DIGIT_COUNT, '0');
}

function rejectMessage(message: Message): never {
	if (message.type === MessageType.decline) throw new NearbyError('declined');
	if (message.type === MessageType.expiry) throw new NearbyError('timeout');
	throw createUnexpectedMessageError(message);
}

export function createPairing(
	connection: Connection,
	keyMaterial: KeyMaterial,
	role: Role,
	identity: LocalIdentity,
): Pairing {
	const { transcriptHash } = keyMaterial;
	const channel = createSecureChannel(connection, keyMaterial, role);
	const result = createDeferred<PairingResult>();
	const confirmationSent = createDeferred<unknown>();
	const expiryTimer = setTimeout(
		() => abortPairing('timeout', MessageType.expiry),
		CONFIRMATION_TIMEOUT_MS,
	);
	let state: 'pending' | 'confirmed' | 'aborted' = 'pending';

	function closeChannel(): void {
		clearTimeout(expiryTimer);
		channel.close(new NearbyError('cancelled'));
	}

	function abortPairing(code: NearbyErrorCode, messageType: number): void {
		if (state === 'aborted') return;
		state = 'aborted';
		result.reject(new NearbyError(code));
		void channel.sendControlMessage(messageType).then(closeChannel);
	}

	async function waitForConfirmations(): Promise<PairingResult> {
		const message = await channel.readMessage();
		if (message.type !== MessageType.confirmation) rejectMessage(message);
		const peer = decodeIdentity(message.body, getRemoteRole(role), transcriptHash);
		if (peer.publicKey === identity.keyPair.publicKey) {
			throw new NearbyError('invalid-frame', 'The remote publicKey equals the local one');
		}
		// The other side can still cancel or disconnect while this user decides.
		await Promise.race([confirmationSent.promise, channel.readMessage().then(rejectMessage)]);
		return { ...peer, pairKey: deriveKey(keyMaterial, 'pair-key') };
	}

	// Closes the connection even if the expiry message cannot be written.
	channel.restartTimeout(CONFIRMATION_TIMEOUT_MS + HANDSHAKE_TIMEOUT_MS);
	waitForConfirmations().finally(closeChannel).then(result.resolve, result.reject);

	return {
		code: deriveCode(keyMaterial),
		result: result.promise,
		confirm() {
			if (state !== 'pending') return;
			state = 'confirmed';
			const body = encodeIdentity(identity, role, transcriptHash);
			channel
				.writeMessage(MessageType.confirmation, body)
				.then(confirmationSent.resolve, result.reject);
		},
		cancel: () => abortPairing('cancelled', MessageType.decline),
	};
}
