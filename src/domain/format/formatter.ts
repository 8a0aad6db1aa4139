import type { LocaleSettings } from '@/domain/locale-settings';

import { createDateFormatter, type DateFormatter } from './date-format';
import { createNumberFormatter, type NumberFormatter } from './number-format';

/** Formats numbers, dates and times in the phone's locale. */
export interface Formatter extends LocaleSettings, NumberFormatter, DateFormatter {}

export function createFormatter(localeSettings: LocaleSettings): Formatter {
	return {
		...localeSettings,
		...createNumberFormatter(localeSettings.locale),
		...createDateFormatter(localeSettings),
	};
}
