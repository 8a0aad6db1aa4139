import type { FileSystem } from '@/adapters/file-system';
import { DatabaseWriteError, InvalidInputError, RecordNotFoundError } from '@/domain/errors';
import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';

/** Phones refuse an app's writes before the free space reaches zero. */
const MIN_FREE_BYTE_LENGTH = 20 * 1024 * 1024;

export type FailureKind =
	'storage-full' | 'write-failed' | 'not-found' | 'invalid-input' | 'not-shared' | 'unexpected';

async function isStorageFull(fileSystem: FileSystem): Promise<boolean> {
	const freeByteLength = await fileSystem.getFreeByteLength().catch(() => Infinity);
	return freeByteLength < MIN_FREE_BYTE_LENGTH;
}

/** Native errors have no common code for a full disk, so the free space is measured instead. */
export async function classifyFailure(
	error: unknown,
	fileSystem: FileSystem,
): Promise<FailureKind> {
	if (error instanceof RecordNotFoundError) return 'not-found';
	if (error instanceof InvalidInputError) return 'invalid-input';
	if (error instanceof SharingForbiddenError) return 'not-shared';
	if (await isStorageFull(fileSystem)) return 'storage-full';
	return error instanceof DatabaseWriteError ? 'write-failed' : 'unexpected';
}
