import { computeTrend } from '@/domain/series/trend';
import { buildField } from '@test/support/builders';
import { buildPoints } from '@test/support/helper-builders';
import { createTestFormatter } from '@test/support/test-formatter';

import { describeChange, describeSlope } from './trend-text';

const formatter = createTestFormatter();
const column = buildField({ unit: 'kg' });

test.each([
	[[90, 85, 80], 'Down 10 kg'],
	[[80, 80.5, 81], 'Up 1 kg'],
	[[38.6, 38.552, 38.504], 'Down 0.1 kg'],
	[[80, 80, 80], 'No change'],
])('states the change of %j as "%s"', (values, expectedText) => {
	const trend = computeTrend(buildPoints(values, [0, 14, 28]));

	expect(describeChange(formatter, column, trend)).toBe(expectedText);
});

test.each([
	[[90, 85, 80], '→ −0.36 kg a day'],
	[[10, 24, 38], '↑ +1 kg a day'],
])('puts the arrow of %j beside its slope: "%s"', (values, expectedText) => {
	const trend = computeTrend(buildPoints(values, [0, 14, 28]));

	expect(describeSlope(formatter, column, trend)).toBe(expectedText);
});

test('states the change of a night’s sleep in whole minutes', () => {
	const trend = computeTrend(buildPoints([25_200, 26_208]));

	expect(describeChange(formatter, buildField({ type: 'duration' }), trend)).toBe('Up 17 min');
});
