import type { Adapters } from '@/adapters/adapters';
import { PhotoWriteError } from '@/domain/errors';

const MAX_PHOTO_SIDE_LENGTH = 1600;

export function getPhotoDirectoryUri({ fileSystem }: Adapters): string {
	return `${fileSystem.documentDirectoryUri}/photos`;
}

export function getPhotoUri(adapters: Adapters, photoFileName: string): string {
	return `${getPhotoDirectoryUri(adapters)}/${photoFileName}`;
}

export function createPhotoFileName({ cryptography }: Adapters): string {
	return `${cryptography.createUuid()}.jpg`;
}

/**
 * Stores a picked or captured image as a JPEG without metadata, deletes the file at `temporaryUri`
 * and returns the photo's file name. Start-up deletes a photo that no entry or draft refers to.
 */
export async function storePhoto(adapters: Adapters, temporaryUri: string): Promise<string> {
	const { fileSystem, images } = adapters;
	const temporaryUris = [temporaryUri];
	try {
		const encodedUri = await images.encodeJpeg(temporaryUri, MAX_PHOTO_SIDE_LENGTH);
		temporaryUris.push(encodedUri);
		const photoFileName = createPhotoFileName(adapters);
		await fileSystem.copyFile(encodedUri, getPhotoUri(adapters, photoFileName));
		return photoFileName;
	} finally {
		await Promise.allSettled(temporaryUris.map((uri) => fileSystem.deletePath(uri)));
	}
}

/** Stores a received JPEG and returns its file name. */
export async function storePhotoBytes(adapters: Adapters, jpegBytes: Uint8Array): Promise<string> {
	const photoFileName = createPhotoFileName(adapters);
	await adapters.fileSystem
		.writeFile(getPhotoUri(adapters, photoFileName), jpegBytes)
		.catch((error: unknown) => {
			throw new PhotoWriteError(error);
		});
	return photoFileName;
}

/** Resolves to undefined if the file is gone, so that a lost photo cannot block a queue. */
export async function readPhotoBytes(
	adapters: Adapters,
	photoFileName: string,
): Promise<Uint8Array | undefined> {
	const photoUri = getPhotoUri(adapters, photoFileName);
	const byteLength = await adapters.fileSystem.getByteLength(photoUri);
	return byteLength === undefined ? undefined : adapters.fileSystem.readBytes(photoUri);
}

/** Never rejects: the next start-up deletes whatever remains. */
export async function deletePhotos(
	adapters: Adapters,
	photoFileNames: readonly string[],
): Promise<void> {
	await Promise.allSettled(
		photoFileNames.map((photoFileName) =>
			adapters.fileSystem.deletePath(getPhotoUri(adapters, photoFileName)),
		),
	);
}
