import type { LocaleSettings } from '@/domain/locale-settings';

import { createDateFormatter, type DateFormatter } from './date-format';
import { createMoneyFormatter, type MoneyFormatter } from './money-format';
import { createNumberFormatter, type NumberFormatter } from './number-format';

/** Formats numbers, money, dates and times in the phone's locale. */
export interface Formatter extends LocaleSettings, NumberFormatter, MoneyFormatter, DateFormatter {}

export function createFormatter(localeSettings: LocaleSettings): Formatter {
	return {
		...localeSettings,
		...createNumberFormatter(localeSettings.locale),
		...createMoneyFormatter(localeSettings.locale),
		...createDateFormatter(localeSettings),
	};
}
