import fc from 'fast-check';

import { downsamplePoints } from './downsample-points';

const MAX_POINT_COUNT = 20;
const pointsArbitrary = fc
	.array(fc.record({ timestamp: fc.nat(1000), value: fc.integer() }), {
		minLength: 1,
		maxLength: 200,
		size: 'max',
	})
	.map((points) => points.sort((left, right) => left.timestamp - right.timestamp));

function checkDownsampling(assertResult) {
	fc.assert(
		fc.property(pointsArbitrary, (points) =>
			assertResult(points, downsamplePoints(points, MAX_POINT_COUNT)),
		),
		{ seed: 1 },
	);
}

function getExtremes(points) {
	const values = points.map(({ value }) => value);
	return [Math.min(...values), Math.max(...values)];
}

test('returns no more points than the limit', () => {
	checkDownsampling((_points, downsampled) =>
		expect(downsampled.length).toBeLessThanOrEqual(MAX_POINT_COUNT),
	);
});

test('keeps the lowest and the highest value', () => {
	checkDownsampling((points, downsampled) =>
		expect(getExtremes(downsampled)).toEqual(getExtremes(points)),
	);
});

test('keeps the latest point last among equal timestamps', () => {
	const points = [5, 9, 6, 7, 1].map((value) => ({ timestamp: 0, value }));

	expect(downsamplePoints(points, 4).at(-1)).toBe(points.at(-1));
});

test('keeps a local spike that is not the overall maximum', () => {
	const points = Array.from({ length: 1000 }, (_, index) => ({ timestamp: index, value: index }));
	points[150] = { timestamp: 150, value: 600 };

	expect(downsamplePoints(points, MAX_POINT_COUNT)).toContain(points[150]);
});
