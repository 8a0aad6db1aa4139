import { getColumns } from '@/domain/columns';
import { defineField, defineFormula } from '@/domain/templates/template-fields';
import { buildEntry, buildTopic } from '@test/support/builders';

import { canTotalField, chooseInitialField, listChartFields } from './chart-fields';
import { chooseInitialRange } from './chart-range';
import { prepareTotalChart, prepareValueChart } from './prepare-chart';

const currentTime = new Date('2026-11-10T09:00').getTime();
const topic = buildTopic({
	fields: [
		defineField('Distance', 'number', { unit: 'km' }),
		defineField('Time', 'duration'),
		defineField('Walked', 'number', { unit: 'km' }),
		defineField('Shoes', 'text'),
	],
	formulas: [defineFormula('Pace', ['Time', '÷', 'Distance'])],
});
const [distanceColumn] = getColumns(topic);

/** Takes distances by local time, oldest first. */
function buildEntries(distanceByTime) {
	return Object.entries(distanceByTime)
		.map(([time, Distance]) =>
			buildEntry(topic, { Distance }, { measuredAt: new Date(time).getTime() }),
		)
		.reverse();
}

function prepareSeries(range, distanceByTime) {
	const request = { entries: buildEntries(distanceByTime), range, currentTime };
	return prepareValueChart(request, [distanceColumn]).series[0];
}

function prepareTotals({ range = 'all', period, weekStartsOn = 1 }, distanceByTime) {
	const request = { entries: buildEntries(distanceByTime), range, currentTime };
	return getValues(prepareTotalChart(request, distanceColumn, period, weekStartsOn).totals);
}

function getValues(points) {
	return points.map(({ value }) => value);
}

describe('values', () => {
	test('a week is today and the six local days before it', () => {
		const { points } = prepareSeries('week', {
			'2026-11-03T23:59': 1,
			'2026-11-04T00:00': 2,
			'2026-11-10T23:59': 3,
			'2026-11-11T00:00': 4,
		});

		expect(getValues(points)).toEqual([2, 3]);
	});

	test('the mean counts a zero but not a missing value', () => {
		const { mean } = prepareSeries('week', {
			'2026-11-07T08:00': 0,
			'2026-11-08T08:00': undefined,
			'2026-11-09T08:00': 9,
		});

		expect(mean).toBe(4.5);
	});

	test('the first moving average includes values from before the range', () => {
		const { averagePoints } = prepareSeries('week', {
			'2026-11-03T08:00': 2,
			'2026-11-04T08:00': 6,
		});

		expect(getValues(averagePoints)).toEqual([4]);
	});
});

describe('totals', () => {
	test('a day on which daylight saving time ends has 25 hours', () => {
		const totals = prepareTotals(
			{ period: 'day' },
			{ '2026-11-01T00:00': 1, '2026-11-01T23:30': 2, '2026-11-02T00:00': 4 },
		);

		expect(totals).toEqual([3, 4]);
	});

	test.each([
		['Sunday', 0, [1, 6]],
		['Monday', 1, [3, 4]],
	])('a week can start on %s', (_name, weekStartsOn, expectedTotals) => {
		const totals = prepareTotals(
			{ period: 'week', weekStartsOn },
			{ '2026-11-07T08:00': 1, '2026-11-08T08:00': 2, '2026-11-09T08:00': 4 },
		);

		expect(totals).toEqual(expectedTotals);
	});

	test('a total of decimals that cancel is exactly 0', () => {
		const totals = prepareTotals(
			{ period: 'day' },
			{ '2026-11-09T08:00': 0.1, '2026-11-09T09:00': 0.2, '2026-11-09T10:00': -0.3 },
		);

		expect(totals).toEqual([0]);
	});

	test('the first total covers its whole period', () => {
		const totals = prepareTotals(
			{ range: 'year', period: 'month' },
			{ '2025-10-31T08:00': 1, '2025-11-01T08:00': 2, '2025-11-20T08:00': 4 },
		);

		expect(totals).toEqual([6]);
	});
});

describe('the initial range', () => {
	test.each([
		['week', 'a topic in its first week', { '2026-11-09T08:00': 1 }],
		['month', 'values from two weeks', { '2026-11-01T08:00': 1, '2026-11-09T08:00': 1 }],
		['year', 'values from the spring', { '2026-04-01T08:00': 1, '2026-05-01T08:00': 1 }],
		['year', 'one recent value after a gap', { '2026-05-01T08:00': 1, '2026-11-09T08:00': 1 }],
		['all', 'values from years ago', { '2021-05-01T08:00': 1, '2026-11-09T08:00': undefined }],
	])('is %s for %s', (expectedRange, _name, distanceByTime) => {
		expect(chooseInitialRange(buildEntries(distanceByTime), distanceColumn, currentTime)).toBe(
			expectedRange,
		);
	});
});

describe('chart fields', () => {
	function listLabels(headlineFieldIds) {
		return listChartFields({ ...topic, headlineFieldIds }).map(({ label }) => label);
	}

	test('start with the first that has a value', () => {
		const entries = [buildEntry(topic, { Walked: 2 })];

		expect(chooseInitialField(listChartFields(topic), entries).label).toBe('Walked');
	});

	test('are the numeric columns, with the headline first', () => {
		expect(listLabels(['Pace'])).toEqual(['Pace', 'Distance', 'Time', 'Walked']);
	});

	test('start with a headline pair in one unit', () => {
		expect(listLabels(['Distance', 'Walked'])[0]).toBe('Distance / Walked');
	});

	test('keep a headline pair in two units apart', () => {
		expect(listLabels(['Time', 'Distance'])).toEqual(['Time', 'Distance', 'Walked', 'Pace']);
	});

	test('have no totals for a quotient', () => {
		const labels = listChartFields(topic)
			.filter(canTotalField)
			.map(({ label }) => label);

		expect(labels).toEqual(['Distance', 'Time', 'Walked']);
	});
});
