import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';

import { SelectRow } from '@/components/ui/select-row';
import { type Language, LANGUAGES } from '@/domain/language';
import { useChosenLanguage } from '@/hooks/settings/use-chosen-language';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { updateSettings } from '@/services/settings-service';

export function LanguageRow(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const languageAction = useAsyncAction(
		(language: Language | undefined) => updateSettings(services, { language }),
		t`Couldn’t change the language`,
	);
	return (
		<SelectRow
			icon={Languages}
			title={t`Language`}
			sheetDescription={t`Tare reads notes in this language and in English.`}
			options={[
				{ value: undefined, title: t`Same as phone` },
				...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
			]}
			selectedValue={useChosenLanguage()}
			onSelect={languageAction.run}
		/>
	);
}
