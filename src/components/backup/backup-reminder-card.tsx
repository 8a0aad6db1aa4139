import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BACKUP_INTERVAL_DAYS } from '@/domain/backup/backup-reminder';
import { useBackupExport } from '@/hooks/backup/use-backup-export';
import { useIsBackupDue } from '@/hooks/backup/use-is-backup-due';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { updateSettings } from '@/services/settings-service';

import { ExportProgress } from './export-progress';

/** Renders nothing until a backup is due. */
export function BackupReminderCard(): ReactNode {
	const services = useServices();
	const isDue = useIsBackupDue();
	const { startExport, fraction } = useBackupExport();
	const dismissAction = useAsyncAction(
		() =>
			updateSettings(services, {
				backupReminderDismissedAt: services.adapters.clock.getTime(),
			}),
		'Couldn’t hide the reminder',
	);

	if (!isDue) return null;
	return (
		<Card className="mt-2 gap-3 p-4">
			<View className="flex-row gap-3">
				<View className="size-10 items-center justify-center rounded-full bg-default">
					<Icon icon={Archive} />
				</View>
				<View className="flex-1">
					<Text role="heading" variant="label">
						Time for a backup
					</Text>
					<Text variant="small" tone="muted">
						Some entries have gone {BACKUP_INTERVAL_DAYS} days without one. If this
						phone is lost, so are they.
					</Text>
				</View>
			</View>
			{fraction === undefined ? (
				<View className="flex-row flex-wrap justify-end gap-2">
					<Button isCompact variant="ghost" label="Not now" onPress={dismissAction.run} />
					<Button isCompact label="Export backup" onPress={startExport} />
				</View>
			) : (
				<ExportProgress fraction={fraction} />
			)}
		</Card>
	);
}
