import { I18nProvider } from '@lingui/react';
import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { HeroUINativeProvider } from 'heroui-native/provider';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useHeroUiConfig } from '@/components/app/use-hero-ui-config';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { resolveLanguage } from '@/domain/language';
import { useAdapters } from '@/hooks/use-app';
import { createI18n } from '@/i18n/create-i18n';

import { CopyErrorLogButton } from './copy-error-log-button';

function ErrorMessage({ error, retry }: Readonly<ErrorBoundaryProps>): ReactNode {
	const { t } = useLingui();
	const { errorLog } = useAdapters();
	useEffect(() => errorLog.logError(error), [errorLog, error]);
	return (
		<ScrollBody>
			<StateMessage
				icon={TriangleAlert}
				title={t`This screen stopped working`}
				description={t`What you’ve saved is safe. If it happens again, the error log helps to find out why.`}
			>
				<Button label={t`Try again`} onPress={() => void retry()} />
				<CopyErrorLogButton variant="secondary" />
			</StateMessage>
		</ScrollBody>
	);
}

/** Replaces one screen that threw while rendering. Navigation keeps working. */
export function ScreenErrorFallback(props: Readonly<ErrorBoundaryProps>): ReactNode {
	return (
		<Screen>
			<TopBar />
			<ErrorMessage {...props} />
		</Screen>
	);
}

/** Replaces the root layout, so it brings the providers that it needs. It shows no journal data. */
export function RootErrorFallback(props: Readonly<ErrorBoundaryProps>): ReactNode {
	const { locale } = useAdapters().system.getLocaleSettings();
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<HeroUINativeProvider config={useHeroUiConfig()}>
				<I18nProvider i18n={createI18n(resolveLanguage(undefined, locale))}>
					<Screen>
						<ErrorMessage {...props} />
					</Screen>
				</I18nProvider>
			</HeroUINativeProvider>
		</GestureHandlerRootView>
	);
}
