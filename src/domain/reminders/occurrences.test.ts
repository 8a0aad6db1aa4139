import { getNextOccurrence } from './occurrences';

const DAILY = { hour: 8, minute: 0 };

// 9 January 2027 is a Saturday. In the test time zone, 14 March 2027 has no 02:30.
test.each([
	['later today', DAILY, '2027-01-09T07:59', '2027-01-09T08:00'],
	['tomorrow once the time is reached', DAILY, '2027-01-09T08:00', '2027-01-10T08:00'],
	['on the next Monday', { ...DAILY, weekday: 1 }, '2027-01-09T09:00', '2027-01-11T08:00'],
	[
		'a week after it has passed',
		{ ...DAILY, weekday: 6 },
		'2027-01-09T09:00',
		'2027-01-16T08:00',
	],
	['at the same local time after a clock change', DAILY, '2027-03-13T09:00', '2027-03-14T08:00'],
	[
		'at its own time after a day that lacks it',
		{ hour: 2, minute: 30 },
		'2027-03-14T09:00',
		'2027-03-15T02:30',
	],
])('the next occurrence is %s', (_title, recurrence, localTime, expectedLocalTime) => {
	expect(getNextOccurrence(recurrence, Date.parse(localTime))).toBe(
		Date.parse(expectedLocalTime),
	);
});
