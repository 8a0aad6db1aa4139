/** The subdirectories of the cache directory to which the camera, pickers and printer write. */
export const OUTPUT_DIRECTORY_NAMES = [
	'Camera',
	'DocumentPicker',
	'ImageManipulator',
	'ImagePicker',
	'Print',
];

/** App-private files. A child's URI is `${directoryUri}/${encodeURIComponent(name)}`. */
export interface FileSystem {
	/** Persistent storage, without a trailing slash. */
	readonly documentDirectoryUri: string;
	/** Storage that the system may purge, without a trailing slash. Pickers copy files into it. */
	readonly cacheDirectoryUri: string;
	readBytes(fileUri: string): Promise<Uint8Array>;
	readText(fileUri: string): Promise<string>;
	/** Creates parent directories and overwrites. Blocks the JavaScript thread while it writes. */
	writeFile(fileUri: string, content: Uint8Array | string): Promise<void>;
	/** Creates parent directories and overwrites. */
	copyFile(sourceUri: string, targetUri: string): Promise<void>;
	/** Deletes a file, or a directory with its contents. Does nothing if `uri` is absent. */
	deletePath(uri: string): Promise<void>;
	/** Returns the names of a directory's children; none if the directory is absent. */
	listNames(directoryUri: string): Promise<string[]>;
	/** Resolves to undefined if the file is absent. */
	getByteLength(fileUri: string): Promise<number | undefined>;
	getFreeByteLength(): Promise<number>;
}
