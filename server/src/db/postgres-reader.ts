import {
	and,
	asc,
	type Column,
	count,
	desc,
	eq,
	exists,
	gt,
	inArray,
	isNotNull,
	isNull,
	lt,
	lte,
	ne,
	or,
	type SQL,
	sql,
	sum,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Database, findFirstRow, getFirstRow } from './client';
import { queryRecords } from './query-records';
import { querySamples, queryStatistics } from './query-statistics';
import {
	checkpoints,
	envelopes,
	invitations,
	media,
	memberRemovals,
	members,
	records,
} from './schema';
import type { SequenceRange, StoreReader } from '../store/store';

function matchRange(sequence: Column, { after, until }: SequenceRange): SQL | undefined {
	return and(gt(sequence, after), lte(sequence, until));
}

function matchChangedHistory(range: SequenceRange): SQL | undefined {
	return and(inArray(records.kind, ['post', 'reply']), matchRange(records.sequence, range));
}

export function createPostgresReader(db: Database): StoreReader {
	// The queries that every write runs are prepared: building one costs as much as running it.
	const memberQuery = db
		.select()
		.from(members)
		.where(eq(members.publicKey, sql.placeholder('publicKey')))
		.prepare('find_member');
	const recordQuery = db
		.select()
		.from(records)
		.where(eq(records.id, sql.placeholder('id')))
		.prepare('find_record');
	const latestCheckpointQuery = db
		.select()
		.from(checkpoints)
		.orderBy(desc(checkpoints.sequence))
		.limit(1)
		.prepare('find_latest_checkpoint');
	const formerMemberKeys = db
		.select({ publicKey: members.publicKey })
		.from(members)
		.where(ne(members.status, 'active'));

	return {
		findLatestCheckpoint: () => findFirstRow(latestCheckpointQuery.execute()),
		findCheckpoint: (sequence) =>
			findFirstRow(db.select().from(checkpoints).where(eq(checkpoints.sequence, sequence))),

		findInvitation: (digest) =>
			findFirstRow(db.select().from(invitations).where(eq(invitations.tokenDigest, digest))),
		listInvitations: () => db.select().from(invitations).orderBy(invitations.createdAt),

		findMember: (publicKey) => findFirstRow(memberQuery.execute({ publicKey })),
		listMembers: () => db.select().from(members).orderBy(members.joinedAt),
		listChangedMembers: (range) =>
			db
				.select()
				.from(members)
				.where(matchRange(members.sequence, range))
				.orderBy(members.sequence)
				.limit(range.limit),
		findMemberRemoval: (memberKey) =>
			findFirstRow(
				db.select().from(memberRemovals).where(eq(memberRemovals.memberKey, memberKey)),
			),

		findRecord: (id) => findFirstRow(recordQuery.execute({ id })),
		listRecordStates: (ids) =>
			db
				.select({
					id: records.id,
					revision: records.revision,
					removedBy: records.removedBy,
				})
				.from(records)
				.where(inArray(records.id, [...ids])),
		listHistory: ({ kind, parentId, before, limit }) =>
			queryRecords(db, {
				condition: and(
					eq(records.kind, kind),
					isNull(records.removedBy),
					parentId === undefined ? undefined : eq(records.parentId, parentId),
					before === undefined ? undefined : lt(records.createdSequence, before),
				),
				getOrder: ({ createdSequence }) => desc(createdSequence),
				limit,
			}),
		listChangedRecords: (kind, range) =>
			queryRecords(db, {
				condition: and(eq(records.kind, kind), matchRange(records.sequence, range)),
				getOrder: ({ sequence }) => asc(sequence),
				limit: range.limit,
			}),
		listChangedThreads(authorKey, range) {
			const posts = alias(records, 'posts');
			const postId = sql`case ${records.kind} when 'post' then ${records.id} else ${records.parentId} end`;
			const ownPost = db
				.select({ id: posts.id })
				.from(posts)
				.where(and(eq(posts.id, postId), eq(posts.authorKey, authorKey)));
			return queryRecords(db, {
				condition: and(matchChangedHistory(range), exists(ownPost)),
				getOrder: ({ sequence }) => asc(sequence),
				limit: range.limit,
			});
		},
		countChangedHistory(range) {
			const ids = db.select({ id: records.id }).from(records);
			return db.$count(ids.where(matchChangedHistory(range)).limit(range.limit).as('ids'));
		},
		listOrphanedRequests(limit) {
			const isRequest = and(eq(records.kind, 'request'), isNull(records.removedBy));
			const isOrphaned = and(isRequest, inArray(records.authorKey, formerMemberKeys));
			return db.select().from(records).where(isOrphaned).limit(limit);
		},
		countTopics(authorKey) {
			const isTopic = and(eq(records.kind, 'topic'), isNull(records.removedBy));
			return db.$count(records, and(isTopic, eq(records.authorKey, authorKey)));
		},
		async countReplies(postIds) {
			const isReply = and(eq(records.kind, 'reply'), isNull(records.removedBy));
			const rows = await db
				.select({ postId: sql<string>`${records.parentId}`, replyCount: count() })
				.from(records)
				.where(and(isReply, inArray(records.parentId, [...postIds])))
				.groupBy(records.parentId);
			return Object.fromEntries(rows.map(({ postId, replyCount }) => [postId, replyCount]));
		},
		computeStatistics: (filter) => queryStatistics(db, filter),
		listSamples: (filter, limit) => querySamples(db, filter, limit),

		findEnvelope({ senderKey, kind, id }) {
			const hasKey = and(
				eq(envelopes.senderKey, senderKey),
				eq(envelopes.kind, kind),
				eq(envelopes.id, id),
			);
			return findFirstRow(db.select().from(envelopes).where(hasKey));
		},
		listInbox: (inboxKey, range) =>
			db
				.select()
				.from(envelopes)
				.where(and(eq(envelopes.inboxKey, inboxKey), matchRange(envelopes.sequence, range)))
				.orderBy(envelopes.sequence)
				.limit(range.limit),
		async listEnvelopeIds({ senderKey, kind }, ids) {
			const isInScope = and(eq(envelopes.senderKey, senderKey), eq(envelopes.kind, kind));
			const rows = await db
				.select({ id: envelopes.id })
				.from(envelopes)
				.where(and(isInScope, inArray(envelopes.id, [...ids])));
			return rows.map(({ id }) => id);
		},
		listUndeliverableEnvelopes(receivedUntil, limit) {
			const isUndeliverable = or(
				lte(envelopes.receivedAt, receivedUntil),
				inArray(envelopes.recipientKey, formerMemberKeys),
			);
			return db
				.select()
				.from(envelopes)
				.where(and(isNotNull(envelopes.ciphertext), isUndeliverable))
				.orderBy(envelopes.sequence)
				.limit(limit);
		},

		async findMediaContent(id) {
			const row = await findFirstRow(db.select().from(media).where(eq(media.id, id)));
			return row?.content;
		},
		listPostMedia: (postId) =>
			db
				.select({ id: media.id, digest: media.digest })
				.from(media)
				.where(eq(media.postId, postId)),
		async sumMediaBytes(ownerKey) {
			const query = db.select({ total: sum(media.byteLength) }).from(media);
			const { total } = await getFirstRow(query.where(eq(media.ownerKey, ownerKey)));
			return Number(total ?? 0);
		},
	};
}
