import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';
import { createTestFormatter } from '@test/support/test-formatter';

test.each([
	['2027-01-09T00:00', 'Today'],
	['2027-01-08T23:59', 'Yesterday'],
	['2027-01-03T12:00', 'Sunday'],
	['2027-01-02T12:00', '2 Jan'],
	['2026-12-31T12:00', '31 Dec 2026'],
	['2027-01-10T12:00', '10 Jan'],
])('names the day of %s %p', (localTime, expected) => {
	const { formatRelativeDay } = createTestFormatter(TEST_LOCALE_SETTINGS);

	expect(formatRelativeDay(new Date(localTime).getTime(), TEST_START_TIME)).toBe(expected);
});

test('follows the 12-hour setting of the phone rather than its locale', () => {
	const { formatTime } = createTestFormatter({ ...TEST_LOCALE_SETTINGS, uses24HourClock: false });

	expect(formatTime(new Date('2027-01-09T12:05').getTime())).toMatch(/^12:05\spm$/);
});
