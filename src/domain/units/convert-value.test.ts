import { assert, integer, property } from 'fast-check';

import { convertValue, roundConversion } from './convert-value';

test.each([
	[6, 'lb', 'kg', 2.72155422],
	[0.3, 'litres', 'ml', 300],
	[1.1, 'km', 'm', 1100],
	[90, 'min', 'h', 1.5],
	[98.6, '°F', '°C', 37],
	[-17.5, '°C', '°F', 0.5],
	[4184, 'kJ', 'kcal', 1000],
	[36, 'km/h', 'm/s', 10],
	[1.013, 'bar', 'hPa', 1013],
])('converts %d %s to %s without floating-point error', (value, fromUnit, toUnit, expected) => {
	expect(convertValue(value, fromUnit, toUnit, 'en-US')).toBe(expected);
});

test('passes a value through between equal custom units', () => {
	expect(convertValue(7.9, 'dkh', 'dKH', 'en-US')).toBe(7.9);
});

test.each([
	['kg', 'km'],
	['ppm', 'dKH'],
	['£', '$'],
	['mM', 'cm'],
	['m', 's'],
])('does not convert %s to %s', (fromUnit, toUnit) => {
	expect(convertValue(1, fromUnit, toUnit, 'en-US')).toBeUndefined();
});

test.each([
	['en-US', 3.785411784],
	['de-DE', 3.785411784],
	['en-GB', 4.54609],
])('reads a typed gallon under %s as %d l', (locale, expected) => {
	expect(convertValue(1, 'gallon', 'l', locale)).toBe(expected);
});

test.each(['gal', 'US gal', 'UK gal'])(
	'keeps the size of the stored unit %s in every locale',
	(unit) => {
		expect(convertValue(10, 'l', unit, 'en-GB')).toBe(convertValue(10, 'l', unit, 'en-US'));
	},
);

test("reads a typed gallon as the field's own gallon", () => {
	expect(convertValue(2, 'gal', 'US gal', 'en-GB')).toBe(2);
});

test.each([
	['°F', 1, '°C'],
	['°C', 1, '°F'],
	['lb', 2, 'kg'],
	['ft', 0, 'mi'],
	['mi', 3, 'km'],
])(
	'rounds %s with %d decimals to %s so that it converts back',
	(fromUnit, decimalCount, toUnit) => {
		const typedValues = integer({ min: 1, max: 999_999 })
			.filter((digits) => digits % 10 !== 0)
			.map((digits) => digits / 10 ** decimalCount);
		assert(
			property(typedValues, (typedValue) => {
				const exactValue = convertValue(typedValue, fromUnit, toUnit, 'en-GB');
				const storedValue = roundConversion(exactValue, typedValue, 4);
				expect(convertValue(storedValue, toUnit, fromUnit, 'en-GB')).toBeCloseTo(
					typedValue,
					decimalCount,
				);
			}),
			{ seed: 3, numRuns: 500 },
		);
	},
);
