import { and, desc, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';

import { RefusalError } from '../errors';
import { createDatabase, type Database, findFirstRow, getFirstRow } from './client';
import { createPostgresReader } from './postgres-reader';
import { createPostgresWriter } from './postgres-writer';
import { challenges, sequenceCounter, sessions, uploads, writeCounts } from './schema';
import type { UploadKey } from '../store/rows';
import type { Store, TransientStore } from '../store/store';

const uploadByteLength = sql<number>`octet_length(${uploads.content})`;

function matchUpload({ ownerKey, id }: UploadKey): SQL | undefined {
	return and(eq(uploads.ownerKey, ownerKey), eq(uploads.id, id));
}

function createTransientStore(db: Database): TransientStore {
	const sessionQuery = db
		.select()
		.from(sessions)
		.where(eq(sessions.tokenDigest, sql.placeholder('tokenDigest')))
		.prepare('find_session');
	const writeCountQuery = db
		.insert(writeCounts)
		.values({
			memberKey: sql.placeholder('memberKey'),
			expiresAt: sql.placeholder('expiresAt'),
			count: 1,
		})
		.onConflictDoUpdate({
			target: [writeCounts.memberKey, writeCounts.expiresAt],
			set: { count: sql`${writeCounts.count} + 1` },
		})
		.returning()
		.prepare('increment_write_count');

	return {
		async insertChallenge(row) {
			await db.insert(challenges).values(row);
		},
		consumeChallenge: (challenge) =>
			findFirstRow(
				db.delete(challenges).where(eq(challenges.challenge, challenge)).returning(),
			),
		async insertSession(row) {
			await db.insert(sessions).values(row);
		},
		findSession: (tokenDigest) => findFirstRow(sessionQuery.execute({ tokenDigest })),
		async incrementWriteCount(memberKey, expiresAt) {
			const { count } = await getFirstRow(writeCountQuery.execute({ memberKey, expiresAt }));
			return count;
		},
		async getUploadByteLength(key) {
			const query = db.select({ byteLength: uploadByteLength }).from(uploads);
			const upload = await findFirstRow(query.where(matchUpload(key)));
			return upload?.byteLength ?? 0;
		},
		async appendUpload(part, offset) {
			if (offset === 0) {
				await db.insert(uploads).values(part).onConflictDoNothing();
				return;
			}
			await db
				.update(uploads)
				.set({
					content: sql`${uploads.content} || ${part.content}`,
					expiresAt: part.expiresAt,
				})
				.where(and(matchUpload(part), eq(uploadByteLength, offset)));
		},
		consumeUpload: (key) =>
			findFirstRow(db.delete(uploads).where(matchUpload(key)).returning()),
		async trimUploads(ownerKey, keptCount) {
			const isOwned = eq(uploads.ownerKey, ownerKey);
			const ids = db.select({ id: uploads.id }).from(uploads).where(isOwned);
			const excessIds = ids.orderBy(desc(uploads.expiresAt)).offset(keptCount);
			await db.delete(uploads).where(and(isOwned, inArray(uploads.id, excessIds)));
		},
		async deleteExpiredRows(currentTime) {
			for (const table of [challenges, sessions, writeCounts, uploads]) {
				await db.delete(table).where(lte(table.expiresAt, currentTime));
			}
		},
	};
}

type TransactionRunner = Store['runTransaction'];

function createTransactionRunner(client: PoolClient): TransactionRunner {
	// All queries of `db` use `client`, so they run inside its open transaction.
	const db = createDatabase(client);
	const transaction = { ...createPostgresReader(db), ...createPostgresWriter(db) };
	const lockQuery = db.select().from(sequenceCounter).for('update').prepare('lock_counter');

	return (operation) =>
		db.transaction(async () => {
			await lockQuery.execute();
			return operation(transaction);
		});
}

export function createPostgresStore(pool: Pool): Store {
	const db = createDatabase(pool);
	const runnerByClient = new WeakMap<PoolClient, TransactionRunner>();

	return {
		...createPostgresReader(db),
		...createTransientStore(db),
		// Checks the client out itself: given a pool, drizzle leaks the client if BEGIN fails.
		async runTransaction(operation) {
			const client = await pool.connect();
			const runOnClient = runnerByClient.get(client) ?? createTransactionRunner(client);
			runnerByClient.set(client, runOnClient);
			try {
				const result = await runOnClient(operation);
				client.release();
				return result;
			} catch (error) {
				// After a timeout, the connection may still be inside the transaction.
				const shouldDestroy = !(error instanceof RefusalError);
				client.release(shouldDestroy);
				throw error;
			}
		},
	};
}
