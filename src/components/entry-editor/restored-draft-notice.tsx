import { useLingui } from '@lingui/react/macro';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import type { EntryDraft } from '@/domain/entry-draft';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useShowDialog } from '@/hooks/use-show-dialog';
import type { DraftSession } from '@/services/entry/draft-session';

interface RestoredDraftNoticeProps {
	readonly session: DraftSession;
	/** Returns the draft that replaces the discarded one. */
	readonly createDraft: () => EntryDraft;
}

export function RestoredDraftNotice({ session, createDraft }: RestoredDraftNoticeProps): ReactNode {
	const { t } = useLingui();
	const showDialog = useShowDialog();
	const discardAction = useAsyncAction(
		async () => {
			const isConfirmed = await showDialog({
				title: t`Discard this draft?`,
				description: t`You can’t get it back.`,
				confirmLabel: t`Discard`,
				isDestructive: true,
			});
			if (!isConfirmed) return;
			await session.discardDraft();
			session.replaceDraft(createDraft());
		},
		t`Couldn’t discard the draft`,
	);

	return (
		<ListGroup>
			<ListRow
				icon={FileClock}
				title={t`Draft restored`}
				trailing={<Pill label={t`Start over`} onPress={discardAction.run} />}
			/>
		</ListGroup>
	);
}
