import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShareEntryButton } from '@/components/sharing/share-entry-button';
import { Button } from '@/components/ui/button';
import type { Entry } from '@/domain/entry';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useJournal } from '@/hooks/use-journal';

interface EntryActionsProps {
	readonly entry: Entry;
}

/** The main buttons of Entry detail. A received entry cannot be edited or shared. */
export function EntryActions({ entry }: EntryActionsProps): ReactNode {
	const { t } = useLingui();
	const isNarrowWindow = useIsNarrowWindow();
	const linkedTopicId = useJournal(
		(state) => state.partnerLinks.get(entry.source?.linkId ?? '')?.topicId,
	);
	if (linkedTopicId !== undefined) {
		return (
			<Button
				variant="secondary"
				icon={Layers}
				label={t`Open topic`}
				onPress={() => router.navigate(`/topic/${linkedTopicId}`)}
			/>
		);
	}
	if (entry.origin !== 'own') {
		return (
			<Button
				variant="secondary"
				icon={isNarrowWindow ? undefined : Layers}
				label={t`Create a topic like this`}
				onPress={() => router.push(`/topic/new?sourceEntryId=${entry.id}`)}
			/>
		);
	}
	return (
		<View className="flex-row items-center gap-2">
			<ShareEntryButton entry={entry} />
			<Button
				variant="secondary"
				icon={isNarrowWindow ? undefined : Pencil}
				label={t`Edit`}
				className="grow px-3"
				onPress={() => router.push(`/entry/${entry.id}/edit`)}
			/>
			<Button
				icon={isNarrowWindow ? undefined : Plus}
				label={t`Log again`}
				className="shrink grow px-3"
				// A push would leave one screen to go back through for each entry of a series.
				onPress={() =>
					router.replace(`/entry/new?topicId=${entry.topicId}&copyEntryId=${entry.id}`)
				}
			/>
		</View>
	);
}
