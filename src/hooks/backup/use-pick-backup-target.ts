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
	const services = useServices();
	const confirmOwner = useConfirmOwner();

	return useAsyncAction(async () => {
		const isConfirmed = await confirmOwner({
			title: 'Back up to a folder?',
			description: 'Tare will write encrypted copies of your journal to the one you choose.',
			confirmLabel: 'Continue',
		});
		if (!isConfirmed) return;
		const directory = await services.adapters.externalStorage.pickDirectory();
		if (directory) await onPick({ directory, recoveryCode: getOrCreateRecoveryCode(services) });
	}, 'Couldn’t use that folder');
}
