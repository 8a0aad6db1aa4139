export interface ShareSheet {
	/**
	 * Offers a file, under its own name, to other apps. Resolves when the sheet closes, whether or
	 * not anything was shared. On Android the receiver may read the file later, so do not delete it.
	 */
	shareFile(fileUri: string): Promise<void>;
}
