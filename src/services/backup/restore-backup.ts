import type { Adapters } from '@/adapters/adapters';
import { replaceDatabase } from '@/db/replace-database';
import { type RestoreOptions, selectRestoredEntries } from '@/domain/backup/restore-plan';
import type { ProgressListener } from '@/domain/progress-listener';
import { ensurePublicKey } from '@/services/identity-service';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { createJournalState } from '@/stores/journal-state';
import { findIdentity } from '@/stores/selectors';
import { Transaction } from '@/stores/transaction';

import type { OpenedBackup } from './open-backup';
import { putBackup, type RestoreReport } from './put-backup';
import { commitWithPhotos } from './restore-photos';

/** Restores all of `backup` or, if it rejects, nothing. Before onboarding, it creates the identity. */
export async function restoreBackup(
	context: ServiceContext,
	backup: OpenedBackup,
	options: RestoreOptions,
	onProgress?: ProgressListener,
): Promise<RestoreReport> {
	const { adapters, journal } = context;
	const state = await journal.getLoadedState();
	const publicKey = findIdentity(state)?.id ?? (await ensurePublicKey(adapters));
	const candidates = selectRestoredEntries(backup.entries, state, options);

	return commitWithPhotos(
		adapters,
		{ ...backup, entries: candidates, onProgress },
		(photoFileNames) =>
			runTransaction(context, (transaction) => {
				// An entry may have been edited or deleted while the photos were copied.
				const entries =
					transaction.state.entryList === state.entryList
						? candidates
						: selectRestoredEntries(candidates, transaction.state, options);
				return putBackup(transaction, {
					backup,
					mode: options.mode,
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
		const transaction = new Transaction(
			createJournalState(),
			adapters.clock.getTime(),
			adapters.cryptography.createUuid,
		);
		const report = await putBackup(transaction, {
			backup,
			mode: 'replace',
			entries: backup.entries,
			photoFileNames,
			publicKey: await ensurePublicKey(adapters),
		});
		await replaceDatabase(adapters, transaction);
		return report;
	});
}
