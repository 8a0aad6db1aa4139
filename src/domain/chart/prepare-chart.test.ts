import { listSplits } from '@/domain/series/split';
import { formatSeriesStat } from '@/domain/series/summary-format';
import { defineField } from '@/domain/templates/template-fields';
import { HOUR_MS } from '@/domain/time';
import { TimeSlicer } from '@/domain/time-slicer';
import { buildTopic } from '@test/support/builders';
import { buildInterval, buildSource, getColumn } from '@test/support/series';
import { createTestFormatter } from '@test/support/test-formatter';

import { prepareChart } from './prepare-chart';

const formatter = createTestFormatter();
const topic = buildTopic({
	fields: [
		defineField('Distance', 'number', { unit: 'km', meaning: 'amount' }),
		defineField('Systolic', 'number', { unit: 'mmHg' }),
		defineField('Diastolic', 'number', { unit: 'mmHg' }),
		defineField('Shoes', 'text'),
		defineField('Weather', 'text', { allowsMultipleChoices: true }),
	],
});
const PAIR_OPTIONS = { columns: [getColumn(topic, 'Systolic'), getColumn(topic, 'Diastolic')] };
const NOVEMBER = buildInterval('2026-11-01', '2026-11-30');

function prepareRows(rows, { splitId, ...overrides } = {}) {
	const request = {
		source: buildSource(topic, rows),
		columns: [getColumn(topic, 'Distance')],
		interval: NOVEMBER,
		split: listSplits(topic).find(({ id }) => id === splitId),
		currentTime: Date.parse('2026-11-17T09:00'),
		firstWeekday: 1,
		...overrides,
	};
	return prepareChart(request, new TimeSlicer());
}

function listGroupTotals({ groups }) {
	return groups.map(({ value, summaries }) => [value, summaries[0].sum]);
}

test('a downsampled line keeps its extremes', async () => {
	const rows = Array.from({ length: 700 }, (_value, index) => [
		NOVEMBER.start + index * HOUR_MS,
		{ Distance: { 301: 42, 302: 1 }[index] ?? 5 },
	]);

	const [{ points }] = (await prepareRows(rows)).lines;

	expect(points.length).toBeLessThanOrEqual(400);
	expect(points.map(({ value }) => value)).toEqual(expect.arrayContaining([1, 42]));
});

describe('bars', () => {
	test.each([
		['Sunday', 0, [1, 6, 0]],
		['Monday', 1, [3, 4, 0]],
	])('can start their weeks on %s', async (_name, firstWeekday, expectedTotals) => {
		const { bars } = await prepareRows(
			[
				['2026-11-07T08:00', { Distance: 1 }],
				['2026-11-08T08:00', { Distance: 2 }],
				['2026-11-09T08:00', { Distance: 4 }],
			],
			{ barUnit: 'week', firstWeekday },
		);

		expect(bars.map(({ value }) => value)).toEqual(expectedTotals);
	});

	test('continue across the new year', async () => {
		const { bars } = await prepareRows(
			[
				['2025-12-30T08:00', { Distance: 1 }],
				['2026-01-01T00:00', { Distance: 2 }],
			],
			{ barUnit: 'day', interval: buildInterval('2025-12-30', '2026-01-02') },
		);

		expect(bars.map(({ value }) => value)).toEqual([1, 0, 2, 0]);
	});

	test('leave the unfinished week out of their average and lowest', async () => {
		const { barSummary } = await prepareRows(
			[
				['2026-11-02T08:00', { Distance: 10 }],
				['2026-11-09T08:00', { Distance: 20 }],
				['2026-11-16T08:00', { Distance: 3 }],
			],
			{ barUnit: 'week' },
		);

		expect(barSummary).toMatchObject({ mean: 15, min: 10, max: 20 });
	});
});

describe('a pair', () => {
	test('keeps a lone second value in its position', async () => {
		const chart = await prepareRows([['2026-11-07T08:00', { Diastolic: 78 }]], PAIR_OPTIONS);

		expect(formatSeriesStat(formatter, chart, 'mean')).toEqual({ text: '–/78', unit: 'mmHg' });
	});

	test('counts each entry with either value once', async () => {
		const values = [{ Systolic: 120 }, { Diastolic: 78 }, { Systolic: 125, Diastolic: 80 }];

		const chart = await prepareRows(
			values.map((row) => ['2026-11-07T08:00', row]),
			PAIR_OPTIONS,
		);

		expect(chart.entryCount).toBe(3);
	});
});

describe('a split', () => {
	const ROWS = [
		['2026-11-08T19:00', { Distance: 1, Shoes: 'Trail', Weather: 'Rain, Wind' }],
		['2026-11-09T07:00', { Distance: 2, Shoes: 'Road', Weather: 'Wind' }],
		['2026-11-09T23:00', { Distance: 4, Shoes: 'road ' }],
		['2026-11-10T11:59', { Distance: 8 }],
	];

	test.each([
		[
			'Shoes',
			[
				['Road', 6],
				['Trail', 1],
				[undefined, 8],
			],
		],
		[
			'Weather',
			[
				['Wind', 3],
				['Rain', 1],
				[undefined, 12],
			],
		],
		[
			'time-of-day',
			[
				['morning', 10],
				['evening', 1],
				['night', 4],
			],
		],
		[
			'weekday',
			[
				[1, 6],
				[2, 8],
				[0, 1],
			],
		],
	])('by %s has its groups in order', async (splitId, expectedTotals) => {
		expect(listGroupTotals(await prepareRows(ROWS, { splitId }))).toEqual(expectedTotals);
	});

	test('narrows the figures to the selected group', async () => {
		const chart = await prepareRows(ROWS, { splitId: 'Shoes', group: { key: 'road' } });

		expect(chart.summaries).toMatchObject([{ count: 2, mean: 3 }]);
	});
});
