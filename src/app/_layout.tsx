import '@/global.css';

import type { ReactNode } from 'react';

import { AppContent } from '@/components/app/app-content';
import { AppShell } from '@/components/app/app-shell';

export default function RootLayout(): ReactNode {
	return (
		<AppShell>
			<AppContent />
		</AppShell>
	);
}
