import { useLingui } from '@lingui/react/macro';
import BookCheck from 'lucide-react-native/icons/book-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { BackupSummary } from '@/components/backup/backup-summary';
import { RestoreFlow } from '@/components/backup/restore-flow';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useRestoreAction } from '@/hooks/backup/use-restore-action';
import { useApp } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { startApp } from '@/services/app/app';
import type { OpenedBackup } from '@/services/backup/open-backup';
import { recoverFromBackup } from '@/services/backup/restore-backup';
import type { DialogRequest } from '@/stores/dialog-store';

interface RecoveryRestoreScreenProps {
	readonly isPartlyReadable: boolean;
	readonly onClose: () => void;
}

/** Replaces a journal that cannot be opened with a backup. */
export function RecoveryRestoreScreen({
	isPartlyReadable,
	onClose,
}: RecoveryRestoreScreenProps): ReactNode {
	const { t } = useLingui();
	const app = useApp();
	const restoreAction = useRestoreAction();
	// If the journal still does not open, closing shows the reason.
	const startAction = useAsyncAction(
		() => startApp(app).then(onClose),
		t`Couldn’t open your journal`,
	);

	useHardwareBack(() => {
		if (restoreAction.report) startAction.run();
		else if (restoreAction.fraction === undefined) onClose();
	});
	const confirmation: DialogRequest = {
		title: t`Replace this journal?`,
		description: t`Everything in Tare that isn’t in the backup is erased from this phone. This can’t be undone.`,
		confirmLabel: t`Replace`,
		isDestructive: true,
	};

	function handleRestore(backup: OpenedBackup): void {
		restoreAction.startRestore({
			confirmation,
			writeBackup: (onProgress) => recoverFromBackup(app.adapters, backup, onProgress),
		});
	}

	return (
		<Screen>
			<RestoreFlow
				restoreAction={restoreAction}
				onBack={onClose}
				renderSummary={(backup) => (
					<BackupSummary
						backup={backup}
						footer={
							<Button
								variant="danger"
								label={t`Replace my journal`}
								onPress={() => handleRestore(backup)}
							/>
						}
					>
						<Notice
							icon={TriangleAlert}
						>{t`The backup replaces the journal that won’t open, including what other people sent you.`}</Notice>
						{isPartlyReadable && (
							<Notice
								icon={BookCheck}
							>{t`To keep your newer entries too, go back, keep what is readable, and then merge this backup.`}</Notice>
						)}
						<Notice
							icon={LockKeyhole}
						>{t`If Tare can’t read your settings, it turns App lock on.`}</Notice>
					</BackupSummary>
				)}
				resultFooter={
					<Button
						label={t`Open my journal`}
						isPending={startAction.isPending}
						onPress={startAction.run}
					/>
				}
			/>
		</Screen>
	);
}
