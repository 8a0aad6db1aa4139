import type { ExternalStorage } from '@/adapters/external-storage';
import type { FileSystem } from '@/adapters/file-system';

import type { AnswerStore } from './answers';

/** Outside the document and cache directories, so deleting the account leaves it. */
export const EXTERNAL_DIRECTORY_URI = 'file:///external';

export function createPreviewExternalStorage(
	fileSystem: FileSystem,
	answerStore: AnswerStore,
): ExternalStorage {
	function resolveDirectory(reference: string): Promise<string> {
		return answerStore.getState().isExternalStorageMissing
			? Promise.reject(new Error(`ENOENT: no directory at ${reference}`))
			: Promise.resolve(reference);
	}

	return {
		pickDirectory: () =>
			Promise.resolve(
				answerStore.getState().saveDocumentResult === 'saved'
					? { reference: EXTERNAL_DIRECTORY_URI, name: 'Backups' }
					: undefined,
			),
		releaseDirectories: () => Promise.resolve(),
		listNames: async (reference) => fileSystem.listNames(await resolveDirectory(reference)),
		exportArchive: async (reference, fileName, sourceUri) =>
			fileSystem.copyFile(sourceUri, `${await resolveDirectory(reference)}/${fileName}`),
		importFile: async (reference, fileName, targetUri) =>
			fileSystem.copyFile(`${await resolveDirectory(reference)}/${fileName}`, targetUri),
		deleteFile: async (reference, fileName) =>
			fileSystem.deletePath(`${await resolveDirectory(reference)}/${fileName}`),
	};
}
