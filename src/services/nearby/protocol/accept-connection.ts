import type { ByteStream } from '@/adapters/nearby-transport';

import { runHandshake } from './connection';
import {
	createUnexpectedMessageError,
	HandshakeType,
	readOpeningMessage,
	refuseHandshake,
} from './handshake-messages';
import { KEY_LENGTH } from './key-schedule';
import type { Pairing } from './pairing';
import { acceptPairing, type PairingOptions } from './pairing-handshake';
import type { Session } from './session';
import { acceptSession, type SessionOptions } from './session-handshake';

interface AcceptOptions extends PairingOptions, SessionOptions {
	/** Called when a pairing request arrives. */
	readonly isAcceptingPairing: () => boolean;
}

type AcceptedConnection =
	| { readonly kind: 'pairing'; readonly pairing: Pairing }
	| { readonly kind: 'session'; readonly session: Session };

/**
 * Answers `initiatePairing` or `initiateSession` on an incoming `stream`. On failure, closes
 * `stream` and rejects with a `NearbyError`.
 */
export function acceptConnection(
	stream: ByteStream,
	options: AcceptOptions,
): Promise<AcceptedConnection> {
	return runHandshake<AcceptedConnection>(stream, async (connection) => {
		const message = await readOpeningMessage(connection);
		const { type, body } = message;
		if (type === HandshakeType.sessionOffer && body.length % KEY_LENGTH === 0) {
			return { kind: 'session', session: await acceptSession(connection, body, options) };
		}
		if (type === HandshakeType.pairingCommitment && body.length === KEY_LENGTH) {
			if (!options.isAcceptingPairing()) return refuseHandshake(connection, 'not-accepting');
			return { kind: 'pairing', pairing: await acceptPairing(connection, body, options) };
		}
		throw createUnexpectedMessageError(message);
	});
}
