import { useLingui } from '@lingui/react/macro';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { ScrollBody } from '@/components/layout/scroll-body';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { AutomaticBackupStatus } from '@/hooks/backup/use-automatic-backup';
import { usePickBackupTarget } from '@/hooks/backup/use-pick-backup-target';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useShowDialog } from '@/hooks/use-show-dialog';
import {
	disableAutomaticBackup,
	enableAutomaticBackup,
} from '@/services/automatic-backup/automatic-backup-settings';

import { CopiesSection } from './copies-section';
import { RecoveryCodeRow } from './recovery-code-row';
import { StatusCard } from './status-card';

interface BackupOverviewProps {
	readonly backup: AutomaticBackupStatus;
}

export function BackupOverview({ backup }: BackupOverviewProps): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const showDialog = useShowDialog();
	const moveAction = usePickBackupTarget((target) => enableAutomaticBackup(services, target));
	const disableAction = useAsyncAction(
		async () => {
			const isConfirmed = await showDialog({
				title: t`Turn off automatic backup?`,
				description: t`Your copies stay in their folder, and your recovery code still opens them.`,
				confirmLabel: t`Turn off`,
				isDestructive: true,
			});
			if (isConfirmed) await disableAutomaticBackup(services);
		},
		t`Couldn’t turn off automatic backup`,
	);

	return (
		<ScrollBody>
			<PageTitle title={t`Automatic backup`} />
			<StatusCard {...backup} />
			<ListGroup>
				<ListRow
					icon={Folder}
					title={t`Folder`}
					valueText={backup.directory.name}
					onPress={moveAction.run}
				/>
				<RecoveryCodeRow recoveryCode={backup.recoveryCode} />
			</ListGroup>
			{backup.copies.length > 0 && <CopiesSection copies={backup.copies} />}
			<ListGroup>
				<ListRow
					icon={CircleOff}
					isDestructive
					hasChevron={false}
					title={t`Turn off automatic backup`}
					onPress={disableAction.run}
				/>
			</ListGroup>
		</ScrollBody>
	);
}
