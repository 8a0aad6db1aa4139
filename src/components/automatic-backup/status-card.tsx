import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { BackupCard } from '@/components/backup/backup-card';
import { Button } from '@/components/ui/button';
import type { AutomaticBackupStatus } from '@/hooks/backup/use-automatic-backup';
import { useServices } from '@/hooks/use-app';

import { FAILURE_MESSAGES } from './failure-messages';

export function StatusCard({ isRunning, failureCode, copies }: AutomaticBackupStatus): ReactNode {
	const { backups } = useServices();

	if (failureCode && !isRunning) {
		return (
			<BackupCard
				icon={CircleAlert}
				isWarning
				title="The last backup failed"
				description={FAILURE_MESSAGES[failureCode]}
			>
				<Button isCompact label="Try again" onPress={() => void backups.runBackup()} />
			</BackupCard>
		);
	}
	if (isRunning || copies.length === 0) {
		return (
			<BackupCard
				title="Backing up…"
				description="Keep Tare open. You can carry on logging."
			/>
		);
	}
	return (
		<BackupCard
			icon={ShieldCheck}
			title="Backup is on"
			description="Tare makes one copy a day while it’s open, if something has changed."
		/>
	);
}
