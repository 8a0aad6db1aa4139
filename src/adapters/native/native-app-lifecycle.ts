import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/adapters/app-lifecycle';

function isForegroundStatus(status: AppStateStatus): boolean {
	return status !== 'background';
}

export function createNativeAppLifecycle(): AppLifecycle {
	return {
		isForeground: () => isForegroundStatus(AppState.currentState),
		subscribeToForeground(listener) {
			let wasForeground = isForegroundStatus(AppState.currentState);
			const subscription = AppState.addEventListener('change', (status) => {
				const isForeground = isForegroundStatus(status);
				if (isForeground === wasForeground) return;
				wasForeground = isForeground;
				listener(isForeground);
			});
			return () => subscription.remove();
		},
	};
}
