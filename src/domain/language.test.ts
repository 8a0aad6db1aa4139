import { replaceLanguage, resolveLanguage } from './language';

test.each([
	[undefined, 'de-AT', 'de'],
	[undefined, 'es-419', 'es'],
	[undefined, 'pl-PL', 'en'],
	['fr', 'de-DE', 'fr'],
])('resolves the choice %p on a %s phone to "%s"', (chosenLanguage, locale, expectedLanguage) => {
	expect(resolveLanguage(chosenLanguage, locale)).toBe(expectedLanguage);
});

test.each([
	['en-GB', 'de', 'de-GB'],
	['zh-Hant-TW', 'en', 'en-TW'],
	['es-419', 'es', 'es-419'],
	['pl', 'en', 'en'],
])('replaces the language of %s with "%s"', (locale, language, expectedLocale) => {
	expect(replaceLanguage(locale, language)).toBe(expectedLocale);
});
