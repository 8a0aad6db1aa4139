import type { Adapters } from '@/adapters/adapters';
import { replaceDatabase } from '@/db/replace-database';
import { type RestoreOptions, selectRestoredEntries } from '@/domain/backup/restore-plan';
import type { ProgressListener } from '@/domain/progress-listener';
import { keepLastBackupCopy } from '@/services/automatic-backup/keep-last-backup-copy';
import { ensurePublicKey } from '@/services/identity-service';
import { salvageSettings } from '@/services/recovery/salvage-settings';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { findIdentity } from '@/stores/selectors';
import { createTransaction } from '@/stores/transaction';

import type { OpenedBackup } from './open-backup';
import { hasOwnRecords } from './own-records';
import { putBackup, type RestoreReport } from './put-backup';
import { commitWithPhotos } from './restore-photos';

/** Restores all of `backup` or, if it rejects, nothing. Before onboarding, it creates the identity. */
export async function restoreBackup(
	context: ServiceContext,
	backup: OpenedBackup,
	chosenOptions: RestoreOptions,
	onProgress?: ProgressListener,
): Promise<RestoreReport> {
	const { adapters, journal } = context;
	const state = await journal.getLoadedState();
	const publicKey = findIdentity(state)?.id ?? (await ensurePublicKey(adapters));
	// An empty journal offers no choice, and gets everything back.
	const options = hasOwnRecords(state)
		? chosenOptions
		: { ...chosenOptions, includesDeleted: true };
	const candidates = selectRestoredEntries(
		backup.entries,
		{ state, currentTime: adapters.clock.getTime() },
		options,
	);

	return commitWithPhotos(
		adapters,
		{ ...backup, entries: candidates, onProgress },
		(photoFileNames) =>
			runTransaction(context, (transaction) => {
				if (options.mode === 'replace') keepLastBackupCopy(transaction, 'replace');
				// An entry may have been edited or deleted while the photos were copied.
				const entries =
					transaction.state.entryList === state.entryList
						? candidates
						: selectRestoredEntries(candidates, transaction, options);
				return putBackup(transaction, {
					backup,
					options,
					entries,
					photoFileNames,
					publicKey,
				});
			}),
	);
}

/** Replaces a database that cannot be opened. If it rejects, that database is as it was. */
export function recoverFromBackup(
	adapters: Adapters,
	backup: OpenedBackup,
	onProgress?: ProgressListener,
): Promise<RestoreReport> {
	return commitWithPhotos(adapters, { ...backup, onProgress }, async (photoFileNames) => {
		const transaction = createTransaction(adapters);
		await salvageSettings(adapters, transaction);
		const report = await putBackup(transaction, {
			backup,
			options: { mode: 'replace' },
			entries: backup.entries,
			photoFileNames,
			publicKey: await ensurePublicKey(adapters),
		});
		await replaceDatabase(adapters, transaction);
		return report;
	});
}
