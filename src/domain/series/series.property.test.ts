import { sum } from 'd3-array';
import fc from 'fast-check';

import { getSpanInterval } from '@/domain/chart/chart-span';
import { defineField } from '@/domain/templates/template-fields';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { TimeSlicer } from '@/domain/time-slicer';
import { buildTopic } from '@test/support/builders';
import { buildInterval, buildSource, getColumn } from '@test/support/series';
import { setUpTimeZone } from '@test/support/time-zone';

import { createSeries } from './create-series';
import { getPeriodInterval } from './period';
import { ENTRY_COUNT_COLUMN } from './series';
import { listSplits } from './split';
import { summarizeGroups } from './summarize-groups';
import { listPeriodTotals } from './summarize-periods';

const PROPERTY_OPTIONS = { seed: 16, numRuns: 25 };
const PERIOD_OPTIONS = { firstWeekday: 1, currentTime: Date.UTC(2028, 0) };

const topic = buildTopic({
	fields: [
		defineField('Name', 'text'),
		defineField('Amount', 'number', { meaning: 'amount' }),
		defineField('Reading', 'number', { meaning: 'meter' }),
		defineField('Done', 'bool'),
	],
});
const amountColumn = getColumn(topic, 'Amount');
const columnArbitrary = fc.constantFrom(...topic.fields.slice(1), ENTRY_COUNT_COLUMN);

function sumValues(points) {
	return sum(points, ({ value }) => value);
}

describe.each([
	['Africa/Cairo', '2026-10-29', '2026-10-29T21:30Z'],
	['America/Santiago', '2026-04-04', '2026-04-05T03:30Z'],
	['America/Nuuk', '2026-10-24', '2026-10-25T01:30Z'],
])('in %s on %s', (timeZone, day, repeatedTime) => {
	setUpTimeZone(timeZone);

	test('the day has 25 hours', () => {
		const { start, end } = buildInterval(day);

		expect(end + 1 - start).toBe(25 * HOUR_MS);
	});

	test('an entry in the repeated last hour is in the day’s one total', () => {
		const source = buildSource(topic, [
			[`${day}T08:00`, { Amount: 1 }],
			[repeatedTime, { Amount: 2 }],
		]);
		const series = createSeries(source, amountColumn, buildInterval(day));

		expect(listPeriodTotals(series, { ...PERIOD_OPTIONS, unit: 'day' })).toMatchObject([
			{ value: 3 },
		]);
	});
});

describe.each([
	['Africa/Cairo', '2026-04-23T22:00Z'],
	['Africa/Cairo', '2026-10-29T21:00Z'],
	['America/Santiago', '2026-04-05T03:00Z'],
	['America/Nuuk', '2026-03-29T01:00Z'],
	['America/Nuuk', '2026-10-25T01:00Z'],
	['America/Havana', '2026-11-01T05:00Z'],
	['Australia/Lord_Howe', '2026-04-04T15:00Z'],
	['Europe/London', '2026-03-29T01:00Z'],
])('in %s around the clock change at %s', (timeZone, changeTime) => {
	setUpTimeZone(timeZone);

	const timeArbitrary = fc
		.oneof(fc.integer({ min: -120, max: 120 }), fc.integer({ min: -60_000, max: 60_000 }))
		.map((minuteCount) => Date.parse(changeTime) + minuteCount * MINUTE_MS);
	const valuesArbitrary = fc.record(
		{
			Name: fc.constantFrom('Squat', 'squat', 'Row'),
			Amount: fc.nat(100),
			Reading: fc.nat(1000),
			Done: fc.boolean(),
		},
		{ requiredKeys: [] },
	);
	const rowsArbitrary = fc.array(fc.tuple(timeArbitrary, valuesArbitrary), {
		minLength: 5,
		maxLength: 25,
	});
	const getMonth = () => getPeriodInterval(Date.parse(changeTime), 'month', 1);

	test('groups add up to the whole', async () => {
		const splitArbitrary = fc.constantFrom(...listSplits(topic));
		const property = fc.asyncProperty(
			rowsArbitrary,
			columnArbitrary,
			splitArbitrary,
			async (rows, column, split) => {
				const series = createSeries(buildSource(topic, rows), column, getMonth());

				const groups = await summarizeGroups([series], split, 1, new TimeSlicer());

				expect(sum(groups, ({ summaries }) => summaries[0].sum)).toBeCloseTo(
					sumValues(series.points),
					9,
				);
			},
		);
		await fc.assert(property, PROPERTY_OPTIONS);
	});

	test('days, each read on its own, add up to their month', () => {
		const property = fc.property(rowsArbitrary, columnArbitrary, (rows, column) => {
			const source = buildSource(topic, rows);
			const month = createSeries(source, column, getMonth());
			const days = listPeriodTotals(month, { ...PERIOD_OPTIONS, unit: 'day' });

			const total = sum(days, (day) => sumValues(createSeries(source, column, day).points));

			expect(total).toBeCloseTo(
				sumValues(listPeriodTotals(month, { ...PERIOD_OPTIONS, unit: 'month' })),
				9,
			);
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	test('a day’s total is that of the entries with its date', () => {
		const { format } = new Intl.DateTimeFormat('en-GB', { timeZone });
		const property = fc.property(rowsArbitrary, (rows) => {
			const series = createSeries(buildSource(topic, rows), amountColumn, getMonth());
			for (const { timestamp, value } of listPeriodTotals(series, {
				...PERIOD_OPTIONS,
				unit: 'day',
			})) {
				const dayRows = rows.filter(([time]) => format(time) === format(timestamp));

				expect(value).toBe(sum(dayRows, ([, { Amount }]) => Amount));
			}
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});

	test('stepping back leaves no gap and no overlap', () => {
		const spanArbitrary = fc.constantFrom(
			...['7-days', '30-days', '3-months', 'week', 'month', 'year'].map((kind) => ({ kind })),
			{ kind: 'custom', from: '2026-11-02', to: '2026-12-20' },
		);
		const unitArbitrary = fc.constantFrom(undefined, 'week', 'month');
		const property = fc.property(
			timeArbitrary,
			spanArbitrary,
			unitArbitrary,
			fc.integer({ min: -5, max: 0 }),
			(currentTime, span, barUnit, offset) => {
				const context = { currentTime, firstWeekday: 0 };

				const earlierInterval = getSpanInterval(span, context, {
					barUnit,
					offset: offset - 1,
				});

				expect(earlierInterval.end + 1).toBe(
					getSpanInterval(span, context, { barUnit, offset }).start,
				);
			},
		);
		fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
	});
});
