import path from 'node:path';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool, type PoolClient } from 'pg';

import { SECOND_MS } from '@tare/protocol/time';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const MIGRATION_LOCK_ID = 1;

/** A database or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(client: Pool | PoolClient | Client): NodePgDatabase {
	return drizzle({ client, casing: 'snake_case' });
}

function ignoreConnectionError(): void {
	// The affected query rejects with the same error. An unhandled event would end the process.
}

export function createPool(databaseUrl: string, maxConnectionCount: number): Pool {
	const pool = new Pool({
		connectionString: databaseUrl,
		max: maxConnectionCount,
		keepAlive: true,
		// An unresponsive database gives a 503 before the app's 10 s timeout.
		connectionTimeoutMillis: 5 * SECOND_MS,
		statement_timeout: 8 * SECOND_MS,
		query_timeout: 9 * SECOND_MS,
		// Frees the counter row if an instance freezes inside a transaction.
		idle_in_transaction_session_timeout: 30 * SECOND_MS,
	});
	pool.on('error', ignoreConnectionError);
	pool.on('connect', (client) => client.on('error', ignoreConnectionError));
	return pool;
}

/** Instances that start together take turns; closing the connection releases the lock. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
	const client = new Client({
		connectionString: databaseUrl,
		connectionTimeoutMillis: 30 * SECOND_MS,
	});
	client.on('error', ignoreConnectionError);
	await client.connect();
	try {
		await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
		await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
	} finally {
		await client.end();
	}
}

export async function findFirstRow<Row>(query: PromiseLike<Row[]>): Promise<Row | undefined> {
	const [row] = await query;
	return row;
}

export async function getFirstRow<Row>(query: PromiseLike<Row[]>): Promise<Row> {
	const row = await findFirstRow(query);
	if (row === undefined) throw new RangeError('query must return a row, received none');
	return row;
}
