import { buildField } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { formatThreshold } from './helper-format';

const formatter = createTestFormatter();

test('does not round the threshold of a calculated field', () => {
	const ratioColumn = buildField({ calculation: { operator: 'divide' } });

	expect(formatThreshold(formatter, ratioColumn, { operator: '≥', value: 2.125 })).toBe('2.125');
});
