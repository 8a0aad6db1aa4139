import { findUnit, resolveStoredUnit, toStoredUnit } from './find-unit';
import { UNIT_CHOICE_GROUPS } from './unit-choices';

test.each([
	['Kilos', 'kg'],
	['lbs.', 'lb'],
	['m3', 'm³'],
	['deg F', '°F'],
	['ºC', '°C'],
	['fl. oz', 'US fl oz'],
	['km per h', 'km/h'],
])('finds %s as %s', (text, symbol) => {
	expect(findUnit(text, 'en-US').symbol).toBe(symbol);
});

test.each(['', 'ppm', 'constructor'])('finds no table unit for "%s"', (text) => {
	expect(findUnit(text, 'en-US')).toBeUndefined();
});

test.each([
	['gallons', 'en-GB', 'UK gal'],
	['cups', 'en-US', 'US cup'],
	['US gal', 'en-GB', 'US gal'],
	['pts', 'en-GB', 'pts'],
	[' dKH ', 'en-GB', 'dKH'],
])('stores "%s" under %s as "%s"', (text, locale, expected) => {
	expect(toStoredUnit(text, locale)).toBe(expected);
});

test.each(UNIT_CHOICE_GROUPS)(
	'resolves every $dimension choice to itself',
	({ dimension, units }) => {
		expect(units.map(({ symbol }) => resolveStoredUnit(symbol))).toMatchObject(
			units.map(({ symbol }) => ({ symbol, dimension })),
		);
	},
);
