import '@/global.css';

import type { ReactNode } from 'react';

import { AppContent } from '@/components/app/app-content';
import { AppShell } from '@/components/app/app-shell';
import { RootErrorFallback, ScreenErrorFallback } from '@/components/errors/error-screen';

export const ErrorBoundary = RootErrorFallback;
export const unstable_settings = { screenErrorBoundary: ScreenErrorFallback };

export default function RootLayout(): ReactNode {
	return (
		<AppShell>
			<AppContent />
		</AppShell>
	);
}
