import type { Adapters } from '@/adapters/adapters';
import { openStorage } from '@/db/open-storage';
import { type DamageReport, putReadableRows } from '@/db/salvage';
import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';
import { keepLastBackupCopy } from '@/services/automatic-backup/keep-last-backup-copy';
import type { Transaction } from '@/stores/transaction';

/** Stands in for unreadable settings. App lock may have been on, so it fails closed. */
export const PLACEHOLDER_SETTINGS: Settings = { ...INITIAL_SETTINGS, isAppLockEnabled: true };

export function putSalvagedSettings(
	transaction: Transaction,
	{ unreadablePages }: DamageReport,
): void {
	keepLastBackupCopy(transaction, 'salvage');
	if (unreadablePages.some(({ collectionName }) => collectionName === 'settings')) {
		transaction.putRow('settings', PLACEHOLDER_SETTINGS);
	}
}

/** Carries the settings of a store that does not open into the `transaction` that replaces it. */
export async function salvageSettings(adapters: Adapters, transaction: Transaction): Promise<void> {
	try {
		const report = await putReadableRows(await openStorage(adapters), transaction, [
			'settings',
			'automaticBackups',
		]);
		putSalvagedSettings(transaction, report);
	} catch {
		transaction.putRow('settings', PLACEHOLDER_SETTINGS);
	}
}
