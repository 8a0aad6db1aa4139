import { joinValueAndUnit } from '@/domain/format/value-format';
import { buildField } from '@test/support/builders';
import { buildPoints } from '@test/support/helper-builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { summarizePoints } from './summary';
import { formatStat } from './summary-format';

test('computes every figure', () => {
	expect(summarizePoints(buildPoints([2, -12, 7.5, -3.5]))).toEqual({
		count: 4,
		sum: -6,
		mean: -1.5,
		min: -12,
		max: 7.5,
		last: -3.5,
	});
});

test('has no figures without points', () => {
	expect(summarizePoints([])).toBeUndefined();
});

test('returns a mean of exactly 0 for decimals that cancel', () => {
	expect(summarizePoints(buildPoints([0.1, 0.2, -0.3])).mean).toBe(0);
});

test('accumulates no rounding error over many decimals', () => {
	expect(summarizePoints(buildPoints(Array(1000).fill(0.1))).sum).toBe(100);
});

test('keeps the sum of very small values', () => {
	expect(summarizePoints(buildPoints([1e-15, 1e-15])).sum).toBe(2e-15);
});

test.each([
	['sum', [12.49, 7.49], { unit: '£' }, '£19.98'],
	['mean', [10, 10, 11], { unit: '£' }, '£10.33'],
	['sum', [5.25, 10.55, 21.14], { unit: 'km' }, '36.94 km'],
	['mean', [5.25, 10.55, 21.14], { unit: 'km' }, '12.31 km'],
	['sum', [1200.25, 34.5], {}, '1,234.75'],
	['sum', [1710, 3500, 7295], { type: 'duration' }, '3:28:25'],
	['mean', [1710, 3500, 7295], { type: 'duration' }, '1:09:28'],
	['mean', [25_200, 26_100, 27_660], { type: 'duration' }, '7:19 h'],
	['mean', [25.02, 25.03, 25.04], { unit: 'mm' }, '25.03 mm'],
	['mean', [1013.2, 1013.4, 1013.4], {}, '1,013.3'],
	['mean', [15, 20, 20], {}, '18.3'],
	['mean', [8.04672, 5, 20], { unit: 'km' }, '11.02 km'],
	['mean', [72.4567], {}, '72.4567'],
	['max', [72.4567, 70], {}, '72.4567'],
])('formats the %s of %j in %j as %s', (stat, values, field, expected) => {
	const formatter = createTestFormatter();
	const summary = summarizePoints(buildPoints(values));

	expect(joinValueAndUnit(formatStat(formatter, buildField(field), stat, summary))).toBe(
		expected,
	);
});
