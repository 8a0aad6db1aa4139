import type { Entry } from '@/domain/entry';
import { isOneTapEntry } from '@/domain/one-tap';
import { getDayStart } from '@/domain/series/period';
import type { Topic } from '@/domain/topic';

export type FeedRow = { readonly key: string } & (
	| { readonly kind: 'day'; readonly dayStart: number }
	| { readonly kind: 'entry'; readonly entry: Entry }
	| { readonly kind: 'folded'; readonly topic: Topic; readonly dayStart: number }
);

/**
 * Inserts a heading before each local day, and folds a day's one-tap entries of a topic into one
 * row, at the index of the newest. `entries` is newest first.
 */
export function createFeedRows(
	entries: readonly Entry[],
	topicById: ReadonlyMap<string, Topic>,
): FeedRow[] {
	const rowByKey = new Map<string, FeedRow>();
	for (const entry of entries) {
		const dayStart = getDayStart(entry.measuredAt);
		const topic = topicById.get(entry.topicId);
		const dayRow: FeedRow = { kind: 'day', key: String(dayStart), dayStart };
		const row: FeedRow =
			topic && isOneTapEntry(topic, entry)
				? { kind: 'folded', key: `${dayStart}/${topic.id}`, topic, dayStart }
				: { kind: 'entry', key: entry.id, entry };
		// A repeated key keeps its first index.
		rowByKey.set(dayRow.key, dayRow).set(row.key, row);
	}
	return [...rowByKey.values()];
}
