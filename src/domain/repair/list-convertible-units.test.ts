import { listConvertibleUnits } from './list-convertible-units';

test.each([
	['km', 'mi'],
	['kg', 'lb'],
	['cm', 'in'],
	[undefined, undefined],
])('the first suggestion for %p is %p', (fromUnit, expectedSymbol) => {
	expect(listConvertibleUnits(fromUnit)[0]?.symbol).toBe(expectedSymbol);
});
