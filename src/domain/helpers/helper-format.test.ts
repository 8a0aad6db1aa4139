import { buildField } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { formatDifferenceFromMean, formatThreshold } from './helper-format';

const formatter = createTestFormatter();
const column = buildField({ unit: 's' });

test('does not round the threshold of a calculated field', () => {
	const ratioColumn = buildField({ calculation: { operator: 'divide' } });

	expect(formatThreshold(formatter, ratioColumn, { operator: '≥', value: 2.125 })).toBe(
		'at or above 2.125',
	);
});

test.each([
	[-1.417, '1.4 s under your average'],
	[2, '2 s over your average'],
	[0, 'same as your average'],
])('describes a difference of %d', (difference, expectedText) => {
	expect(formatDifferenceFromMean(formatter, column, difference)).toBe(expectedText);
});
