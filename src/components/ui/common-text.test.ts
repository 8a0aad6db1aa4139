import { createTestFormatter } from '@test/support/test-formatter';

import { describeEntryCount, formatList } from './common-text';

test.each([
	[1, 'en-GB', '1 entry'],
	[1204, 'en-GB', '1,204 entries'],
	[1204, 'nl-NL', '1.204 entries'],
])('describes the count %d on a %s phone as "%s"', (entryCount, locale, expectedText) => {
	expect(describeEntryCount(createTestFormatter({ locale }), entryCount)).toBe(expectedText);
});

test.each([
	[[], ''],
	[['Dose'], 'Dose'],
	[['Dose', 'Yield', 'Time'], 'Dose, Yield and Time'],
])('formats the list %j as "%s"', (items, expectedText) => {
	expect(formatList(createTestFormatter(), items)).toBe(expectedText);
});
