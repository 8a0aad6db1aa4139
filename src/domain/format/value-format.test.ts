import { buildField } from '@test/support/builders';
import { createTestFormatter } from '@test/support/test-formatter';

import {
	formatDerivedValue,
	formatValueText,
	joinHeadlineValues,
	joinValueAndUnit,
} from './value-format';

const formatter = createTestFormatter();

test.each([
	[{ type: 'number', unit: 'g' }, 1234.5678, '1,234.5678 g'],
	[{ type: 'number' }, 0.1 + 0.2, '0.3'],
	[{ type: 'number' }, -0, '0'],
	[{ type: 'duration' }, 27.5, '27.5 s'],
	[{ type: 'duration' }, 65.3, '1:05.3 min'],
	[{ type: 'duration' }, 2590, '43:10 min'],
	[{ type: 'duration', unit: '/km' }, 316, '5:16 /km'],
	[{ type: 'duration' }, 4680, '1:18 h'],
	[{ type: 'duration' }, 4685, '1:18:05'],
	[{ type: 'bool' }, false, 'No'],
	[{ type: 'date' }, '2027-01-01', '1 Jan 2027'],
])('formats %p with %p as %p', (field, value, expected) => {
	expect(formatValueText(formatter, buildField(field), value)).toBe(expected);
});

test.each([
	['en-GB', '£', 19.9, '£19.90'],
	['en-GB', '£', -1234, '-£1,234.00'],
	['en-GB', '£/l', 1.479, '£1.479 /l'],
	['en-GB', 'CHF', 5, 'CHF\u00a05.00'],
	['en-AU', '$', 7.5, '$7.50'],
	['de-DE', '€', 1234.5, '1.234,50\u00a0€'],
	['ja-JP', '¥', 1200, '¥1,200'],
])('writes money as %s does: %s %d', (locale, unit, value, expected) => {
	const localFormatter = createTestFormatter({ locale });

	expect(formatValueText(localFormatter, buildField({ unit }), value)).toBe(expected);
});

test.each([
	[{}, 12.35 + 1.29, '13.64'],
	[{}, (25.02 + 25.05) / 2, '25.035'],
	[{}, 40 / 18, '2.22'],
	[{ unit: '£' }, 100 / 3, '£33.33'],
	[{ type: 'duration', unit: '/km' }, 316.25, '5:16 /km'],
	[{ type: 'duration' }, 65.3 + 64.2, '2:09.5 min'],
])('formats a calculated %j of %d as %p', (field, value, expected) => {
	const column = buildField({ ...field, calculation: { hasDivision: true } });

	expect(formatValueText(formatter, column, value)).toBe(expected);
});

test('shows every digit of a formula without a division', () => {
	const column = buildField({ calculation: { hasDivision: false } });

	expect(formatValueText(formatter, column, 12.3456 + 1.1111)).toBe('13.4567');
});

test('keeps the decimals of a median', () => {
	expect(formatDerivedValue(formatter, buildField(), 25.03).text).toBe('25.03');
});

test('uses the separators of the locale', () => {
	const germanFormatter = createTestFormatter({ locale: 'de-DE' });

	expect(formatValueText(germanFormatter, buildField(), 1234.5)).toBe('1.234,5');
});

test.each([
	['number', 2.2222, '2.22'],
	['number', 28.44, '28.4'],
	['number', 1.0254, '1.025'],
	['number', 0.03456, '0.0346'],
	['number', 12345.6, '12,346'],
	['duration', 119.7, '2:00 min'],
	['duration', -75, '-1:15 min'],
	['duration', 3599.7, '1:00 h'],
	['duration', 26_303, '7:18 h'],
])('rounds a derived %s of %p to %p', (type, value, expected) => {
	const formatted = formatDerivedValue(formatter, buildField({ type }), value, 60);

	expect(joinValueAndUnit(formatted)).toBe(expected);
});

test.each([
	[
		[
			{ text: '121', unit: 'mmHg' },
			{ text: '78', unit: 'mmHg' },
		],
		{ text: '121/78', unit: 'mmHg' },
	],
	[[{ text: '8.2', unit: 'km' }, { text: '43:10' }], { text: '8.2 km · 43:10' }],
])('joins the headline pair %j', (values, expected) => {
	expect(joinHeadlineValues(values)).toEqual(expected);
});
