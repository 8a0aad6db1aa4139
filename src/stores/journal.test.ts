import { createDecipheriv, randomBytes } from 'node:crypto';

import { MAX_PAGE_BYTE_LENGTH, MAX_PAGE_ROW_COUNT } from '@/db/page-writer';
import { LAST_PAGE_ROW_COUNT } from '@/db/write-collection';
import { createFakeAdapters } from '@test/fakes/create-fake-adapters';
import { buildEntry, buildTopic } from '@test/support/builders';

import { openJournal, START_UP_ENTRY_COUNT } from './journal';
import { getContiguousEntries } from './selectors';

const topic = buildTopic();

function buildEntries(entryCount, getOverrides = (index) => ({ measuredAt: index })) {
	return Array.from({ length: entryCount }, (_, index) =>
		buildEntry(topic, { Dose: index }, getOverrides(index)),
	);
}

async function createJournalWith(entries) {
	const adapters = createFakeAdapters();
	const journal = await openJournal(adapters);
	await putEntries(journal, entries);
	return { adapters, journal };
}

function putEntries(journal, entries, options) {
	return journal.commitTransaction(
		(transaction) => transaction.putRows('entries', entries),
		options,
	);
}

function decryptWithNode(sealedValue, storageKey, key) {
	const bytes = Buffer.from(sealedValue, 'base64');
	const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
	decipher.setAAD(Buffer.from(storageKey)).setAuthTag(bytes.subarray(-16));
	return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
}

function decryptStoredValues({ keyValueStorage, secureStorage }) {
	const key = Buffer.from(secureStorage.secrets.get('database-key'), 'hex');
	return [...keyValueStorage.values].map(([storageKey, value]) =>
		decryptWithNode(value, storageKey, key),
	);
}

describe('encryption', () => {
	test('node:crypto decrypts every stored value under the key in secure storage', async () => {
		const { adapters } = await createJournalWith([
			buildEntry(topic, {}, { rawText: 'sweeter today' }),
		]);

		expect(decryptStoredValues(adapters).join()).toContain('sweeter today');
	});

	test('no stored value decrypts under another key', async () => {
		const { adapters } = await createJournalWith(buildEntries(1));

		expect(adapters.keyValueStorage.values.size).toBe(2);
		for (const [storageKey, value] of adapters.keyValueStorage.values) {
			expect(() => decryptWithNode(value, storageKey, randomBytes(32))).toThrow(
				'unable to authenticate',
			);
		}
	});

	test('a page stored under the key of another page is rejected', async () => {
		const { adapters } = await createJournalWith(buildEntries(MAX_PAGE_ROW_COUNT + 1));
		const { values } = adapters.keyValueStorage;
		values.set('entries/1', values.get('entries/0'));

		await expect(openJournal(adapters)).rejects.toMatchObject({ reason: 'damaged' });
	});
});

describe('writing', () => {
	test('a save writes one page and the manifest in one call', async () => {
		const { adapters, journal } = await createJournalWith(buildEntries(1000));
		const setMany = jest.spyOn(adapters.keyValueStorage, 'setMany');

		await putEntries(journal, buildEntries(1));

		expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([
			['entries/4', 'manifest/v2'],
		]);
	});

	test('long notes split a page at the byte limit', async () => {
		const { adapters } = await createJournalWith(
			buildEntries(200, () => ({ rawText: 'é'.repeat(2000) })),
		);

		const byteLengths = decryptStoredValues(adapters).map((text) => Buffer.byteLength(text));

		expect(Math.max(...byteLengths)).toBeLessThanOrEqual(MAX_PAGE_BYTE_LENGTH);
	});

	test('removing a row erases it from storage', async () => {
		const [entry, otherEntry] = buildEntries(2, (index) => ({ rawText: `note ${index}` }));
		const { adapters, journal } = await createJournalWith([entry, otherEntry]);

		await journal.commitTransaction((transaction) =>
			transaction.removeRow('entries', entry.id),
		);

		expect(decryptStoredValues(adapters).join()).not.toContain(entry.rawText);
	});

	test('a large change that fails in its last batch leaves no row and no page', async () => {
		const { adapters, journal } = await createJournalWith([]);
		let writeCount = 0;
		adapters.keyValueStorage.shouldFailWrite = () => ++writeCount === 2;

		await expect(putEntries(journal, buildEntries(9000))).rejects.toThrow('simulated');

		const state = await (await openJournal(adapters)).getLoadedState();
		expect(state.entries.size).toBe(0);
		expect([...adapters.keyValueStorage.values.keys()]).toEqual(['manifest/v2']);
	});

	test('a large change reaches the state in one update', async () => {
		const { journal } = await createJournalWith([]);
		const entryCounts = [];
		journal.store.subscribe(({ entryList }) => entryCounts.push(entryList.entryCount));

		await putEntries(journal, buildEntries(2500));

		expect(entryCounts).toEqual([2500]);
	});

	test('a closed journal rejects writes', async () => {
		const { journal } = await createJournalWith([]);

		await journal.close();

		await expect(putEntries(journal, buildEntries(1))).rejects.toThrow('closed');
	});
});

describe('after many single saves', () => {
	const entries = buildEntries(MAX_PAGE_ROW_COUNT + LAST_PAGE_ROW_COUNT + 1);
	let adapters;

	beforeAll(async () => {
		adapters = createFakeAdapters();
		const journal = await openJournal(adapters);
		for (const entry of entries) await putEntries(journal, [entry]);
	});

	test('every entry is stored', async () => {
		const { entryList } = await (await openJournal(adapters)).getLoadedState();

		expect(entryList.getAll()).toEqual(entries.toReversed());
	});

	test('all but the last two pages are joined', () => {
		const storageKeys = [...adapters.keyValueStorage.values.keys()];

		expect(storageKeys.filter((key) => key.startsWith('entries/'))).toHaveLength(3);
	});

	test('start-up reads only the two small pages', async () => {
		const { store } = await openJournal(adapters);

		expect(store.getState().entries.size).toBe(LAST_PAGE_ROW_COUNT + 1);
	});
});

describe('start-up', () => {
	test('has the newest entries before the full load, also after a late import of old ones', async () => {
		const recentEntries = buildEntries(1000, (index) => ({ measuredAt: 5000 + index }));
		const { adapters } = await createJournalWith([...recentEntries, ...buildEntries(1000)]);

		const { entryList } = (await openJournal(adapters)).store.getState();

		expect(entryList.getNewest(START_UP_ENTRY_COUNT)).toEqual(
			recentEntries.slice(-START_UP_ENTRY_COUNT).reverse(),
		);
	});

	test('reads only the newest page', async () => {
		const { adapters } = await createJournalWith(buildEntries(8 * MAX_PAGE_ROW_COUNT));

		const { entries } = (await openJournal(adapters)).store.getState();

		expect(entries.size).toBe(MAX_PAGE_ROW_COUNT);
	});
});

describe('pages whose periods overlap', () => {
	// Each page has its own period, except for every third entry, which is dated earlier.
	const entries = buildEntries(2000, (index) => ({
		measuredAt: index % 3 === 0 ? Math.floor(index / 7) : index,
		createdAt: index,
	}));
	const sortedEntries = entries
		.toReversed()
		.sort((left, right) => right.measuredAt - left.measuredAt);
	let journal;

	beforeEach(async () => {
		journal = await openJournal((await createJournalWith(entries)).adapters);
	});

	test('load into one sorted list', async () => {
		const { entryList } = await journal.getLoadedState();

		expect(entryList.getAll()).toEqual(sortedEntries);
	});

	test('stay sorted when every entry is then replaced', async () => {
		const editedEntries = sortedEntries.map((entry) => ({ ...entry, revision: 2 }));

		await putEntries(journal, editedEntries);

		expect(journal.store.getState().entryList.getAll()).toEqual(editedEntries);
	});
});

describe('before the full load', () => {
	const OLD_ENTRIES = buildEntries(600);
	const RECENT_ENTRIES = buildEntries(600, (index) => ({ measuredAt: 5000 + index }));

	async function reopenJournalWith(entries) {
		const { adapters } = await createJournalWith(entries);
		return { adapters, journal: await openJournal(adapters) };
	}

	test('a transaction waits by default', async () => {
		const { journal } = await reopenJournalWith(OLD_ENTRIES);

		expect(await journal.commitTransaction(({ state }) => state.entries.size)).toBe(600);
	});

	test('a transaction that allows a partial load does not wait', async () => {
		const { journal } = await reopenJournalWith(OLD_ENTRIES);

		await putEntries(journal, buildEntries(1), { allowsPartialLoad: true });

		expect(journal.store.getState().isFullyLoaded).toBe(false);
	});

	test.each([
		['loaded', [...OLD_ENTRIES, ...RECENT_ENTRIES]],
		['not loaded', [...RECENT_ENTRIES, ...OLD_ENTRIES]],
	])('adding an entry keeps every other one if the last page is %s', async (_, entries) => {
		const { adapters, journal } = await reopenJournalWith(entries);

		await putEntries(journal, buildEntries(1), { allowsPartialLoad: true });

		const state = await (await openJournal(adapters)).getLoadedState();
		expect(state.entries.size).toBe(1201);
	});

	test('an old entry in the newest page does not count as contiguous', async () => {
		const [backdatedEntry] = OLD_ENTRIES;
		const { journal } = await reopenJournalWith([...RECENT_ENTRIES, backdatedEntry]);

		const entries = getContiguousEntries(journal.store.getState(), topic.id, Infinity);

		expect(entries).toEqual(RECENT_ENTRIES.slice(2 * MAX_PAGE_ROW_COUNT).reverse());
	});
});
