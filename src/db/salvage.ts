import type { ChangeSet } from './change-set';
import { Database } from './database';
import type { EncryptedStorage } from './encrypted-storage';
import { listPageAddresses, type ManifestPage, readManifest } from './manifest';
import { migrateRows, MIGRATION_ORDER } from './migrations/migrate-rows';
import type { MigrationContext } from './migrations/migration';
import type { OpenedStorage } from './open-storage';
import { readPage } from './page-codec';
import type { QuarantinedPage } from './quarantine';
import { findPageAddresses, getPageKey } from './storage-keys';

export interface DamageReport {
	readonly unreadablePages: readonly QuarantinedPage[];
	/** Without it, the rows may include removed ones whose pages an interrupted change left behind. */
	readonly hasPageList: boolean;
}

/** Rejects unless both the pages in use and the quarantined ones are known. */
async function readPageList({ storage, formatVersion }: OpenedStorage): Promise<ManifestPage[]> {
	const pages = listPageAddresses(await readManifest(storage, formatVersion));
	for (const { collectionName, pageNumber } of pages) {
		if (collectionName === 'quarantinedPages')
			await readPage(storage, collectionName, pageNumber);
	}
	return pages;
}

/** Includes the quarantined pages themselves, so their rows in `quarantinedPages` are not needed. */
async function listStoredPages(storage: EncryptedStorage): Promise<ManifestPage[]> {
	return findPageAddresses(await storage.getAllKeys()).filter(
		({ collectionName }) => collectionName !== 'quarantinedPages',
	);
}

/**
 * Puts the migrated rows of every readable page, and writes nothing. A failure of any kind counts as
 * unreadable, because a transient one cannot be told from damage. A row's last written copy wins.
 */
export async function putReadableRows(
	openedStorage: OpenedStorage,
	changeSet: ChangeSet & MigrationContext,
	collectionNames = MIGRATION_ORDER,
): Promise<DamageReport> {
	const { storage } = openedStorage;
	const pageList = await readPageList(openedStorage).catch(() => undefined);
	const addresses = pageList ?? (await listStoredPages(storage));
	const unreadablePages: QuarantinedPage[] = [];

	for (const name of collectionNames) {
		for (const address of addresses.filter(({ collectionName }) => collectionName === name)) {
			try {
				const { rows, formatVersion } = await readPage(storage, name, address.pageNumber);
				changeSet.putRows(name, migrateRows(name, rows, formatVersion, changeSet));
			} catch {
				unreadablePages.push({ ...address, id: getPageKey(address) });
			}
		}
	}
	return { unreadablePages, hasPageList: pageList !== undefined };
}

/** Makes `rows` the whole content of the database. The old pages stay intact until it commits. */
export async function rebuildDatabase(storage: EncryptedStorage, rows: ChangeSet): Promise<void> {
	const usedKeys = [
		...(await storage.getAllKeys()),
		...rows.getChanges('quarantinedPages').keys(),
	];
	const lastAddress = findPageAddresses(usedKeys).at(-1);
	const nextPageNumber = lastAddress ? lastAddress.pageNumber + 1 : 0;
	await new Database(storage, { nextPageNumber, pages: {} }).commitChanges(rows);
}
