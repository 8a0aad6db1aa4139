import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { exportBackup } from '@/services/backup/export-backup';
import type { ExportMethod } from '@/services/backup/save-export';

interface BackupExport {
	readonly startExport: () => void;
	/** From 0 to 1 while an export runs. */
	readonly fraction: number | undefined;
}

/** Exports a backup after the owner's confirmation, and reports the result. */
export function useBackupExport(method: ExportMethod = 'save'): BackupExport {
	const { t } = useLingui();
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();
	const [fraction, setFraction] = useState<number>();

	const exportAction = useAsyncAction(
		async () => {
			const isConfirmed = await confirmOwner({
				title: t`Export a backup?`,
				description: t`You choose where it goes. Anyone who has the file can read it.`,
				confirmLabel: t`Export`,
			});
			if (!isConfirmed) return;

			setFraction(0);
			const result = await exportBackup(services, method, setFraction).finally(() =>
				setFraction(undefined),
			);
			if (result !== 'saved') return;
			services.adapters.haptics.playEffect('success');
			showBanner({
				title: t`Backup saved`,
				description: t`Keep a copy somewhere other than this phone.`,
			});
		},
		t`Couldn’t export the backup`,
	);

	return { startExport: () => exportAction.run(), fraction };
}
