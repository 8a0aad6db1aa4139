import { buildQueryTopic, buildTopicMap } from '@test/support/library';

import { addCondition, DEFAULT_QUERY, pruneQuery } from './library-query';

const coffee = buildQueryTopic('Coffee');
const tea = buildQueryTopic('Tea');
const field = { topicId: coffee.id, fieldId: 'Ratio' };
const condition = { ...field, operator: '>', operand: 2 };
const query = {
	...DEFAULT_QUERY,
	topicIds: [coffee.id],
	conditions: [condition],
	sortOrder: { field, direction: 'ascending' },
};

test('adding a condition selects its topic', () => {
	expect(addCondition(DEFAULT_QUERY, condition).topicIds).toEqual([coffee.id]);
});

test('adding an identical condition changes nothing', () => {
	expect(addCondition(query, { ...condition })).toEqual(query);
});

test('deleting a topic removes its filter, conditions and sort order', () => {
	expect(pruneQuery(query, buildTopicMap([tea]))).toEqual(DEFAULT_QUERY);
});

test('deleting a field removes its conditions and sort order, and keeps the topic', () => {
	const topics = buildTopicMap([{ ...coffee, formulas: [] }]);

	expect(pruneQuery(query, topics)).toEqual({ ...DEFAULT_QUERY, topicIds: [coffee.id] });
});

test('deselecting a topic removes its conditions and sort order', () => {
	const topicIds = [tea.id];

	expect(pruneQuery({ ...query, topicIds }, buildTopicMap([coffee, tea]))).toEqual({
		...DEFAULT_QUERY,
		topicIds,
	});
});
