import { createFormatter } from '@/domain/format/formatter';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';
import { buildField } from '@test/support/builders';

import {
	formatDifferenceFromMean,
	formatStat,
	formatThreshold,
	formatTrend,
} from './helper-format';

const formatter = createFormatter(TEST_LOCALE_SETTINGS);
const column = buildField({ unit: 's' });

function buildTrend(direction, change, startValue = 1) {
	return {
		direction,
		change,
		fittedLine: [{ value: startValue }, { value: startValue + change }],
	};
}

test.each([
	['up', 9.004, '↑ +9'],
	['down', -0.0957, '↓ −0.096'],
	['flat', 30, '→ +30'],
	['flat', 0, '→ 0'],
])('prints a %s trend with its change of %d', (direction, change, expectedText) => {
	expect(formatTrend(formatter, column, buildTrend(direction, change)).text).toBe(expectedText);
});

test('prints one digit of a change that is small beside the values', () => {
	expect(formatTrend(formatter, column, buildTrend('flat', -0.0957, 38.6)).text).toBe('→ −0.1');
});

test.each([
	['mean', '72.5'],
	['max', '72.4567'],
])('formats a %s of 72.4567 as %s', (stat, expectedText) => {
	expect(formatStat(formatter, column, stat, 72.4567).text).toBe(expectedText);
});

test('does not round the threshold of a calculated field', () => {
	const ratioColumn = buildField({ calculation: { operator: 'divide' } });

	expect(formatThreshold(formatter, ratioColumn, { operator: '≥', value: 2.125 })).toBe(
		'at or above 2.125',
	);
});

test.each([
	[-1.417, '1.4 s under your average'],
	[2, '2 s over your average'],
	[0, 'same as your average'],
])('describes a difference of %d', (difference, expectedText) => {
	expect(formatDifferenceFromMean(formatter, column, difference)).toBe(expectedText);
});
