import { DAY_MS } from '@/domain/time';

import { createCalendarMonth, createHeatScale, getTimelineEntries } from './calendar';

// Daylight saving ends on 1 November 2026, which has 25 hours.
const ENTRIES = [
	'2026-11-04T08:00',
	'2026-11-02T00:00',
	'2026-11-01T23:59:59.999',
	'2026-11-01T00:00',
	'2026-10-31T23:59:59.999',
].map((time) => ({ measuredAt: Date.parse(time) }));

const NOVEMBER_START = Date.parse('2026-11-01T00:00');

/** Takes the entry counts of consecutive days, newest first. */
function buildDailyEntries(entryCounts) {
	return entryCounts.flatMap((entryCount, ageInDays) =>
		Array(entryCount).fill({ measuredAt: Date.parse('2026-06-20T12:00') - ageInDays * DAY_MS }),
	);
}

describe('createCalendarMonth', () => {
	test('counts entries per local day across a daylight-saving change', () => {
		const { weeks } = createCalendarMonth(ENTRIES, NOVEMBER_START, 0);

		expect(weeks[0].map(({ entryCount }) => entryCount)).toEqual([2, 1, 0, 1, 0, 0, 0]);
	});

	test('leaves out the entries of adjacent months', () => {
		expect(createCalendarMonth(ENTRIES, NOVEMBER_START, 1).entryCount).toBe(4);
	});

	test.each([
		{ weekStartsOn: 0, expectedDayCounts: [7, 7, 7, 7, 2, 0] },
		{ weekStartsOn: 1, expectedDayCounts: [1, 7, 7, 7, 7, 1] },
	])('fills weeks that start on weekday $weekStartsOn', ({ weekStartsOn, expectedDayCounts }) => {
		const { weeks } = createCalendarMonth(ENTRIES, NOVEMBER_START, weekStartsOn);

		expect(weeks.map((week) => week.filter(Boolean).length)).toEqual(expectedDayCounts);
	});
});

describe('createHeatScale', () => {
	test.each([
		{ entryCounts: [27, 28, 27, 26], medianCount: 27 },
		{ entryCounts: [1, 0, 0, 0, 1], medianCount: 1 },
		{ entryCounts: [2, 500, 2], medianCount: 2 },
	])('puts the median of $entryCounts in the middle', ({ entryCounts, medianCount }) => {
		expect(createHeatScale(buildDailyEntries(entryCounts))(medianCount)).toBeCloseTo(0.6);
	});

	test('limits an outlier to an intensity of 1', () => {
		expect(createHeatScale(buildDailyEntries([2, 500, 2]))(500)).toBe(1);
	});
});

test.each([
	{ day: undefined, isAscending: false, expectedIndexes: [0, 1, 2] },
	{ day: undefined, isAscending: true, expectedIndexes: [4, 3, 2] },
	{ day: '2026-11-01', isAscending: false, expectedIndexes: [2, 3, 4] },
	{ day: '2026-11-01', isAscending: true, expectedIndexes: [3, 2, 1] },
	{ day: '2026-11-03', isAscending: false, expectedIndexes: [1, 2, 3] },
	{ day: '2026-11-03', isAscending: true, expectedIndexes: [0] },
])(
	'lists the timeline from $day with isAscending $isAscending',
	({ day, isAscending, expectedIndexes }) => {
		const firstDay = day && Date.parse(`${day}T12:00`);

		expect(getTimelineEntries(ENTRIES, { firstDay, entryLimit: 3, isAscending })).toEqual(
			expectedIndexes.map((index) => ENTRIES[index]),
		);
	},
);
