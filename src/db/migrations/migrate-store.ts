import { ChangeSet } from '@/db/change-set';
import { Database } from '@/db/database';
import type { EncryptedStorage } from '@/db/encrypted-storage';
import { readManifest } from '@/db/manifest';
import { LOAD_PHASES } from '@/db/schema';

import {
	createMigrationContext,
	hasMigrationStep,
	migrateRows,
	MIGRATION_ORDER,
} from './migrate-rows';

/**
 * Converts a store of `formatVersion` in one commit, which writes the changed pages and the current
 * version's manifest. Until then the old store is intact, so an interrupted migration starts again.
 */
export async function migrateStore(
	storage: EncryptedStorage,
	formatVersion: number,
): Promise<void> {
	const database = new Database(storage, await readManifest(storage, formatVersion));
	const changeSet = new ChangeSet();
	const rowsByName = {};
	const context = createMigrationContext(rowsByName);

	for (const name of MIGRATION_ORDER) {
		if (LOAD_PHASES[name] === 'background' && !hasMigrationStep(name, formatVersion)) continue;

		const oldRows = await database.loadCollection(name);
		const oldRowById = new Map(oldRows.map((row) => [row.id, row]));
		const rows = migrateRows(name, oldRows, formatVersion, context);
		for (const row of rows) {
			if (row !== oldRowById.get(row.id)) changeSet.putRow(name, row);
			oldRowById.delete(row.id);
		}
		for (const removedId of oldRowById.keys()) changeSet.removeRow(name, removedId);
		Object.assign(rowsByName, { [name]: rows });
	}
	await database.commitChanges(changeSet);
}
