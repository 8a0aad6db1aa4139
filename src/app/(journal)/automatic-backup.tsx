import type { ReactNode } from 'react';

import { BackupOverview } from '@/components/automatic-backup/backup-overview';
import { SetupFlow } from '@/components/automatic-backup/setup-flow';
import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { useAutomaticBackup } from '@/hooks/backup/use-automatic-backup';

export default function AutomaticBackupScreen(): ReactNode {
	const backup = useAutomaticBackup();
	return (
		<Screen>
			<TopBar />
			{backup ? <BackupOverview backup={backup} /> : <SetupFlow />}
		</Screen>
	);
}
