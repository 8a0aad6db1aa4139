import type { Translator } from '@/domain/language';
import type { LocaleSettings } from '@/domain/locale-settings';

import { createDateFormatter, type DateFormatter } from './date-format';
import { createMoneyFormatter, type MoneyFormatter } from './money-format';
import { createNumberFormatter, type NumberFormatter } from './number-format';

/** Formats numbers, money, dates and times in the phone's locale, and text in the app's language. */
export interface Formatter
	extends LocaleSettings, Translator, NumberFormatter, MoneyFormatter, DateFormatter {}

export function createFormatter(localeSettings: LocaleSettings, translator: Translator): Formatter {
	return {
		...localeSettings,
		...translator,
		...createNumberFormatter(localeSettings.locale),
		...createMoneyFormatter(localeSettings.locale),
		...createDateFormatter(localeSettings, translator),
	};
}
