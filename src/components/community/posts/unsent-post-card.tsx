import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnsentItemControls } from '@/components/community/unsent-item-controls';
import { Card } from '@/components/ui/card';
import { convertSharedEntry } from '@/domain/community/post';
import { createSharedEntry } from '@/domain/sharing/create-shared-entry';
import { findGrant } from '@/domain/sharing/grant';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useTopicLinkState } from '@/hooks/community/use-joined-topics';
import { useServices } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { findJoinedTopic } from '@/services/community/joined-topics';
import { stopSharingEntry } from '@/services/sharing/sharing-service';
import { getIdentity } from '@/stores/selectors';

import { PostContent } from './post-content';

interface UnsentPostCardProps {
	readonly communityId: string;
	readonly item: OutboxItem;
	readonly currentTime: number;
}

/** Shows only the granted part of the entry, as members will see it. */
export function UnsentPostCard({ communityId, item, currentTime }: UnsentPostCardProps): ReactNode {
	const services = useServices();
	const identity = useJournal(getIdentity);
	const entry = useJournal((state) => state.entries.get(item.recordId));
	const joinedTopic = findJoinedTopic(useTopicLinkState(), communityId, entry?.topicId ?? '');
	const localTopic = useJournal((state) => state.topics.get(entry?.topicId ?? ''));
	if (!entry || !localTopic || !findGrant(entry.grants, item.destination)) return null;

	const { sharedEntry, photoFileName } = createSharedEntry(entry, localTopic, item.destination);
	// A restore of the community can lose the topic of a post.
	const content = joinedTopic
		? convertSharedEntry(
				sharedEntry,
				joinedTopic.communityTopic.snapshot,
				joinedTopic.fieldPairs,
			)
		: sharedEntry;

	return (
		<Card>
			<View className="mx-4 border-b border-separator pt-3 pb-2">
				<UnsentItemControls
					item={item}
					kind="post"
					onCancel={() => stopSharingEntry(services, entry.id, item.destination)}
				/>
			</View>
			<PostContent
				authorKey={identity.id}
				authorName={identity.displayName}
				content={content}
				photoFileName={photoFileName}
				currentTime={currentTime}
				onPress={() => router.push(`/entry/${entry.id}`)}
			/>
		</Card>
	);
}
