import { TEST_START_TIME } from '@test/fakes/fake-clock';
import { createTestFormatter } from '@test/support/test-formatter';

import { getEntryTitle } from './entry-title';

test.each([
	['2027-01-09T07:42', 'This morning'],
	['2027-01-08T12:00', 'Yesterday afternoon'],
	['2027-01-03T18:00', 'Sunday evening'],
	['2027-01-02T18:00', '2 Jan'],
	['2027-01-10T08:00', '10 Jan'],
])('titles an entry measured at %s as %p', (localTime, expectedTitle) => {
	const formatter = createTestFormatter();

	expect(getEntryTitle(formatter, Date.parse(localTime), TEST_START_TIME)).toBe(expectedTitle);
});

test('capitalises a title that starts with a lower-case weekday', () => {
	const formatter = createTestFormatter({ language: 'fr', locale: 'fr-FR' });

	const title = getEntryTitle(formatter, Date.parse('2027-01-07T08:05'), TEST_START_TIME);

	expect(title).toBe('Jeudi matin');
});
