import fc from 'fast-check';

import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

import { getFormulaColumns } from './columns';
import { createFuelTemplate } from './templates/home-templates';
import { createChangeReader, createValueReader, resolveEntryValues } from './value-reader';

const FUEL = createFuelTemplate(TEST_LOCALE_SETTINGS);
const [ODOMETER] = FUEL.fields;
const [CONSUMPTION] = getFormulaColumns(FUEL);

/** Oldest first. */
function buildMeasurements(rows) {
	return rows.map(({ isReplaced, ...values }, measuredAt) => ({
		values,
		measuredAt,
		replacedMeterIds: isReplaced ? [ODOMETER.id] : undefined,
	}));
}

function listChanges(readings, field = ODOMETER) {
	const rows = readings.map((row) => (typeof row === 'number' ? { Odometer: row } : row));
	const readChange = createChangeReader(FUEL, field);
	return buildMeasurements(rows).map((entry) => readChange(entry)?.amount);
}

function getLastConsumption(rows) {
	return buildMeasurements(rows).map(createValueReader(FUEL, CONSUMPTION)).at(-1);
}

describe('a meter', () => {
	test('leaves out lower readings, so that they invent no use', () => {
		expect(listChanges([14_000, 1431, 1462, 14_900])).toEqual([
			undefined,
			undefined,
			undefined,
			900,
		]);
	});

	test('counts from the first reading of its replacement', () => {
		expect(listChanges([14_000, { Odometer: 5, isReplaced: true }, 65])).toEqual([
			undefined,
			undefined,
			60,
		]);
	});

	test('counts again after ten lower readings in a row', () => {
		const lowerReadings = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

		expect(listChanges([14_000, ...lowerReadings, 15]).slice(-2)).toEqual([undefined, 5]);
	});

	test('skips an entry without a reading', () => {
		expect(listChanges([100, {}, 130])).toEqual([undefined, undefined, 30]);
	});

	test('compares only entries of the same name, ignoring case', () => {
		const rows = [
			{ Car: 'Van', Odometer: 100 },
			{ Car: 'Estate', Odometer: 9000 },
			{ Car: 'van', Odometer: 130 },
		];

		expect(listChanges(rows)).toEqual([undefined, undefined, 30]);
	});
});

test('the change of a level can be negative', () => {
	expect(listChanges([80, 78, 79], { ...ODOMETER, meaning: undefined })).toEqual([
		undefined,
		-2,
		1,
	]);
});

describe('a formula that relates an amount to a change', () => {
	test('uses the previous reading', () => {
		expect(
			getLastConsumption([{ Odometer: 48_286 }, { Odometer: 48_912, Litres: 38.2 }]),
		).toBeCloseTo(6.102, 3);
	});

	test.each([
		['missing', { Litres: 40 }],
		['lower', { Litres: 40, Odometer: 4860 }],
	])('has no value after an amount whose reading is %s', (_description, row) => {
		expect(
			getLastConsumption([{ Odometer: 48_000 }, row, { Odometer: 49_200, Litres: 36 }]),
		).toBeUndefined();
	});

	test('ignores an entry that has none of its fields', () => {
		expect(
			getLastConsumption([
				{ Odometer: 48_000 },
				{ Cost: 12 },
				{ Odometer: 48_600, Litres: 36 },
			]),
		).toBe(6);
	});
});

test('one entry resolves to the value that reading every entry gives it', () => {
	const rowArbitrary = fc.record(
		{
			Odometer: fc.integer({ min: 0, max: 50 }),
			Litres: fc.integer({ min: 1, max: 5 }),
			Car: fc.constant('Van'),
			isReplaced: fc.integer({ min: 0, max: 9 }).map((digit) => digit === 5),
		},
		{ requiredKeys: [] },
	);

	fc.assert(
		fc.property(fc.array(rowArbitrary, { minLength: 40, maxLength: 60 }), (rows) => {
			const entries = buildMeasurements(rows);

			const values = entries.map(
				(entry, index) =>
					resolveEntryValues(FUEL, entry, entries.slice(0, index).reverse()).Consumption,
			);

			expect(values).toEqual(entries.map(createValueReader(FUEL, CONSUMPTION)));
		}),
		{ seed: 1 },
	);
});
