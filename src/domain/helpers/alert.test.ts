import { createValuePredicate } from '@/domain/query/value-condition';
import { buildField } from '@test/support/builders';

import { meetsThreshold } from './alert';

test('a pace shown as 5:24 passes the filter "at least 5:24"', () => {
	const paceColumn = buildField({
		type: 'duration',
		unit: '/km',
		calculation: { hasDivision: true },
	});

	expect(createValuePredicate(paceColumn, { operator: '≥', operand: 324 })(323.7)).toBe(true);
});

test('a ratio shown as 2.22 is not above 2.22', () => {
	const ratioColumn = buildField({ calculation: { hasDivision: true } });

	expect(meetsThreshold(ratioColumn, 40 / 18, { operator: '>', value: 2.22 })).toBe(false);
});

test('a stored value is compared with all its digits', () => {
	expect(meetsThreshold(buildField(), 2.2222, { operator: '>', value: 2.22 })).toBe(true);
});
