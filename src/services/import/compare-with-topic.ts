import { compareRows, type RowStatus } from '@/domain/import/compare-rows';
import type { ConvertedRow } from '@/domain/import/converted-row';
import { isSavedTopic } from '@/domain/import/plan/import-plan';
import type { Topic, TopicInput } from '@/domain/topic';
import type { JournalState } from '@/stores/journal-state';
import { getTopicEntryList } from '@/stores/selectors';

/** Returns the status of each row, allowing for the time zones of the topic's earlier imports. */
export function compareWithTopic(
	state: JournalState,
	topic: Topic | TopicInput,
	rows: readonly ConvertedRow[],
): RowStatus[] {
	if (!isSavedTopic(topic)) return rows.map(() => 'new');
	const offsetRanges = [...state.importLayouts.values()]
		.filter(({ topicId }) => topicId === topic.id)
		.flatMap((layout) => layout.offsetRanges);
	return compareRows(rows, getTopicEntryList(state, topic.id).getAll(), offsetRanges);
}
