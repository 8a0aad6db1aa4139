import { describeEndedSharing } from '@/components/repair/recipient-text';
import type { Entry } from '@/domain/entry';
import { useRepairFeedback } from '@/hooks/repair/use-repair-feedback';
import { useServices } from '@/hooks/use-app';
import { type AsyncAction, useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useFormatter } from '@/hooks/use-formatter';
import { deleteEntries } from '@/services/repair/bulk-service';

/** Deletes entries after one confirmation. */
export function useBulkDeletion(onDone: () => void): AsyncAction<[entries: readonly Entry[]]> {
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const reportSuccess = useRepairFeedback();
	const formatter = useFormatter();

	return useAsyncAction(async (entries: readonly Entry[]) => {
		const countText = formatter.formatCount(entries.length, 'entry', 'entries');
		const sentences = [
			`This erases ${countText} from this phone, and can’t be undone.`,
			entries.some(({ origin }) => origin !== 'own') && 'Other people keep their originals.',
			describeEndedSharing(formatter, entries),
		];
		const isConfirmed = await confirmOwner({
			title: `Delete ${countText}?`,
			description: sentences.filter(Boolean).join(' '),
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		const entryIds = entries.map(({ id }) => id);
		await deleteEntries(services, entryIds);
		reportSuccess(`${countText} deleted`);
		onDone();
	}, 'Couldn’t delete the entries');
}
