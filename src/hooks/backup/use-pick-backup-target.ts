import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/hooks/use-app';
import { type AsyncAction, useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import {
	type BackupTarget,
	getOrCreateRecoveryCode,
} from '@/services/automatic-backup/automatic-backup-settings';

/** Confirms the owner, then lets them pick the directory for automatic copies. */
export function usePickBackupTarget(
	onPick: (target: BackupTarget) => Promise<void> | void,
): AsyncAction {
	const { t } = useLingui();
	const services = useServices();
	const confirmOwner = useConfirmOwner();

	return useAsyncAction(
		async () => {
			const isConfirmed = await confirmOwner({
				title: t`Back up to a folder?`,
				description: t`Tare will write encrypted copies of your journal to the one you choose.`,
				confirmLabel: t`Continue`,
			});
			if (!isConfirmed) return;
			const directory = await services.adapters.externalStorage.pickDirectory();
			if (directory)
				await onPick({ directory, recoveryCode: getOrCreateRecoveryCode(services) });
		},
		t`Couldn’t use that folder`,
	);
}
