import { AUTOMATIC_BACKUP_ID } from '@/domain/backup/automatic-backup';
import { type LossEvent, markLastCopy } from '@/domain/backup/backup-copies';
import type { Transaction } from '@/stores/transaction';

/** Keeps the newest automatic copy until the next `event`. Call it in the event's transaction. */
export function keepLastBackupCopy(transaction: Transaction, event: LossEvent): void {
	const backup = transaction.findRow('automaticBackups', AUTOMATIC_BACKUP_ID);
	if (!backup) return;
	transaction.putRow('automaticBackups', {
		...backup,
		copies: markLastCopy(backup.copies, event),
	});
}
