import { useLingui } from '@lingui/react/macro';
import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { ShareableEntry } from '@/domain/sharing/create-shared-entry';
import { type Destination, getDestinationKey } from '@/domain/sharing/destination';
import type { Grant } from '@/domain/sharing/grant';
import { toggleItem } from '@/domain/toggle-item';
import type { Topic } from '@/domain/topic';
import { useRecipientOptions } from '@/hooks/sharing/use-recipient-options';

import { RecipientPicker } from './recipient-picker';
import { SHARE_PREVIEW_TITLE, SharePreview } from './share-preview';

interface ShareSheetProps extends SheetControlProps {
	readonly topic: Topic;
	readonly entry: ShareableEntry;
	readonly followingEntries?: readonly ShareableEntry[];
	/** If the sheet is open on mount, it starts at the preview for this destination. */
	readonly initialDestination?: Destination;
	readonly confirmLabel?: string;
	readonly isPending?: boolean;
	/** Receives the grants that the user previewed. The caller closes the sheet. */
	readonly onConfirm: (grants: readonly Grant[]) => void;
}

/** Two steps: the user picks recipients, then previews what they get. */
export function ShareSheet({
	initialDestination,
	isOpen,
	onClose,
	...previewProps
}: ShareSheetProps): ReactNode {
	const { t } = useLingui();
	const options = useRecipientOptions(previewProps.topic);
	const [selectedKeys, setSelectedKeys] = useState<readonly string[]>(
		initialDestination ? [getDestinationKey(initialDestination)] : [],
	);
	const [isPreviewing, setIsPreviewing] = useState(initialDestination !== undefined);
	const [wasOpen, setWasOpen] = useState(isOpen);

	// Resets on opening rather than on closing, so the content is stable while it animates out.
	if (isOpen !== wasOpen) setWasOpen(isOpen);
	if (isOpen && !wasOpen) {
		setSelectedKeys([]);
		setIsPreviewing(false);
	}

	function toggleRecipient(destinationKey: string): void {
		setSelectedKeys((keys) => toggleItem(keys, destinationKey));
	}

	function handleNavigate(href: Href): void {
		onClose();
		router.push(href);
	}

	return (
		<>
			<Sheet title={t`Share with`} isOpen={isOpen && !isPreviewing} onClose={onClose}>
				<RecipientPicker
					options={options}
					grants={previewProps.entry.grants}
					selectedKeys={selectedKeys}
					onToggle={toggleRecipient}
					onContinue={() => setIsPreviewing(true)}
					onNavigate={handleNavigate}
				/>
			</Sheet>
			<Sheet title={t(SHARE_PREVIEW_TITLE)} isOpen={isOpen && isPreviewing} onClose={onClose}>
				<SharePreview
					{...previewProps}
					recipients={options.filter(({ destination }) =>
						selectedKeys.includes(getDestinationKey(destination)),
					)}
					onBack={() => setIsPreviewing(false)}
				/>
			</Sheet>
		</>
	);
}
