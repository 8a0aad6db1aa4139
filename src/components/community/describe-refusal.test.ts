import { createTestFormatter } from '@test/support/test-formatter';

import { describeRefusal } from './describe-refusal';

const englishFormatter = createTestFormatter();
const germanFormatter = { ...englishFormatter, language: 'de', translate: () => 'Übersetzung' };
const reason = 'This topic does not allow that value for Dose.';

test('translates a known refusal', () => {
	const refusal = { refusalCode: 'invalid-values', reason };
	expect(describeRefusal(germanFormatter, refusal)).toBe('Übersetzung');
});

test('keeps the more specific reason of a known refusal in English', () => {
	const refusal = { refusalCode: 'invalid-values', reason };
	expect(describeRefusal(englishFormatter, refusal)).toBe(reason);
});

test.each(['added-later', 'constructor'])(
	'returns the reason for unknown code %s',
	(refusalCode) => {
		expect(describeRefusal(germanFormatter, { refusalCode, reason })).toBe(reason);
	},
);

test('returns the reason of a failure that 1.0 stored without a code', () => {
	expect(describeRefusal(germanFormatter, { reason })).toBe(reason);
});

test('describes a refusal without a reason', () => {
	expect(describeRefusal(englishFormatter, { refusalCode: 'unknown', reason: '' })).toBe(
		'The community’s service turned this down.',
	);
});
