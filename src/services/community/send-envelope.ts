import { createAnswerPoints } from '@/domain/community/data-request';
import { fitsInEnvelope } from '@/domain/community/envelope-size';
import { RecordNotFoundError } from '@/domain/errors';
import type { Person } from '@/domain/sharing/destination';
import { findGrant } from '@/domain/sharing/grant';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import type { SendResult } from '@/services/outbox/outbox-sender';
import { buildDirectPayload } from '@/services/sharing/build-direct-payload';
import { addAnnouncement } from '@/services/sharing/member-payloads';
import { getOutgoingEntry } from '@/services/sharing/outgoing-entry';
import { getTemporaryRootUri } from '@/services/temporary-files';
import { encodeAnswer } from '@tare/protocol/community/answer';
import { encryptEnvelope } from '@tare/protocol/community/encryption';
import { encodeDirectPayload, findPhotoEntry } from '@tare/protocol/direct-payload';

import { removeUnsentAnswer } from './answer-service';
import { type CommunitySession, runSessionTransaction } from './session';
import { type ProgressListener, submitEnvelope } from './uploads';

/** A JPEG of this size fits in an envelope. */
const REDUCED_PHOTO_SIDE_LENGTH = 900;

async function reducePhoto({ adapters }: CommunitySession, photo: Uint8Array): Promise<Uint8Array> {
	const { fileSystem, images, cryptography } = adapters;
	const sourceUri = `${getTemporaryRootUri(adapters)}/${cryptography.createUuid()}.jpg`;
	const temporaryUris = [sourceUri];
	try {
		await fileSystem.writeFile(sourceUri, photo);
		const reducedUri = await images.encodeJpeg(sourceUri, REDUCED_PHOTO_SIDE_LENGTH);
		temporaryUris.push(reducedUri);
		return await fileSystem.readBytes(reducedUri);
	} finally {
		await Promise.allSettled(temporaryUris.map((uri) => fileSystem.deletePath(uri)));
	}
}

async function buildMessagePlaintext(
	session: CommunitySession,
	item: OutboxItem,
	recipient: Person,
): Promise<Uint8Array> {
	const { record: bareRecord, photo } = await buildDirectPayload(session, item);
	const record = addAnnouncement(session.journal.store.getState(), recipient, bareRecord);
	const plaintext = encodeDirectPayload({ record, photo });
	const entry = findPhotoEntry(record);
	if (fitsInEnvelope(plaintext) || !photo || !entry) return plaintext;

	const reducedPhoto = await reducePhoto(session, photo);
	// The user may have edited the entry, or made it private, during the re-encoding.
	const { sharedEntry } = getOutgoingEntry(
		session.journal.store.getState(),
		entry.id,
		item.destination,
	);
	if (sharedEntry.revision !== entry.revision)
		return buildMessagePlaintext(session, item, recipient);
	return encodeDirectPayload({ record, photo: reducedPhoto });
}

/** Sends a text, an attached entry, an entry update or a shared topic's record to one member. */
export async function sendMessage(
	session: CommunitySession,
	item: OutboxItem,
	recipientKey: string,
	onProgress: ProgressListener,
): Promise<SendResult> {
	const recipient: Person = {
		kind: 'member',
		communityId: session.communityId,
		publicKey: recipientKey,
	};
	const plaintext = await buildMessagePlaintext(session, item, recipient);
	if (!fitsInEnvelope(plaintext)) return { code: 'too-large' };

	const envelope = encryptEnvelope(
		{ kind: 'message', id: item.id, recipientKey, plaintext },
		session.signer,
		session.adapters.cryptography.getRandomBytes,
	);
	await submitEnvelope(session, envelope, onProgress);
	return 'sent';
}

/** Sends the previewed values of the entries that are still granted to the requester. */
export async function sendAnswer(
	session: CommunitySession,
	{ id, recordId, destination }: OutboxItem,
	onProgress: ProgressListener,
): Promise<SendResult> {
	const state = session.journal.store.getState();
	const answer = state.requestResponses.get(recordId)?.answer;
	if (!answer || destination.kind !== 'requester') {
		throw new RecordNotFoundError('requestResponses', recordId);
	}

	const entryIds = answer.entryIds.filter((entryId) =>
		findGrant(state.entries.get(entryId)?.grants ?? [], destination),
	);
	const readings = entryIds.map(
		(entryId) => getOutgoingEntry(state, entryId, destination).sharedEntry,
	);
	const points = createAnswerPoints(readings, answer.fieldPair);
	if (points.length === 0) {
		// Nothing is left to send, so the request is open again.
		await runSessionTransaction(session, (transaction) =>
			removeUnsentAnswer(transaction, recordId),
		);
		return 'sent';
	}

	const envelope = encryptEnvelope(
		{
			kind: 'answer',
			id,
			recipientKey: destination.publicKey,
			requestId: destination.requestId,
			plaintext: encodeAnswer(points),
		},
		session.signer,
		session.adapters.cryptography.getRandomBytes,
	);
	await submitEnvelope(session, envelope, onProgress);
	return 'sent';
}
