export interface ArchiveItem {
	/** Relative to the archive's root, with forward slashes. */
	readonly path: string;
	readonly uncompressedByteLength: number;
	readonly isEncrypted: boolean;
}

export interface ZipArchive {
	/**
	 * Archives the contents of a directory, without the directory's own name. `password` encrypts
	 * each item's content, but not its path, with AES-256.
	 */
	createArchive(sourceDirectoryUri: string, archiveUri: string, password?: string): Promise<void>;
	/** Lists files, not directories. Rejects if `archiveUri` is not a ZIP file. */
	listItems(archiveUri: string): Promise<ArchiveItem[]>;
	extractItems(
		archiveUri: string,
		paths: readonly string[],
		outputDirectoryUri: string,
		password?: string,
	): Promise<void>;
}
