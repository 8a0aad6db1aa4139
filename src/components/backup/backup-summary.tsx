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
	const { formatDate, formatTime } = useFormatter();
	const { displayName, exportedAt } = backup;
	return (
		<ScrollBody footer={footer}>
			<PageTitle
				title="Check your backup"
				subtitle={`${displayName}\nExported ${formatDate(exportedAt, 'dayMonthYear')}, ${formatTime(exportedAt)}`}
			/>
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
			<Notice icon={Lock}>
				Restored entries are Only me. A backup doesn’t bring back paired phones or
				communities.
			</Notice>
			<BackupTopicsSection backup={backup} />
		</ScrollBody>
	);
}
