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
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();
	const { formatCount } = useFormatter();

	return useAsyncAction(async (entries: readonly Entry[], method: ExportMethod) => {
		const countText = formatCount(entries.length, 'entry', 'entries');
		const isConfirmed = await confirmOwner({
			title: `Export ${countText}?`,
			description:
				'Each topic becomes a CSV file, for a spreadsheet. Anyone who has a file can read it.',
			confirmLabel: 'Export',
		});
		if (!isConfirmed || (await exportCsv(services, entries, method)) !== 'saved') return;
		services.adapters.haptics.playEffect('success');
		showBanner({ title: `${countText} exported` });
	}, 'Couldn’t export the entries');
}
