import fc from 'fast-check';

import { buildPoints } from '@test/support/helper-builders';

import { computeTrend } from './trend';

test('fits the least-squares line through unevenly spaced points', () => {
	const trend = computeTrend(buildPoints([27, 29, 26.5, 31, 33], [0, 1, 4, 9, 10.5]));

	// From Python's statistics.linear_regression.
	expect(trend.slopePerDay).toBeCloseTo(0.4835600907029478, 12);
	expect(trend.fittedLine[0].value).toBeCloseTo(26.930555555555557, 12);
});

test('equals the slope computed from all pairs of points', () => {
	const sampleArbitrary = fc.uniqueArray(
		fc.tuple(fc.integer({ min: 0, max: 3650 }), fc.integer({ min: -1000, max: 1000 })),
		{ minLength: 2, selector: ([day]) => day },
	);
	const property = fc.property(sampleArbitrary, (samples) => {
		samples.sort(([left], [right]) => left - right);
		let numerator = 0;
		let denominator = 0;
		for (const [leftDay, leftValue] of samples) {
			for (const [rightDay, rightValue] of samples) {
				numerator += (rightDay - leftDay) * (rightValue - leftValue);
				denominator += (rightDay - leftDay) ** 2;
			}
		}
		const points = buildPoints(
			samples.map(([, value]) => value),
			samples.map(([day]) => day),
		);

		expect(computeTrend(points).slopePerDay).toBeCloseTo(numerator / denominator, 8);
	});
	fc.assert(property, { seed: 1 });
});

test.each([
	['no points', buildPoints([])],
	['one point', buildPoints([5])],
	['values two minutes apart', buildPoints([130, 124], [0, 2 / 1440])],
	['values 19 hours apart', buildPoints([130, 124], [0, 19 / 24])],
	['equal timestamps', buildPoints([5, 9, 7], [2, 2, 2])],
])('has no trend for %s', (_title, points) => {
	expect(computeTrend(points)).toBeUndefined();
});

test.each([
	['a rise of exactly 1% of the mean', [99, 100, 101], 'up'],
	['a rise just under 1% of the mean', [99.01, 100, 100.99], 'flat'],
	['a fall of 2% of the mean', [102, 100, 98], 'down'],
	['a rise around a zero mean', [-1, 0, 1], 'up'],
	['only zeros', [0, 0, 0], 'flat'],
	['a rise with a negative mean', [-20, -18, -16], 'up'],
	['a small fall with a negative mean', [-17.9, -18, -18.1], 'flat'],
])('gives %s (%j) the direction %s', (_title, values, expectedDirection) => {
	expect(computeTrend(buildPoints(values)).direction).toBe(expectedDirection);
});

test('reports the change of a trend that the arrow rule calls flat', () => {
	const trend = computeTrend(buildPoints([120, 135, 150], [0, 15, 30]));

	expect(trend).toMatchObject({ direction: 'flat', slopePerDay: 1, change: 30 });
});

test('reports exactly no change for symmetric decimal values', () => {
	const trend = computeTrend(buildPoints([0.1, 0.7, 0.7, 0.1], [0, 1.1, 2.2, 3.3]));

	expect(trend).toMatchObject({ direction: 'flat', slopePerDay: 0, change: 0 });
});

test('uses elapsed time across a daylight-saving change', () => {
	const points = [
		{ timestamp: new Date(2027, 2, 13, 12).getTime(), value: 0 },
		{ timestamp: new Date(2027, 2, 14, 12).getTime(), value: 23 },
	];

	expect(computeTrend(points).slopePerDay).toBeCloseTo(24, 12);
});
