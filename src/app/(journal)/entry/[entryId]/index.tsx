import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { getDeletionRequest } from '@/components/entry-detail/deletion-request';
import { EntryDetail } from '@/components/entry-detail/entry-detail';
import { navigateBack } from '@/components/layout/navigate-back';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import type { Entry } from '@/domain/entry';
import { useProjectedEntry } from '@/hooks/shared-topic/use-projected-entry';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmOwner } from '@/hooks/use-confirm-owner';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { deleteEntry } from '@/services/entry/entry-service';
import { findEntryTopic } from '@/stores/selectors';

export default function EntryDetailScreen(): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { entryId, view } = useLocalSearchParams<{ entryId: string; view?: 'data' }>();
	const services = useServices();
	const confirmOwner = useConfirmOwner();
	// Stays on screen while the screen animates out.
	const [deletedEntry, setDeletedEntry] = useState<Entry>();
	const entry = useProjectedEntry(entryId) ?? deletedEntry;
	const topic = useJournal((state) => entry && findEntryTopic(state, entry));

	const deleteAction = useAsyncAction(
		async (target: Entry) => {
			if (!(await confirmOwner(getDeletionRequest(formatter, target)))) return;
			setDeletedEntry(target);
			await deleteEntry(services, target.id);
			navigateBack();
		},
		t`Couldn’t delete the entry`,
	);

	if (!entry || !topic) return <NotFoundScreen title={t`Entry not found`} />;
	return (
		<EntryDetail
			entry={entry}
			topic={topic}
			isDataInitiallyVisible={view === 'data'}
			onDelete={() => deleteAction.run(entry)}
		/>
	);
}
