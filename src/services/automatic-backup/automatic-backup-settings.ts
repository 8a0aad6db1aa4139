import { AUTOMATIC_BACKUP_ID, type AutomaticBackup } from '@/domain/backup/automatic-backup';
import type { ExternalDirectory } from '@/domain/backup/external-directory';
import { createRecoveryCode, RECOVERY_CODE_BYTE_LENGTH } from '@/domain/backup/recovery-code';
import { countOwnEntries } from '@/services/backup/own-records';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { JournalState } from '@/stores/journal-state';
import { getSettings } from '@/stores/selectors';

const OFFER_ENTRY_COUNT = 10;

export interface BackupTarget {
	readonly directory: ExternalDirectory;
	readonly recoveryCode: string;
}

export type EnabledBackup = AutomaticBackup & BackupTarget;

function isEnabled(backup: AutomaticBackup | undefined): backup is EnabledBackup {
	return backup?.directory !== undefined;
}

export function findEnabledBackup(state: JournalState): EnabledBackup | undefined {
	const backup = state.automaticBackups.get(AUTOMATIC_BACKUP_ID);
	return isEnabled(backup) ? backup : undefined;
}

export function isBackupOfferDue(state: JournalState): boolean {
	if (getSettings(state).isBackupOfferAnswered || state.automaticBackups.size > 0) return false;
	return countOwnEntries(state) >= OFFER_ENTRY_COUNT;
}

/** Returns the journal's code, or a new one that is not stored yet. */
export function getOrCreateRecoveryCode({ adapters, journal }: ServiceContext): string {
	return (
		journal.store.getState().automaticBackups.get(AUTOMATIC_BACKUP_ID)?.recoveryCode ??
		createRecoveryCode(adapters.cryptography.getRandomBytes(RECOVERY_CODE_BYTE_LENGTH))
	);
}

export async function updateAutomaticBackup(
	context: ServiceContext,
	getChanges: (backup: AutomaticBackup) => Partial<AutomaticBackup>,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		const backup = transaction.findRow('automaticBackups', AUTOMATIC_BACKUP_ID);
		if (backup) transaction.putRow('automaticBackups', { ...backup, ...getChanges(backup) });
	});
}

/**
 * Turns backups on, or moves them. Copies in another directory stay there, and are forgotten. The
 * caller confirms the owner first.
 */
export async function enableAutomaticBackup(
	context: ServiceContext,
	{ directory, recoveryCode }: BackupTarget,
): Promise<void> {
	const fileNames = await context.adapters.externalStorage.listNames(directory.reference);
	await runTransaction(context, (transaction) => {
		const { copies = [], deletableFileNames = [] } =
			transaction.findRow('automaticBackups', AUTOMATIC_BACKUP_ID) ?? {};
		transaction.putRow('automaticBackups', {
			id: AUTOMATIC_BACKUP_ID,
			recoveryCode,
			directory,
			copies: copies.filter(({ fileName }) => fileNames.includes(fileName)),
			deletableFileNames,
		});
	});
}

/** Leaves every copy where it is. */
export function disableAutomaticBackup(context: ServiceContext): Promise<void> {
	return updateAutomaticBackup(context, () => ({ directory: undefined, attempts: undefined }));
}
