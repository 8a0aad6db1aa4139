import { buildEntry, buildTopic } from '@test/support/builders';

import { addLoadedRows, createJournalState } from './journal-state';
import { createEntryListSelector } from './selectors';

const topic = buildTopic();

function loadEntry(state, newestUnloadedTimestamp) {
	return { ...addLoadedRows(state, { entries: [buildEntry(topic)] }), newestUnloadedTimestamp };
}

test.each([
	['follows the load while it has too few entries', 2, 90, 2],
	['skips a batch once it has enough', 1, 90, 1],
	['follows the last batch', 1, undefined, 2],
])(
	'the entry list selector %s',
	(_title, minEntryCount, newestUnloadedTimestamp, expectedCount) => {
		const selectEntryList = createEntryListSelector(topic.id, minEntryCount);
		const state = loadEntry(createJournalState(), 100);
		selectEntryList(state);

		const entryList = selectEntryList(loadEntry(state, newestUnloadedTimestamp));

		expect(entryList.entryCount).toBe(expectedCount);
	},
);
