import { range } from 'd3-array';

import { TimeSlicer } from './time-slicer';

const ITEMS = range(1000);

afterEach(() => jest.restoreAllMocks());

/** Starts a loop in which each item advances the clock by 0.05 ms. */
function startLoop(signal) {
	const visitedItems = [];
	jest.spyOn(Date, 'now').mockImplementation(() => visitedItems.length * 0.05);
	const completion = new TimeSlicer(signal).visitItems(ITEMS, (item) => visitedItems.push(item));
	return { visitedItems, completion };
}

test('yields after the first batch that exceeds the time budget', async () => {
	const { visitedItems, completion } = startLoop();

	expect(visitedItems).toHaveLength(256);
	await completion;
});

test('visits each item once, in order, across slices', async () => {
	const { visitedItems, completion } = startLoop();

	await completion;

	expect(visitedItems).toEqual(ITEMS);
});

test('starts no further slice after an abort', async () => {
	const controller = new AbortController();
	const { visitedItems, completion } = startLoop(controller.signal);

	controller.abort();

	await expect(completion).rejects.toThrow('signal was aborted');
	expect(visitedItems).toHaveLength(256);
});
