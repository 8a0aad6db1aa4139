import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { RecoveryScreen } from '@/components/recovery/recovery-screen';
import { OverlayProvider } from '@/components/ui/overlay';
import { useApp } from '@/hooks/use-app';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { ServicesContext } from '@/providers/app-context';
import { QueryProvider } from '@/providers/query-provider';

import { RootStack } from './root-stack';

/** Shows the routes once the journal is open, and hides the splash screen. */
export function AppContent(): ReactNode {
	const { adapters, statusStore } = useApp();
	const status = useStore(statusStore);
	const isReady = useAppFonts() && status.phase !== 'stopped';

	useEffect(() => {
		if (isReady) adapters.system.hideSplashScreen();
	}, [adapters, isReady]);

	if (!isReady) return null;
	if (status.phase === 'recovery') return <RecoveryScreen reason={status.reason} />;
	return (
		<ServicesContext value={status.services}>
			<QueryProvider onError={status.services.adapters.errorLog.logError}>
				<OverlayProvider>
					<RootStack />
				</OverlayProvider>
			</QueryProvider>
		</ServicesContext>
	);
}
