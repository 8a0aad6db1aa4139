import type { Entry } from '@/domain/entry';
import type { Settings } from '@/domain/settings';
import { DAY_MS, isFutureTimestamp } from '@/domain/time';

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
	// The true time of an event that a wrong clock recorded is unknown, so it postpones nothing.
	const getPastTime = (timestamp = 0): number =>
		isFutureTimestamp(timestamp, currentTime) ? 0 : timestamp;
	const lastExportAt = getPastTime(settings.lastExportAt);
	const dismissedAt = getPastTime(settings.backupReminderDismissedAt);
	const intervalStart = currentTime - BACKUP_INTERVAL_DAYS * DAY_MS;
	if (Math.max(getPastTime(journalCreatedAt), lastExportAt, dismissedAt) > intervalStart)
		return false;

	return hasMatchingEntry(({ origin, createdAt, updatedAt }) => {
		const changedAt = createdAt > lastExportAt ? createdAt : updatedAt;
		return (
			origin === 'own' && changedAt > lastExportAt && getPastTime(changedAt) <= intervalStart
		);
	});
}
