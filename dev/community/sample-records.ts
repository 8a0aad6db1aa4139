import {
	deriveRecordId,
	type PayloadByKind,
	type RecordKind,
} from '@tare/protocol/community/records';
import { DAY_MS, MINUTE_MS } from '@tare/protocol/time';
import type { SharedTopic } from '@tare/protocol/topic-snapshot';

import type { SampleNumber, SampleTopic } from './sample-topics';
import { computeDigest } from '../../server/src/cryptography';

export const HISTORY_DAY_COUNT = 90;
const REQUEST_RANGE_MS = 30 * DAY_MS;
const REPLY_DELAY_MS = 7 * MINUTE_MS;

export interface SampleRecord {
	readonly kind: RecordKind;
	readonly payload: PayloadByKind[RecordKind];
	readonly authorName: string;
	readonly receivedAt: number;
}

interface TopicScope {
	readonly topic: SampleTopic;
	readonly topicId: string;
	readonly currentTime: number;
	readonly getMemberKey: (name: string) => string;
}

/** Returns a pseudorandom number in [0, 1) that is the same for `seed` on every start. */
function hashToFraction(seed: string): number {
	return Number.parseInt(computeDigest(seed).slice(0, 8), 16) / 2 ** 32;
}

/** Returns an id that is the same for `name` on every start. */
export function createSampleId(topic: SampleTopic, name: string): string {
	return deriveRecordId('topic', topic.name, name);
}

export function buildTopicSnapshot(topic: SampleTopic): SharedTopic {
	const { name, icon, color, fields, quotient, headlineFieldName } = topic;
	return {
		name,
		icon,
		color,
		fields: fields.map((field) => ({
			...field,
			id: createSampleId(topic, field.name),
			required: false,
		})),
		calculatedFields: [
			{
				id: createSampleId(topic, quotient.name),
				name: quotient.name,
				leftFieldId: createSampleId(topic, quotient.dividend),
				operator: 'divide',
				rightFieldId: createSampleId(topic, quotient.divisor),
			},
		],
		headlineFieldIds: [createSampleId(topic, headlineFieldName)],
	};
}

function createSampler(authorName: string, entryId: string): SampleNumber {
	return (mean, spread, decimalCount = 0) => {
		const habit = hashToFraction(`${authorName}/${spread}`);
		const noise = hashToFraction(`${entryId}/${mean}`);
		return Number((mean + (habit + noise - 1) * spread).toFixed(decimalCount));
	};
}

/** Returns a post and its replies. `postIndex` 0 is the newest. */
function buildThread(scope: TopicScope, postIndex: number): SampleRecord[] {
	const { topic, topicId, currentTime, getMemberKey } = scope;
	const { memberNames, threads, postsPerDay } = topic;
	const id = createSampleId(topic, `post/${postIndex}`);
	const authorIndex = Math.floor(hashToFraction(`${id}/author`) * memberNames.length);
	const getMemberName = (offset: number): string =>
		memberNames[(authorIndex + offset) % memberNames.length] ?? memberNames[0];
	const authorName = getMemberName(0);

	const ageInDays = (postIndex + 0.05 + hashToFraction(id) / 2) / postsPerDay;
	const measuredAt = Math.round(currentTime - ageInDays * DAY_MS);
	const valuesByName = topic.createValues(createSampler(authorName, id), ageInDays);
	const values = Object.fromEntries(
		Object.entries(valuesByName).map(([name, value]) => [createSampleId(topic, name), value]),
	);
	// Every second post has a note.
	const thread = postIndex % 2 === 0 ? threads[(postIndex / 2) % threads.length] : undefined;
	const [note, ...replyTexts] = thread ?? [];

	const postId = deriveRecordId('post', getMemberKey(authorName), id);
	const replies = replyTexts.map((text, replyIndex): SampleRecord => ({
		kind: 'reply',
		payload: { id: createSampleId(topic, `${id}/${replyIndex}`), postId, text },
		authorName: getMemberName(replyIndex + 1),
		receivedAt: measuredAt + (replyIndex + 1) * REPLY_DELAY_MS,
	}));
	const payload = { id, revision: 1, topicId, measuredAt, values, note };
	return [{ kind: 'post', payload, authorName, receivedAt: measuredAt }, ...replies];
}

export function formatUtcDate(timestamp: number): string {
	return new Date(timestamp).toISOString().slice(0, 10);
}

function buildRequest({ topic, topicId, currentTime }: TopicScope): SampleRecord {
	const { fieldName, note, ageInDays } = topic.request;
	const receivedAt = currentTime - ageInDays * DAY_MS;
	const payload = {
		id: createSampleId(topic, 'request'),
		topicId,
		fieldId: createSampleId(topic, fieldName),
		from: formatUtcDate(receivedAt - REQUEST_RANGE_MS),
		to: formatUtcDate(receivedAt),
		note,
	};
	return { kind: 'request', payload, authorName: topic.memberNames[0], receivedAt };
}

/** Returns the topic's posts, replies and data request. */
export function buildSampleRecords(scope: TopicScope): SampleRecord[] {
	const postCount = HISTORY_DAY_COUNT * scope.topic.postsPerDay;
	const threads = Array.from({ length: postCount }, (_, index) => buildThread(scope, index));
	return [...threads.flat(), buildRequest(scope)];
}
