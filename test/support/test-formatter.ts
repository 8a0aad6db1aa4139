import { createFormatter } from '@/domain/format/formatter';
import { createTranslator } from '@/i18n/create-i18n';
import { TEST_LOCALE_SETTINGS } from '@test/fakes/fake-system';

export function createTestFormatter({ language = 'en', ...localeSettings } = {}) {
	return createFormatter(
		{ ...TEST_LOCALE_SETTINGS, ...localeSettings },
		createTranslator(language),
	);
}
