import type { CollectionName, Rows } from '@/db/schema';

export interface MigrationContext {
	/**
	 * Returns the migrated rows of a start-up collection. Start-up collections are migrated first, in
	 * the order of `LOAD_PHASES`, so a step sees only those before its own. A backup has only topics.
	 */
	getRows<Name extends CollectionName>(name: Name): readonly Rows[Name][];
}

/**
 * One pure function for each collection whose rows change. A step declares the old row type as its
 * parameter, and returns an unchanged row as it is, so that the row's page is not rewritten.
 */
export type Migration = {
	readonly [Name in CollectionName]?: (
		oldRows: readonly never[],
		context: MigrationContext,
	) => readonly Rows[Name][];
};
