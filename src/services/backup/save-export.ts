import type { Adapters } from '@/adapters/adapters';
import { formatArchiveName } from '@/domain/backup/archive-paths';
import { createTemporaryUri, deleteTemporaryPath } from '@/services/temporary-files';

export type ExportMethod = 'save' | 'share';

/** The share sheet does not report what the user did, so its result is `unknown`. */
export type ExportResult = 'saved' | 'cancelled' | 'unknown';

interface ExportWorkspace {
	readonly contentDirectoryUri: string;
	/** Archives the content directory as `<fileStem>-<date>.zip`, and returns the archive's URI. */
	readonly archiveContent: (fileStem: string) => Promise<string>;
}

/**
 * Lets the user save or share the file whose URI `createFile` returns. A shared file stays until the
 * next start-up, because its receiver may read it later. No other temporary file remains.
 */
export async function saveExport(
	adapters: Adapters,
	method: ExportMethod,
	createFile: (workspace: ExportWorkspace) => Promise<string>,
): Promise<ExportResult> {
	const directoryUri = createTemporaryUri(adapters);
	const contentDirectoryUri = `${directoryUri}/content`;

	async function archiveContent(fileStem: string): Promise<string> {
		const archiveName = formatArchiveName(fileStem, adapters.clock.getTime());
		const archiveUri = `${directoryUri}/${archiveName}`;
		await adapters.zipArchive.createArchive(contentDirectoryUri, archiveUri);
		// Frees the space that the saved copy needs.
		await deleteTemporaryPath(adapters, contentDirectoryUri);
		return archiveUri;
	}

	let isShared = false;
	try {
		const fileUri = await createFile({ contentDirectoryUri, archiveContent });
		if (method === 'save') return await adapters.documentPicker.saveDocument(fileUri);
		await adapters.shareSheet.shareFile(fileUri);
		isShared = true;
		return 'unknown';
	} finally {
		if (!isShared) await deleteTemporaryPath(adapters, directoryUri);
	}
}
