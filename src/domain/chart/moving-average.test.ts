import fc from 'fast-check';

import { computeMovingAverage } from './moving-average';

test('equals the mean of each trailing window', () => {
	const pointArbitrary = fc.record({ timestamp: fc.nat(100), value: fc.integer() });
	fc.assert(
		fc.property(fc.array(pointArbitrary, { maxLength: 60, size: 'max' }), (points) => {
			points.sort((left, right) => left.timestamp - right.timestamp);
			const expected = [...new Set(points.map(({ timestamp }) => timestamp))]
				.filter((timestamp) => timestamp >= 20)
				.map((timestamp) => {
					const windowPoints = points.filter(
						(point) => point.timestamp > timestamp - 10 && point.timestamp <= timestamp,
					);
					const sum = windowPoints.reduce((total, { value }) => total + value, 0);
					return { timestamp, value: sum / windowPoints.length };
				});

			expect(
				computeMovingAverage(points, { windowMs: 10, startTime: 20, minSpacingMs: 0 }),
			).toEqual(expected);
		}),
		{ seed: 1 },
	);
});

test('spaces the averages out and always ends at the last point', () => {
	const points = [0, 1, 2, 3, 4, 5, 6, 7].map((timestamp) => ({ timestamp, value: 1 }));

	const averages = computeMovingAverage(points, { windowMs: 2, startTime: 0, minSpacingMs: 3 });

	expect(averages.map(({ timestamp }) => timestamp)).toEqual([0, 3, 6, 7]);
});
