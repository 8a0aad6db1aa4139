import { format } from 'date-fns/format';
import { act, screen, within } from 'expo-router/testing-library';

import * as queryModule from '@/domain/query/run-query';
import { DAY_MS } from '@/domain/time';
import { deleteTopic } from '@/services/topic/topic-service';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { buildTopic } from '@test/support/builders';
import { buildReceivedEntry } from '@test/support/library';
import {
	enterText,
	pressButton,
	pressControl,
	renderApp,
	settleApp,
} from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';

const DOSE_PATTERN = /\d+\.5/;

afterEach(() => jest.restoreAllMocks());

/** Each entry is identified by its dose. The coffee entries are 0, 1 and 2 days old. */
async function createLibraryDevice() {
	const device = await createTestDevice();
	const coffee = await device.addTopic();
	const tea = await device.addTopic({ name: 'Tea' });
	for (const [ageInDays, Dose] of [18.5, 17.5, 19.5].entries()) {
		await device.addEntry(
			coffee,
			{ Dose },
			{ measuredAt: TEST_START_TIME - ageInDays * DAY_MS },
		);
	}
	await device.addEntry(
		tea,
		{ Dose: 3.5 },
		{ rawText: 'Thé vert', measuredAt: TEST_START_TIME - 3 * DAY_MS },
	);
	return { device, coffee };
}

async function openLibrary() {
	const { device, coffee } = await createLibraryDevice();
	await renderApp(device, '/library');
	return { device, coffee };
}

async function filterByCoffee() {
	await pressButton('All topics');
	await pressControl('checkbox', 'Coffee');
	await pressButton('Show 3 entries');
}

/** Omits the table's summary. Sorts, because FlashList mounts recycled rows in any order. */
function listShownDoses() {
	return within(screen.getByTestId('library-results'))
		.getAllByText(DOSE_PATTERN)
		.filter((text) => !screen.queryAllByLabelText(/ Average$/).includes(text))
		.map(({ children }) => Number(DOSE_PATTERN.exec(children[0])))
		.sort((left, right) => left - right);
}

test('the same 3 entries of a topic appear in cards, table and timeline', async () => {
	await openLibrary();

	await filterByCoffee();

	for (const view of ['Cards', 'Table', 'Timeline']) {
		await pressControl('radio', view);
		expect(screen.getByRole('radio', { name: view })).toBeChecked();
		expect(listShownDoses()).toEqual([17.5, 18.5, 19.5]);
	}
});

test('remembers the view after a restart', async () => {
	const { device } = await openLibrary();
	await pressControl('radio', 'Table');

	screen.unmount();
	await act(() => Promise.all([device.restartApp(), jest.advanceTimersByTimeAsync(1000)]));
	await renderApp(device, '/library');

	expect(screen.getByRole('button', { name: /^Sort by Date/ })).toBeOnTheScreen();
});

test('searches own and received entries as the user types', async () => {
	const { device } = await openLibrary();
	const receivedEntry = buildReceivedEntry(buildTopic({ name: 'Café vert' }), { Dose: 9.5 });
	await act(() => device.putRows('entries', [receivedEntry]));

	await enterText('Search entries', 'VERT');

	expect(listShownDoses()).toEqual([3.5, 9.5]);
});

test('runs a search typed during the background load once the load ends', async () => {
	const { device } = await createLibraryDevice();
	const { store } = device.services.journal;
	store.setState({ isFullyLoaded: false });
	await renderApp(device, '/library');
	await enterText('Search entries', 'vert');

	act(() => store.setState({ isFullyLoaded: true }));
	await settleApp();

	expect(listShownDoses()).toEqual([3.5]);
});

test('pressing a filter pill removes the filter', async () => {
	await openLibrary();
	await filterByCoffee();

	await pressButton('Remove Coffee');

	expect(screen.getByText('4 entries')).toBeOnTheScreen();
});

test('pressing a day of the heat map starts the timeline at that day', async () => {
	const day = TEST_START_TIME - 2 * DAY_MS;
	await openLibrary();
	await pressControl('radio', 'Timeline');

	await pressButton(new RegExp(`^${format(day, 'MMM')}.*, \\d+ entr`));
	await pressButton(new RegExp(`^${format(day, 'EEEE d MMMM')}`));

	expect(listShownDoses()).toEqual([3.5, 19.5]);
});

test('removes the filter of a deleted topic', async () => {
	const { device, coffee } = await openLibrary();
	await filterByCoffee();

	await act(() => deleteTopic(device.services, coffee.id));
	await settleApp();

	expect(screen.getByRole('button', { name: 'All topics' })).toBeOnTheScreen();
	expect(listShownDoses()).toEqual([3.5]);
});

test('exports only the current results', async () => {
	await openLibrary();
	await filterByCoffee();

	await pressButton('Select or export');
	await pressButton('Save as a file');

	expect(await screen.findByText('3 entries exported')).toBeOnTheScreen();
});

test('offers to show all entries after a failed query', async () => {
	await openLibrary();
	jest.spyOn(queryModule, 'runQuery').mockRejectedValueOnce(new RangeError('out of memory'));
	await enterText('Search entries', 'vert');

	await pressButton('Show all entries');

	expect(listShownDoses()).toHaveLength(4);
});

test('defers the query for an entry saved in another tab until the Library is shown', async () => {
	const { device, coffee } = await openLibrary();
	await filterByCoffee();
	await pressControl('tab', 'Feed');
	const runQuery = jest.spyOn(queryModule, 'runQuery');

	await act(() => device.addEntry(coffee, { Dose: 20.5 }));
	await settleApp();
	expect(runQuery).not.toHaveBeenCalled();

	await pressControl('tab', 'Library');
	expect(runQuery).toHaveBeenCalledTimes(1);
	expect(listShownDoses()).toContain(20.5);
});
