import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { ServerOptions } from 'socket.io';

import { UsageError } from '../errors';
import { applyMigrations, createPool } from './client';
import { createPostgresStore } from './postgres-store';
import type { Store } from '../store/store';

const STORE_CONNECTION_COUNT = 10;
/** One listens and one publishes, so an instance's events are published in order. */
const ADAPTER_CONNECTION_COUNT = 2;

export interface PostgresConnection {
	readonly store: Store;
	readonly socketAdapter: ServerOptions['adapter'];
	/** Resolves once the events emitted so far have been published to the other instances. */
	readonly flushEvents: () => Promise<void>;
	/** Call after closing the Socket.IO server, which releases the listening connection. */
	readonly close: () => Promise<void>;
}

/** The adapter never releases a listening client that disconnects, which would exhaust the pool. */
function releaseDisconnectedClients(pool: Pool): void {
	const acquiredClients = new Set<PoolClient>();
	pool.on('acquire', (client) => acquiredClients.add(client));
	pool.on('release', (_error, client) => acquiredClients.delete(client));
	pool.on('connect', (client) => {
		client.once('end', () => {
			if (acquiredClients.has(client)) client.release(true);
		});
	});
}

function describeFailure(error: unknown): string {
	if (error instanceof AggregateError) return describeFailure(error.errors[0]);
	if (!(error instanceof Error)) return String(error);
	return error.cause ? describeFailure(error.cause) : error.message;
}

/** Applies pending migrations, then opens the connection pools. */
export async function connectPostgres(databaseUrl: string): Promise<PostgresConnection> {
	await applyMigrations(databaseUrl).catch((error: unknown) => {
		throw new UsageError(`Cannot use the database at DATABASE_URL: ${describeFailure(error)}`);
	});

	const storePool = createPool(databaseUrl, STORE_CONNECTION_COUNT);
	const adapterPool = createPool(databaseUrl, ADAPTER_CONNECTION_COUNT);
	releaseDisconnectedClients(adapterPool);
	return {
		store: createPostgresStore(storePool),
		socketAdapter: createAdapter(adapterPool),
		async flushEvents() {
			await adapterPool.query('select 1');
		},
		async close() {
			await Promise.all([storePool.end(), adapterPool.end()]);
		},
	};
}
