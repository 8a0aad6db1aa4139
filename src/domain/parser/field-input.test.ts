import { assert, constantFrom, double, integer, oneof, property } from 'fast-check';

import { formatValueText } from '@/domain/format/value-format';
import { UNIT_CHOICE_GROUPS } from '@/domain/units/unit-choices';
import { buildField } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { formatFieldInput, parseFieldInput } from './field-input';
import { parseNote } from './parse-note';

const referenceTime = new Date(2027, 0, 9, 9);
const weight = buildField({ unit: 'kg', max: 100 });
const duration = buildField({ type: 'duration' });

function parseInput(field, text, locale = 'en-GB') {
	return parseFieldInput(field, text, { locale, referenceTime });
}

describe('parseFieldInput', () => {
	test.each([
		['18', 18],
		['18,5', 18.5],
		['18.', 18],
		['.5', 0.5],
		['-3', -3],
		['1 1/2', 1.5],
		['١٨٫٥', 18.5],
		['6 lb', 2.722],
		['1234.567 g', 1.234567],
	])('reads the number "%s" as %d', (text, expected) => {
		expect(parseInput(weight, text)).toBe(expected);
	});

	test.each(['', '-', 'abc', '18 km', '18 apples', '1.2.3', '18 19', '9'.repeat(400)])(
		'rejects the number "%s"',
		(text) => {
			expect(parseInput(weight, text)).toBeUndefined();
		},
	);

	test('leaves an out-of-range number to validation instead of rereading its separator', () => {
		expect(parseInput(weight, '1,500')).toBe(1500);
	});

	test.each([
		['43:10', 2590],
		['1:23:45', 5025],
		['1:18 h', 4680],
		['1h 20m', 4800],
		['90s', 90],
	])('reads the duration "%s" as %d seconds', (text, expected) => {
		expect(parseInput(duration, text)).toBe(expected);
	});

	test.each(['45', '-5 min', '1:75'])('rejects the duration "%s"', (text) => {
		expect(parseInput(duration, text)).toBeUndefined();
	});

	test('lets the limits choose the unit of a bare duration', () => {
		expect(parseInput({ ...duration, min: 600, max: 7200 }, '45')).toBe(2700);
	});

	test.each([
		['date', 'yesterday', '2027-01-08'],
		['bool', 'No', false],
		['text', ' 6 lb ', '6 lb'],
	])('reads a %s field', (type, text, expected) => {
		expect(parseInput(buildField({ type }), text)).toBe(expected);
	});
});

describe('"1.028" under a locale with a decimal comma', () => {
	function parseGermanNote(overrides) {
		const field = buildField({ name: 'Dichte', ...overrides });
		return parseNote(`${field.name} 1.028`, [field], { locale: 'de-DE', referenceTime }).values[
			field.id
		];
	}

	test.each([{}, { unit: 'kg' }])('leaves the field %j empty', (overrides) => {
		expect(parseGermanNote({ unit: undefined, ...overrides })).toBeUndefined();
	});

	test.each([
		[{ unit: undefined, max: 1.2 }, 1.028],
		[{ unit: undefined, min: 100 }, 1028],
		[{ unit: undefined, name: 'Jumps' }, 1028],
		[{ unit: 'g' }, 1028],
	])('is decided by the field %j', (overrides, expected) => {
		expect(parseGermanNote(overrides)).toBe(expected);
	});

	test('is rejected as the input of a field that allows both readings', () => {
		expect(parseInput(buildField({ unit: undefined }), '1.028', 'de-DE')).toBeUndefined();
	});
});

describe('round trips', () => {
	const propertyOptions = { seed: 3, numRuns: 500 };
	const locales = ['en-US', 'en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG'];
	const formatters = locales.map((locale) =>
		createTestFormatter({ locale, uses24HourClock: true }),
	);
	const unitSymbols = UNIT_CHOICE_GROUPS.flatMap(({ units }) =>
		units.map(({ symbol }) => symbol),
	);

	test.each([
		[
			'number',
			weight,
			double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0),
		],
		[
			'duration',
			duration,
			oneof(integer({ min: 0 }), double({ min: 0, max: 1e15, noNaN: true })),
		],
	])('reads every formatted %s input back', (_type, field, values) => {
		assert(
			property(values, constantFrom(...locales), (value, locale) => {
				expect(parseInput(field, formatFieldInput(field, value, locale), locale)).toBe(
					value,
				);
			}),
			propertyOptions,
		);
	});

	test.each([
		[
			'number',
			[...unitSymbols, undefined, '%', 'dKH', 'mmol/L'].map((unit) => buildField({ unit })),
			integer().map((value) => value / 1000),
		],
		['duration', [duration], integer({ min: 0, max: 4_000_000 }).map((value) => value / 10)],
	])('reads every displayed %s back from a note', (_type, fields, values) => {
		assert(
			property(
				constantFrom(...fields),
				values,
				constantFrom(...formatters),
				(field, value, formatter) => {
					const note = `${field.name}: ${formatValueText(formatter, field, value)}`;
					const parsedNote = parseNote(note, [field], {
						locale: formatter.locale,
						referenceTime,
					});
					expect(parsedNote.values[field.id]).toBe(value);
				},
			),
			propertyOptions,
		);
	});
});
