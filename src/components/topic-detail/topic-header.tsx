import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { HelperSection } from '@/components/helpers/helper-section';
import { PageTitle } from '@/components/layout/page-title';
import { ReminderSection } from '@/components/reminders/reminder-section';
import { Text } from '@/components/ui/text';
import type { Topic } from '@/domain/topic';
import { useLoadedEntryList } from '@/hooks/topics/use-loaded-entry-list';
import { useFormatter } from '@/hooks/use-formatter';

import { ChartSection } from './chart-section';
import { NoEntriesCard } from './no-entries-card';

interface TopicHeaderProps {
	readonly topic: Topic;
}

/** Everything above a topic's list of entries. */
export function TopicHeader({ topic }: TopicHeaderProps): ReactNode {
	const formatter = useFormatter();
	const entryList = useLoadedEntryList(topic.id);
	// Deferred, so that a save on the screen above this one does not wait for the chart.
	const entries = useDeferredValue(entryList)?.getAll();
	return (
		<View className="gap-4">
			<View className="gap-1">
				<PageTitle title={topic.name} />
				{entries?.length === 0 ? (
					<NoEntriesCard topic={topic} />
				) : (
					<ChartSection topic={topic} entries={entries} />
				)}
			</View>
			<HelperSection topic={topic} />
			<ReminderSection topic={topic} />
			{entries && entries.length > 0 && (
				<Text role="heading" variant="title" className="px-1 pt-2">
					{formatter.formatCount(entries.length, 'entry', 'entries')}
				</Text>
			)}
		</View>
	);
}
