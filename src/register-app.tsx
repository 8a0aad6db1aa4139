import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AppContext } from '@/providers/app-context';
import { type App, createApp, startApp } from '@/services/app/app';
import { reloadOnTimeZoneChange } from '@/services/app/time-zone-reload';

/** Starts the app on `adapters` and renders its routes. */
export function registerApp(adapters: Adapters, onAppCreated?: (app: App) => void): void {
	const app = createApp(adapters);
	const routes = require.context('./app');
	onAppCreated?.(app);
	reloadOnTimeZoneChange(app);
	void startApp(app);

	function Root(): ReactNode {
		return (
			<AppContext value={app}>
				<ExpoRoot context={routes} />
			</AppContext>
		);
	}

	registerRootComponent(Root);
}
