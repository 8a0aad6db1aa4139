import fc from 'fast-check';

import { createValueAxis } from './value-axis';

test.each([
	['whole numbers', [23, 32], [22, 24, 26, 28, 30, 32]],
	['decimals', [0.1, 0.4], [0.1, 0.2, 0.3, 0.4]],
	['negative values', [-12, 3], [-15, -10, -5, 0, 5]],
	['one value', [27], [24, 26, 28, 30]],
	['zero', [0, 0], [0, 0.5, 1]],
	[
		'values that differ by a rounding error',
		[0.3, 0.30000000000004],
		[0.26, 0.28, 0.3, 0.32, 0.34],
	],
])('has round ticks around %s', (_name, values, expectedTicks) => {
	expect(createValueAxis(values, { isDuration: false }).ticks).toEqual(expectedTicks);
});

test.each([
	['quarter minutes', [301, 344], [300, 315, 330, 345]],
	['hours', [21_000, 31_000], [18_000, 21_600, 25_200, 28_800, 32_400]],
])('steps a duration axis in %s', (_name, values, expectedTicks) => {
	expect(createValueAxis(values, { isDuration: true }).ticks).toEqual(expectedTicks);
});

test('has fewer ticks on a compact chart', () => {
	const { ticks } = createValueAxis([36.5, 40.5], { isDuration: false, isCompact: true });

	expect(ticks).toEqual([36, 38, 40, 42]);
});

test('extends to a threshold near the values', () => {
	expect(createValueAxis([20, 30], { isDuration: false, thresholdValues: [40] }).max).toBe(40);
});

test('does not flatten the values to reach a distant threshold', () => {
	expect(createValueAxis([20, 30], { isDuration: false, thresholdValues: [900] }).max).toBe(30);
});

test('covers any values with two to seven ticks', () => {
	const valueArbitrary = fc
		.tuple(fc.integer({ min: -99_999, max: 99_999 }), fc.integer({ min: -9, max: 10 }))
		.map(([digits, exponent]) => Number(`${digits}e${exponent}`));
	fc.assert(
		fc.property(
			fc.array(valueArbitrary, { minLength: 1, maxLength: 3 }),
			fc.boolean(),
			(values, isDuration) => {
				const { min, max, ticks } = createValueAxis(values, { isDuration });

				expect(values.filter((value) => value < min || value > max)).toEqual([]);
				expect([2, 3, 4, 5, 6, 7]).toContain(ticks.length);
			},
		),
		{ seed: 1, numRuns: 500 },
	);
});

test('a count has only whole ticks', () => {
	expect(createValueAxis([0, 1], { isDuration: false, isCount: true }).ticks).toEqual([0, 1]);
});
