import { readFileSync } from 'node:fs';

import { retryQuarantinedPages } from '@/services/recovery/quarantine-service';
import { inspectStore, salvageStore } from '@/services/recovery/salvage-store';
import { openJournal } from '@/stores/journal';
import { createFakeAdapters } from '@test/fakes/create-fake-adapters';
import store from '@test/fixtures/formats/store-v1.json';
import { openArchive } from '@test/support/backup';

// These steps are not idempotent, so a row that is migrated twice is detected.
jest.mock('./version-2', () => {
	const { VERSION_2_MIGRATION: migration } = jest.requireActual('./version-2');
	const applyStep = (name, rows, context) => migration[name]?.(rows, context) ?? rows;
	return {
		VERSION_2_MIGRATION: {
			...migration,
			topics: (rows, context) =>
				applyStep('topics', rows, context).map((topic) => ({
					...topic,
					name: `${topic.name}!`,
				})),
			reminders: (rows, context) =>
				applyStep('reminders', rows, context).map((reminder) => ({
					...reminder,
					minute: context.getRows('topics').filter(({ name }) => name.endsWith('!'))
						.length,
				})),
			drafts: () => [],
			entries: (rows) => rows,
		},
	};
});

const EXPECTED_NAMES = Object.values(store.expectedRows.topics)
	.map(({ name }) => `${name}!`)
	.sort();

async function createVersion1Adapters() {
	const adapters = createFakeAdapters();
	await adapters.keyValueStorage.setMany(store.values);
	await adapters.secureStorage.setSecret('database-key', store.secrets['database-key']);
	return adapters;
}

const loadState = async (adapters) => (await openJournal(adapters)).getLoadedState();
const listNames = (topics) => [...topics.values()].map(({ name }) => name).sort();

test('a store is migrated once', async () => {
	const adapters = await createVersion1Adapters();
	await loadState(adapters);

	expect(listNames((await loadState(adapters)).topics)).toEqual(EXPECTED_NAMES);
});

test('a step reads the migrated rows of an earlier collection', async () => {
	const { reminders } = await loadState(await createVersion1Adapters());

	expect([...reminders.values()][0].minute).toBe(EXPECTED_NAMES.length);
});

test('a row that a step omits is removed', async () => {
	const { drafts } = await loadState(await createVersion1Adapters());

	expect(drafts.size).toBe(0);
});

test('a page of unchanged rows is not rewritten', async () => {
	const adapters = await createVersion1Adapters();
	const pageKey = Object.keys(store.values).find((key) => key.startsWith('entries/'));

	await loadState(adapters);

	expect(adapters.keyValueStorage.values.get(pageKey)).toBe(store.values[pageKey]);
});

test('the old manifest is removed', async () => {
	const adapters = await createVersion1Adapters();

	await loadState(adapters);

	expect(adapters.keyValueStorage.values.has('manifest/v1')).toBe(false);
});

test('a failed commit leaves the old store unchanged', async () => {
	const adapters = await createVersion1Adapters();
	adapters.keyValueStorage.shouldFailWrite = () => true;

	await expect(openJournal(adapters)).rejects.toThrow();

	expect(Object.fromEntries(adapters.keyValueStorage.values)).toEqual(store.values);
});

test.each([0, 1, 2])(
	'a migration killed after %i writes completes at the next start',
	async (allowedWriteCount) => {
		const adapters = await createVersion1Adapters();
		let writeCount = 0;
		adapters.keyValueStorage.shouldFailWrite = () => ++writeCount > allowedWriteCount;
		await Promise.allSettled([loadState(adapters)]);
		adapters.keyValueStorage.shouldFailWrite = () => false;

		const { topics } = await loadState(adapters);

		expect(writeCount).toBeGreaterThan(allowedWriteCount);
		expect(listNames(topics)).toEqual(EXPECTED_NAMES);
	},
);

test.each(['manifest/', 'messages/', 'topics/'])(
	'a store that is salvaged while %s is unreadable is migrated once',
	async (keyPrefix) => {
		const adapters = await createVersion1Adapters();
		const storageKey = Object.keys(store.values).find((key) => key.startsWith(keyPrefix));
		adapters.keyValueStorage.damageValue(storageKey);
		await salvageStore(adapters, await inspectStore(adapters));
		adapters.keyValueStorage.values.set(storageKey, store.values[storageKey]);

		await retryQuarantinedPages({ adapters, journal: await openJournal(adapters) });

		expect(listNames((await loadState(adapters)).topics)).toEqual(EXPECTED_NAMES);
	},
);

test('a backup is migrated by the same steps', async () => {
	const archive = readFileSync('test/fixtures/formats/backup-v1.zip');

	const { topics, reminders } = await openArchive({ adapters: createFakeAdapters() }, archive);

	expect([listNames(topics), reminders[0].minute]).toEqual([
		EXPECTED_NAMES,
		EXPECTED_NAMES.length,
	]);
});
