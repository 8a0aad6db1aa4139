import { eq, lte, sql } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';

import { RefusalError } from '../errors';
import { createDatabase, type Database, findFirstRow, getFirstRow } from './client';
import { createPostgresReader } from './postgres-reader';
import { createPostgresWriter } from './postgres-writer';
import { challenges, sequenceCounter, sessions, writeCounts } from './schema';
import type { Store, TransientStore } from '../store/store';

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
		async deleteExpiredRows(currentTime) {
			for (const table of [challenges, sessions, writeCounts]) {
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
