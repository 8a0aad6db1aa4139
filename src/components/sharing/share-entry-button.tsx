import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import type { Entry } from '@/domain/entry';
import { usePendingPostDestination } from '@/hooks/sharing/use-pending-post-destination';
import { useShareAction } from '@/hooks/sharing/use-share-action';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBanner } from '@/hooks/use-banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useShowDialog } from '@/hooks/use-show-dialog';
import { setEntryVisibility } from '@/services/sharing/sharing-service';

import { ShareSheet } from './share-sheet';
import { formatGrantNames } from './sharing-text';

interface ShareEntryButtonProps {
	readonly entry: Entry;
}

/** Disabled on a private entry, for which `EntrySharingSection` gives the reason. */
export function ShareEntryButton({ entry }: ShareEntryButtonProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const services = useServices();
	const showBanner = useBanner();
	const showDialog = useShowDialog();
	const topic = useJournal((state) => state.topics.get(entry.topicId));
	const postDestination = usePendingPostDestination(entry);
	const [isSheetOpen, setIsSheetOpen] = useState(postDestination !== undefined);
	const isPrivate = entry.visibility === 'private';

	const shareAction = useShareAction((grants) => {
		setIsSheetOpen(false);
		const names = formatGrantNames(formatter, grants);
		showBanner({ title: t`Sharing with ${names}` });
	});

	const makePublicAction = useAsyncAction(
		async () => {
			const isConfirmed = await showDialog({
				title: t`This entry is Only me`,
				description: t`It stays on your phone. Once it’s Public, it goes only to the people you pick.`,
				confirmLabel: t`Make it Public`,
			});
			if (!isConfirmed) return;
			await setEntryVisibility(services, entry.id, 'public');
			setIsSheetOpen(true);
		},
		t`Couldn’t make it Public`,
	);

	if (entry.origin !== 'own' || !topic) return null;
	return (
		<View>
			<IconButton
				isLarge
				variant="filled"
				icon={Share}
				accessibilityLabel={t`Share`}
				isDisabled={isPrivate}
				onPress={() => setIsSheetOpen(true)}
			/>
			{/* The reason is often scrolled out of view, so a tap on the disabled button repeats it. */}
			{isPrivate && (
				<Touchable
					aria-label={t`Why sharing is off`}
					className="absolute inset-0"
					onPress={() => makePublicAction.run()}
				/>
			)}
			<ShareSheet
				topic={topic}
				entry={entry}
				initialDestination={postDestination}
				isPending={shareAction.isPending}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				onConfirm={(grants) => shareAction.run(entry, grants)}
			/>
		</View>
	);
}
