import fc from 'fast-check';

import { escapeFormula, unescapeFormula } from './formula-escape';

test.each(['=1+1', '+1', '-1', '@name', '\tvalue', "'=1+1"])('escapes %p', (text) => {
	expect(escapeFormula(text)).toBe(`'${text}`);
});

test.each(['sweet', '1-2', "'tis", ''])('leaves %p unchanged', (text) => {
	expect(escapeFormula(text)).toBe(text);
});

test('unescaping restores any escaped text', () => {
	const textArbitrary = fc.string({ unit: fc.constantFrom("'", '=', '-', '\t', 'a', ' ') });

	fc.assert(
		fc.property(textArbitrary, (text) => {
			expect(unescapeFormula(escapeFormula(text))).toBe(text);
		}),
		{ seed: 1 },
	);
});
