import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Entry } from '@/domain/entry';
import { getSummaryNote } from '@/domain/entry-summary';
import { findOutsidePositions } from '@/domain/targets/range-position';
import { useTargets } from '@/hooks/targets/use-targets';
import { useAdapters } from '@/hooks/use-app';
import { useEntryValues } from '@/hooks/use-entry-values';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { getPhotoUri } from '@/services/entry/photo-service';
import { findEntryTopic } from '@/stores/selectors';

import { getEntryCaption } from './entry-heading';
import { ReadingCard } from './reading-card';

interface EntryCardProps {
	readonly entry: Entry;
	/** The time in a list that is grouped by day, and otherwise the date. */
	readonly timeText: string;
	readonly featuredFieldId?: string;
	readonly onLongPress?: () => void;
}

/** A stored entry. Pressing it opens Entry detail. */
export function EntryCard({
	entry,
	timeText,
	featuredFieldId,
	onLongPress,
}: EntryCardProps): ReactNode {
	const formatter = useFormatter();
	const adapters = useAdapters();
	const topic = useJournal((state) => findEntryTopic(state, entry));
	const values = useEntryValues(entry);
	const targets = useTargets(entry.topicId);
	if (!topic) return null;
	// The card's photo says "View data", so Entry detail must not ask for that press again.
	const query = entry.photoFileName ? '?view=data' : '';

	return (
		<ReadingCard
			topic={topic}
			values={values}
			featuredFieldId={featuredFieldId}
			outsidePositions={findOutsidePositions(targets, values)}
			caption={{ ...getEntryCaption(formatter, entry), timeText }}
			note={getSummaryNote(topic, entry.values, entry.rawText)}
			photoUri={entry.photoFileName ? getPhotoUri(adapters, entry.photoFileName) : undefined}
			onPress={() => router.push(`/entry/${entry.id}${query}`)}
			onLongPress={onLongPress}
		/>
	);
}
