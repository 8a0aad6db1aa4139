import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { ServerOptions } from 'socket.io';

import { createPool } from './client';

/** One listens and one publishes, so an instance's events are published in order. */
const CONNECTION_COUNT = 2;

/**
 * Carries Socket.IO events between processes through LISTEN and NOTIFY. Its pool lasts until the
 * process exits: an adapter closed while connecting keeps its client, so `pool.end` would hang.
 */
export interface EventRelay {
	readonly socketAdapter: ServerOptions['adapter'];
	/** Calls `listener` when events arrive again after an interruption, in which some were lost. */
	readonly onRecovery: (listener: () => void) => void;
	/** Resolves once the events emitted so far have been published. */
	readonly flushEvents: () => Promise<unknown>;
}

/** Calls `listener` for a client that disconnects while checked out, as the listening one does. */
function watchAcquiredClients(pool: Pool, listener: (client: PoolClient) => void): void {
	const acquiredClients = new Set<PoolClient>();
	pool.on('acquire', (client) => acquiredClients.add(client));
	pool.on('release', (_error, client) => acquiredClients.delete(client));
	pool.on('connect', (client) => {
		client.once('end', () => {
			if (acquiredClients.has(client)) listener(client);
		});
	});
}

export function createEventRelay(databaseUrl: string): EventRelay {
	const pool = createPool(databaseUrl, CONNECTION_COUNT);
	const recoveryListeners: (() => void)[] = [];
	let isInterrupted = false;

	watchAcquiredClients(pool, (client) => {
		isInterrupted = true;
		// The adapter takes a new client without releasing this one, which would exhaust the pool.
		client.release(true);
	});
	// The adapter's own heartbeat is a notification, so one follows within seconds of LISTEN.
	pool.on('connect', (client) => {
		client.once('notification', () => {
			if (isInterrupted) recoveryListeners.forEach((listener) => listener());
			isInterrupted = false;
		});
	});

	return {
		socketAdapter: createAdapter(pool),
		onRecovery: (listener) => recoveryListeners.push(listener),
		flushEvents: () => pool.query('select 1'),
	};
}
