import { createTestFormatter } from '@test/support/test-formatter';

const SATURDAY = new Date(2027, 0, 9, 16, 50).getTime();

test.each([
	['de-DE', 'en', 'Saturday'],
	['en-GB', 'de', 'Samstag'],
])('on a %s phone set to "%s", names the weekday "%s"', (locale, language, expectedText) => {
	const formatter = createTestFormatter({ locale, language });

	expect(formatter.formatDate(SATURDAY, 'weekday')).toBe(expectedText);
});

test('writes numbers as the phone does, whatever the language', () => {
	const formatter = createTestFormatter({ locale: 'de-DE', language: 'en' });

	expect(formatter.formatNumber(1204.5)).toBe('1.204,5');
});
