import { isNotNull, isNull } from 'drizzle-orm';
import {
	bigint,
	bigserial,
	boolean,
	customType,
	index,
	integer,
	jsonb,
	pgTable,
	primaryKey,
	text,
	timestamp,
	unique,
	uuid,
} from 'drizzle-orm/pg-core';

// store/rows.ts documents the columns. Times are epoch milliseconds, as on the wire.

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const AS_NUMBER = { mode: 'number' } as const;

/** Holds one row, which every transaction locks first. */
export const sequenceCounter = pgTable('sequence_counter', {
	value: bigint(AS_NUMBER).notNull(),
});

export const checkpoints = pgTable('checkpoints', {
	sequence: bigint(AS_NUMBER).primaryKey(),
	nonce: uuid().notNull().defaultRandom(),
});

export const invitations = pgTable('invitations', {
	id: text().primaryKey(),
	tokenDigest: text().notNull().unique('invitations_token_digest_unique'),
	createdAt: bigint(AS_NUMBER).notNull(),
	expiresAt: bigint(AS_NUMBER).notNull(),
	maxUseCount: integer().notNull(),
	useCount: integer().notNull(),
	isRevoked: boolean().notNull(),
});

export const members = pgTable('members', {
	publicKey: text().primaryKey(),
	displayName: text().notNull(),
	status: text({ enum: ['active', 'left', 'removed'] }).notNull(),
	topicIds: uuid().array().notNull(),
	joinedAt: bigint(AS_NUMBER).notNull(),
	sequence: bigint(AS_NUMBER).notNull().unique(),
});

export const memberRemovals = pgTable('member_removals', {
	memberKey: text()
		.primaryKey()
		.references(() => members.publicKey),
	removedAt: bigint(AS_NUMBER).notNull(),
});

export const records = pgTable(
	'records',
	{
		id: uuid().primaryKey(),
		kind: text({ enum: ['topic', 'post', 'reply', 'request'] }).notNull(),
		authorKey: text()
			.notNull()
			.references(() => members.publicKey),
		parentId: uuid(),
		revision: integer().notNull(),
		payload: text(),
		signature: text(),
		measuredAt: bigint(AS_NUMBER),
		numericValues: jsonb().$type<Record<string, number>>(),
		removedBy: text({ enum: ['author', 'organiser'] }),
		receivedAt: bigint(AS_NUMBER).notNull(),
		createdSequence: bigint(AS_NUMBER).notNull(),
		sequence: bigint(AS_NUMBER).notNull(),
	},
	(table) => [
		index('records_catch_up_index').on(table.kind, table.sequence),
		index('records_history_index')
			.on(table.kind, table.createdSequence)
			.where(isNull(table.removedBy)),
		index('records_parent_history_index')
			.on(table.parentId, table.kind, table.createdSequence)
			.where(isNull(table.removedBy)),
		index('records_statistics_index')
			.on(table.parentId, table.measuredAt)
			.where(isNotNull(table.measuredAt)),
	],
);

export const envelopes = pgTable(
	'envelopes',
	{
		senderKey: text()
			.notNull()
			.references(() => members.publicKey),
		kind: text({ enum: ['message', 'answer'] }).notNull(),
		id: uuid().notNull(),
		recipientKey: text()
			.notNull()
			.references(() => members.publicKey),
		inboxKey: text().notNull(),
		requestId: uuid(),
		ciphertext: text(),
		failureCode: text({ enum: ['recipient-left', 'uncollected'] }),
		settledAt: bigint(AS_NUMBER),
		receivedAt: bigint(AS_NUMBER).notNull(),
		sequence: bigint(AS_NUMBER).notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.senderKey, table.kind, table.id] }),
		index('envelopes_inbox_index').on(table.inboxKey, table.sequence),
		index('envelopes_undelivered_index').on(table.sequence).where(isNotNull(table.ciphertext)),
	],
);

export const media = pgTable(
	'media',
	{
		id: text().primaryKey(),
		ownerKey: text()
			.notNull()
			.references(() => members.publicKey),
		postId: uuid().notNull(),
		digest: text().notNull(),
		content: bytea().notNull(),
		byteLength: integer().notNull(),
		expiresAt: bigint(AS_NUMBER),
	},
	(table) => [
		unique('media_post_digest_unique').on(table.postId, table.digest),
		index('media_owner_index').on(table.ownerKey),
		index('media_expiry_index').on(table.expiresAt).where(isNotNull(table.expiresAt)),
	],
);

/** The bytes that count towards each member's storage quota. */
export const storageUsages = pgTable('storage_usages', {
	memberKey: text()
		.primaryKey()
		.references(() => members.publicKey),
	byteLength: bigint(AS_NUMBER).notNull(),
});

export const challenges = pgTable('challenges', {
	challenge: text().primaryKey(),
	expiresAt: bigint(AS_NUMBER).notNull(),
});

export const sessions = pgTable('sessions', {
	tokenDigest: text().primaryKey(),
	memberKey: text().notNull(),
	expiresAt: bigint(AS_NUMBER).notNull(),
});

export const writeCounts = pgTable(
	'write_counts',
	{
		memberKey: text().notNull(),
		expiresAt: bigint(AS_NUMBER).notNull(),
		count: integer().notNull(),
	},
	(table) => [primaryKey({ columns: [table.memberKey, table.expiresAt] })],
);

export const uploads = pgTable(
	'uploads',
	{
		ownerKey: text().notNull(),
		id: uuid().notNull(),
		content: bytea().notNull(),
		expiresAt: bigint(AS_NUMBER).notNull(),
	},
	(table) => [primaryKey({ columns: [table.ownerKey, table.id] })],
);

/** Socket.IO's adapter passes events through this table when they are too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
	id: bigserial(AS_NUMBER).primaryKey(),
	createdAt: timestamp({ withTimezone: true }).defaultNow(),
	payload: bytea(),
});
