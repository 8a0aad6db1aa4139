import type { Adapters } from '@/adapters/adapters';
import { getPhotoPath } from '@/domain/backup/archive-paths';
import type { BackupEntry } from '@/domain/backup/backup-format';
import type { ProgressListener } from '@/domain/progress-listener';
import { createPhotoFileName, deletePhotos, getPhotoUri } from '@/services/entry/photo-service';

import { createProgressCounter } from './progress-counter';

export type PhotoFileNames = ReadonlyMap<BackupEntry['id'], string>;

interface PhotoSource {
	readonly getExtractedUri: (path: string) => string;
	readonly entries: readonly BackupEntry[];
	readonly onProgress?: ProgressListener;
}

/**
 * Stores the photos of `entries` under new names, then calls `commitRecords`. If either step fails,
 * the new files are deleted; after an interruption, the next start-up deletes them.
 */
export async function commitWithPhotos<Result>(
	adapters: Adapters,
	{ getExtractedUri, entries, onProgress }: PhotoSource,
	commitRecords: (photoFileNames: PhotoFileNames) => Promise<Result>,
): Promise<Result> {
	const photoEntries = entries.filter(({ hasPhoto }) => hasPhoto);
	// The extraction counts as the first unit, and the commit as the last.
	const addProgress = createProgressCounter(photoEntries.length + 2, onProgress);
	addProgress(1);
	const photoFileNames = new Map<string, string>();
	try {
		for (const { id } of photoEntries) {
			const photoFileName = createPhotoFileName(adapters);
			photoFileNames.set(id, photoFileName);
			await adapters.fileSystem.copyFile(
				getExtractedUri(getPhotoPath(id)),
				getPhotoUri(adapters, photoFileName),
			);
			addProgress(1);
		}
		return await commitRecords(photoFileNames);
	} catch (error) {
		await deletePhotos(adapters, [...photoFileNames.values()]);
		throw error;
	}
}
