import { createBloodPressureTemplate } from '@/domain/templates/body-templates';
import { createBabyFeedsTemplate } from '@/domain/templates/care-templates';
import { createTestFormatter } from '@test/support/test-formatter';

import { describeValues } from './entry-text';

const formatter = createTestFormatter({ locale: 'en-GB', uses24HourClock: true });

test.each([
	['121/78 mmHg · 64 bpm', { Systolic: 121, Diastolic: 78, Pulse: 64 }],
	['121 mmHg · 64 bpm', { Systolic: 121, Pulse: 64 }],
])('summarises an entry of a topic with a headline pair as "%s"', (expectedText, values) => {
	const text = describeValues(formatter, createBloodPressureTemplate(), { values });

	expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
});

test('lets a long pair wrap between its two numbers', () => {
	const values = { Systolic: 122074, Diastolic: 104218 };

	const text = describeValues(formatter, createBloodPressureTemplate(), { values });

	expect(text).toBe('122,074\u00a0/ 104,218\u00a0mmHg');
});

test('gives a duration under an hour its unit, so that it does not read as a time of day', () => {
	const topic = createBabyFeedsTemplate({ measurementSystem: 'metric' });

	const text = describeValues(createTestFormatter(), topic, { values: { Duration: 720 } });

	expect(text).toBe('12:00\u00a0min');
});
