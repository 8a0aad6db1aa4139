import { buildEntry } from '@test/support/builders';
import {
	buildQueryTopic,
	buildReceivedEntry,
	buildTopicMap,
	queryEntries,
} from '@test/support/library';

import { DEFAULT_QUERY } from './library-query';
import { findSingleTopic } from './run-query';
import { SearchIndexCache } from './search-index';
import { TIME_PRESETS } from './time-range';

const coffee = buildQueryTopic('Coffee');
const tea = buildQueryTopic('Tea');
const topics = buildTopicMap([coffee, tea]);

function buildCondition(fieldId, operator, operand) {
	return { topicId: coffee.id, fieldId, operator, operand };
}

describe('search', () => {
	test.each([
		['Café crème', 'CAFE CREME'],
		['cafe', 'café'],
		['Smørrebrød', 'smorrebrod'],
		['Straße', 'strasse'],
		['Łódź', 'lodz'],
		['οδόστρωμα', 'ΟΔΟΣ'],
		["didn't sleep", 'didn’t'],
		['sweet and sour', 'sour  swe'],
		['1:2 (approx.)', '(approx.'],
	])('finds the note %j by %j', async (rawText, searchText) => {
		const match = buildEntry(coffee, {}, { rawText });

		expect(await queryEntries(topics, [match, buildEntry(coffee)], { searchText })).toEqual([
			match,
		]);
	});

	test('finds a received entry by the topic name and text values of its snapshot', async () => {
		const match = buildReceivedEntry(buildQueryTopic('Cupping'), { Bean: 'Kenya' });

		expect(await queryEntries(topics, [match], { searchText: 'cupping kenya' })).toEqual([
			match,
		]);
	});

	test('ignores the values of a hidden field', async () => {
		const fields = coffee.fields.map((field) => ({ ...field, isHidden: true }));
		const entries = [buildEntry(coffee, { Bean: 'Kenya' })];

		expect(
			await queryEntries(buildTopicMap([{ ...coffee, fields }]), entries, {
				searchText: 'kenya',
			}),
		).toEqual([]);
	});

	test('finds entries by a topic name that changed after indexing', async () => {
		const indexCache = new SearchIndexCache();
		const entries = [buildEntry(coffee)];
		const query = { searchText: 'espresso' };
		await queryEntries(topics, entries, query, indexCache);

		const renamedTopics = buildTopicMap([{ ...coffee, name: 'Espresso' }]);

		expect(await queryEntries(renamedTopics, entries, query, indexCache)).toEqual(entries);
	});
});

describe('filters', () => {
	test('a condition leaves the entries of other selected topics', async () => {
		const teaEntry = buildEntry(tea, { Dose: 3 });
		const query = {
			topicIds: [coffee.id, tea.id],
			conditions: [buildCondition('Dose', '>', 18)],
		};

		expect(
			await queryEntries(topics, [buildEntry(coffee, { Dose: 18 }), teaEntry], query),
		).toEqual([teaEntry]);
	});

	test('a calculated value equals its rounded form', async () => {
		const entries = [buildEntry(coffee, { Dose: 18, Yield: 40 })];
		const query = { topicIds: [coffee.id], conditions: [buildCondition('Ratio', '=', 2.22)] };

		expect(await queryEntries(topics, entries, query)).toEqual(entries);
	});

	test('the time of day follows the clock on the day that daylight saving starts', async () => {
		const [match, earlierEntry] = ['2026-03-08T05:00', '2026-03-08T04:59'].map((time) =>
			buildEntry(coffee, {}, { measuredAt: Date.parse(time) }),
		);

		expect(
			await queryEntries(topics, [match, earlierEntry], { timeRange: TIME_PRESETS.morning }),
		).toEqual([match]);
	});
});

test.each([
	['ascending', [-1, 0, 9, 10, undefined]],
	['descending', [10, 9, 0, -1, undefined]],
])('a sort in %s order puts missing values last', async (direction, expectedDoses) => {
	const entries = [{ Dose: 9 }, {}, { Dose: -1 }, { Dose: 10 }, { Dose: 0 }].map((values) =>
		buildEntry(coffee, values),
	);
	const sortOrder = { field: { topicId: coffee.id, fieldId: 'Dose' }, direction };

	const sortedEntries = await queryEntries(topics, entries, { sortOrder });

	expect(sortedEntries.map(({ values }) => values.Dose)).toEqual(expectedDoses);
});

describe('without a topic filter, findSingleTopic', () => {
	const request = { query: DEFAULT_QUERY, topics: buildTopicMap([coffee]) };

	test('returns the only topic', () => {
		expect(findSingleTopic({ request, getAll: () => [buildEntry(coffee)] })).toBe(coffee);
	});

	test('returns undefined if the result has a received entry', () => {
		const entries = [buildEntry(coffee), buildReceivedEntry(tea)];

		expect(findSingleTopic({ request, getAll: () => entries })).toBeUndefined();
	});
});
