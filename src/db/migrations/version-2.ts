import type { Migration } from './migration';
import { migrateTopics } from './version-2-topics';

/** Converts the rows of a version 1 store or backup. */
export const VERSION_2_MIGRATION: Migration = {
	topics: migrateTopics,
};
