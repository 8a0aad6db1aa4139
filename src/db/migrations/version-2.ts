import type { Migration } from './migration';

/** Converts the rows of a version 1 store or backup. */
export const VERSION_2_MIGRATION: Migration = {};
