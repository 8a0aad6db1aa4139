import { I18nProvider } from '@lingui/react';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { createFormatter, type Formatter } from '@/domain/format/formatter';
import { type Language, resolveLanguage } from '@/domain/language';
import { createI18n, createTranslator } from '@/i18n/create-i18n';

export const FormatterContext = createContext<Formatter | undefined>(undefined);

interface FormatterProviderProps {
	readonly adapters: Adapters;
	readonly chosenLanguage: Language | undefined;
	readonly children: ReactNode;
}

/** Provides the formatter and Lingui's catalogue. Rereads the locale on return to the foreground. */
export function FormatterProvider({
	adapters,
	chosenLanguage,
	children,
}: FormatterProviderProps): ReactNode {
	const { appLifecycle, system } = adapters;
	const [localeSettings, setLocaleSettings] = useState(() => system.getLocaleSettings());
	const language = resolveLanguage(chosenLanguage, localeSettings.locale);
	const i18n = useMemo(() => createI18n(language), [language]);
	const formatter = useMemo(
		() => createFormatter(localeSettings, createTranslator(language)),
		[localeSettings, language],
	);

	useEffect(
		() =>
			appLifecycle.subscribeToForeground((isForeground) => {
				if (isForeground) setLocaleSettings(system.getLocaleSettings());
			}),
		[appLifecycle, system],
	);

	return (
		<I18nProvider i18n={i18n}>
			<FormatterContext value={formatter}>{children}</FormatterContext>
		</I18nProvider>
	);
}
