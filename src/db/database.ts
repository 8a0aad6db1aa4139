import { sum } from 'd3-array';

import type { Entry } from '@/domain/entry';
import { createCommitSlicer, type TimeSlicer } from '@/domain/time-slicer';

import type { ChangeSet, RowLists } from './change-set';
import type { EncryptedStorage } from './encrypted-storage';
import { listPageAddresses, type Manifest, type PageSummary } from './manifest';
import { readPage } from './page-codec';
import { PageIndex } from './page-index';
import { PageWriter } from './page-writer';
import { type CollectionName, LOAD_PHASES, type Rows } from './schema';
import { findManifestKeys, findPageAddresses, getPageKey, MANIFEST_KEY } from './storage-keys';
import { type CollectionUpdate, writeCollection } from './write-collection';

/**
 * Paged collections in encrypted storage. Pages are never overwritten: a change writes new pages
 * and a manifest that refers to them. The caller commits one change at a time, and changes only
 * rows that are loaded or new.
 */
export class Database {
	private readonly pageIndexes = new Map<CollectionName, PageIndex>();
	private readonly unloadedEntryPages: PageSummary[];
	/** Entries that have been read, but are older than one that has not. */
	private bufferedEntries: Entry[] = [];

	constructor(
		private readonly storage: EncryptedStorage,
		private manifest: Manifest,
	) {
		this.unloadedEntryPages = manifest.pages.entries?.slice() ?? [];
	}

	/** Loads the small collections, and enough pages to include the newest `entryCount` entries. */
	async loadStartUpRows(entryCount: number): Promise<RowLists> {
		const storedNames = Object.keys(this.manifest.pages) as CollectionName[];
		const names = storedNames.filter((name) => LOAD_PHASES[name] === 'start-up');
		const [entries, collections] = await Promise.all([
			this.loadNewestEntries(entryCount),
			Promise.all(
				names.map(async (name) => [name, await this.loadCollection(name)] as const),
			),
		]);
		return { ...Object.fromEntries(collections), entries };
	}

	/** Returns the latest `measuredAt` among the entries that `loadNextEntries` has yet to return. */
	getNewestUnloadedTimestamp(): number | undefined {
		return this.findNewestUnloadedPage()?.[1];
	}

	/**
	 * Reads the `pageCount` pages with the newest unloaded entries. No later call returns an entry
	 * that is newer than one of this result, so the results can be appended to a sorted list.
	 */
	async loadNextEntries(pageCount: number): Promise<Entry[]> {
		const pages = await Promise.all(
			Array.from({ length: pageCount }, () => this.loadNewestPage()),
		);
		const entries = this.bufferedEntries.concat(...pages);
		const timestamp = this.getNewestUnloadedTimestamp() ?? -Infinity;
		this.bufferedEntries = entries.filter(({ measuredAt }) => measuredAt < timestamp);
		return entries.filter(({ measuredAt }) => measuredAt >= timestamp);
	}

	listPageNumbers(name: CollectionName): number[] {
		return (this.manifest.pages[name] ?? []).map(([pageNumber]) => pageNumber);
	}

	async loadPage<Name extends CollectionName>(
		name: Name,
		pageNumber: number,
	): Promise<Rows[Name][]> {
		const { rows } = await readPage(this.storage, name, pageNumber);
		this.getPageIndex(name).addPage(pageNumber, rows);
		return rows;
	}

	async loadCollection<Name extends CollectionName>(name: Name): Promise<Rows[Name][]> {
		const pages = await Promise.all(
			this.listPageNumbers(name).map((pageNumber) => this.loadPage(name, pageNumber)),
		);
		return pages.flat();
	}

	/** Stores all of `changeSet` or, if it rejects, none. */
	async commitChanges(changeSet: ChangeSet): Promise<void> {
		const names = changeSet.getChangedNames();
		const slicer = createCommitSlicer(sum(names, (name) => changeSet.getChanges(name).size));
		const writer = new PageWriter(this.storage, this.manifest.nextPageNumber, slicer);
		const pages = { ...this.manifest.pages };
		const updates: CollectionUpdate[] = [];
		for (const name of names) {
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

		for (const update of updates) await this.updatePageIndex(update, slicer);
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
		const otherKeys = storageKeys.filter((storageKey) => !referencedKeys.has(storageKey));
		await this.storage.removeKeys([
			...findManifestKeys(otherKeys),
			...findPageAddresses(otherKeys).map(getPageKey),
		]);
	}

	private findNewestUnloadedPage(): PageSummary | undefined {
		if (this.unloadedEntryPages.length === 0) return undefined;
		return this.unloadedEntryPages.reduce((newest, other) =>
			other[1] > newest[1] ? other : newest,
		);
	}

	private async loadNewestPage(): Promise<Entry[]> {
		const summary = this.findNewestUnloadedPage();
		if (!summary) return [];
		this.unloadedEntryPages.splice(this.unloadedEntryPages.lastIndexOf(summary), 1);
		return this.loadPage('entries', summary[0]);
	}

	private async loadNewestEntries(entryCount: number): Promise<Entry[]> {
		const entries: Entry[] = [];
		while (entries.length < entryCount && this.unloadedEntryPages.length > 0) {
			for (const entry of await this.loadNextEntries(1)) entries.push(entry);
		}
		return entries;
	}

	private async updatePageIndex(
		{ collectionName, replacedPageNumbers, addedPages }: CollectionUpdate,
		slicer: TimeSlicer,
	): Promise<void> {
		const pageIndex = this.getPageIndex(collectionName);
		for (const pageNumber of replacedPageNumbers) {
			await slicer.yieldIfDue();
			pageIndex.removePage(pageNumber);
		}
		for (const { summary, rows } of addedPages) {
			await slicer.yieldIfDue();
			pageIndex.addPage(summary[0], rows);
		}
	}

	private getPageIndex(name: CollectionName): PageIndex {
		const pageIndex = this.pageIndexes.get(name) ?? new PageIndex();
		this.pageIndexes.set(name, pageIndex);
		return pageIndex;
	}
}
