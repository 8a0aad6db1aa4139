import type { RowChanges } from './change-set';
import type { AnyRow } from './page-writer';

/** How the pages of one collection change. */
export interface PagePlan {
	/** The new rows of each changed page. */
	readonly rowsByPageNumber: ReadonlyMap<number, readonly AnyRow[]>;
	/** Rows that are in no page yet. */
	readonly addedRows: readonly AnyRow[];
}

/** Tracks which loaded page of a collection holds each row. */
export class PageIndex {
	private readonly rowsByPageNumber = new Map<number, readonly AnyRow[]>();
	private readonly pageNumberByRowId = new Map<string, number>();

	addPage(pageNumber: number, rows: readonly AnyRow[]): void {
		this.rowsByPageNumber.set(pageNumber, rows);
		for (const row of rows) this.pageNumberByRowId.set(row.id, pageNumber);
	}

	removePage(pageNumber: number): void {
		for (const row of this.getRows(pageNumber)) this.pageNumberByRowId.delete(row.id);
		this.rowsByPageNumber.delete(pageNumber);
	}

	hasPage(pageNumber: number): boolean {
		return this.rowsByPageNumber.has(pageNumber);
	}

	listRowIds(): string[] {
		return [...this.pageNumberByRowId.keys()];
	}

	getRows(pageNumber: number): readonly AnyRow[] {
		const rows = this.rowsByPageNumber.get(pageNumber);
		if (!rows) throw new RangeError(`pageNumber ${pageNumber} is not loaded`);
		return rows;
	}

	planChanges(changes: RowChanges<AnyRow>): PagePlan {
		const rowsByPageNumber = new Map<number, readonly AnyRow[]>();
		const addedRows: AnyRow[] = [];
		changes.forEach((row, rowId) => {
			const pageNumber = this.pageNumberByRowId.get(rowId);
			if (pageNumber === undefined) {
				if (row) addedRows.push(row);
			} else if (!rowsByPageNumber.has(pageNumber)) {
				rowsByPageNumber.set(
					pageNumber,
					applyRowChanges(this.getRows(pageNumber), changes),
				);
			}
		});
		return { rowsByPageNumber, addedRows };
	}
}

function applyRowChanges(rows: readonly AnyRow[], changes: RowChanges<AnyRow>): AnyRow[] {
	return rows
		.map((row) => (changes.has(row.id) ? changes.get(row.id) : row))
		.filter((row) => row !== undefined);
}
