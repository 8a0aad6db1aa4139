import { eq, lte, sql } from 'drizzle-orm';
import type { Pool } from 'pg';

import { RefusalError } from '../errors';
import { createDatabase, type Database, findFirstRow, getFirstRow } from './client';
import { createPostgresReader } from './postgres-reader';
import { createPostgresWriter } from './postgres-writer';
import { challenges, sequenceCounter, sessions, writeCounts } from './schema';
import type { Store, StoreTransaction, TransientStore } from '../store/store';

function createTransientStore(db: Database): TransientStore {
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
		findSession: (tokenDigest) =>
			findFirstRow(db.select().from(sessions).where(eq(sessions.tokenDigest, tokenDigest))),
		async incrementWriteCount(memberKey, expiresAt) {
			const { count } = await getFirstRow(
				db
					.insert(writeCounts)
					.values({ memberKey, expiresAt, count: 1 })
					.onConflictDoUpdate({
						target: [writeCounts.memberKey, writeCounts.expiresAt],
						set: { count: sql`${writeCounts.count} + 1` },
					})
					.returning(),
			);
			return count;
		},
		async deleteExpiredRows(currentTime) {
			for (const table of [challenges, sessions, writeCounts]) {
				await db.delete(table).where(lte(table.expiresAt, currentTime));
			}
		},
	};
}

/** Checks the client out itself: given a pool, drizzle leaks the client if BEGIN fails. */
async function runLockedTransaction<Result>(
	pool: Pool,
	operation: (transaction: StoreTransaction) => Promise<Result>,
): Promise<Result> {
	const client = await pool.connect();
	try {
		const result = await createDatabase(client).transaction(async (db) => {
			await db.select().from(sequenceCounter).for('update');
			return operation({ ...createPostgresReader(db), ...createPostgresWriter(db) });
		});
		client.release();
		return result;
	} catch (error) {
		// After a timeout the connection may still be inside the transaction, so it is not reused.
		const shouldDestroy = !(error instanceof RefusalError);
		client.release(shouldDestroy);
		throw error;
	}
}

export function createPostgresStore(pool: Pool): Store {
	const db = createDatabase(pool);
	return {
		...createPostgresReader(db),
		...createTransientStore(db),
		runTransaction: (operation) => runLockedTransaction(pool, operation),
	};
}
