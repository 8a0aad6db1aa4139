import { buildEntry, buildTopic } from '@test/support/builders';

import { addLoadedRows, createJournalState } from './journal-state';
import { createSeriesSourceSelector } from './series-source';

const topic = buildTopic();

function addEntries(state, entryCount, newestUnloadedTimestamp, entryTopic = topic) {
	const entries = Array.from({ length: entryCount }, () => buildEntry(entryTopic));
	return { ...addLoadedRows(state, { entries }), newestUnloadedTimestamp };
}

test.each([
	['skips a small batch of the load', 2, 90, 10],
	['follows a batch that doubles the journal', 10, 90, 20],
	['follows a save during the load', 1, 100, 11],
	['follows the last batch', 2, undefined, 12],
])('%s', (_title, addedCount, newestUnloadedTimestamp, expectedCount) => {
	const selectSource = createSeriesSourceSelector(topic);
	const state = addEntries(createJournalState(), 10, 100);
	selectSource(state);

	const source = selectSource(addEntries(state, addedCount, newestUnloadedTimestamp));

	expect(source.entryList.entryCount).toBe(expectedCount);
});

test('keeps its result after a save in another topic', () => {
	const selectSource = createSeriesSourceSelector(topic);
	const state = addEntries(createJournalState(), 3);
	const source = selectSource(state);

	expect(selectSource(addEntries(state, 1, undefined, buildTopic()))).toBe(source);
});
