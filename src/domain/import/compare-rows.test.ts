import { HOUR_MS } from '@/domain/time';

import { compareRows } from './compare-rows';
import { addOffsetRanges } from './utc-offsets';

const START_TIME = Date.UTC(2026, 2, 29);

/** Builds the rows of an hourly log with one constant value, read at `offsetHours` from UTC. */
function buildRows(hours, offsetHours) {
	return hours.map((hour) => ({
		wallTime: START_TIME + hour * HOUR_MS,
		measuredAt: START_TIME + (hour - offsetHours) * HOUR_MS,
		values: { level: 5 },
	}));
}

test('recognises rows that were imported in another time zone, across its change of offset', () => {
	const entries = [...buildRows([0, 1], 1), ...buildRows([3, 4], 2)];

	const statuses = compareRows(
		buildRows([0, 1, 3, 4, 5], 3),
		entries,
		addOffsetRanges([], entries),
	);

	expect(statuses).toEqual(['duplicate', 'duplicate', 'duplicate', 'duplicate', 'new']);
});

test('recognises rows that were imported in two other time zones', () => {
	const ranges = addOffsetRanges(
		addOffsetRanges([], buildRows([0, 1], 1)),
		buildRows([0, 1, 2], -5),
	);
	const entries = [...buildRows([0, 1], 1), ...buildRows([2], -5)];

	expect(new Set(compareRows(buildRows([0, 1, 2], 9), entries, ranges))).toEqual(
		new Set(['duplicate']),
	);
});

test.each([
	[{ level: 6 }, 'conflict'],
	[{ level: 5, other: 1 }, 'duplicate'],
	[{ other: 1 }, 'new'],
])('against an entry with %j at its time, a row is %s', (values, expectedStatus) => {
	const rows = buildRows([0], 0);

	expect(compareRows(rows, [{ ...rows[0], values }], [])).toEqual([expectedStatus]);
});
