import type { extractor } from '@lingui/cli/api';

import type { LocaleSettings } from '@/domain/locale-settings';
import { createTranslatedTemplates } from '@/domain/templates/translate-template';

/** Field names and example notes differ between these. */
const MEASUREMENT_SYSTEMS: readonly LocaleSettings['measurementSystem'][] = ['metric', 'uk', 'us'];

/** Adds every text that the templates translate to Lingui's catalogue. */
export const templateExtractor: typeof extractor = {
	match: (fileName) => fileName.endsWith('translate-template.ts'),
	extract(fileName, _code, onMessageExtracted) {
		for (const measurementSystem of MEASUREMENT_SYSTEMS) {
			createTranslatedTemplates({
				locale: 'en',
				measurementSystem,
				temperatureUnit: '°C',
				uses24HourClock: true,
				firstWeekday: 1,
				translate({ id, message }) {
					onMessageExtracted({
						id,
						message,
						comment: `Translate only "${message ?? ''}"`,
						origin: [fileName, 1],
					});
					return id;
				},
			});
		}
	},
};
