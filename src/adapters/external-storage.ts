import type { ExternalDirectory } from '@/domain/backup/external-directory';

/** Files in a directory that the user picked. Every call rejects if the directory is unavailable. */
export interface ExternalStorage {
	/** Grants lasting access. Resolves to undefined if the user cancels. */
	pickDirectory(): Promise<ExternalDirectory | undefined>;
	/** Gives up the lasting access to every directory except `retainedReference`. */
	releaseDirectories(retainedReference?: string): Promise<void>;
	listNames(reference: string): Promise<string[]>;
	/** Creates the ZIP file `fileName`, which must not exist, as a copy of an app-private file. */
	exportArchive(reference: string, fileName: string, sourceUri: string): Promise<void>;
	/** Copies `fileName` to a new app-private file, whose directory must exist. */
	importFile(reference: string, fileName: string, targetUri: string): Promise<void>;
	/** Does nothing if `fileName` is absent. */
	deleteFile(reference: string, fileName: string): Promise<void>;
}
