import type { AnyRow } from './page-writer';

/** Tracks which loaded page of a collection holds each row. */
export class PageIndex {
	private readonly rowsByPageNumber = new Map<number, readonly AnyRow[]>();
	private readonly pageNumberByRowId = new Map<string, number>();

	addPage(pageNumber: number, rows: readonly AnyRow[]): void {
		this.rowsByPageNumber.set(pageNumber, rows);
		rows.forEach((row) => this.pageNumberByRowId.set(row.id, pageNumber));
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

	findPageNumber(rowId: string): number | undefined {
		return this.pageNumberByRowId.get(rowId);
	}
}
