import type { Entry } from '@/domain/entry';
import { exportCsv } from '@/services/backup/export-csv';

import { useServices } from './use-app';
import { type AsyncAction, useAsyncAction } from './use-async-action';
import { useBanner } from './use-banner';
import { useConfirmOwner } from './use-confirm-owner';
import { useFormatter } from './use-formatter';

/** Exports own or received entries as CSV after the owner's confirmation, and reports the result. */
export function useCsvExport(): AsyncAction<[entries: readonly Entry[]]> {
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const showBanner = useBanner();
	const { formatCount } = useFormatter();

	return useAsyncAction(async (entries: readonly Entry[]) => {
		const countText = formatCount(entries.length, 'entry', 'entries');
		const isConfirmed = await confirmOwner({
			title: `Export ${countText}?`,
			description:
				'Each topic is saved as CSV, for a spreadsheet. Anyone who has a file can read it.',
			confirmLabel: 'Export',
		});
		if (!isConfirmed || (await exportCsv(services, entries)) === 'cancelled') return;
		services.adapters.haptics.playEffect('success');
		showBanner({ title: `${countText} exported` });
	}, 'Couldn’t export the entries');
}
