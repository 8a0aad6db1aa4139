import { bytesToHex } from '@noble/hashes/utils.js';
import { isSameDay } from 'date-fns/isSameDay';

import { formatAutomaticArchiveName } from '@/domain/backup/archive-paths';
import { addAttempt } from '@/domain/backup/automatic-backup';
import { addCopy, type WrittenCopy } from '@/domain/backup/backup-copies';
import { countOwnEntries } from '@/services/backup/own-records';
import type { Snapshot } from '@/services/backup/write-backup-files';
import type { ServiceContext } from '@/services/service-context';

import {
	type EnabledBackup,
	findEnabledBackup,
	updateAutomaticBackup,
} from './automatic-backup-settings';
import { rethrowAs } from './backup-step-error';
import { computeFingerprint } from './compute-fingerprint';
import { writeVerifiedCopy } from './write-verified-copy';

/** Makes a name unique among the phones that share a directory. */
const FILE_SUFFIX_BYTE_LENGTH = 4;

async function isBackupDue(
	{ copies, attempts }: EnabledBackup,
	{ state, exportedAt }: Snapshot,
): Promise<boolean> {
	const lastCopy = copies.at(-1);
	if (!lastCopy || attempts) return true;
	if (isSameDay(lastCopy.createdAt, exportedAt)) return false;
	return lastCopy.fingerprint !== (await computeFingerprint(state));
}

async function deleteObsoleteFiles(context: ServiceContext): Promise<void> {
	const backup = findEnabledBackup(context.journal.store.getState());
	if (!backup || backup.deletableFileNames.length === 0) return;
	for (const fileName of backup.deletableFileNames)
		await context.adapters.externalStorage.deleteFile(backup.directory.reference, fileName);
	await updateAutomaticBackup(context, () => ({ deletableFileNames: [] }));
}

/** A copy that is not in `existingNames` was deleted by the user, so it displaces no other. */
function recordCopy(
	context: ServiceContext,
	writtenCopy: WrittenCopy,
	existingNames: readonly string[],
): Promise<void> {
	return updateAutomaticBackup(context, (backup) => {
		const existingCopies = backup.copies.filter(({ fileName }) =>
			existingNames.includes(fileName),
		);
		const copies = addCopy(existingCopies, writtenCopy);
		const expiredCopies = existingCopies.filter((copy) => !copies.includes(copy));
		return {
			copies,
			deletableFileNames: [
				...backup.deletableFileNames.filter((name) => name !== writtenCopy.fileName),
				...expiredCopies.map(({ fileName }) => fileName),
			],
			attempts: undefined,
		};
	});
}

async function createCopy(
	context: ServiceContext,
	{ directory, recoveryCode }: EnabledBackup,
	snapshot: Snapshot,
	signal: AbortSignal,
): Promise<void> {
	const { adapters } = context;
	const { state, exportedAt } = snapshot;
	await updateAutomaticBackup(context, ({ attempts }) => ({
		attempts: addAttempt(attempts, exportedAt),
	}));
	const existingNames = await adapters.externalStorage
		.listNames(directory.reference)
		.catch(rethrowAs('directory-unavailable'));

	const fileSuffix = bytesToHex(adapters.cryptography.getRandomBytes(FILE_SUFFIX_BYTE_LENGTH));
	const fileName = formatAutomaticArchiveName(exportedAt, fileSuffix);
	// Recorded first, so that the next run deletes what an interruption leaves.
	await updateAutomaticBackup(context, ({ deletableFileNames }) => ({
		deletableFileNames: [...deletableFileNames, fileName],
	}));
	await writeVerifiedCopy(adapters, { directory, recoveryCode, snapshot, fileName, signal });

	const fingerprint = await computeFingerprint(state);
	const entryCount = countOwnEntries(state);
	const writtenCopy = { fileName, createdAt: exportedAt, entryCount, fingerprint };
	await recordCopy(context, writtenCopy, existingNames);
}

/** Writes a copy if none was written today and the journal has changed. Runs must not overlap. */
export async function runDueBackup(
	context: ServiceContext,
	signal: AbortSignal,
	onStart: () => void,
): Promise<void> {
	const { appLifecycle, clock, errorLog } = context.adapters;
	const state = await context.journal.getLoadedState();
	const snapshot = { state, exportedAt: clock.getTime() };
	const backup = findEnabledBackup(state);
	if (!backup || signal.aborted || !appLifecycle.isForeground()) return;

	// A file that cannot be deleted only wastes space until a later run.
	await deleteObsoleteFiles(context).catch(errorLog.logError);
	if (!(await isBackupDue(backup, snapshot))) return;
	onStart();
	try {
		await createCopy(context, backup, snapshot, signal);
	} finally {
		await deleteObsoleteFiles(context).catch(errorLog.logError);
	}
}
