import type { Adapters } from '@/adapters/adapters';
import type { AppLifecycle } from '@/adapters/app-lifecycle';
import { getPhotoPath } from '@/domain/backup/archive-paths';
import type { Entry } from '@/domain/entry';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';
import { openBackup } from '@/services/backup/open-backup';
import { listOwnEntries } from '@/services/backup/own-records';
import { type Snapshot, writeBackupFiles } from '@/services/backup/write-backup-files';
import { getPhotoUri } from '@/services/entry/photo-service';
import { createTemporaryUri, deleteTemporaryPath } from '@/services/temporary-files';

import type { BackupTarget } from './automatic-backup-settings';
import { BackupStepError, rethrowAs } from './backup-step-error';

/** An upper estimate for an entry's JSON and CSV. */
const ENTRY_BYTE_LENGTH = 1024;
/** Verification holds the copy, if its directory is on the phone, a second copy and its content. */
const PEAK_COPY_COUNT = 3;
/** Left free for the entries that the user saves meanwhile. */
const RESERVED_BYTE_LENGTH = 50 * 1024 * 1024;
const FILE_BATCH_LENGTH = 16;

interface CopyRequest extends BackupTarget {
	readonly snapshot: Snapshot;
	readonly fileName: string;
	readonly signal: AbortSignal;
}

/** Measuring and deleting block the JavaScript thread, so thousands of photos need batches. */
async function visitPhotos(
	entries: readonly Entry[],
	visitPhoto: (entryId: string, photoFileName: string) => Promise<void>,
): Promise<void> {
	let photoCount = 0;
	for (const { id, photoFileName } of entries) {
		if (!photoFileName) continue;
		await visitPhoto(id, photoFileName);
		photoCount += 1;
		if (photoCount % FILE_BATCH_LENGTH === 0) await yieldToEventLoop();
	}
}

async function assertFreeSpace(adapters: Adapters, entries: readonly Entry[]): Promise<void> {
	const { fileSystem } = adapters;
	let byteLength = entries.length * ENTRY_BYTE_LENGTH;
	await visitPhotos(entries, async (_entryId, photoFileName) => {
		byteLength += (await fileSystem.getByteLength(getPhotoUri(adapters, photoFileName))) ?? 0;
	});
	const requiredByteLength = PEAK_COPY_COUNT * byteLength + RESERVED_BYTE_LENGTH;
	if (requiredByteLength > (await fileSystem.getFreeByteLength()))
		throw new BackupStepError('storage-full');
}

function assertNotAborted(signal: AbortSignal): void {
	if (signal.aborted) throw new Error('signal was aborted');
}

async function waitForForeground(appLifecycle: AppLifecycle, signal: AbortSignal): Promise<void> {
	assertNotAborted(signal);
	if (appLifecycle.isForeground()) return;
	let unsubscribe: (() => void) | undefined;
	await new Promise((resolve) => {
		unsubscribe = appLifecycle.subscribeToForeground(resolve);
		signal.addEventListener('abort', resolve);
	});
	unsubscribe?.();
	assertNotAborted(signal);
}

/** Writes an encrypted copy of `snapshot`, then reads it back and opens it as a restore would. */
export async function writeVerifiedCopy(adapters: Adapters, request: CopyRequest): Promise<void> {
	const { appLifecycle, externalStorage, zipArchive } = adapters;
	const { snapshot, directory, recoveryCode, fileName, signal } = request;
	const entries = listOwnEntries(snapshot.state);
	const workDirectoryUri = createTemporaryUri(adapters);
	const archiveUri = `${workDirectoryUri}/${fileName}`;
	const onProgress = (): void => assertNotAborted(signal);

	async function deleteContent(contentDirectoryUri: string): Promise<void> {
		await visitPhotos(entries, (entryId) =>
			deleteTemporaryPath(adapters, `${contentDirectoryUri}/${getPhotoPath(entryId)}`),
		);
		await deleteTemporaryPath(adapters, contentDirectoryUri);
	}

	async function createArchive(): Promise<void> {
		const contentDirectoryUri = `${workDirectoryUri}/content`;
		try {
			await writeBackupFiles(adapters, snapshot, contentDirectoryUri, {
				onProgress,
				hidesTopicNames: true,
			});
			await zipArchive.createArchive(contentDirectoryUri, archiveUri, recoveryCode);
		} finally {
			await deleteContent(contentDirectoryUri);
		}
	}

	async function verifyCopy(): Promise<void> {
		await adapters.fileSystem.deletePath(archiveUri);
		await externalStorage.importFile(directory.reference, fileName, archiveUri);
		const backup = await openBackup(adapters, archiveUri, { recoveryCode, onProgress });
		await deleteContent(backup.directoryUri);
		if (backup.entries.length !== entries.length)
			throw new Error(
				`expected ${entries.length} entries, received ${backup.entries.length}`,
			);
	}

	await assertFreeSpace(adapters, entries);
	try {
		await createArchive();
		await waitForForeground(appLifecycle, signal);
		await externalStorage
			.exportArchive(directory.reference, fileName, archiveUri)
			.catch(rethrowAs('directory-refused'));
		assertNotAborted(signal);
		await verifyCopy().catch(rethrowAs('not-verified'));
	} finally {
		await deleteTemporaryPath(adapters, workDirectoryUri);
	}
}
