import { range } from 'd3-array';

import { defineField, defineFormula } from '@/domain/templates/template-fields';
import { TimeSlicer } from '@/domain/time-slicer';
import { buildTopic } from '@test/support/builders';
import { buildInterval, buildSource, getColumn } from '@test/support/series';

import { createSeries, createSeriesInSlices } from './create-series';
import { computeDifferenceFromMean } from './difference-from-mean';
import { ENTRY_COUNT_COLUMN, getReadingInterval, isSeriesLoaded } from './series';
import { listPeriodTotals } from './summarize-periods';
import { summarizePoints } from './summary';

const topic = buildTopic({
	fields: [
		defineField('Name', 'text', { isEntryName: true }),
		defineField('Reading', 'number', { unit: 'km', meaning: 'meter' }),
		defineField('Distance', 'number', { unit: 'km', meaning: 'amount' }),
		defineField('Time', 'duration', { meaning: 'amount' }),
		defineField('Done', 'bool'),
	],
	formulas: [
		defineFormula('Pace', ['Time', '÷', 'Distance']),
		defineFormula('Gain', [{ changeOf: 'Distance' }]),
	],
});
const JANUARY = buildInterval('2027-01-01', '2027-01-31');
const DAY_OPTIONS = { unit: 'day', firstWeekday: 1, currentTime: Date.parse('2027-03-01T00:00') };

function buildSeries(columnName, rows, interval = JANUARY) {
	const column = getColumn(topic, columnName) ?? ENTRY_COUNT_COLUMN;
	return createSeries(buildSource(topic, rows), column, interval);
}

function summarizeRows(columnName, rows, interval) {
	return summarizePoints(buildSeries(columnName, rows, interval).points);
}

test('covers whole local days', () => {
	const { points } = buildSeries('Distance', [
		['2026-12-31T23:59:59.999', { Distance: 1 }],
		['2027-01-01T00:00', { Distance: 2 }],
		['2027-01-31T23:59:59.999', { Distance: 3 }],
		['2027-02-01T00:00', { Distance: 4 }],
	]);

	expect(points.map(({ value }) => value)).toEqual([2, 3]);
});

test('keeps a zero and leaves out a missing value', () => {
	const summary = summarizeRows('Distance', [
		['2027-01-07T08:00', { Distance: 0 }],
		['2027-01-08T08:00', {}],
		['2027-01-09T08:00', { Distance: 9 }],
	]);

	expect(summary).toMatchObject({ count: 2, mean: 4.5 });
});

test('counts the yeses among the answers', () => {
	const rows = [true, false, true, undefined].map((Done) => ['2027-01-07T08:00', { Done }]);

	expect(summarizeRows('Done', rows)).toMatchObject({ sum: 2, count: 3 });
});

test('counts entries without values', () => {
	expect(summarizeRows('Count', [['2027-01-07T08:00'], ['2027-01-07T09:00']]).sum).toBe(2);
});

test('averages a quotient of amounts as total ÷ total, over the entries that have both', () => {
	const summary = summarizeRows('Pace', [
		['2027-01-07T08:00', { Distance: 1, Time: 240 }],
		['2027-01-08T08:00', { Distance: 9, Time: 3240 }],
		['2027-01-09T08:00', { Distance: 5 }],
	]);

	expect(summary.mean).toBe(348);
});

test('a day without an amount is zero only from the first entry until today', () => {
	const series = buildSeries('Distance', [['2027-01-10T08:00', { Distance: 5 }]]);
	const options = { ...DAY_OPTIONS, currentTime: Date.parse('2027-01-12T09:00') };

	expect(listPeriodTotals(series, options)).toMatchObject([
		{ value: 5, isComplete: true },
		{ value: 0, isComplete: true },
		{ value: 0, isComplete: false },
	]);
});

test.each([
	['before', true, JANUARY.start - 1],
	['at the start of', false, JANUARY.start],
])('with unloaded entries %s the interval, loaded is %s', (_title, expected, timestamp) => {
	const source = { ...buildSource(topic, []), newestUnloadedTimestamp: timestamp };

	expect(isSeriesLoaded(source, getColumn(topic, 'Distance'), JANUARY)).toBe(expected);
});

test.each([
	['Reading', 'Car', '2026-12-10T00:00', true],
	['Reading', 'Car', '2026-12-11T00:00', false],
	['Reading', 'Van', '2026-12-10T00:00', false],
	['Gain', 'Car', '2026-12-19T00:00', true],
	['Gain', 'Car', '2026-12-20T00:00', false],
])(
	'%s of %s, with entries unloaded up to %s, is loaded: %s',
	(columnName, Name, time, expected) => {
		const earlierRows = range(10, 20).map((day) => [
			`2026-12-${day}T08:00`,
			{ Name: 'Car', Reading: day, Distance: day },
		]);
		const rows = [...earlierRows, ['2027-01-05T08:00', { Name, Reading: 50, Distance: 50 }]];
		const source = { ...buildSource(topic, rows), newestUnloadedTimestamp: Date.parse(time) };

		expect(isSeriesLoaded(source, getColumn(topic, columnName), JANUARY)).toBe(expected);
	},
);

describe('a past period of a meter without names', () => {
	const column = getColumn(topic, 'Reading');
	const source = buildSource(buildTopic({ fields: [column] }), [
		['2027-01-01T00:00', { Reading: 1000 }],
		['2027-02-05T00:00', { Reading: 135 }],
		['2027-02-10T00:00', { Reading: 1400 }],
		['2027-02-20T00:00', { Reading: 1900 }],
	]);

	test('reads no entry after the next accepted reading', () => {
		expect(getReadingInterval(source, column, JANUARY).end).toBe(
			Date.parse('2027-02-10T00:00'),
		);
	});

	test('has its share of the use up to that reading', () => {
		expect(summarizePoints(createSeries(source, column, JANUARY).points).sum).toBe(310);
	});
});

describe('a meter', () => {
	const MONTHLY_ROWS = [
		['2027-01-01T00:00', { Reading: 14_000 }],
		['2027-02-01T00:00', { Reading: 14_310 }],
	];

	test('uses the difference between its readings', () => {
		expect(summarizeRows('Reading', MONTHLY_ROWS).sum).toBe(310);
	});

	test('spreads its use evenly over the days between them', () => {
		const totals = listPeriodTotals(buildSeries('Reading', MONTHLY_ROWS), DAY_OPTIONS);

		expect(totals).toMatchObject(Array(31).fill({ value: 10, isComplete: true }));
	});

	test('has use in a period without a reading', () => {
		const week = buildInterval('2027-01-11', '2027-01-17');

		expect(summarizeRows('Reading', MONTHLY_ROWS, week)).toMatchObject({ sum: 70, count: 0 });
	});

	test('has no complete day after its last reading', () => {
		const series = buildSeries(
			'Reading',
			MONTHLY_ROWS,
			buildInterval('2027-02-01', '2027-02-28'),
		);

		expect(listPeriodTotals(series, DAY_OPTIONS)).toMatchObject([{ isComplete: false }]);
	});

	test('leaves out a lower reading', () => {
		const rows = [...MONTHLY_ROWS, ['2027-01-15T00:00', { Reading: 1414 }]];

		expect(summarizeRows('Reading', rows).sum).toBe(310);
	});

	test('counts on from the first reading of its replacement', () => {
		const summary = summarizeRows('Reading', [
			['2027-01-01T00:00', { Reading: 14_000 }],
			['2027-01-11T00:00', { Reading: 14_100 }],
			['2027-01-15T00:00', { Reading: 5 }, { replacedMeterIds: ['Reading'] }],
			['2027-01-20T00:00', { Reading: 55 }],
		]);

		expect(summary.sum).toBe(150);
	});

	test('adds the overlapping use of two names on each day', () => {
		const series = buildSeries('Reading', [
			['2027-01-01T00:00', { Name: 'Van', Reading: 90_000 }],
			['2027-01-01T00:00', { Name: 'Car', Reading: 100 }],
			['2027-01-03T00:00', { Name: 'Car', Reading: 120 }],
			['2027-01-04T00:00', { Name: 'Van', Reading: 90_003 }],
		]);

		expect(listPeriodTotals(series, DAY_OPTIONS).map(({ value }) => value)).toEqual([
			11, 11, 1, 0,
		]);
	});
});

describe('the difference from the mean', () => {
	function computeNewestDifference(...valueRows) {
		const source = buildSource(
			topic,
			valueRows.map((values, index) => [JANUARY.start + index, values]),
		);
		const [entry] = source.entryList.getNewest(1);
		return computeDifferenceFromMean(source, getColumn(topic, 'Distance'), entry, JANUARY);
	}

	test('uses the entries of the same name, itself included', () => {
		const difference = computeNewestDifference(
			{ Name: 'Ride', Distance: 90 },
			{ Name: 'run', Distance: 4 },
			{ Name: 'Run', Distance: 8 },
		);

		expect(difference).toBe(2);
	});

	test('is exactly 0 for equal decimals', () => {
		expect(computeNewestDifference(...Array(3).fill({ Distance: 0.1 }))).toBe(0);
	});

	test('is undefined for a lone entry', () => {
		expect(computeNewestDifference({ Distance: 27 })).toBeUndefined();
	});
});

test('a series read in batches has every entry once, in order', async () => {
	const levelTopic = buildTopic();
	const doses = Array.from({ length: 4001 }, (_value, index) => index);
	const source = buildSource(
		levelTopic,
		doses.map((Dose) => [Dose, { Dose }]),
	);

	const { points } = await createSeriesInSlices(
		source,
		getColumn(levelTopic, 'Dose'),
		{ start: -Infinity, end: Infinity },
		new TimeSlicer(),
	);

	expect(points.map(({ value }) => value)).toEqual(doses);
});
