import { DAY_MS } from '@/domain/time';

import type { BackupCopy } from './backup-copies';
import type { ExternalDirectory } from './external-directory';

export const AUTOMATIC_BACKUP_ID = 'automatic-backup';

const FEED_WARNING_DELAY_MS = 3 * DAY_MS;
/** Closing the app during a backup is normal, until it keeps happening. */
const MAX_SILENT_ATTEMPT_COUNT = 2;

export type BackupFailureCode =
	| 'directory-unavailable'
	| 'directory-refused'
	| 'not-verified'
	| 'storage-full'
	| 'interrupted'
	| 'unexpected';

/** The attempts since the last verified copy. */
export interface BackupAttempts {
	readonly firstStartedAt: number;
	readonly count: number;
	readonly failureCode?: BackupFailureCode;
}

export interface AutomaticBackup {
	readonly id: typeof AUTOMATIC_BACKUP_ID;
	/** Kept while backups are off, so that one code opens every copy of this journal. */
	readonly recoveryCode: string;
	/** Absent while backups are off. */
	readonly directory?: ExternalDirectory;
	/** This phone's verified copies in `directory`, in the order of writing. */
	readonly copies: readonly BackupCopy[];
	/** Expired copies and unverified files. No other file in `directory` is ever deleted. */
	readonly deletableFileNames: readonly string[];
	readonly attempts?: BackupAttempts;
}

export function addAttempt(
	attempts: BackupAttempts | undefined,
	currentTime: number,
): BackupAttempts {
	if (!attempts) return { firstStartedAt: currentTime, count: 1 };
	const isAlwaysInterrupted = attempts.count >= MAX_SILENT_ATTEMPT_COUNT;
	return {
		// The clock may have been ahead.
		firstStartedAt: Math.min(attempts.firstStartedAt, currentTime),
		count: attempts.count + 1,
		failureCode: attempts.failureCode ?? (isAlwaysInterrupted ? 'interrupted' : undefined),
	};
}

export function hasLastingFailure({ attempts }: AutomaticBackup, currentTime: number): boolean {
	if (!attempts?.failureCode) return false;
	return currentTime - attempts.firstStartedAt >= FEED_WARNING_DELAY_MS;
}
