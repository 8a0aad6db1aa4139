import type { EncryptedStorage } from './encrypted-storage';
import { decodeEntries, encodeEntries } from './entry-codec';
import { decodeVersion1Entries } from './migrations/version-1-entries';
import { type CollectionName, FORMAT_VERSION, type Rows } from './schema';
import { getPageKey } from './storage-keys';

/** A page carries its version, so that recovery can migrate it without a manifest. */
interface StoredPage {
	readonly formatVersion: number;
	readonly content: unknown;
}

/** Converts between a page's rows and its content. Authenticated pages need no validation. */
interface PageCodec<Row> {
	readonly encodeRows: (rows: readonly Row[]) => unknown;
	readonly decodeRows: (content: unknown, formatVersion: number) => Row[];
	readonly getNewestTimestamp: (rows: readonly Row[]) => number;
}

const COMPACT_CODECS: { readonly [Name in CollectionName]?: PageCodec<Rows[Name]> } = {
	entries: {
		encodeRows: encodeEntries,
		decodeRows: (content, formatVersion) =>
			formatVersion === 1 ? decodeVersion1Entries(content) : decodeEntries(content),
		getNewestTimestamp: (entries) => Math.max(...entries.map((entry) => entry.measuredAt)),
	},
};

export function getPageCodec<Name extends CollectionName>(
	collectionName: Name,
): PageCodec<Rows[Name]> {
	return (
		COMPACT_CODECS[collectionName] ?? {
			encodeRows: (rows) => rows,
			decodeRows: (content) => content as Rows[Name][],
			getNewestTimestamp: () => 0,
		}
	);
}

export function encodePage<Name extends CollectionName>(
	collectionName: Name,
	rows: readonly Rows[Name][],
): StoredPage {
	return {
		formatVersion: FORMAT_VERSION,
		content: getPageCodec(collectionName).encodeRows(rows),
	};
}

/** Returns the rows as they were written, without migrating them. */
export async function readPage<Name extends CollectionName>(
	storage: EncryptedStorage,
	collectionName: Name,
	pageNumber: number,
): Promise<{ formatVersion: number; rows: Rows[Name][] }> {
	const page = await storage.readJson(getPageKey({ collectionName, pageNumber }));
	// Version 1 stored the content alone.
	const { formatVersion = 1, content = page } = page as Partial<StoredPage>;
	return { formatVersion, rows: getPageCodec(collectionName).decodeRows(content, formatVersion) };
}
