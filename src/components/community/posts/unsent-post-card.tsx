import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPostTime } from '@/components/community/community-messages';
import { UnsentItemControls } from '@/components/community/unsent-item-controls';
import { EntryCard } from '@/components/entry/entry-card';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { useServices } from '@/hooks/use-app';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { stopSharingEntry } from '@/services/sharing/sharing-service';

interface UnsentPostCardProps {
	readonly item: OutboxItem;
	readonly currentTime: number;
}

export function UnsentPostCard({ item, currentTime }: UnsentPostCardProps): ReactNode {
	const services = useServices();
	const formatter = useFormatter();
	const entry = useJournal((state) => state.entries.get(item.recordId));
	if (!entry) return null;

	return (
		<View className="gap-1">
			<EntryCard
				entry={entry}
				timeText={formatPostTime(formatter, entry.measuredAt, currentTime)}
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
