import type { Adapters } from '@/adapters/adapters';
import { formatArchiveName } from '@/domain/backup/archive-paths';
import { createTemporaryUri, deleteTemporaryPath } from '@/services/temporary-files';

export type ExportResult = 'saved' | 'cancelled';

interface ExportWorkspace {
	readonly contentDirectoryUri: string;
	/** Archives the content directory as `<fileStem>-<date>.zip`, and returns the archive's URI. */
	readonly archiveContent: (fileStem: string) => Promise<string>;
}

/**
 * Lets the user save the file whose URI `createFile` returns. Whatever the outcome, no temporary
 * file remains.
 */
export async function saveExport(
	adapters: Adapters,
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

	try {
		const fileUri = await createFile({ contentDirectoryUri, archiveContent });
		return await adapters.documentPicker.saveDocument(fileUri);
	} finally {
		await deleteTemporaryPath(adapters, directoryUri);
	}
}
