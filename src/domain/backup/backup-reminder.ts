import type { Entry } from '@/domain/entry';
import type { Settings } from '@/domain/settings';
import { DAY_MS } from '@/domain/time';

export const BACKUP_INTERVAL_DAYS = 30;

interface ReminderInput {
	readonly settings: Settings;
	readonly journalCreatedAt: number;
	readonly currentTime: number;
	readonly hasMatchingEntry: (isMatch: (entry: Entry) => boolean) => boolean;
}

/** Returns whether an own entry has gone a whole interval without a backup. A dismissal lasts as long. */
export function isBackupDue({
	settings,
	journalCreatedAt,
	currentTime,
	hasMatchingEntry,
}: ReminderInput): boolean {
	const { lastExportAt = 0, backupReminderDismissedAt = 0 } = settings;
	const intervalStart = currentTime - BACKUP_INTERVAL_DAYS * DAY_MS;
	if (Math.max(journalCreatedAt, lastExportAt, backupReminderDismissedAt) > intervalStart)
		return false;

	return hasMatchingEntry(({ origin, createdAt, updatedAt }) => {
		const changedAt = createdAt > lastExportAt ? createdAt : updatedAt;
		return origin === 'own' && changedAt > lastExportAt && changedAt <= intervalStart;
	});
}
