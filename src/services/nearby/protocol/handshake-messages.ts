import { concatBytes } from '@noble/hashes/utils.js';

import type { Connection } from './connection';
import { NearbyError } from './nearby-error';

export const PROTOCOL_VERSION = 1;

/** The unencrypted messages. Each is a version byte, a type byte and a body. */
export const HandshakeType = {
	refusal: 0,
	pairingCommitment: 1,
	pairingKey: 2,
	pairingReveal: 3,
	sessionOffer: 4,
	sessionAnswer: 5,
} as const;

/** A refusal's body is one byte: an index of this array. */
const REFUSAL_CODES = ['unsupported-version', 'not-accepting', 'busy', 'not-paired'] as const;

export interface Message {
	readonly type: number | undefined;
	readonly body: Uint8Array;
}

export function createUnexpectedMessageError({ type, body }: Message): NearbyError {
	return new NearbyError(
		'invalid-frame',
		`Unexpected message with type ${String(type)} and a ${body.length}-byte body`,
	);
}

export function writeHandshakeMessage(
	connection: Connection,
	type: number,
	body: Uint8Array,
): Promise<void> {
	return connection.writeFrame(concatBytes(Uint8Array.of(PROTOCOL_VERSION, type), body));
}

/** Tells the initiator why it is refused, then rejects with the same `code`. */
export async function refuseHandshake(
	connection: Connection,
	code: (typeof REFUSAL_CODES)[number],
): Promise<never> {
	const body = Uint8Array.of(REFUSAL_CODES.indexOf(code));
	await writeHandshakeMessage(connection, HandshakeType.refusal, body);
	throw new NearbyError(code);
}

/** Returns undefined if `frame` belongs to another protocol version. */
function parseHandshakeMessage(frame: Uint8Array): Message | undefined {
	return frame[0] === PROTOCOL_VERSION ? { type: frame[1], body: frame.subarray(2) } : undefined;
}

/** Reads the initiator's first message. */
export async function readOpeningMessage(connection: Connection): Promise<Message> {
	const message = parseHandshakeMessage(await connection.readFrame());
	return message ?? refuseHandshake(connection, 'unsupported-version');
}

/** Reads the body of the next message. Rejects with a refusal's code, or on any other message. */
export async function readHandshakeBody(
	connection: Connection,
	expectedType: number,
	expectedLength: number,
): Promise<Uint8Array> {
	const message = parseHandshakeMessage(await connection.readFrame());
	if (!message) throw new NearbyError('unsupported-version');
	const { type, body } = message;
	if (type === expectedType && body.length === expectedLength) return body;

	const refusalCode = REFUSAL_CODES.find((_, index) => index === body[0]);
	if (type === HandshakeType.refusal && refusalCode) throw new NearbyError(refusalCode);
	throw createUnexpectedMessageError(message);
}
