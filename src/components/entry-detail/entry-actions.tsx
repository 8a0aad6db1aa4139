import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShareEntryButton } from '@/components/sharing/share-entry-button';
import { Button } from '@/components/ui/button';
import type { Entry } from '@/domain/entry';
import { useJournal } from '@/hooks/use-journal';

interface EntryActionsProps {
	readonly entry: Entry;
}

/** The main buttons of Entry detail. A received entry cannot be edited or shared. */
export function EntryActions({ entry }: EntryActionsProps): ReactNode {
	const linkedTopicId = useJournal(
		(state) => state.partnerLinks.get(entry.source?.linkId ?? '')?.topicId,
	);
	if (linkedTopicId !== undefined) {
		return (
			<Button
				variant="secondary"
				icon={Layers}
				label="Open topic"
				onPress={() => router.navigate(`/topic/${linkedTopicId}`)}
			/>
		);
	}
	if (entry.origin !== 'own') {
		return (
			<Button
				variant="secondary"
				icon={Layers}
				label="Create a topic like this"
				onPress={() => router.push(`/topic/new?sourceEntryId=${entry.id}`)}
			/>
		);
	}
	return (
		<View className="flex-row gap-2">
			<ShareEntryButton entry={entry} />
			<Button
				icon={Pencil}
				label="Edit"
				className="flex-1"
				onPress={() => router.push(`/entry/${entry.id}/edit`)}
			/>
		</View>
	);
}
