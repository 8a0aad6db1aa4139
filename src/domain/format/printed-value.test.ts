import { parseFieldInput } from '@/domain/parser/field-input';
import { buildField } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { formatValueText } from './value-format';

describe.each(['en-GB', 'de-DE', 'fr-FR', 'sv-SE'])('in %s', (locale) => {
	const formatter = createTestFormatter({ locale });

	test.each([
		[{ type: 'duration', unit: '/km' }, 330],
		[{ type: 'duration', unit: '/km' }, 45],
		[{ type: 'duration', unit: '/mi' }, 4680],
		[{ type: 'duration' }, 2590],
		[{ type: 'duration' }, 4680],
		[{ type: 'duration' }, 12_505],
		[{ unit: 'km/h' }, 12.5],
		[{ unit: 'g/s' }, 1.48],
		[{ unit: 'l/100 km' }, 6.1],
		[{ unit: 'kg·m' }, 12_125.5],
		[{ unit: '°C' }, -4.5],
		[{ unit: '£' }, 1219.9],
		[{ unit: '£' }, -19.98],
		[{ unit: 'CHF' }, 19.98],
		[{ unit: '€/l' }, 1.48],
	])('reads %j with %d as it is printed', (overrides, value) => {
		const field = buildField(overrides);
		const text = formatValueText(formatter, field, value);

		expect(parseFieldInput(field, text, { locale, referenceTime: new Date(0) })).toBe(value);
	});
});
