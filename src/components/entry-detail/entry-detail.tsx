import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EntryReplies } from '@/components/community/entry-replies';
import { EntryHeading, getEntryCaption } from '@/components/entry/entry-heading';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { PartnerEntrySection } from '@/components/shared-topic/partner-entry-section';
import { EntrySharingSection } from '@/components/sharing/entry-sharing-section';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/domain/entry';
import { getEntryName } from '@/domain/fields/entry-name';
import { useReceivedPost } from '@/hooks/community/use-community-posts';
import { useAdapters } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getPhotoUri } from '@/services/entry/photo-service';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import { EntryActions } from './entry-actions';
import { EntryAlerts } from './entry-alerts';
import { EntryBanner } from './entry-banner';
import { EntryMenu } from './entry-menu';
import { EntryPhoto } from './entry-photo';
import { EntryRanks } from './entry-ranks';
import { getEntryTitle } from './entry-title';
import { EntryValues } from './entry-values';
import { FloatingTopBar } from './floating-top-bar';
import { PhotoViewer } from './photo-viewer';

/** The scroll offset beyond which the top bar is opaque, before any text reaches it. */
const OPAQUE_BAR_SCROLL_OFFSET = 72;

interface EntryProps {
	readonly entry: Entry;
	readonly topic: TopicSnapshot;
}

function EntryHeader({ entry, topic }: EntryProps): ReactNode {
	const { t } = useLingui();
	const { measuredAt } = entry;
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const date = formatter.formatLongDate(measuredAt, currentTime);
	const time = formatter.formatTime(measuredAt);
	return (
		<View className="px-1 pt-4">
			<EntryHeading topic={topic} caption={getEntryCaption(formatter, entry)} />
			<Text role="heading" variant="title" className="mt-2">
				{getEntryName(topic, entry.values) ??
					getEntryTitle(formatter, measuredAt, currentTime)}
			</Text>
			<Text variant="small" tone="muted">
				{t`${date} at ${time}`}
			</Text>
		</View>
	);
}

interface EntryDetailProps extends EntryProps {
	/** Whether the values start out shown over the photo. */
	readonly isDataInitiallyVisible: boolean;
	readonly onDelete: () => void;
}

export function EntryDetail({
	entry,
	topic,
	isDataInitiallyVisible,
	onDelete,
}: EntryDetailProps): ReactNode {
	const adapters = useAdapters();
	const values = useEntryValues(entry);
	const ownTopic = useJournal(({ topics }) => topics.get(entry.topicId));
	// A post's topic is joined in its community, and its only action is a reply.
	const isPost = useReceivedPost(entry) !== undefined;
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [isScrolled, setIsScrolled] = useState(false);
	const [isPhotoOpen, setIsPhotoOpen] = useState(false);
	const photoUri = entry.photoFileName ? getPhotoUri(adapters, entry.photoFileName) : undefined;
	const banner = photoUri ? (
		<EntryPhoto
			uri={photoUri}
			topic={topic}
			values={values}
			isDataInitiallyVisible={isDataInitiallyVisible}
		/>
	) : (
		<EntryBanner entry={entry} topic={topic} />
	);
	return (
		<Screen isEdgeToEdge>
			<FloatingTopBar
				topic={topic}
				isOpaque={isScrolled}
				onOpenMenu={() => setIsMenuOpen(true)}
			/>
			<ScrollBody
				banner={banner}
				footer={!isPost && <EntryActions entry={entry} />}
				onScroll={({ nativeEvent }) =>
					setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET)
				}
			>
				<EntryHeader entry={entry} topic={topic} />
				<EntryAlerts entry={entry} />
				<EntryValues topicId={entry.topicId} topic={topic} values={values} />
				{entry.rawText !== undefined && (
					<Text selectable variant="note" className="px-1">
						{entry.rawText}
					</Text>
				)}
				{ownTopic && <EntryRanks key={entry.id} entry={entry} topic={ownTopic} />}
				<PartnerEntrySection entry={entry} />
				<EntrySharingSection entry={entry} />
				<EntryReplies entry={entry} />
			</ScrollBody>
			<EntryMenu
				entry={entry}
				onViewPhoto={() => setIsPhotoOpen(true)}
				onDelete={onDelete}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
			{isPhotoOpen && photoUri !== undefined && (
				<PhotoViewer uri={photoUri} onClose={() => setIsPhotoOpen(false)} />
			)}
		</Screen>
	);
}
