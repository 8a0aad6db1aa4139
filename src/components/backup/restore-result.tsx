import { useLingui } from '@lingui/react/macro';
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
	const { t } = useLingui();
	const hasRecords = Object.values(report).some((count) => count > 0);
	return (
		<ScrollBody footer={footer}>
			<View className="pt-12">
				<PageTitle
					title={hasRecords ? t`Backup restored` : t`Nothing to add`}
					subtitle={
						hasRecords
							? t`This is what came back.`
							: t`Your journal has everything in this backup, apart from anything you deleted.`
					}
				/>
			</View>
			{hasRecords && <CountGrid counts={report} />}
			<BackupTopicsSection backup={backup} />
		</ScrollBody>
	);
}
