import { createDayInterval } from '@/domain/series/period';
import { createTestFormatter } from '@test/support/test-formatter';

import { createTimeTicks } from './time-axis';

const formatter = createTestFormatter({ locale: 'en-US', uses24HourClock: true });
const LAST_DAY = new Date(2027, 0, 9);

test.each([
	['times', LAST_DAY, ['06:00', '12:00', '18:00']],
	['weekdays', new Date(2027, 0, 3), ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']],
	['dates', new Date(2026, 11, 11), ['Dec 15', 'Dec 23', 'Dec 31', 'Jan 8']],
	['months', new Date(2026, 0, 10), ['Feb', 'Apr', 'Jun', 'Aug', 'Oct', 'Dec']],
	['years', new Date(2017, 5, 1), ['Jan 2020', 'Jan 2024']],
])('labels as many %s as fit', (_name, firstDay, expectedLabels) => {
	const ticks = createTimeTicks(formatter, createDayInterval(firstDay, LAST_DAY), 40);

	expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('labels weekly bars with their first days', () => {
	const interval = createDayInterval(new Date(2026, 11, 21), new Date(2027, 0, 10));

	const ticks = createTimeTicks({ ...formatter, firstWeekday: 1 }, interval, 40, 'week');

	expect(ticks.map(({ label }) => label)).toEqual(['Dec 21', 'Dec 28', 'Jan 4']);
});
