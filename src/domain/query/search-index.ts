import { Mutex } from 'async-mutex';

import type { Entry } from '@/domain/entry';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { TimeSlicer } from '@/domain/time-slicer';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

import type { QuerySource } from './library-query';
import { normalizeSearchText } from './search-text';

interface SearchIndex extends QuerySource {
	/** The normalised text of the entry at the same index. */
	readonly texts: readonly string[];
}

/** The parts of a topic that a search reads. */
interface SearchedTopic {
	readonly name: string;
	readonly textFieldIds: readonly string[];
}

function createSearchedTopic(topic: TopicSnapshot | undefined): SearchedTopic {
	const { name = '', fields = [] } = topic ?? {};
	const textFields = fields.filter(
		({ type, isHidden }) => getTypeTraits(type).isText && !isHidden,
	);
	return { name, textFieldIds: textFields.map(({ id }) => id) };
}

function createEntryText(entry: Entry, topicById: ReadonlyMap<string, SearchedTopic>): string {
	const topic = topicById.get(entry.topicId) ?? createSearchedTopic(entry.source?.topic);
	const text = topic.textFieldIds.reduce(
		(joinedText, fieldId) => `${joinedText} ${String(entry.values[fieldId] ?? '')}`,
		`${topic.name} ${entry.rawText ?? ''}`,
	);
	return normalizeSearchText(text);
}

/** Walks the old and the new entries together, and reuses the text of each unchanged entry. */
async function updateSearchIndex(previous: SearchIndex, source: QuerySource): Promise<SearchIndex> {
	const { entries, topics } = source;
	const reusableEntries = previous.topics === topics ? previous.entries : [];
	if (reusableEntries === entries) return previous;

	const topicById = new Map([...topics].map(([id, topic]) => [id, createSearchedTopic(topic)]));
	const texts: string[] = [];
	let cursor = 0;
	await new TimeSlicer().visitItems(entries, (entry) => {
		while ((reusableEntries[cursor]?.measuredAt ?? -Infinity) > entry.measuredAt) cursor += 1;
		const reusedText = reusableEntries[cursor] === entry ? previous.texts[cursor++] : undefined;
		texts.push(reusedText ?? createEntryText(entry, topicById));
	});
	return { entries, topics, texts };
}

/** Keeps the latest index. A build is never aborted, because the next keystroke needs it too. */
export class SearchIndexCache {
	private readonly mutex = new Mutex();
	private index: SearchIndex = { entries: [], topics: new Map(), texts: [] };

	getIndex(source: QuerySource): Promise<SearchIndex> {
		return this.mutex.runExclusive(async () => {
			this.index = await updateSearchIndex(this.index, source);
			return this.index;
		});
	}
}

/** Returns the entries whose note, text values and topic name together contain all of `terms`. */
export async function searchEntries(
	{ entries, texts }: Pick<SearchIndex, 'entries' | 'texts'>,
	terms: readonly string[],
	slicer: TimeSlicer,
): Promise<readonly Entry[]> {
	const [term, ...remainingTerms] = terms;
	if (term === undefined || entries.length === 0) return entries;

	const matches = { entries: [] as Entry[], texts: [] as string[] };
	await slicer.visitItems(entries, (entry, index) => {
		const text = texts[index];
		if (!text?.includes(term)) return;
		matches.entries.push(entry);
		matches.texts.push(text);
	});
	return searchEntries(matches, remainingTerms, slicer);
}
