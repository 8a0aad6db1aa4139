/* eslint-disable @typescript-eslint/require-await -- StoreReader is asynchronous; maps are not. */
import { flatGroup, quantileSorted, rollup, sort, sum } from 'd3-array';

import type { FieldStatistics, TopicStatistics } from '@tare/protocol/community/routes';

import { getEnvelopeKey, type MemoryTables, selectRows } from './memory-tables';
import type { RecordRow } from '../../server/src/store/rows';
import type { SequenceRange, StatisticsFilter, StoreReader } from '../../server/src/store/store';

interface Sample {
	readonly authorKey: string;
	readonly value: number;
}

function selectRange<Row extends { readonly sequence: number }>(
	rows: Iterable<Row>,
	{ after, until, limit }: SequenceRange,
): Row[] {
	const matchingRows = [...rows].filter(({ sequence }) => sequence > after && sequence <= until);
	return sort(matchingRows, ({ sequence }) => sequence).slice(0, limit);
}

function countAuthors(rows: readonly { readonly authorKey: string }[]): number {
	return new Set(rows.map(({ authorKey }) => authorKey)).size;
}

function summarizeField(fieldId: string, samples: readonly Sample[]): FieldStatistics {
	const sortedValues = sort(samples.map(({ value }) => value));
	const getQuantile = (fraction: number): number => quantileSorted(sortedValues, fraction) ?? NaN;
	return {
		fieldId,
		postCount: samples.length,
		memberCount: countAuthors(samples),
		min: getQuantile(0),
		lowerQuartile: getQuantile(0.25),
		median: getQuantile(0.5),
		upperQuartile: getQuantile(0.75),
		max: getQuantile(1),
	};
}

function summarizePosts(posts: readonly RecordRow[]): TopicStatistics {
	const samples = posts.flatMap(({ authorKey, numericValues }) =>
		Object.entries(numericValues ?? {}).map(([fieldId, value]) => ({
			authorKey,
			fieldId,
			value,
		})),
	);
	const groups = flatGroup(samples, ({ fieldId }) => fieldId);
	return {
		postCount: posts.length,
		memberCount: countAuthors(posts),
		fields: groups.map(([fieldId, fieldSamples]) => summarizeField(fieldId, fieldSamples)),
	};
}

export function createMemoryReader(tables: MemoryTables): StoreReader {
	const { checkpoints, invitations, members, memberRemovals, records, envelopes, media } = tables;
	const isActive = (publicKey: string): boolean => members.get(publicKey)?.status === 'active';

	function selectHistory(): RecordRow[] {
		return selectRows(records, ({ kind }) => kind === 'post' || kind === 'reply');
	}

	function selectWindow({ topicId, from, to }: StatisticsFilter): RecordRow[] {
		return selectRows(records, (row) => row.parentId === topicId).filter(
			({ measuredAt }) => measuredAt !== null && measuredAt >= from && measuredAt <= to,
		);
	}

	return {
		findLatestCheckpoint: async () => checkpoints.at(-1),
		findCheckpoint: async (sequence) => checkpoints[sequence - 1],

		findInvitation: async (tokenDigest) => invitations.get(tokenDigest),
		listInvitations: async () => [...invitations.values()],

		findMember: async (publicKey) => members.get(publicKey),
		listMembers: async () => [...members.values()],
		listChangedMembers: async (range) => selectRange(members.values(), range),
		findMemberRemoval: async (memberKey) => memberRemovals.get(memberKey),

		findRecord: async (id) => records.get(id),
		listRecordStates: async (ids) => ids.flatMap((id) => records.get(id) ?? []),
		async listHistory({ kind, parentId, before = Infinity, limit }) {
			const rows = selectRows(records, (row) => row.kind === kind && !row.removedBy)
				.filter((row) => parentId === undefined || row.parentId === parentId)
				.filter((row) => row.createdSequence < before);
			return sort(rows, (row) => -row.createdSequence).slice(0, limit);
		},
		async listChangedRecords(kind, range) {
			const rows = selectRows(records, (row) => row.kind === kind);
			return selectRange(rows, range);
		},
		async listChangedThreads(authorKey, range) {
			const rows = selectHistory().filter((row) => {
				const post = row.kind === 'post' ? row : records.get(row.parentId ?? '');
				return post?.authorKey === authorKey;
			});
			return selectRange(rows, range);
		},
		countChangedHistory: async (range) => selectRange(selectHistory(), range).length,
		async listOrphanedRequests(limit) {
			const requests = selectRows(records, (row) => row.kind === 'request' && !row.removedBy);
			return requests.filter(({ authorKey }) => !isActive(authorKey)).slice(0, limit);
		},
		async countTopics(authorKey) {
			const topics = selectRows(records, (row) => row.kind === 'topic' && !row.removedBy);
			return topics.filter((topic) => topic.authorKey === authorKey).length;
		},
		async countReplies(postIds) {
			const parentIds = selectRows(records, (row) => row.kind === 'reply' && !row.removedBy)
				.flatMap((row) => row.parentId ?? [])
				.filter((parentId) => postIds.includes(parentId));
			return Object.fromEntries(rollup(parentIds, (group) => group.length, String));
		},
		computeStatistics: async (filter) => summarizePosts(selectWindow(filter)),
		listSamples: async (filter, limit) =>
			sort(selectWindow(filter), (row) => row.measuredAt)
				.reverse()
				.slice(0, limit),

		findEnvelope: async (reference) => envelopes.get(getEnvelopeKey(reference)),
		async listInbox(inboxKey, range) {
			const rows = selectRows(envelopes, (row) => row.inboxKey === inboxKey);
			return selectRange(rows, range);
		},
		listEnvelopeIds: async (scope, ids) =>
			ids.filter((id) => envelopes.has(getEnvelopeKey({ ...scope, id }))),
		listUndeliverableEnvelopes: async (receivedUntil, limit) =>
			selectRows(envelopes, ({ ciphertext }) => ciphertext !== null)
				.filter((row) => row.receivedAt <= receivedUntil || !isActive(row.recipientKey))
				.slice(0, limit),

		findMediaContent: async (id) => media.get(id)?.content,
		listPostMedia: async (postId) => selectRows(media, (row) => row.postId === postId),
		async sumMediaBytes(ownerKey) {
			const rows = selectRows(media, (row) => row.ownerKey === ownerKey);
			return sum(rows, (row) => row.byteLength);
		},
	};
}
