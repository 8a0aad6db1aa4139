import { readFileSync } from 'node:fs';

import expectedContent from '@test/fixtures/formats/backup-v2.json';
import store from '@test/fixtures/formats/store-v2.json';
import { readJournalContent, restoreArchive } from '@test/support/backup';
import { createTestDevice } from '@test/support/test-device';

import { loadStoreFixture } from './load-store-fixture';

test.each(Object.keys(store.expectedRows))(
	'a version 2 store loads its %s',
	async (collectionName) => {
		const state = await loadStoreFixture(store);

		expect(Object.fromEntries(state[collectionName])).toEqual(
			store.expectedRows[collectionName],
		);
	},
);

test('a version 2 backup restores', async () => {
	const device = await createTestDevice({ displayName: null });

	await restoreArchive(device, readFileSync('test/fixtures/formats/backup-v2.zip'));

	expect(readJournalContent(device)).toEqual(expectedContent);
});
