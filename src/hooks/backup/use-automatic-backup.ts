import { useStore } from 'zustand';

import type { BackupFailureCode } from '@/domain/backup/automatic-backup';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import {
	type EnabledBackup,
	findEnabledBackup,
} from '@/services/automatic-backup/automatic-backup-settings';

export interface AutomaticBackupStatus extends EnabledBackup {
	readonly isRunning: boolean;
	readonly failureCode: BackupFailureCode | undefined;
}

/** Returns undefined while automatic backup is off. */
export function useAutomaticBackup(): AutomaticBackupStatus | undefined {
	const backup = useJournal(findEnabledBackup);
	const { isRunning, failureCode } = useStore(useServices().backups.store);
	if (!backup) return undefined;
	return { ...backup, isRunning, failureCode: failureCode ?? backup.attempts?.failureCode };
}
