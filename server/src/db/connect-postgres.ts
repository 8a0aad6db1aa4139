import { UsageError } from '../errors';
import { applyMigrations, createPool } from './client';
import { createEventRelay, type EventRelay } from './event-relay';
import { createPostgresStore } from './postgres-store';
import type { Store } from '../store/store';

const STORE_CONNECTION_COUNT = 10;

interface PostgresConnection {
	readonly store: Store;
	readonly relay: EventRelay;
	/** Waits for running queries and unpublished events. Call it just before the process exits. */
	readonly close: () => Promise<void>;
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

	const pool = createPool(databaseUrl, STORE_CONNECTION_COUNT);
	const relay = createEventRelay(databaseUrl);
	return {
		store: createPostgresStore(pool),
		relay,
		async close() {
			await Promise.allSettled([pool.end(), relay.flushEvents()]);
		},
	};
}
