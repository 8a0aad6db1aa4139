import { createHeatScale, getTimelineEntries, listCalendarDays } from './calendar';

// Daylight saving ends on 1 November 2026, which has 25 hours.
const ENTRIES = [
	'2026-11-04T08:00',
	'2026-11-02T00:00',
	'2026-11-01T23:59:59.999',
	'2026-11-01T00:00',
	'2026-10-31T23:59:59.999',
].map((time) => ({ measuredAt: Date.parse(time) }));

test('counts entries per local day across a daylight-saving change', () => {
	const days = listCalendarDays(ENTRIES, Date.parse('2026-10-31T00:00'), 5);

	expect(days.map(({ entryCount }) => entryCount)).toEqual([1, 2, 1, 0, 1]);
});

test('scales heat levels to the day with the most entries', () => {
	const getHeatLevel = createHeatScale(Array(9).fill(ENTRIES[0]));

	expect([0, 1, 3, 4, 7, 9, 50].map(getHeatLevel)).toEqual([0, 1, 1, 2, 3, 3, 3]);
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
