import type { NearbyAddress } from '@/domain/nearby-address';
import type { Capability } from '@tare/protocol/capabilities';

import { decodeGreeting, encodeGreeting, type Greeting } from './greeting';
import { createDeferred, type Deferred } from './protocol/deferred';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './protocol/limits';
import { hasNearbyErrorCode, NearbyError } from './protocol/nearby-error';
import type { SendOptions } from './protocol/payload-sender';
import type { Session } from './protocol/session';
import {
	decodeSessionPayload,
	encodeSessionPayload,
	type RecordRefusalCode,
	type SessionPayload,
} from './session-payload';

/** `unanswered`: a peer that cannot refuse closed the session after the whole record was written. */
type RecordResult = 'stored' | 'unanswered' | RecordRefusalCode;

interface RecordChannelOptions {
	/** Sent to the peer, which otherwise cannot dial this phone without discovery. */
	readonly ownAddress: NearbyAddress | undefined;
	readonly storeAddress: (address: NearbyAddress) => Promise<void>;
	readonly storeGreeting: (greeting: Greeting) => Promise<void>;
	/** The record is acknowledged or refused once this resolves. A rejection closes the session. */
	readonly storeRecord: (record: Uint8Array) => Promise<'stored' | RecordRefusalCode>;
}

/** Acknowledged records over one session. Any invalid payload closes it. */
export interface RecordChannel {
	/** Resolves once the peer has answered. A short record may overtake a long one. */
	readonly sendRecord: (
		record: Uint8Array,
		onProgress: (fraction: number) => void,
	) => Promise<RecordResult>;
	readonly sendDisplayName: (displayName: string) => void;
	readonly hasCapability: (capability: Capability) => boolean;
	/** Resolves once the session has ended and nothing more will be stored. */
	readonly closed: Promise<void>;
	readonly close: () => void;
}

export function openRecordChannel(session: Session, options: RecordChannelOptions): RecordChannel {
	const greeting = decodeGreeting(session.peerGreeting);
	/** In the order of the records' final chunks, which is the order of the peer's answers. */
	const pendingResults: Deferred<RecordResult>[] = [];

	function hasCapability(capability: Capability): boolean {
		return greeting.capabilities.includes(capability);
	}

	function sendPayload(payload: SessionPayload, sendOptions?: SendOptions): Promise<void> {
		return session.sendPayload(encodeSessionPayload(payload), {
			...sendOptions,
			allowsInterleaving: hasCapability('interleaving'),
		});
	}

	/** Does not wait: if both receive loops waited for a send, neither would return credits. */
	function queuePayload(payload: SessionPayload): void {
		sendPayload(payload).catch(session.close);
	}

	function resolveResult(result: RecordResult): void {
		const pendingResult = pendingResults.shift();
		if (!pendingResult)
			throw new NearbyError('invalid-frame', 'Received an answer to no record');
		pendingResult.resolve(result);
	}

	async function answerRecord(record: Uint8Array): Promise<void> {
		const result = await options.storeRecord(record);
		if (result === 'stored') queuePayload({ kind: 'acknowledgement' });
		else if (hasCapability('refusal')) queuePayload({ kind: 'refusal', code: result });
		else throw new NearbyError('cancelled', `The peer cannot take the refusal "${result}"`);
	}

	async function handlePayload(payload: SessionPayload): Promise<void> {
		if (payload.kind === 'acknowledgement') resolveResult('stored');
		else if (payload.kind === 'refusal') resolveResult(payload.code);
		else if (payload.kind === 'address') await options.storeAddress(payload.address);
		else if (payload.kind === 'record') await answerRecord(payload.body);
		else await options.storeGreeting(decodeGreeting(payload.body));
	}

	async function receivePayloads(): Promise<never> {
		await options.storeGreeting(greeting);
		for (;;) await handlePayload(decodeSessionPayload(await session.receivePayload()));
	}

	function endChannel(error: unknown): void {
		session.close();
		const isClosedByPeer = hasNearbyErrorCode(error, 'disconnected');
		if (isClosedByPeer && !hasCapability('refusal'))
			pendingResults.shift()?.resolve('unanswered');
		for (const pendingResult of pendingResults.splice(0)) pendingResult.reject(error);
	}

	function handleAcknowledgementTimeout(): void {
		// A 1.0 peer's acknowledgement waits behind the payload that it is sending.
		if (!session.isReceivingPayload()) session.close();
	}

	async function sendRecord(
		body: Uint8Array,
		onProgress: (fraction: number) => void,
	): Promise<RecordResult> {
		const pendingResult = createDeferred<RecordResult>();
		let timer: ReturnType<typeof setInterval> | undefined;

		function handleFinalChunk(): void {
			pendingResults.push(pendingResult);
			timer = setInterval(handleAcknowledgementTimeout, ACKNOWLEDGEMENT_TIMEOUT_MS);
		}

		try {
			const [result] = await Promise.all([
				pendingResult.promise,
				sendPayload(
					{ kind: 'record', body },
					{ onProgress, onFinalChunk: handleFinalChunk },
				),
			]);
			return result;
		} finally {
			clearInterval(timer);
		}
	}

	function sendDisplayName(displayName: string): void {
		if (!hasCapability('renaming')) return;
		queuePayload({ kind: 'greeting', body: encodeGreeting(displayName) });
	}

	if (options.ownAddress) queuePayload({ kind: 'address', address: options.ownAddress });
	const closed = receivePayloads().catch(endChannel);
	return { sendRecord, sendDisplayName, hasCapability, closed, close: session.close };
}
