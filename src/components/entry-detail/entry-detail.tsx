import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryReplies } from '@/components/community/entry-replies';
import { EntryFigures } from '@/components/entry/entry-figures';
import { EntryHeading, getEntryCaption } from '@/components/entry/entry-heading';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { EntrySharingSection } from '@/components/sharing/entry-sharing-section';
import { useTopicPalette } from '@/components/topic/topic-palette';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/domain/entry';
import { getSummaryValues } from '@/domain/entry-summary';
import { useAdapters } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { getPhotoUri } from '@/services/entry/photo-service';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { EntryActions } from './entry-actions';
import { EntryMenu } from './entry-menu';
import { EntryPhoto } from './entry-photo';
import { getEntryTitle } from './entry-title';
import { EntryValues } from './entry-values';

interface EntryProps {
	readonly entry: Entry;
	readonly topic: TopicSnapshot;
}

function EntryHeader({ entry, topic }: EntryProps): ReactNode {
	const { measuredAt } = entry;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	return (
		<View className="px-1">
			<EntryHeading topic={topic} caption={getEntryCaption(entry)} />
			<Text role="heading" variant="title" className="mt-2">
				{getEntryTitle(formatter, measuredAt, currentTime)}
			</Text>
			<Text variant="small" tone="muted">
				{`${formatter.formatLongDate(measuredAt, currentTime)} at ${formatter.formatTime(measuredAt)}`}
			</Text>
		</View>
	);
}

/** Leads an entry that has no photo with its main values, on the topic's colour. */
function EntrySummary({ entry, topic }: EntryProps): ReactNode {
	const { tint } = useTopicPalette(topic.color);
	if (entry.photoFileName || getSummaryValues(topic, entry.values).length === 0) return null;
	return (
		<View className="rounded-3xl p-4" style={{ backgroundColor: tint }}>
			<EntryFigures topic={topic} values={entry.values} />
		</View>
	);
}

interface EntryDetailProps extends EntryProps {
	readonly onDelete: () => void;
}

export function EntryDetail({ entry, topic, onDelete }: EntryDetailProps): ReactNode {
	const adapters = useAdapters();
	const hasPhoto = entry.photoFileName !== undefined;
	const menu = <EntryMenu entry={entry} onDelete={onDelete} />;
	const banner = hasPhoto && (
		<View className="mx-2 mb-4 overflow-hidden rounded-4xl">
			<EntryPhoto
				uri={getPhotoUri(adapters, entry.photoFileName)}
				topic={topic}
				values={entry.values}
			/>
			<View className="absolute inset-x-3 top-3 flex-row justify-between">
				<IconButton
					icon={ChevronLeft}
					variant="overPhoto"
					accessibilityLabel="Back"
					onPress={navigateBack}
				/>
				{menu}
			</View>
		</View>
	);

	return (
		<Screen>
			{!hasPhoto && <TopBar trailing={menu} />}
			<ScrollBody banner={banner} footer={<EntryActions entry={entry} />}>
				<EntryHeader entry={entry} topic={topic} />
				<EntrySummary entry={entry} topic={topic} />
				{entry.rawText !== undefined && (
					<Text selectable variant="note" className="px-1">
						{entry.rawText}
					</Text>
				)}
				<EntryValues entry={entry} topic={topic} />
				<EntrySharingSection entry={entry} />
				<EntryReplies entry={entry} />
			</ScrollBody>
		</Screen>
	);
}
