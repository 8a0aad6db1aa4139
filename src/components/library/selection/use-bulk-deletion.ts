import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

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
	const { t } = useLingui();
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	const reportSuccess = useRepairFeedback();
	const formatter = useFormatter();

	return useAsyncAction(
		async (entries: readonly Entry[]) => {
			const entryCount = entries.length;
			const count = formatter.formatNumber(entryCount);
			const sentences = [
				t`${plural(entryCount, {
					one: `This erases ${count} entry from this phone, and can’t be undone.`,
					other: `This erases ${count} entries from this phone, and can’t be undone.`,
				})}`,
				entries.some(({ origin }) => origin !== 'own') &&
					t`Other people keep their originals.`,
				describeEndedSharing(formatter, entries),
			];
			const isConfirmed = await confirmOwner({
				title: t`${plural(entryCount, {
					one: `Delete ${count} entry?`,
					other: `Delete ${count} entries?`,
				})}`,
				description: sentences.filter(Boolean).join(' '),
				confirmLabel: t`Delete`,
				isDestructive: true,
			});
			if (!isConfirmed) return;
			const entryIds = entries.map(({ id }) => id);
			await deleteEntries(services, entryIds);
			reportSuccess(
				t`${plural(entryCount, {
					one: `${count} entry deleted`,
					other: `${count} entries deleted`,
				})}`,
			);
			onDone();
		},
		t`Couldn’t delete the entries`,
	);
}
