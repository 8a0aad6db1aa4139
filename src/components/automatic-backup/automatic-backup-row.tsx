import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useAutomaticBackup } from '@/hooks/backup/use-automatic-backup';
import { useFormatter } from '@/hooks/use-formatter';

export function AutomaticBackupRow(): ReactNode {
	const { t } = useLingui();
	const { formatDate } = useFormatter();
	const backup = useAutomaticBackup();
	const hasFailed = backup?.failureCode !== undefined;

	function getDescription(): string {
		if (!backup) return t({ message: 'Off', context: 'State of automatic backup' });
		if (hasFailed) return t`The last backup failed`;
		const lastCopy = backup.copies.at(-1);
		if (backup.isRunning || !lastCopy) return t`Backing up…`;
		const date = formatDate(lastCopy.createdAt, 'dayMonthYear');
		return t`Last copy ${date}`;
	}

	return (
		<ListRow
			icon={hasFailed ? CircleAlert : FolderLock}
			isDestructive={hasFailed}
			title={t`Automatic backup`}
			description={getDescription()}
			onPress={() => router.push('/automatic-backup')}
		/>
	);
}
