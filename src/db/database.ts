import type { Entry } from '@/domain/entry';

import { ChangeSet } from './change-set';
import type { EncryptedStorage } from './encrypted-storage';
import { listPageAddresses, type Manifest } from './manifest';
import { readPage } from './page-codec';
import { PageIndex } from './page-index';
import { PageWriter } from './page-writer';
import { type CollectionName, LOAD_PHASES, type Rows } from './schema';
import {
	findManifestKeys,
	findPageAddresses,
	getPageKey,
	MANIFEST_KEY,
	type PageAddress,
} from './storage-keys';
import { type CollectionUpdate, writeCollection } from './write-collection';

interface UnloadedPage extends PageAddress {
	/** The latest `measuredAt`, for a page of entries. */
	readonly newestTimestamp?: number;
}

/**
 * Paged collections in encrypted storage. Pages are never overwritten: a change writes new pages
 * and a manifest that refers to them. The caller commits one change at a time, and changes only
 * rows that are loaded or new.
 */
export class Database {
	private readonly pageIndexes = new Map<CollectionName, PageIndex>();

	constructor(
		private readonly storage: EncryptedStorage,
		private manifest: Manifest,
	) {}

	/** Loads the small collections, and enough pages to include the newest `entryCount` entries. */
	async loadStartUpRows(entryCount: number): Promise<ChangeSet> {
		const addresses = listPageAddresses(this.manifest).filter(
			({ collectionName }) => LOAD_PHASES[collectionName] === 'start-up',
		);
		const [loadedRows, entries] = await Promise.all([
			this.loadPages(addresses),
			this.loadNewestEntries(entryCount),
		]);
		loadedRows.putRows('entries', entries);
		return loadedRows;
	}

	/** The pages with the newest entries come first. Other collections follow, in their own order. */
	listUnloadedPages(): UnloadedPage[] {
		const otherPages = listPageAddresses(this.manifest).filter(
			({ collectionName, pageNumber }) =>
				collectionName !== 'entries' &&
				!this.getPageIndex(collectionName).hasPage(pageNumber),
		);
		return [...this.listUnloadedEntryPages(), ...otherPages];
	}

	async loadPages(addresses: readonly PageAddress[]): Promise<ChangeSet> {
		const pages = await Promise.all(
			addresses.map(async ({ collectionName, pageNumber }) => ({
				collectionName,
				rows: await this.loadPage(collectionName, pageNumber),
			})),
		);
		const loadedRows = new ChangeSet();
		for (const { collectionName, rows } of pages) loadedRows.putRows(collectionName, rows);
		return loadedRows;
	}

	/** Stores all of `changeSet` or, if it rejects, none. */
	async commitChanges(changeSet: ChangeSet): Promise<void> {
		const writer = new PageWriter(this.storage, this.manifest.nextPageNumber);
		const pages = { ...this.manifest.pages };
		const updates: CollectionUpdate[] = [];
		for (const name of changeSet.getChangedNames()) {
			const collection = {
				name,
				summaries: pages[name] ?? [],
				pageIndex: this.getPageIndex(name),
			};
			const update = await writeCollection(writer, collection, changeSet.getChanges(name));
			pages[name] = update.summaries;
			updates.push(update);
		}
		this.manifest = await writer.commitManifest(pages);

		for (const update of updates) this.updatePageIndex(update);
		const replacedKeys = updates.flatMap(({ collectionName, replacedPageNumbers }) =>
			replacedPageNumbers.map((pageNumber) => getPageKey({ collectionName, pageNumber })),
		);
		const releasedKeys = [...changeSet.getChanges('quarantinedPages')]
			.filter(([, page]) => page === undefined)
			.map(([pageKey]) => pageKey);
		// The change is committed. If this removal fails, the next start-up repeats it.
		await Promise.allSettled([this.storage.removeKeys([...replacedKeys, ...releasedKeys])]);
	}

	/** Removes the pages that an interrupted change left behind, and a migrated store's old manifest. */
	async removeUnreferencedPages(): Promise<void> {
		const referencedKeys = new Set([
			MANIFEST_KEY,
			...listPageAddresses(this.manifest).map(getPageKey),
			...this.getPageIndex('quarantinedPages').listRowIds(),
		]);
		const storageKeys = await this.storage.getAllKeys();
		const databaseKeys = [
			...findManifestKeys(storageKeys),
			...findPageAddresses(storageKeys).map(getPageKey),
		];
		await this.storage.removeKeys(
			databaseKeys.filter((storageKey) => !referencedKeys.has(storageKey)),
		);
	}

	private listUnloadedEntryPages(): Required<UnloadedPage>[] {
		const pageIndex = this.getPageIndex('entries');
		return (this.manifest.pages.entries ?? [])
			.map(([pageNumber, newestTimestamp]) => ({
				collectionName: 'entries' as const,
				pageNumber,
				newestTimestamp,
			}))
			.filter(({ pageNumber }) => !pageIndex.hasPage(pageNumber))
			.sort((left, right) => right.newestTimestamp - left.newestTimestamp);
	}

	private async loadNewestEntries(entryCount: number): Promise<Entry[]> {
		const entries: Entry[] = [];
		for (const { pageNumber, newestTimestamp } of this.listUnloadedEntryPages()) {
			const newerEntries = entries.filter(({ measuredAt }) => measuredAt >= newestTimestamp);
			if (newerEntries.length >= entryCount) break;
			entries.push(...(await this.loadPage('entries', pageNumber)));
		}
		return entries;
	}

	private async loadPage<Name extends CollectionName>(
		name: Name,
		pageNumber: number,
	): Promise<Rows[Name][]> {
		const { rows } = await readPage(this.storage, name, pageNumber);
		this.getPageIndex(name).addPage(pageNumber, rows);
		return rows;
	}

	private updatePageIndex({
		collectionName,
		replacedPageNumbers,
		addedPages,
	}: CollectionUpdate): void {
		const pageIndex = this.getPageIndex(collectionName);
		for (const pageNumber of replacedPageNumbers) pageIndex.removePage(pageNumber);
		for (const { summary, rows } of addedPages) pageIndex.addPage(summary[0], rows);
	}

	private getPageIndex(name: CollectionName): PageIndex {
		const pageIndex = this.pageIndexes.get(name) ?? new PageIndex();
		this.pageIndexes.set(name, pageIndex);
		return pageIndex;
	}
}
