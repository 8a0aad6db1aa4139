import type { EncryptedStorage } from './encrypted-storage';
import { COLLECTION_NAMES, type CollectionName } from './schema';
import { getManifestKey, type PageAddress } from './storage-keys';

/**
 * `newestTimestamp` is the latest `measuredAt` in a page of entries, and 0 in other pages. Version 1
 * did not record `rowCount`.
 */
export type PageSummary = readonly [pageNumber: number, newestTimestamp: number, rowCount?: number];

export interface ManifestPage extends PageAddress {
	readonly rowCount?: number;
}

/** Lists the pages that make up the database. Writing it commits a change. */
export interface Manifest {
	readonly nextPageNumber: number;
	readonly pages: Readonly<Partial<Record<CollectionName, readonly PageSummary[]>>>;
}

export const EMPTY_MANIFEST: Manifest = { nextPageNumber: 0, pages: {} };

export async function readManifest(
	storage: EncryptedStorage,
	formatVersion: number,
): Promise<Manifest> {
	return (await storage.readJson(getManifestKey(formatVersion))) as Manifest;
}

export function listPageAddresses(manifest: Manifest): ManifestPage[] {
	return COLLECTION_NAMES.flatMap((collectionName) =>
		(manifest.pages[collectionName] ?? []).map(([pageNumber, , rowCount]) => ({
			collectionName,
			pageNumber,
			rowCount,
		})),
	);
}
