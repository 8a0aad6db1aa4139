/** Lengths are in points. */
export interface PrintJob {
	/** Must repeat `margin` in its `@page` rule, which is all that Android reads. */
	readonly html: string;
	readonly width: number;
	readonly height: number;
	readonly margin: number;
}

export interface Printer {
	/** Whether the platform's renderer repeats a table's `thead` on each page. */
	readonly repeatsTableHeaders: boolean;
	/** Resolves whether or not anything was printed. */
	openPrintDialog(job: PrintJob): Promise<void>;
	/** Returns the URI of a new file in the cache directory, which the caller deletes. */
	createPdf(job: PrintJob): Promise<string>;
}
