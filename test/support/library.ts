import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { DEFAULT_QUERY } from '@/domain/query/library-query';
import { runQuery } from '@/domain/query/run-query';
import { SearchIndexCache } from '@/domain/query/search-index';
import { defineFormula } from '@/domain/templates/template-fields';
import { EMPTY_ENTRY_LIST } from '@/stores/entry-list';
import { TEST_START_TIME } from '@test/fakes/fake-clock';

import { buildEntry, buildField, buildTopic } from './builders';

/** Builds a topic with a field of each type and a calculated Ratio. Each field's id is its name. */
export function buildQueryTopic(name = 'Coffee') {
	const typeByName = {
		Dose: 'number',
		Yield: 'number',
		Time: 'duration',
		Bean: 'text',
		Decaf: 'bool',
		Roasted: 'date',
	};
	return buildTopic({
		id: name,
		name,
		fields: Object.entries(typeByName).map(([id, type]) => buildField({ id, name: id, type })),
		formulas: [defineFormula('Ratio', ['Yield', '÷', 'Dose'])],
	});
}

export function buildReceivedEntry(topic, valueByFieldName, overrides) {
	return buildEntry(topic, valueByFieldName, {
		topicId: RECEIVED_TOPIC_ID,
		origin: 'nearby',
		source: { authorName: 'Coach', topic },
		...overrides,
	});
}

export function buildTopicMap(topics) {
	return new Map(topics.map((topic) => [topic.id, topic]));
}

export async function queryEntries(topics, entries, query, indexCache = new SearchIndexCache()) {
	const request = {
		query: { ...DEFAULT_QUERY, ...query },
		entryList: EMPTY_ENTRY_LIST.applyChanges([], entries),
		topics,
		currentTime: TEST_START_TIME,
	};
	return (await runQuery(request, indexCache)).getAll();
}
