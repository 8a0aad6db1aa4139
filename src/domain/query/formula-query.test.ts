import { createFuelTemplate } from '@/domain/templates/home-templates';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';
import { buildTopic } from '@test/support/builders';
import { buildTopicMap, queryEntries } from '@test/support/library';
import { buildDatedEntries } from '@test/support/series';

const topic = buildTopic(createFuelTemplate(TEST_LOCALE_SETTINGS));
const field = { topicId: topic.id, fieldId: 'Consumption' };
// The consumptions are none, 6 and 9.
const entries = buildDatedEntries(topic, [
	['2027-01-01T10:00', { Odometer: 1000, Litres: 40 }],
	['2027-01-02T10:00', { Odometer: 1500, Litres: 30 }, { rawText: 'motorway' }],
	['2027-01-03T10:00', { Odometer: 1600, Litres: 9 }, { rawText: 'motorway' }],
]);

async function queryLitres(query) {
	const matches = await queryEntries(buildTopicMap([topic]), entries, query);
	return matches.map(({ values }) => values.Litres);
}

test('sorts by a formula that uses a change', async () => {
	expect(await queryLitres({ sortOrder: { field, direction: 'ascending' } })).toEqual([
		30, 9, 40,
	]);
});

test('a change counts from a previous entry that the search left out', async () => {
	const conditions = [{ ...field, operator: '<', operand: 7 }];

	expect(await queryLitres({ searchText: 'motorway', topicIds: [topic.id], conditions })).toEqual(
		[30],
	);
});
