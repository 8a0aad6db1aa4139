import type { RowChanges } from './change-set';
import type { PageSummary } from './manifest';
import type { PageIndex } from './page-index';
import type { AnyRow, Page, PageWriter } from './page-writer';
import type { CollectionName } from './schema';

interface Collection {
	readonly name: CollectionName;
	readonly summaries: readonly PageSummary[];
	readonly pageIndex: PageIndex;
}

export interface CollectionUpdate {
	readonly collectionName: CollectionName;
	/** The collection's complete page list after the change. */
	readonly summaries: readonly PageSummary[];
	readonly addedPages: readonly Page[];
	readonly replacedPageNumbers: readonly number[];
}

/**
 * Writes a replacement for each page that `changes` touches. A row stays with its neighbours, and
 * new rows join the last page, so the work does not depend on the size of the collection. If the
 * last page is not loaded yet, new rows start a page.
 */
export async function writeCollection(
	writer: PageWriter,
	collection: Collection,
	changes: RowChanges<AnyRow>,
): Promise<CollectionUpdate> {
	const { name, pageIndex } = collection;
	const { rowsByPageNumber, addedRows } = pageIndex.planChanges(changes);
	const summaries: PageSummary[] = [];
	const addedPages: Page[] = [];
	const replacedPageNumbers: number[] = [];

	async function appendPages(rows: readonly AnyRow[]): Promise<void> {
		for (const page of await writer.writeRows(name, rows)) {
			addedPages.push(page);
			summaries.push(page.summary);
		}
	}

	const lastSummary = collection.summaries.at(-1);
	const isLastPageLoaded = lastSummary !== undefined && pageIndex.hasPage(lastSummary[0]);
	for (const summary of collection.summaries) {
		const pageNumber = summary[0];
		let rows = rowsByPageNumber.get(pageNumber);
		if (summary === lastSummary && isLastPageLoaded && addedRows.length > 0) {
			rows = (rows ?? pageIndex.getRows(pageNumber)).concat(addedRows);
		}
		if (rows) {
			replacedPageNumbers.push(pageNumber);
			await appendPages(rows);
		} else {
			summaries.push(summary);
		}
	}
	if (!isLastPageLoaded) await appendPages(addedRows);

	return { collectionName: name, summaries, addedPages, replacedPageNumbers };
}
