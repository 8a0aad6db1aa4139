import { randomBytes } from 'node:crypto';

import { type AnswerPoint, encodeAnswer } from '@tare/protocol/community/answer';
import { encryptEnvelope } from '@tare/protocol/community/encryption';
import type { Signer } from '@tare/protocol/community/signatures';

import { createSampleSigners } from './sample-members';
import { formatUtcDate } from './sample-records';
import type { ServiceContext } from '../../server/src/services/context';
import { confirmDelivery, sendEnvelope } from '../../server/src/services/envelope-service';
import { readPayload } from '../../server/src/services/record-rows';
import type { RecordRow } from '../../server/src/store/rows';
import type { SequenceRange, StoreReader } from '../../server/src/store/store';

/** Returns the requested values among the posts of `authorKey`. */
async function listAnswerPoints(
	reader: StoreReader,
	authorKey: string,
	request: RecordRow,
): Promise<AnswerPoint[]> {
	const { topicId, fieldId, from, to } = readPayload('request', request);
	const posts = await reader.listHistory({ kind: 'post', parentId: topicId, limit: Infinity });
	return posts
		.filter((post) => post.authorKey === authorKey)
		.flatMap((post) => {
			const { measuredAt, values } = readPayload('post', post);
			const value = values[fieldId];
			const date = formatUtcDate(measuredAt);
			return value !== undefined && date >= from && date <= to ? { measuredAt, value } : [];
		});
}

async function answerRequest(
	context: ServiceContext,
	signer: Signer,
	request: RecordRow,
): Promise<void> {
	const { publicKey } = signer.keyPair;
	const points = await listAnswerPoints(context.store, publicKey, request);
	if (points.length === 0) return;

	const { id, authorKey: recipientKey } = request;
	const envelope = encryptEnvelope(
		{ kind: 'answer', id, recipientKey, requestId: id, plaintext: encodeAnswer(points) },
		signer,
		randomBytes,
	);
	await sendEnvelope(context, publicKey, envelope);
}

async function respondAsMember(
	context: ServiceContext,
	signer: Signer,
	range: SequenceRange,
): Promise<void> {
	const { publicKey } = signer.keyPair;
	const inbox = await context.store.listInbox(publicKey, range);
	const requests = await context.store.listChangedRecords('request', range);
	// A receipt in the inbox and a withdrawn request are refused, and need no response.
	await Promise.allSettled([
		...inbox.map((envelope) => confirmDelivery(context, publicKey, envelope)),
		...requests.map((request) => answerRequest(context, signer, request)),
	]);
}

/**
 * Returns a function that makes the sample members acknowledge the messages, and answer the data
 * requests, that have arrived since its previous call.
 */
export async function createSampleResponder(context: ServiceContext): Promise<() => Promise<void>> {
	const signers = createSampleSigners(context.community.origin);
	let checkpoint = await context.store.findLatestCheckpoint();

	return async () => {
		const after = checkpoint?.sequence ?? 0;
		checkpoint = await context.store.findLatestCheckpoint();
		const range = { after, until: checkpoint?.sequence ?? 0, limit: Infinity };
		for (const signer of signers.values()) await respondAsMember(context, signer, range);
	};
}
