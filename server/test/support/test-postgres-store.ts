import { registerCleanup } from './cleanup';
import { createTemporaryDatabase } from './temporary-database';
import { applyMigrations, createPool } from '../../src/db/client';
import { createPostgresStore } from '../../src/db/postgres-store';

export async function createTestPostgresStore() {
	const database = await createTemporaryDatabase();
	registerCleanup(database.drop);
	await applyMigrations(database.url);
	const pool = createPool(database.url, 4);
	registerCleanup(() => pool.end());
	return createPostgresStore(pool);
}
