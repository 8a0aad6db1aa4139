import type { EncryptedStorage } from './encrypted-storage';
import { decodeEntries, encodeEntries } from './entry-codec';
import type { CollectionName, Rows } from './schema';
import { getPageKey } from './storage-keys';

/** Converts between a page's rows and its JSON value. Authenticated pages need no validation. */
interface PageCodec<Row> {
	readonly encodeRows: (rows: readonly Row[]) => unknown;
	readonly decodeRows: (page: unknown) => Row[];
	readonly getNewestTimestamp: (rows: readonly Row[]) => number;
}

const COMPACT_CODECS: { readonly [Name in CollectionName]?: PageCodec<Rows[Name]> } = {
	entries: {
		encodeRows: encodeEntries,
		decodeRows: decodeEntries,
		getNewestTimestamp: (entries) => Math.max(...entries.map((entry) => entry.measuredAt)),
	},
};

export function getPageCodec<Name extends CollectionName>(
	collectionName: Name,
): PageCodec<Rows[Name]> {
	return (
		COMPACT_CODECS[collectionName] ?? {
			encodeRows: (rows) => rows,
			decodeRows: (page) => page as Rows[Name][],
			getNewestTimestamp: () => 0,
		}
	);
}

export async function readPageRows<Name extends CollectionName>(
	storage: EncryptedStorage,
	collectionName: Name,
	pageNumber: number,
): Promise<Rows[Name][]> {
	const page = await storage.readJson(getPageKey({ collectionName, pageNumber }));
	return getPageCodec(collectionName).decodeRows(page);
}
