import { execFileSync } from 'node:child_process';

import { registerCleanup } from './cleanup';
import { createTemporaryDatabase } from './temporary-database';
import { applyMigrations, createPool } from '../../src/db/client';
import { createPostgresStore } from '../../src/db/postgres-store';

/** Opens a temporary database as the service does, after loading the SQL `dump` into it if given. */
export async function openTestDatabase(dump) {
	const { url, drop } = await createTemporaryDatabase();
	registerCleanup(drop);
	if (dump)
		execFileSync('psql', ['--no-psqlrc', '--set', 'ON_ERROR_STOP=1', url], { input: dump });
	await applyMigrations(url);
	const pool = createPool(url, 4);
	registerCleanup(() => pool.end());
	return {
		url,
		store: createPostgresStore(pool),
		createDump: () => execFileSync('pg_dump', ['--no-owner', url]),
	};
}

export async function createTestPostgresStore() {
	return (await openTestDatabase()).store;
}
