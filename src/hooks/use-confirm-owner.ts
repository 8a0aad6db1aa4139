import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { DialogRequest } from '@/stores/dialog-store';

import { useAdapters } from './use-app';
import { useShowDialog } from './use-show-dialog';

const NO_SCREEN_LOCK_NOTICE = msg`This phone has no screen lock, so Tare can’t check that it’s you.`;

/**
 * Returns a function that confirms an export or a deletion by fingerprint, face or PIN. A
 * destructive request shows its dialog first, because Face ID needs no deliberate action. Without a
 * screen lock, the dialog is the confirmation.
 */
export function useConfirmOwner(): (request: DialogRequest) => Promise<boolean> {
	const { t } = useLingui();
	const { confirm } = useAdapters();
	const showDialog = useShowDialog();

	return async (request) => {
		if (!(await confirm.hasScreenLock())) {
			return showDialog({
				...request,
				description: `${request.description}\n\n${t(NO_SCREEN_LOCK_NOTICE)}`,
			});
		}
		if (request.isDestructive && !(await showDialog(request))) return false;
		return (await confirm.authenticateOwner(request.title)) === 'confirmed';
	};
}
