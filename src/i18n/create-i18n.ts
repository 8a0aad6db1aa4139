import { type I18n, type Messages, setupI18n } from '@lingui/core';

import type { Language, Translator } from '@/domain/language';

import { messages as germanMessages } from './locales/de';
import { messages as englishMessages } from './locales/en';
import { messages as spanishMessages } from './locales/es';
import { messages as frenchMessages } from './locales/fr';

/** Metro evaluates an import at its first use, so only the active catalogue is parsed. */
const CATALOG_GETTERS: Record<Language, () => Messages> = {
	en: () => englishMessages,
	de: () => germanMessages,
	es: () => spanishMessages,
	fr: () => frenchMessages,
};

export function createI18n(language: Language): I18n {
	return setupI18n({ locale: language, messages: { [language]: CATALOG_GETTERS[language]() } });
}

export function createTranslator(language: Language): Translator {
	const i18n = createI18n(language);
	return { language, translate: (message) => i18n._(message) };
}
