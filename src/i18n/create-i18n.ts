import { type I18n, type Messages, setupI18n } from '@lingui/core';

import type { Language, Translator } from '@/domain/language';

import germanCatalog from './locales/de.json';
import englishCatalog from './locales/en.json';
import spanishCatalog from './locales/es.json';
import frenchCatalog from './locales/fr.json';

/** Metro evaluates an import at its first use, so only the active catalogue is built. */
const CATALOG_GETTERS: Record<Language, () => { readonly messages: unknown }> = {
	en: () => englishCatalog,
	de: () => germanCatalog,
	es: () => spanishCatalog,
	fr: () => frenchCatalog,
};

export function createI18n(language: Language): I18n {
	const messages = CATALOG_GETTERS[language]().messages as Messages;
	return setupI18n({ locale: language, messages: { [language]: messages } });
}

export function createTranslator(language: Language): Translator {
	const i18n = createI18n(language);
	return { language, translate: (message) => i18n._(message) };
}
