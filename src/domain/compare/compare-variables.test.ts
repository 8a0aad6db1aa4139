import { range } from 'd3-array';

import { ENTRY_COUNT_COLUMN } from '@/domain/series/series';
import { TimeSlicer } from '@/domain/time-slicer';
import { buildField, buildTopic } from '@test/support/builders';
import { buildInterval, buildSource } from '@test/support/series';
import { setUpTimeZone } from '@test/support/time-zone';

import { compareVariables, isComparisonLoaded } from './compare-variables';

const ALL_TIME = buildInterval('2020-01-01', '2040-01-01');

/** One entry a day at noon from 1 March 2026, except where the value is undefined. */
function buildVariable(values, fieldOverrides = {}) {
	const column = buildField(fieldOverrides);
	const rows = values.flatMap((value, index) =>
		[value ?? []].flat().map((Value) => [new Date(2026, 2, 1 + index, 12), { Value }]),
	);
	return { source: buildSource(buildTopic({ fields: [column] }), rows), column };
}

function buildEvent(dayIndexes, dayCount) {
	return buildVariable(
		range(dayCount).map((index) => dayIndexes.includes(index)),
		{ type: 'bool' },
	);
}

function runComparison(first, second, overrides) {
	const request = { first, second, pairing: 'same-day', interval: ALL_TIME, ...overrides };
	return compareVariables(request, new TimeSlicer());
}

/** Returns `[factor, outcome]` for each drawn pair, oldest first. */
function listValues({ mainContrast: { matching, other } }) {
	return [...matching.drawnPairs, ...other.drawnPairs]
		.sort((left, right) => left.outcome.timestamp - right.outcome.timestamp)
		.map(({ factor, outcome }) => [factor.value, outcome.value]);
}

describe('daily values', () => {
	const dayNumbers = buildVariable([1, 2, 3, 4, 5]);
	const GAPPED_VALUES = [undefined, [10, 30], undefined, 50];

	test('a level is averaged, and missing on a day without an entry', async () => {
		const comparison = await runComparison(dayNumbers, buildVariable(GAPPED_VALUES));

		expect(listValues(comparison)).toEqual([
			[20, 2],
			[50, 4],
		]);
	});

	test('an amount is summed, and zero only between its first and last entries', async () => {
		const amounts = buildVariable(GAPPED_VALUES, { meaning: 'amount' });

		expect(listValues(await runComparison(dayNumbers, amounts))).toEqual([
			[40, 2],
			[0, 3],
			[50, 4],
		]);
	});

	test('a meter gives its use on the whole days between readings', async () => {
		const meter = buildVariable([100, undefined, undefined, 130], { meaning: 'meter' });

		expect(listValues(await runComparison(dayNumbers, meter))).toEqual([
			[10, 2],
			[10, 3],
		]);
	});

	test('an event of one name is absent on the days of other names', async () => {
		const { source } = buildVariable(['Nausea', 'migraine', undefined, 'Nausea'], {
			type: 'text',
			isEntryName: true,
		});
		const migraine = { source, column: ENTRY_COUNT_COLUMN, entryName: 'Migraine' };

		expect(listValues(await runComparison(dayNumbers, migraine))).toEqual([
			[0, 1],
			[1, 2],
			[0, 3],
			[0, 4],
		]);
	});

	test('several entries a day are counted', async () => {
		const counts = {
			...buildVariable([[1, 1, 1], undefined, [1, 1]]),
			column: ENTRY_COUNT_COLUMN,
		};

		expect(listValues(await runComparison(dayNumbers, counts))).toEqual([
			[3, 1],
			[0, 2],
			[2, 3],
		]);
	});

	test('a day counts in the group of each of its choices', async () => {
		const feelings = buildVariable(['Calm, Tired', ['calm', 'Calm'], undefined, 'Tired'], {
			type: 'text',
			allowsMultipleChoices: true,
		});

		const { contrasts } = await runComparison(dayNumbers, feelings);

		expect(
			contrasts.map(({ condition, matching, other }) => [
				condition.text,
				matching.summary.mean,
				other.summary.mean,
			]),
		).toEqual([
			['Calm', 1.5, 4],
			['Tired', 2.5, 2],
		]);
	});

	test('the day before may precede the period', async () => {
		const comparison = await runComparison(dayNumbers, buildVariable([10, 20, 30]), {
			pairing: 'second-earlier',
			interval: buildInterval('2026-03-03', '2026-03-31'),
		});

		expect(listValues(comparison)).toEqual([
			[20, 3],
			[30, 4],
		]);
	});
});

describe.each(['America/New_York', 'America/Santiago', 'Australia/Lord_Howe'])(
	'in %s',
	(timeZone) => {
		setUpTimeZone(timeZone);

		test('each day pairs with the one before, across clock changes and the new year', async () => {
			const comparison = await runComparison(
				buildVariable(range(400)),
				buildVariable(range(400)),
				{ pairing: 'first-earlier' },
			);

			expect(listValues(comparison)).toEqual(range(399).map((index) => [index + 1, index]));
		});
	},
);

describe('conclusion', () => {
	test.each([
		['an empty topic', buildVariable([]), 10, 'any'],
		['seven numbers', buildVariable([3, 1, 4, 1, 5, 9, 2]), 3, 'any'],
		['two events', buildEvent([3, 9], 20), 3, 'matching'],
		['one day without the event', buildEvent(range(19), 20), 4, 'other'],
	])(
		'says how many pairs are missing with %s',
		async (_description, second, missingCount, groupName) => {
			const { conclusion } = await runComparison(buildVariable(range(20)), second);

			expect(conclusion).toEqual({ kind: 'too-few', missingCount, groupName });
		},
	);

	test('a constant factor is reported', async () => {
		const { conclusion } = await runComparison(
			buildVariable(range(20)),
			buildVariable(Array(20).fill(18)),
		);

		expect(conclusion.kind).toBe('constant-factor');
	});

	test('a constant outcome is no link', async () => {
		const { conclusion } = await runComparison(
			buildVariable(Array(20).fill(0.1)),
			buildVariable(range(20)),
		);

		expect(conclusion.kind).toBe('no-link');
	});

	test('two steady trends are no link', async () => {
		const falling = buildVariable(range(90).map((index) => 80 - index / 10));

		expect((await runComparison(falling, buildVariable(range(90)))).conclusion.kind).toBe(
			'shared-trend',
		);
	});

	test('one outlier in both series is no link', async () => {
		const first = buildVariable([...range(30).map((index) => index % 2), 500]);
		const second = buildVariable([...range(30).map((index) => index % 5), 500]);

		expect((await runComparison(first, second)).conclusion.kind).toBe('no-link');
	});

	test('one coincidence of two rare events is no link', async () => {
		const first = buildEvent([10, 80, 150, 220, 290], 365);
		const second = buildEvent([10, 50, 120, 190, 260], 365);

		expect((await runComparison(first, second)).conclusion.kind).toBe('no-link');
	});

	test('an alternating link survives the sampling of a long series', async () => {
		const evenDays = buildEvent(range(0, 2000, 2), 2000);
		const values = buildVariable(
			range(2000).map((index) => (index % 2 ? 0 : 6) + (index ** 2 % 25)),
		);

		expect((await runComparison(values, evenDays)).conclusion).toEqual({
			kind: 'link',
			difference: 6,
		});
	});
});

test('thinning keeps the extremes', async () => {
	const values = range(3000).map((index) => (index === 1234 ? 999 : index % 7));

	const comparison = await runComparison(buildVariable(values), buildVariable(range(3000)));

	expect(listValues(comparison)).toEqual(
		expect.arrayContaining([
			[0, 0],
			[1234, 999],
			[2999, 3],
		]),
	);
});

describe('while older entries load', () => {
	function isLoaded(firstDay, fieldOverrides) {
		const { source, column } = buildVariable(range(20), fieldOverrides);
		const newestUnloadedTimestamp = Date.parse('2026-02-01T12:00');
		const variable = { source: { ...source, newestUnloadedTimestamp }, column };
		return isComparisonLoaded({
			first: variable,
			second: variable,
			interval: buildInterval(firstDay, '2026-03-31'),
		});
	}

	test('a recent period is ready', () => {
		expect(isLoaded('2026-03-10', { meaning: 'amount' })).toBe(true);
	});

	test('a period with unloaded entries waits', () => {
		expect(isLoaded('2026-01-10')).toBe(false);
	});

	test('an amount waits until the start of its zeros is known', () => {
		expect(isLoaded('2026-02-10', { meaning: 'amount' })).toBe(false);
	});
});
