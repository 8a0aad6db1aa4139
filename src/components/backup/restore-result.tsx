import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import type { Backup } from '@/domain/backup/backup-format';
import type { RestoreReport } from '@/services/backup/put-backup';

import { BackupTopicsSection } from './backup-topics-section';
import { CountGrid } from './count-grid';

interface RestoreResultProps {
	readonly backup: Backup;
	readonly report: RestoreReport;
	readonly footer: ReactNode;
}

export function RestoreResult({ backup, report, footer }: RestoreResultProps): ReactNode {
	const { entryCount, photoCount, messageCount } = report;
	const hasRecords = entryCount + messageCount > 0;
	return (
		<ScrollBody footer={footer}>
			<View className="pt-12">
				<PageTitle
					title="Backup restored"
					subtitle={
						hasRecords
							? 'This is what came back.'
							: 'There were no entries or messages to add.'
					}
				/>
			</View>
			{hasRecords && (
				<CountGrid
					counts={{ entry: entryCount, photo: photoCount, message: messageCount }}
				/>
			)}
			<BackupTopicsSection backup={backup} />
		</ScrollBody>
	);
}
