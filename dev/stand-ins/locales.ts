import type { LocaleSettings } from '@/domain/locale-settings';

type RegionalSettings = Omit<LocaleSettings, 'locale'>;

const EUROPEAN_SETTINGS: RegionalSettings = {
	measurementSystem: 'metric',
	temperatureUnit: '°C',
	uses24HourClock: true,
	firstWeekday: 1,
};

const SETTINGS_BY_LOCALE = {
	'en-GB': EUROPEAN_SETTINGS,
	'en-US': {
		measurementSystem: 'us',
		temperatureUnit: '°F',
		uses24HourClock: false,
		firstWeekday: 0,
	},
	'de-DE': EUROPEAN_SETTINGS,
	'es-ES': EUROPEAN_SETTINGS,
	'fr-FR': EUROPEAN_SETTINGS,
} satisfies Record<string, RegionalSettings>;

export type PreviewLocale = keyof typeof SETTINGS_BY_LOCALE;

export const PREVIEW_LOCALES = Object.keys(SETTINGS_BY_LOCALE) as PreviewLocale[];

export function getLocaleSettings(locale: PreviewLocale): LocaleSettings {
	return { locale, ...SETTINGS_BY_LOCALE[locale] };
}
