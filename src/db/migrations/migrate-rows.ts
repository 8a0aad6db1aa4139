import type { RowLists } from '@/db/change-set';
import { COLLECTION_NAMES, type CollectionName, LOAD_PHASES, type Rows } from '@/db/schema';

import type { Migration, MigrationContext } from './migration';
import { VERSION_2_MIGRATION } from './version-2';

/** The migration from version `n` has the index `n - 1`. */
const MIGRATIONS: readonly Migration[] = [VERSION_2_MIGRATION];

export const MIGRATION_ORDER: readonly CollectionName[] = [
	...COLLECTION_NAMES.filter((name) => LOAD_PHASES[name] === 'start-up'),
	...COLLECTION_NAMES.filter((name) => LOAD_PHASES[name] === 'background'),
];

export function createMigrationContext(rowsByName: RowLists): MigrationContext {
	return { getRows: (name) => rowsByName[name] ?? [] };
}

export function hasMigrationStep(name: CollectionName, formatVersion: number): boolean {
	return MIGRATIONS.slice(formatVersion - 1).some((migration) => migration[name]);
}

/** Converts `oldRows`, which were written in `formatVersion`, to the current format. */
export function migrateRows<Name extends CollectionName>(
	name: Name,
	oldRows: readonly unknown[],
	formatVersion: number,
	context: MigrationContext,
): readonly Rows[Name][] {
	let rows = oldRows;
	for (const migration of MIGRATIONS.slice(formatVersion - 1)) {
		rows = migration[name]?.(rows as never[], context) ?? rows;
	}
	return rows as Rows[Name][];
}
