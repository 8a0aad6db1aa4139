import { type Language, resolveLanguage } from '@/domain/language';
import { getSettings } from '@/stores/selectors';

import type { ServiceContext } from './service-context';

export function getLanguage({ adapters, journal }: ServiceContext): Language {
	const { locale } = adapters.system.getLocaleSettings();
	return resolveLanguage(getSettings(journal.store.getState()).language, locale);
}
