import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import type { Entry } from '@/domain/entry';
import type { Grant } from '@/domain/sharing/grant';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useJournal } from '@/hooks/use-journal';
import { shareEntry } from '@/services/sharing/sharing-service';

import { ShareSheet } from './share-sheet';
import { joinGrantNames } from './sharing-text';

interface ShareEntryButtonProps {
	readonly entry: Entry;
}

/** Disabled on a private entry, for which `EntrySharingSection` gives the reason. */
export function ShareEntryButton({ entry }: ShareEntryButtonProps): ReactNode {
	const services = useServices();
	const showBanner = useBanner();
	const topic = useJournal((state) => state.topics.get(entry.topicId));
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const sendAction = useAsyncAction(async (grants: readonly Grant[]) => {
		await shareEntry(services, entry.id, grants);
		setIsSheetOpen(false);
		services.adapters.haptics.playEffect('success');
		showBanner({ title: `Sharing with ${joinGrantNames(grants)}` });
	}, 'Couldn’t share the entry');

	if (entry.origin !== 'own' || !topic) return null;
	return (
		<>
			<Button
				variant="secondary"
				icon={Share}
				label="Share"
				isDisabled={entry.visibility === 'private'}
				onPress={() => setIsSheetOpen(true)}
				className="flex-1"
			/>
			<ShareSheet
				topic={topic}
				entry={entry}
				confirmLabel="Send"
				isPending={sendAction.isPending}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				onConfirm={sendAction.run}
			/>
		</>
	);
}
