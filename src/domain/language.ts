export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

/** What Lingui's `msg` macro returns. Code that also runs without Babel writes `{ id: text }`. */
export interface TranslatableMessage {
	readonly id: string;
	readonly message?: string;
	readonly values?: Record<string, unknown>;
}

export interface Translator {
	readonly language: Language;
	readonly translate: (message: TranslatableMessage) => string;
}

/** Returns the user's choice, otherwise the language of `locale`, otherwise English. */
export function resolveLanguage(chosenLanguage: Language | undefined, locale: string): Language {
	const [languageCode] = locale.split('-');
	return chosenLanguage ?? LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

/** Returns a tag with `language` and the region of `locale`: "de-GB" for "en-GB" and "de". */
export function replaceLanguage(locale: string, language: Language): string {
	const regionCode = /-([A-Z]{2}|\d{3})\b/.exec(locale)?.[1];
	return regionCode ? `${language}-${regionCode}` : language;
}
