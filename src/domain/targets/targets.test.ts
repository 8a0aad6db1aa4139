import { range } from 'd3-array';

import { createSeries } from '@/domain/series/create-series';
import { TimeSlicer } from '@/domain/time-slicer';
import { buildField, buildTopic } from '@test/support/builders';
import { buildInterval, buildSource, getColumn } from '@test/support/series';
import { setUpTimeZone } from '@test/support/time-zone';

import { computeTargetHistory } from './target-history';
import { getTargetProgress } from './target-progress';

const topic = buildTopic({
	fields: [buildField({ name: 'Amount', meaning: 'amount' }), buildField({ name: 'Level' })],
});

function getCalendar(firstWeekday = 1) {
	return { currentTime: Date.parse('2027-01-09T09:41'), firstWeekday };
}

/** `values` has one value or array for each day, and ends on Saturday 9 January 2027. */
function buildDailySource(fieldName, values) {
	const rows = values.flatMap((dayValues, index) =>
		[dayValues]
			.flat()
			.map((value) => [
				new Date(2027, 0, 10 - values.length + index, 8),
				{ [fieldName]: value },
			]),
	);
	return buildSource(topic, rows);
}

function getProgress(fieldName, target, values, firstWeekday) {
	const columnTarget = { target, column: getColumn(topic, fieldName) };
	return getTargetProgress(
		buildDailySource(fieldName, values),
		columnTarget,
		getCalendar(firstWeekday),
	);
}

/** Covers the last 7 days. */
function computeHistory(fieldName, target, values, sourceOverrides) {
	const source = { ...buildDailySource(fieldName, values), ...sourceOverrides };
	const column = getColumn(topic, fieldName);
	const series = createSeries(source, column, buildInterval('2027-01-03', '2027-01-09'));
	const request = { source, target: { period: 'day', ...target }, column, series };
	return computeTargetHistory({ ...request, ...getCalendar() }, new TimeSlicer());
}

describe('progress', () => {
	test('a total of 0.1 and 0.2 is not above 0.3', () => {
		expect(getProgress('Amount', { period: 'day', max: 0.3 }, [[0.1, 0.2]]).position).toBe(
			'within',
		);
	});

	test.each([
		[1, 6],
		[0, 16],
	])('a week that starts on weekday %d totals %d', (firstWeekday, expectedValue) => {
		const values = [10, 1, 1, 1, 1, 1, 1];

		expect(getProgress('Amount', { period: 'week', min: 30 }, values, firstWeekday).value).toBe(
			expectedValue,
		);
	});

	test.each([
		[5, { bound: 10, fraction: 0.5 }],
		[15, { bound: 20, fraction: 0.75 }],
		[25, { bound: 20, fraction: 1 }],
	])('%d of a range from 10 to 20 is %j', (value, expected) => {
		expect(getProgress('Amount', { period: 'day', min: 10, max: 20 }, [value])).toMatchObject(
			expected,
		);
	});

	test('a level is averaged', () => {
		expect(getProgress('Level', { period: 'day', max: 8 }, [[6, 9]]).value).toBe(7.5);
	});
});

describe('history', () => {
	test.each([
		['is not broken by today’s shortfall', { min: 5 }, [0, 5, 6, 1], 2],
		['is not broken by today’s excess', { max: 5 }, [9, 5, 4, 9], 2],
		['includes today once its minimum is reached', { min: 5 }, [0, 5, 6, 5], 3],
		['excludes today while its maximum can be passed', { max: 5 }, [9, 5, 4, 1], 2],
		['is broken by a day without entries', { min: 5 }, [5, 5, [], 1], 0],
		['under a maximum includes a day without entries', { max: 5 }, [5, [], [], 1], 3],
	])('the streak %s', async (_title, target, values, expectedLength) => {
		expect((await computeHistory('Amount', target, values)).streakLength).toBe(expectedLength);
	});

	test('a level’s day without entries has no outcome', async () => {
		expect(await computeHistory('Level', { min: 5 }, [4, 6, [], 7, []])).toMatchObject({
			periodCount: 3,
			metCount: 2,
			streakLength: 2,
		});
	});

	test('counts the entries on each side of a range', async () => {
		const history = await computeHistory(
			'Level',
			{ period: 'entry', min: 5, max: 7 },
			[4, 5, 7, 8, 9, 6],
		);

		expect(history.counts).toEqual({ below: 1, within: 3, above: 2 });
	});

	test('states no streak that may continue among unloaded entries', async () => {
		const loadState = { newestUnloadedTimestamp: Date.parse('2027-01-01T08:00') };

		const history = await computeHistory('Amount', { min: 5 }, Array(8).fill(5), loadState);

		expect(history).toEqual({ unit: 'day', periodCount: 7, metCount: 7 });
	});

	describe.each(['Europe/London', 'America/Santiago', 'Africa/Cairo'])('in %s', (timeZone) => {
		setUpTimeZone(timeZone);

		// The 371 days start on Sunday 4 January 2026. That week has 1, and January 2027 has 9.
		test.each([
			['day', 1, 371],
			['week', 6, 53],
			['month', 28, 12],
		])(
			'a streak of each %s continues before the interval',
			async (period, min, expectedLength) => {
				const history = await computeHistory('Amount', { period, min }, range(371).fill(1));

				expect(history.streakLength).toBe(expectedLength);
			},
		);
	});
});
