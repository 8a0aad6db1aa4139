import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Entry } from '@/domain/entry';
import { exportCsv } from '@/services/backup/export-csv';
import type { ExportMethod } from '@/services/backup/save-export';

import { useServices } from './use-app';
import { type AsyncAction, useAsyncAction } from './use-async-action';
import { useBanner } from './use-banner';
import { useConfirmOwner } from './use-confirm-owner';
import { useFormatter } from './use-formatter';

/** Exports own or received entries as CSV after the owner's confirmation, and reports the result. */
export function useCsvExport(): AsyncAction<[entries: readonly Entry[], method: ExportMethod]> {
	const { t } = useLingui();
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();
	const { formatNumber } = useFormatter();

	return useAsyncAction(
		async (entries: readonly Entry[], method: ExportMethod) => {
			const entryCount = entries.length;
			const count = formatNumber(entryCount);
			const isConfirmed = await confirmOwner({
				title: t`${plural(entryCount, {
					one: `Export ${count} entry?`,
					other: `Export ${count} entries?`,
				})}`,
				description: t`Each topic becomes a CSV file, for a spreadsheet. Anyone who has a file can read it.`,
				confirmLabel: t`Export`,
			});
			if (!isConfirmed || (await exportCsv(services, entries, method)) !== 'saved') return;
			services.adapters.haptics.playEffect('success');
			showBanner({
				title: t`${plural(entryCount, {
					one: `${count} entry exported`,
					other: `${count} entries exported`,
				})}`,
			});
		},
		t`Couldn’t export the entries`,
	);
}
