import {
	isWithinRecordLimit,
	MAX_PAGE_SIZE,
	MAX_TOPIC_COUNT_PER_MEMBER,
} from '@tare/protocol/community/limits';
import { getNameKey } from '@tare/protocol/community/name-key';
import type { PayloadByKind, SignedRecord } from '@tare/protocol/community/records';
import {
	hasValidSignature,
	parseRecord,
	type VerifiedRecord,
} from '@tare/protocol/community/signatures';
import type { FieldDef } from '@tare/protocol/field';
import { validateValues } from '@tare/protocol/validate-values';

import { verifyMemberSignature } from '../cryptography';
import { RefusalError } from '../errors';
import { readPayload, requireRecord } from './record-rows';
import type { StoreReader } from '../store/store';

/** Checks what needs no store: size, authorship, signature and schema. */
export function verifySubmission(
	signedRecord: SignedRecord,
	memberKey: string,
	origin: string,
): VerifiedRecord {
	if (!isWithinRecordLimit(signedRecord)) throw new RefusalError('record-too-large');
	if (signedRecord.authorKey !== memberKey) throw new RefusalError('not-the-author');
	if (!hasValidSignature(signedRecord, origin, verifyMemberSignature)) {
		throw new RefusalError('invalid-signature');
	}
	const record = parseRecord(signedRecord);
	if (!record) throw new RefusalError('invalid-input');
	return record;
}

async function getTopicFields(reader: StoreReader, topicId: string): Promise<readonly FieldDef[]> {
	const topic = await requireRecord(reader, 'topic', topicId);
	return readPayload('topic', topic).snapshot.fields;
}

async function listTopicNames(reader: StoreReader, before?: number): Promise<string[]> {
	const rows = await reader.listHistory({ kind: 'topic', before, limit: MAX_PAGE_SIZE });
	if (rows.length === 0) return [];
	const names = rows.map((row) => readPayload('topic', row).snapshot.name);
	return [...names, ...(await listTopicNames(reader, rows.at(-1)?.createdSequence))];
}

async function validateTopic(
	reader: StoreReader,
	{ authorKey, payload }: VerifiedRecord<'topic'>,
): Promise<void> {
	const topicCount = await reader.countTopics(authorKey);
	if (topicCount >= MAX_TOPIC_COUNT_PER_MEMBER) throw new RefusalError('topic-limit-exceeded');

	const nameKeys = (await listTopicNames(reader)).map(getNameKey);
	if (nameKeys.includes(getNameKey(payload.snapshot.name)))
		throw new RefusalError('topic-name-taken');
}

async function validatePost(
	reader: StoreReader,
	{ recordId, payload }: VerifiedRecord<'post'>,
): Promise<void> {
	const fields = await getTopicFields(reader, payload.topicId);
	// An author may share any subset of the fields.
	const optionalFields = fields.map((field) => ({ ...field, required: false }));
	const [error] = validateValues(optionalFields, payload.values);
	if (error) {
		const field = fields.find(({ id }) => id === error.fieldId);
		if (!field) throw new RefusalError('invalid-values');
		const reason = `This topic does not allow that value for ${field.name}.`;
		throw new RefusalError('invalid-values', { reason });
	}

	if (payload.mediaId === undefined) return;
	const media = await reader.listPostMedia(recordId);
	if (!media.some(({ id }) => id === payload.mediaId)) throw new RefusalError('media-not-found');
}

async function validateRequest(
	reader: StoreReader,
	payload: PayloadByKind['request'],
): Promise<void> {
	const fields = await getTopicFields(reader, payload.topicId);
	if (fields.some(({ id }) => id === payload.fieldId)) return;
	throw new RefusalError('invalid-values', { reason: 'This topic does not have that field.' });
}

/** Checks what needs the store: a topic's count and name, and the topic, post or media referred to. */
export async function validateRecord(reader: StoreReader, record: VerifiedRecord): Promise<void> {
	if (record.kind === 'topic') await validateTopic(reader, record);
	if (record.kind === 'post') await validatePost(reader, record);
	if (record.kind === 'reply') await requireRecord(reader, 'post', record.payload.postId);
	if (record.kind === 'request') await validateRequest(reader, record.payload);
}
