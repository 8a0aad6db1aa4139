import { type ReactNode, useState } from 'react';

import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { Grant } from '@/domain/sharing/grant';
import type { Topic } from '@/domain/topic';
import type { RecipientOption } from '@/hooks/sharing/use-recipient-options';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { setEntryVisibility, shareEntry } from '@/services/sharing/sharing-service';

import { EntryPicker, type EntryPickerProps } from './entry-picker';
import { SHARE_PREVIEW_TITLE, SharePreview } from './share-preview';

interface SendEntrySheetProps extends SheetControlProps, Omit<EntryPickerProps, 'onSelect'> {
	readonly title: string;
	readonly getRecipient: (topic: Topic) => RecipientOption;
	readonly onSent?: () => void;
}

/** Two steps: the user picks an entry, then previews what one known recipient gets. */
export function SendEntrySheet({
	title,
	getRecipient,
	onSent,
	isOpen,
	onClose,
	...pickerProps
}: SendEntrySheetProps): ReactNode {
	const services = useServices();
	const [selectedEntryId, setSelectedEntryId] = useState<string>();
	const [isPreviewing, setIsPreviewing] = useState(false);
	const entry = useJournal((state) =>
		selectedEntryId ? state.entries.get(selectedEntryId) : undefined,
	);
	const topic = useJournal((state) => entry && state.topics.get(entry.topicId));

	function selectEntry(entryId: string): void {
		setSelectedEntryId(entryId);
		setIsPreviewing(true);
	}

	function closePreview(): void {
		onClose();
		setIsPreviewing(false);
	}

	const sendAction = useAsyncAction(async (entryId: string, grants: readonly Grant[]) => {
		if (entry?.visibility === 'private') await setEntryVisibility(services, entryId, 'public');
		await shareEntry(services, entryId, grants);
		closePreview();
		services.adapters.haptics.playEffect('success');
		onSent?.();
	}, 'Couldn’t share the entry');

	return (
		<>
			<Sheet title={title} isOpen={isOpen && !isPreviewing} onClose={onClose}>
				<EntryPicker {...pickerProps} onSelect={selectEntry} />
			</Sheet>
			<Sheet
				title={SHARE_PREVIEW_TITLE}
				isOpen={isOpen && isPreviewing}
				onClose={closePreview}
			>
				{entry && topic && (
					<SharePreview
						key={entry.id}
						topic={topic}
						entry={entry}
						recipients={[getRecipient(topic)]}
						confirmLabel={
							entry.visibility === 'private' ? 'Make it Public and send' : 'Send'
						}
						isPending={sendAction.isPending}
						onConfirm={(grants) => sendAction.run(entry.id, grants)}
						onBack={() => setIsPreviewing(false)}
					/>
				)}
			</Sheet>
		</>
	);
}
