import { createFormatter } from '@/domain/format/formatter';
import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { getEntryTitle } from './entry-title';

test.each([
	['2027-01-09T07:42', 'This morning'],
	['2027-01-08T12:00', 'Yesterday afternoon'],
	['2027-01-03T18:00', 'Sunday evening'],
	['2027-01-02T18:00', '2 Jan'],
	['2027-01-10T08:00', '10 Jan'],
])('titles an entry measured at %s as %p', (localTime, expectedTitle) => {
	const formatter = createFormatter(TEST_LOCALE_SETTINGS);

	expect(getEntryTitle(formatter, Date.parse(localTime), TEST_START_TIME)).toBe(expectedTitle);
});
