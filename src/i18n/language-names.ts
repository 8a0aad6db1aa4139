import type { Language } from '@/domain/language';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
	en: 'English',
	de: 'Deutsch',
	es: 'Español',
	fr: 'Français',
};
