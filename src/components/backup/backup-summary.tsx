import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Notice } from '@/components/ui/notice';
import { useFormatter } from '@/hooks/use-formatter';
import type { OpenedBackup } from '@/services/backup/open-backup';

import { BackupTopicsSection } from './backup-topics-section';
import { CountGrid } from './count-grid';

interface BackupSummaryProps {
	readonly backup: OpenedBackup;
	readonly footer: ReactNode;
	/** The choices or warnings that apply to this restore. */
	readonly children: ReactNode;
}

export function BackupSummary({ backup, footer, children }: BackupSummaryProps): ReactNode {
	const { t } = useLingui();
	const { formatDate, formatTime } = useFormatter();
	const { displayName, exportedAt } = backup;
	const date = formatDate(exportedAt, 'dayMonthYear');
	const time = formatTime(exportedAt);
	const exportText = t`Exported ${date}, ${time}`;
	return (
		<ScrollBody footer={footer}>
			<PageTitle title={t`Check your backup`} subtitle={`${displayName}\n${exportText}`} />
			<CountGrid
				counts={{
					entry: backup.entries.length,
					photo: backup.photoCount,
					message: backup.messages.length,
					topic: backup.topics.length,
					helper: backup.helpers.length,
					reminder: backup.reminders.length,
				}}
			/>
			{children}
			<Notice
				icon={Lock}
			>{t`Restored entries are Only me. A backup doesn’t bring back paired phones or communities.`}</Notice>
			<BackupTopicsSection backup={backup} />
		</ScrollBody>
	);
}
