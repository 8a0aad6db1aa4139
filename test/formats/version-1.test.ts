import { readFileSync } from 'node:fs';

import { defineFormula } from '@/domain/templates/template-fields';
import expectedContent from '@test/fixtures/formats/backup-v1.json';
import store from '@test/fixtures/formats/store-v1.json';
import { readJournalContent, restoreArchive } from '@test/support/backup';
import { createTestDevice } from '@test/support/test-device';

import { loadStoreFixture } from './load-store-fixture';

/** Running is recognised as a starter template, and its Pace becomes a formula. */
function getMigratedTopic({ calculatedFields, ...topic }) {
	if (topic.name !== 'Running') return { ...topic, formulas: [] };
	const [distance, time, ...otherFields] = topic.fields;
	return {
		...topic,
		fields: [
			{ ...distance, meaning: 'amount' },
			{ ...time, meaning: 'amount' },
			...otherFields,
		],
		formulas: [
			{ ...defineFormula('Pace', [time.id, '÷', distance.id]), id: calculatedFields[0].id },
		],
	};
}

const expectedRows = {
	...store.expectedRows,
	topics: Object.fromEntries(
		Object.values(store.expectedRows.topics).map((topic) => [
			topic.id,
			getMigratedTopic(topic),
		]),
	),
};

test.each(Object.keys(store.expectedRows))(
	'a version 1 store loads its %s',
	async (collectionName) => {
		const state = await loadStoreFixture(store);

		expect(Object.fromEntries(state[collectionName])).toEqual(expectedRows[collectionName]);
	},
);

test('a version 1 backup restores', async () => {
	const device = await createTestDevice({ displayName: null });

	await restoreArchive(device, readFileSync('test/fixtures/formats/backup-v1.zip'));

	expect(readJournalContent(device)).toEqual({
		...expectedContent,
		topics: expectedContent.topics.map(getMigratedTopic),
	});
});
