import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { Topic } from '@/domain/topic';
import type { RecipientOption } from '@/hooks/sharing/use-recipient-options';
import { useShareAction } from '@/hooks/sharing/use-share-action';
import { useJournal } from '@/hooks/use-journal';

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
	const { t } = useLingui();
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

	const shareAction = useShareAction(() => {
		closePreview();
		onSent?.();
	});

	return (
		<>
			<Sheet title={title} isOpen={isOpen && !isPreviewing} onClose={onClose}>
				<EntryPicker {...pickerProps} onSelect={selectEntry} />
			</Sheet>
			<Sheet
				title={t(SHARE_PREVIEW_TITLE)}
				isOpen={isOpen && isPreviewing}
				onClose={closePreview}
			>
				{entry && topic && (
					<SharePreview
						key={entry.id}
						topic={topic}
						entry={entry}
						recipients={[getRecipient(topic)]}
						isPending={shareAction.isPending}
						onConfirm={(grants) => shareAction.run(entry, grants)}
						onBack={() => setIsPreviewing(false)}
					/>
				)}
			</Sheet>
		</>
	);
}
