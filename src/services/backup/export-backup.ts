import { BACKUP_FILE_STEM } from '@/domain/backup/archive-paths';
import type { ProgressListener } from '@/domain/progress-listener';
import type { ServiceContext } from '@/services/service-context';
import { updateSettings } from '@/services/settings-service';

import { type ExportMethod, type ExportResult, saveExport } from './save-export';
import { writeBackupFiles } from './write-backup-files';

/** Exports a backup, and records its time if it was saved. The caller confirms the owner first. */
export async function exportBackup(
	context: ServiceContext,
	method: ExportMethod = 'save',
	onProgress?: ProgressListener,
): Promise<ExportResult> {
	const { adapters, journal } = context;
	const snapshot = {
		state: await journal.getLoadedState(),
		exportedAt: adapters.clock.getTime(),
	};
	const result = await saveExport(
		adapters,
		method,
		async ({ contentDirectoryUri, archiveContent }) => {
			await writeBackupFiles(adapters, snapshot, contentDirectoryUri, { onProgress });
			return archiveContent(BACKUP_FILE_STEM);
		},
	);
	if (result !== 'saved') return result;

	// The backup is saved, even if it has filled the disk and its time cannot be recorded.
	await Promise.allSettled([updateSettings(context, { lastExportAt: snapshot.exportedAt })]);
	return result;
}
