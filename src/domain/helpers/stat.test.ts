import { buildPoints } from '@test/support/helper-builders';

import { computeDifferenceFromMean, computeStat } from './stat';

const STAT_KINDS = ['mean', 'min', 'max', 'sum', 'last'];

describe('computeStat', () => {
	test.each([
		['mean', -1.5],
		['min', -12],
		['max', 7.5],
		['sum', -6],
		['last', -3.5],
	])('computes the %s', (stat, expectedValue) => {
		expect(computeStat(stat, buildPoints([2, -12, 7.5, -3.5]))).toBe(expectedValue);
	});

	test.each(STAT_KINDS)('has no %s for an empty window', (stat) => {
		expect(computeStat(stat, [])).toBeUndefined();
	});

	test.each(STAT_KINDS)('returns the only value as the %s', (stat) => {
		expect(computeStat(stat, buildPoints([18.2]))).toBe(18.2);
	});

	test('returns a mean of exactly 0 for decimals that cancel', () => {
		expect(computeStat('mean', buildPoints([0.1, 0.2, -0.3]))).toBe(0);
	});

	test('accumulates no rounding error over many decimals', () => {
		expect(computeStat('sum', buildPoints(Array(1000).fill(0.1)))).toBe(100);
	});

	test('keeps the sum of very small values', () => {
		expect(computeStat('sum', buildPoints([1e-15, 1e-15]))).toBe(2e-15);
	});
});

describe('computeDifferenceFromMean', () => {
	test('subtracts the mean of the window, the point included', () => {
		const points = buildPoints([30, 30, 27]);

		expect(computeDifferenceFromMean(points[2], points)).toBe(-2);
	});

	test('returns exactly 0 for equal decimals', () => {
		const points = buildPoints([0.1, 0.1, 0.1]);

		expect(computeDifferenceFromMean(points[0], points)).toBe(0);
	});

	test('does not compare a point with itself alone', () => {
		const points = buildPoints([27]);

		expect(computeDifferenceFromMean(points[0], points)).toBeUndefined();
	});
});
