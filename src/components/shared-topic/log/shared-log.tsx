import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PAGE_ENTRY_COUNT, ResultList } from '@/components/library/result-list';
import { ResultSkeleton } from '@/components/library/result-skeleton';
import type { HeaderLayout } from '@/components/library/use-header-layout';
import { TopicLinkNotices } from '@/components/shared-topic/topic-link-notices';
import type { Entry } from '@/domain/entry';
import { DEFAULT_QUERY } from '@/domain/query/library-query';
import type { Topic } from '@/domain/topic';
import { useSharedLog, useUndeliveredEntryIds } from '@/hooks/shared-topic/use-shared-log';

import { LogFigures } from './log-figures';
import { LogRow } from './log-row';

interface SharedLogProps {
	readonly topic: Topic;
	readonly headerLayout: HeaderLayout;
}

/** Everyone's entries of a shared topic, by day. */
export function SharedLog({ topic, headerLayout }: SharedLogProps): ReactNode {
	const entryList = useSharedLog(topic.id);
	const undeliveredIds = useUndeliveredEntryIds();
	const [entryLimit, setEntryLimit] = useState(PAGE_ENTRY_COUNT);
	const entries = entryList?.getNewest(entryLimit) ?? [];

	function renderRow({
		item,
		index,
	}: {
		readonly item: Entry;
		readonly index: number;
	}): ReactElement {
		return (
			<LogRow
				topic={topic}
				entry={item}
				previousEntry={entries[index - 1]}
				nextEntry={entries[index + 1]}
				isUndelivered={undeliveredIds.has(item.id)}
			/>
		);
	}

	return (
		<ResultList
			query={DEFAULT_QUERY}
			headerLayout={headerLayout}
			data={entries}
			renderItem={renderRow}
			keyExtractor={(entry) => entry.id}
			onEndReached={() => setEntryLimit(entries.length + PAGE_ENTRY_COUNT)}
		>
			{entryList ? (
				<View className="gap-3">
					<LogFigures topic={topic} />
					<TopicLinkNotices topicId={topic.id} />
				</View>
			) : (
				<ResultSkeleton />
			)}
		</ResultList>
	);
}
