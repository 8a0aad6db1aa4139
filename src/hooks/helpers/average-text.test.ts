import { buildField } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { describeDifferenceFromMean } from './average-text';

const formatter = createTestFormatter();
const column = buildField({ unit: 's' });

test.each([
	[-1.417, '1.4 s under your average'],
	[2, '2 s over your average'],
	[0, 'same as your average'],
])('describes a difference of %d', (difference, expectedText) => {
	expect(describeDifferenceFromMean(formatter, column, difference)).toBe(expectedText);
});
