import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { BACKUP_INTERVAL_DAYS } from '@/domain/backup/backup-reminder';
import { useBackupExport } from '@/hooks/backup/use-backup-export';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { updateSettings } from '@/services/settings-service';

import { ExportProgress } from './export-progress';

export function BackupReminderCard(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const { startExport, fraction } = useBackupExport();
	const dismissAction = useAsyncAction(
		() =>
			updateSettings(services, {
				backupReminderDismissedAt: services.adapters.clock.getTime(),
			}),
		t`Couldn’t hide the reminder`,
	);

	return (
		<PromptCard
			icon={Archive}
			title={t`Time for a backup`}
			description={t`Some entries have gone ${BACKUP_INTERVAL_DAYS} days without one. If this phone is lost, so are they.`}
		>
			{fraction === undefined ? (
				<>
					<Button
						isCompact
						variant="ghost"
						label={t`Not now`}
						onPress={dismissAction.run}
					/>
					<Button isCompact label={t`Export backup`} onPress={startExport} />
				</>
			) : (
				<View className="flex-1">
					<ExportProgress fraction={fraction} />
				</View>
			)}
		</PromptCard>
	);
}
