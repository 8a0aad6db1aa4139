import type { ChangeSet } from './change-set';
import { Database } from './database';
import type { EncryptedStorage } from './encrypted-storage';
import { UnreadableDatabaseError } from './errors';
import { listPageAddresses, readManifest } from './manifest';
import { migrateRows, MIGRATION_ORDER } from './migrations/migrate-rows';
import type { MigrationContext } from './migrations/migration';
import type { OpenedStorage } from './open-storage';
import { readPage } from './page-codec';
import { findPageAddresses } from './storage-keys';

/** Resolves to undefined for a damaged value. Other errors may be transient, so they propagate. */
async function skipIfDamaged<Value>(read: Promise<Value>): Promise<Value | undefined> {
	try {
		return await read;
	} catch (error) {
		if (error instanceof UnreadableDatabaseError) return undefined;
		throw error;
	}
}

/** Puts the rows of every undamaged page. Without a manifest, a row's last written copy wins. */
export async function putUndamagedRows(
	{ storage, formatVersion }: OpenedStorage,
	changeSet: ChangeSet & MigrationContext,
): Promise<void> {
	const manifest = await skipIfDamaged(readManifest(storage, formatVersion));
	const addresses = manifest
		? listPageAddresses(manifest)
		: findPageAddresses(await storage.getAllKeys());
	for (const name of MIGRATION_ORDER) {
		for (const { collectionName, pageNumber } of addresses) {
			if (collectionName !== name) continue;
			const page = await skipIfDamaged(readPage(storage, name, pageNumber));
			if (!page) continue;
			changeSet.putRows(name, migrateRows(name, page.rows, page.formatVersion, changeSet));
		}
	}
}

/** Makes `rows` the whole content of the database. The old pages stay intact until it commits. */
export async function rebuildDatabase(storage: EncryptedStorage, rows: ChangeSet): Promise<void> {
	const lastAddress = findPageAddresses(await storage.getAllKeys()).at(-1);
	const nextPageNumber = lastAddress ? lastAddress.pageNumber + 1 : 0;
	await new Database(storage, { nextPageNumber, pages: {} }).commitChanges(rows);
}
