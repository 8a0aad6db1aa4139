import { deletePhotos, getPhotoDirectoryUri } from '@/services/entry/photo-service';
import type { ServiceContext } from '@/services/service-context';
import { listTemporaryUris } from '@/services/temporary-files';

export function findUnreferencedPhotos(
	photoFileNames: readonly string[],
	collections: readonly Iterable<{ readonly photoFileName?: string }>[],
): string[] {
	const unreferencedNames = new Set(photoFileNames);
	for (const rows of collections) {
		for (const { photoFileName } of rows) {
			if (photoFileName) unreferencedNames.delete(photoFileName);
		}
	}
	return [...unreferencedNames];
}

/**
 * Deletes the temporary files and unreferenced photos of earlier runs, after an error-free full
 * load. Call it at start-up: it lists the files first, so those that this run creates are safe.
 */
export async function deleteStaleFiles({ adapters, journal }: ServiceContext): Promise<void> {
	const [photoFileNames, temporaryUris] = await Promise.all([
		adapters.fileSystem.listNames(getPhotoDirectoryUri(adapters)),
		listTemporaryUris(adapters),
	]);
	const { entries, drafts, quarantinedPhotos } = await journal.getLoadedState();

	const unreferencedNames = findUnreferencedPhotos(photoFileNames, [
		entries.values(),
		drafts.values(),
	]);
	await deletePhotos(
		adapters,
		unreferencedNames.filter((name) => !quarantinedPhotos.has(name)),
	);
	await Promise.all(temporaryUris.map((uri) => adapters.fileSystem.deletePath(uri)));
}
