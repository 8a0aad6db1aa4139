import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import type { Cryptography } from '@/adapters/cryptography';
import type { ByteStream } from '@/adapters/nearby-transport';
import type { KeyPair } from '@tare/protocol/identity-keys';

import { type Connection, runHandshake } from './connection';
import {
	createUnexpectedMessageError,
	HandshakeType,
	readHandshakeBody,
	refuseHandshake,
	writeHandshakeMessage,
} from './handshake-messages';
import {
	computeSharedSecret,
	generateEphemeralKeyPair,
	KEY_LENGTH,
	type KeyMaterial,
	labelBytes,
	type Role,
} from './key-schedule';
import { NearbyError } from './nearby-error';
import type { PairingResult } from './pairing';
import { createSecureChannel, MessageType, type SecureChannel } from './secure-channel';
import { createSession, type Session } from './session';

/** An offer is padded to a multiple of this many tags, which hides the exact number of peers. */
const TAG_COUNT_MULTIPLE = 16;

type PairedPeer = Pick<PairingResult, 'publicKey' | 'pairKey'>;

export interface SessionOptions extends Pick<Cryptography, 'getRandomBytes'> {
	readonly keyPair: KeyPair;
	/** The body of this phone's Ready message. */
	readonly greeting?: Uint8Array;
	/**
	 * Every paired peer: an address does not reveal which of them, if any, is behind it. The user can
	 * unpair during the handshake, so check `session.peerKey` again afterwards.
	 */
	readonly peers: readonly PairedPeer[];
}

interface Candidate extends PairedPeer {
	/** The initiator's identity key, then the responder's, so a phone cannot match its own offer. */
	readonly identityKeys: Uint8Array;
}

function listCandidates({ keyPair, peers }: SessionOptions, role: Role): Candidate[] {
	return peers.map(({ publicKey, pairKey }) => {
		const identityKeys =
			role === 'initiator' ? keyPair.publicKey + publicKey : publicKey + keyPair.publicKey;
		return { publicKey, pairKey, identityKeys: hexToBytes(identityKeys) };
	});
}

/** Returns the tag in hexadecimal. */
function computeOfferTag({ pairKey, identityKeys }: Candidate, initiatorKey: Uint8Array): string {
	return bytesToHex(hmac(sha256, pairKey, labelBytes('offer', identityKeys, initiatorKey)));
}

function computeAnswerTag(
	peer: Candidate,
	initiatorKey: Uint8Array,
	responderKey: Uint8Array,
): Uint8Array {
	return hmac(
		sha256,
		peer.pairKey,
		labelBytes('answer', peer.identityKeys, initiatorKey, responderKey),
	);
}

function createOffer(
	initiatorKey: Uint8Array,
	candidates: readonly Candidate[],
	getRandomBytes: Cryptography['getRandomBytes'],
): Uint8Array {
	const tags = candidates.map((candidate) => computeOfferTag(candidate, initiatorKey));
	while (tags.length === 0 || tags.length % TAG_COUNT_MULTIPLE !== 0) {
		tags.push(bytesToHex(getRandomBytes(KEY_LENGTH)));
	}
	// Sorting hides a peer's index in the initiator's list.
	return concatBytes(initiatorKey, hexToBytes(tags.sort().join('')));
}

function parseOfferTags(offer: Uint8Array): Set<string> {
	const tags = new Set<string>();
	for (let offset = KEY_LENGTH; offset < offer.length; offset += KEY_LENGTH) {
		tags.add(bytesToHex(offer.subarray(offset, offset + KEY_LENGTH)));
	}
	return tags;
}

function createKeyMaterial(
	peer: Candidate,
	offer: Uint8Array,
	answer: Uint8Array,
	sharedSecret: Uint8Array,
): KeyMaterial {
	return {
		secret: concatBytes(peer.pairKey, sharedSecret),
		transcriptHash: sha256(labelBytes('session', peer.identityKeys, offer, answer)),
	};
}

/** An offer can be replayed, so only an encrypted frame proves that the peer is present. */
async function confirmSession(
	channel: SecureChannel,
	peerKey: string,
	{ greeting }: SessionOptions,
): Promise<Session> {
	await channel.writeMessage(MessageType.ready, greeting);
	const message = await channel.readMessage();
	if (message.type !== MessageType.ready) throw createUnexpectedMessageError(message);
	return createSession(channel, { peerKey, peerGreeting: message.body });
}

/**
 * Resolves once one of `options.peers` has proved that it is at the other end. On failure, closes
 * `stream` and rejects with a `NearbyError`.
 */
export function initiateSession(stream: ByteStream, options: SessionOptions): Promise<Session> {
	return runHandshake(stream, async (connection) => {
		const candidates = listCandidates(options, 'initiator');
		const { secretKey, publicKey } = generateEphemeralKeyPair(options.getRandomBytes);
		const offer = createOffer(publicKey, candidates, options.getRandomBytes);
		await writeHandshakeMessage(connection, HandshakeType.sessionOffer, offer);

		const answer = await readHandshakeBody(
			connection,
			HandshakeType.sessionAnswer,
			2 * KEY_LENGTH,
		);
		const responderKey = answer.subarray(0, KEY_LENGTH);
		const answerTag = answer.subarray(KEY_LENGTH);
		const peer = candidates.find((candidate) =>
			equalBytes(computeAnswerTag(candidate, publicKey, responderKey), answerTag),
		);
		if (!peer) throw new NearbyError('not-paired');

		const sharedSecret = computeSharedSecret(secretKey, responderKey);
		const keyMaterial = createKeyMaterial(peer, offer, answer, sharedSecret);
		const channel = createSecureChannel(connection, keyMaterial, 'initiator');
		return confirmSession(channel, peer.publicKey, options);
	});
}

export async function acceptSession(
	connection: Connection,
	offer: Uint8Array,
	options: SessionOptions,
): Promise<Session> {
	const initiatorKey = offer.subarray(0, KEY_LENGTH);
	const tags = parseOfferTags(offer);
	const peer = listCandidates(options, 'responder').find((candidate) =>
		tags.has(computeOfferTag(candidate, initiatorKey)),
	);
	// X25519 blocks the JavaScript thread, so an unpaired device is refused before it runs.
	if (!peer) return refuseHandshake(connection, 'not-paired');

	const { secretKey, publicKey } = generateEphemeralKeyPair(options.getRandomBytes);
	const answer = concatBytes(publicKey, computeAnswerTag(peer, initiatorKey, publicKey));
	await writeHandshakeMessage(connection, HandshakeType.sessionAnswer, answer);

	const sharedSecret = computeSharedSecret(secretKey, initiatorKey);
	const keyMaterial = createKeyMaterial(peer, offer, answer, sharedSecret);
	const channel = createSecureChannel(connection, keyMaterial, 'responder');
	return confirmSession(channel, peer.publicKey, options);
}
