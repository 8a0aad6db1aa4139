import type { TimeSlicer } from '@/domain/time-slicer';

import { encodeJson, type EncryptedStorage } from './encrypted-storage';
import type { Manifest, PageSummary } from './manifest';
import { encodePage, getPageCodec } from './page-codec';
import type { CollectionName, Rows } from './schema';
import { getPageKey, MANIFEST_KEY } from './storage-keys';

export const MAX_PAGE_ROW_COUNT = 256;
export const MAX_PAGE_BYTE_LENGTH = 256 * 1024;

/** A larger change stores its pages in several batches, which count only once it commits. */
const MAX_BATCH_PAGE_COUNT = 32;

export type AnyRow = Rows[CollectionName];

export interface Page {
	readonly summary: PageSummary;
	readonly rows: readonly AnyRow[];
}

/** Writes the pages of one change under new numbers, then the manifest that refers to them. */
export class PageWriter {
	private batch = new Map<string, Uint8Array>();

	constructor(
		private readonly storage: EncryptedStorage,
		private nextPageNumber: number,
		readonly slicer: TimeSlicer,
	) {}

	/** Splits `rows` into as many pages as the limits require. */
	async writeRows(collectionName: CollectionName, rows: readonly AnyRow[]): Promise<Page[]> {
		const pages: Page[] = [];
		for (let start = 0; start < rows.length; start += MAX_PAGE_ROW_COUNT) {
			await this.slicer.yieldIfDue();
			const pageRows = rows.slice(start, start + MAX_PAGE_ROW_COUNT);
			pages.push(...(await this.writeWithinByteLimit(collectionName, pageRows)));
		}
		return pages;
	}

	/** Stores the remaining pages and the manifest in one transaction. */
	async commitManifest(pages: Manifest['pages']): Promise<Manifest> {
		const manifest = { nextPageNumber: this.nextPageNumber, pages };
		this.batch.set(MANIFEST_KEY, encodeJson(manifest));
		await this.flushBatch();
		return manifest;
	}

	private async writeWithinByteLimit(
		collectionName: CollectionName,
		rows: readonly AnyRow[],
	): Promise<Page[]> {
		const plaintext = encodeJson(encodePage(collectionName, rows));
		if (plaintext.length > MAX_PAGE_BYTE_LENGTH && rows.length > 1) {
			const middleIndex = Math.ceil(rows.length / 2);
			return [
				...(await this.writeWithinByteLimit(collectionName, rows.slice(0, middleIndex))),
				...(await this.writeWithinByteLimit(collectionName, rows.slice(middleIndex))),
			];
		}

		if (this.batch.size === MAX_BATCH_PAGE_COUNT) await this.flushBatch();
		const pageNumber = this.nextPageNumber++;
		const pageKey = getPageKey({ collectionName, pageNumber });
		this.batch.set(pageKey, plaintext);
		const newestTimestamp = getPageCodec(collectionName).getNewestTimestamp(rows);
		return [{ summary: [pageNumber, newestTimestamp, rows.length], rows }];
	}

	private async flushBatch(): Promise<void> {
		await this.storage.writeValues(this.batch);
		this.batch = new Map();
	}
}
