import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { ProgressListener } from '@/domain/progress-listener';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';
import { useAdapters } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import type { RestoreReport } from '@/services/backup/put-backup';
import type { DialogRequest } from '@/stores/dialog-store';

interface RestoreRequest {
	/** Present if the restore erases data. */
	readonly confirmation?: DialogRequest;
	readonly writeBackup: (onProgress: ProgressListener) => Promise<RestoreReport>;
}

export interface RestoreAction {
	readonly startRestore: (request: RestoreRequest) => void;
	/** From 0 to 1 while a restore runs. */
	readonly fraction: number | undefined;
	readonly report: RestoreReport | undefined;
}

export function useRestoreAction(): RestoreAction {
	const { t } = useLingui();
	const { haptics } = useAdapters();
	const confirmOwner = useConfirmOwner();
	const [fraction, setFraction] = useState<number>();
	const [report, setReport] = useState<RestoreReport>();

	const restoreAction = useAsyncAction(
		async ({ confirmation, writeBackup }: RestoreRequest) => {
			if (confirmation && !(await confirmOwner(confirmation))) return;
			setFraction(0);
			// The progress screen must be drawn before the transaction occupies the thread.
			await yieldToEventLoop();
			await writeBackup(setFraction)
				.then(setReport)
				.finally(() => setFraction(undefined));
			haptics.playEffect('success');
		},
		t`Couldn’t restore the backup`,
	);

	return { startRestore: restoreAction.run, fraction, report };
}
