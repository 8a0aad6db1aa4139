import type { TimeSlicer } from '@/domain/time-slicer';

import type { RowChanges } from './change-set';
import type { PageSummary } from './manifest';
import type { PageIndex } from './page-index';
import { type AnyRow, MAX_PAGE_ROW_COUNT, type Page, type PageWriter } from './page-writer';
import type { CollectionName } from './schema';

/** A last page with this many rows takes no more. */
export const LAST_PAGE_ROW_COUNT = 32;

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

interface PagePlan {
	/** The new rows of each changed page. */
	readonly rowsByPageNumber: Map<number, readonly AnyRow[]>;
	/** Rows that are in no page yet. */
	addedRows: AnyRow[];
}

async function planChanges(
	pageIndex: PageIndex,
	changes: RowChanges<AnyRow>,
	slicer: TimeSlicer,
): Promise<PagePlan> {
	const plan: PagePlan = { rowsByPageNumber: new Map(), addedRows: [] };
	const changedPageNumbers = new Set<number>();
	await slicer.visitItems([...changes.keys()], (rowId) => {
		const pageNumber = pageIndex.findPageNumber(rowId);
		const row = changes.get(rowId);
		if (pageNumber !== undefined) changedPageNumbers.add(pageNumber);
		else if (row) plan.addedRows.push(row);
	});
	for (const pageNumber of changedPageNumbers) {
		await slicer.yieldIfDue();
		const rows = pageIndex
			.getRows(pageNumber)
			.map((row) => (changes.has(row.id) ? changes.get(row.id) : row))
			.filter((row) => row !== undefined);
		plan.rowsByPageNumber.set(pageNumber, rows);
	}
	return plan;
}

/**
 * Keeps the last two pages small, because a save rewrites one and start-up reads both. Added rows
 * join the last page while it is small. Otherwise they start a page, and the page that then is no
 * longer among the last two joins its predecessor. An unloaded page stays as it is.
 */
function planLastPages({ summaries, pageIndex }: Collection, plan: PagePlan): void {
	const { rowsByPageNumber, addedRows } = plan;

	function findLoadedPage(
		index: number,
	): { pageNumber: number; rows: readonly AnyRow[] } | undefined {
		const pageNumber = summaries.at(index)?.[0];
		if (pageNumber === undefined || !pageIndex.hasPage(pageNumber)) return undefined;
		return {
			pageNumber,
			rows: rowsByPageNumber.get(pageNumber) ?? pageIndex.getRows(pageNumber),
		};
	}

	const lastPage = findLoadedPage(-1);
	if (lastPage && lastPage.rows.length < LAST_PAGE_ROW_COUNT) {
		rowsByPageNumber.set(lastPage.pageNumber, lastPage.rows.concat(addedRows));
		plan.addedRows = [];
		return;
	}

	const sourcePage = findLoadedPage(-2);
	const targetPage = findLoadedPage(-3);
	if (!sourcePage || !targetPage) return;
	const joinedRows = targetPage.rows.concat(sourcePage.rows);
	if (joinedRows.length > MAX_PAGE_ROW_COUNT) return;
	rowsByPageNumber.set(targetPage.pageNumber, joinedRows);
	rowsByPageNumber.set(sourcePage.pageNumber, []);
}

/**
 * Writes a replacement for each page that `changes` touches. Rows keep their order, and new rows go
 * to the end, so the number of rows written does not depend on the size of the collection.
 */
export async function writeCollection(
	writer: PageWriter,
	collection: Collection,
	changes: RowChanges<AnyRow>,
): Promise<CollectionUpdate> {
	const plan = await planChanges(collection.pageIndex, changes, writer.slicer);
	if (plan.addedRows.length > 0) planLastPages(collection, plan);
	const summaries = collection.summaries.slice();
	const addedPages: Page[] = [];

	async function writeRows(rows: readonly AnyRow[]): Promise<PageSummary[]> {
		const pages = await writer.writeRows(collection.name, rows);
		addedPages.push(...pages);
		return pages.map(({ summary }) => summary);
	}

	for (const [pageNumber, rows] of plan.rowsByPageNumber) {
		const index = summaries.findLastIndex((summary) => summary[0] === pageNumber);
		summaries.splice(index, 1, ...(await writeRows(rows)));
	}
	summaries.push(...(await writeRows(plan.addedRows)));

	const replacedPageNumbers = [...plan.rowsByPageNumber.keys()];
	return { collectionName: collection.name, summaries, addedPages, replacedPageNumbers };
}
