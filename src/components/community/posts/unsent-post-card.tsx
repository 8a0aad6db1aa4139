import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnsentItemControls } from '@/components/community/unsent-item-controls';
import { ReadingCard } from '@/components/entry/reading-card';
import { formatTimeOrDay } from '@/components/sharing/sharing-text';
import { convertSharedEntry } from '@/domain/community/post';
import { createSharedEntry } from '@/domain/sharing/create-shared-entry';
import { findGrant } from '@/domain/sharing/grant';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useTopicLinkState } from '@/hooks/community/use-joined-topics';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { findJoinedTopic } from '@/services/community/joined-topics';
import { getPhotoUri } from '@/services/entry/photo-service';
import { stopSharingEntry } from '@/services/sharing/sharing-service';

interface UnsentPostCardProps {
	readonly communityId: string;
	readonly item: OutboxItem;
	readonly currentTime: number;
}

/** Shows only the granted part of the entry, as members will see it. */
export function UnsentPostCard({ communityId, item, currentTime }: UnsentPostCardProps): ReactNode {
	const services = useServices();
	const formatter = useFormatter();
	const entry = useJournal((state) => state.entries.get(item.recordId));
	const joinedTopic = findJoinedTopic(useTopicLinkState(), communityId, entry?.topicId ?? '');
	if (!entry || !joinedTopic?.localTopic || !findGrant(entry.grants, item.destination))
		return null;

	const { localTopic, communityTopic, fieldPairs } = joinedTopic;
	const { sharedEntry, photoFileName } = createSharedEntry(entry, localTopic, item.destination);
	const { topic, values, note } = convertSharedEntry(
		sharedEntry,
		communityTopic.snapshot,
		fieldPairs,
	);

	return (
		<View className="gap-1">
			<ReadingCard
				topic={topic}
				values={values}
				caption={{
					text: 'You',
					timeText: formatTimeOrDay(formatter, entry.measuredAt, currentTime),
				}}
				note={note}
				photoUri={photoFileName && getPhotoUri(services.adapters, photoFileName)}
				onPress={() => router.push(`/entry/${entry.id}`)}
			/>
			<View className="pl-4">
				<UnsentItemControls
					item={item}
					noun="post"
					onCancel={() => stopSharingEntry(services, entry.id, item.destination)}
				/>
			</View>
		</View>
	);
}
