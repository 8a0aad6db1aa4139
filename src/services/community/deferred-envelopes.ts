import type { Mutex } from 'async-mutex';

import { decryptEnvelope } from '@tare/protocol/community/encryption';
import {
	type Envelope,
	type EnvelopeReference,
	storedEnvelopeSchema,
} from '@tare/protocol/community/envelope';
import { decodeDirectPayload } from '@tare/protocol/direct-payload';

import { receiveEnvelope } from './receive-envelope';
import { hasRefusalCode } from './service-error';
import type { CommunitySession } from './session';

/** A text or an attachment stands alone. Any other record may refer to an earlier one. */
function dependsOnDeferredEnvelope(
	{ deferredEnvelopes, signer }: CommunitySession,
	envelope: Envelope,
): boolean {
	if (!deferredEnvelopes.some(({ senderKey }) => senderKey === envelope.senderKey)) return false;
	const plaintext = decryptEnvelope(envelope, signer);
	const recordKind = plaintext && decodeDirectPayload(plaintext)?.record.kind;
	return recordKind !== undefined && recordKind !== 'text' && recordKind !== 'attachment';
}

/** Receives an envelope now, unless it must be downloaded or must wait for one that is. */
export async function receiveOrDeferEnvelope(
	session: CommunitySession,
	envelope: Envelope | EnvelopeReference,
): Promise<void> {
	const isDeferred = session.deferredEnvelopes.some(
		({ kind, senderKey, id }) =>
			kind === envelope.kind && senderKey === envelope.senderKey && id === envelope.id,
	);
	if (isDeferred) return;
	if ('ciphertext' in envelope && !dependsOnDeferredEnvelope(session, envelope)) {
		await receiveEnvelope(session, envelope);
	} else {
		session.deferredEnvelopes.push(envelope);
	}
}

/** Resolves to undefined if the envelope has expired or has been delivered in the meantime. */
async function fetchEnvelope(
	{ http }: CommunitySession,
	{ kind, senderKey, id }: EnvelopeReference,
): Promise<Envelope | undefined> {
	try {
		const response = await http.get(`/envelopes/${kind}/${senderKey}/${id}`);
		return storedEnvelopeSchema.parse(response.data);
	} catch (error) {
		if (hasRefusalCode(error, 'record-not-found')) return undefined;
		throw error;
	}
}

/** Receives the deferred envelopes in order. It holds `mutex` only while it stores one. */
export async function receiveDeferredEnvelopes(
	session: CommunitySession,
	mutex: Mutex,
): Promise<void> {
	const { deferredEnvelopes } = session;
	for (let next = deferredEnvelopes[0]; next; next = deferredEnvelopes[0]) {
		const envelope = 'ciphertext' in next ? next : await fetchEnvelope(session, next);
		if (envelope) await mutex.runExclusive(() => receiveEnvelope(session, envelope));
		deferredEnvelopes.shift();
	}
}
