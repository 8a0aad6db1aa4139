import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import type { AutomaticBackupStatus } from '@/hooks/backup/use-automatic-backup';
import { useServices } from '@/hooks/use-app';

import { FAILURE_MESSAGES } from './failure-messages';

export function StatusCard({ isRunning, failureCode, copies }: AutomaticBackupStatus): ReactNode {
	const { t } = useLingui();
	const { backups } = useServices();

	if (failureCode && !isRunning) {
		return (
			<PromptCard
				icon={CircleAlert}
				isWarning
				title={t`The last backup failed`}
				description={t(FAILURE_MESSAGES[failureCode])}
			>
				<Button isCompact label={t`Try again`} onPress={() => void backups.runBackup()} />
			</PromptCard>
		);
	}
	if (isRunning || copies.length === 0) {
		return (
			<PromptCard
				title={t`Backing up…`}
				description={t`Keep Tare open. You can carry on logging.`}
			/>
		);
	}
	return (
		<PromptCard
			icon={ShieldCheck}
			title={t`Backup is on`}
			description={t`Tare makes one copy a day while it’s open, if something has changed.`}
		/>
	);
}
