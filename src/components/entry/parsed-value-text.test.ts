import { buildField } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { describeParsedValue } from './parsed-value-text';

const formatter = createTestFormatter({ locale: 'de-DE' });

test.each([
	['1.025', { unit: 'ppm' }, 1025, 'Read as 1025 ppm'],
	['500 g', { unit: 'kg' }, 0.5, 'Read as 0,5 kg'],
	['7:30', { type: 'duration' }, 450, 'Read as 7m 30s'],
])('says how %p was read', (inputText, field, value, expectedText) => {
	expect(describeParsedValue(formatter, buildField(field), inputText, value)).toBe(expectedText);
});

test.each(['7,5', '7.50', '7,5 kg'])('says nothing about the plain input %p', (inputText) => {
	expect(
		describeParsedValue(formatter, buildField({ unit: 'kg' }), inputText, 7.5),
	).toBeUndefined();
});
