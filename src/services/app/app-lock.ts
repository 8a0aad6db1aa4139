import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackgroundService, ServiceContext } from '@/services/service-context';
import { getSettings } from '@/stores/selectors';

interface LockState {
	readonly isLocked: boolean;
	/** True from when the app opens locked until the owner has been asked once. */
	readonly shouldPrompt: boolean;
}

export interface AppLock extends BackgroundService {
	readonly store: StoreApi<LockState>;
	/** `prompt` is shown to the user. */
	requestUnlock(prompt: string): Promise<void>;
}

/** While the setting is on, locks the app at launch and whenever it enters the background. */
export function startAppLock({ adapters, journal }: ServiceContext): AppLock {
	const isLockEnabled = (): boolean => getSettings(journal.store.getState()).isAppLockEnabled;
	const store = createStore<LockState>(() => ({ isLocked: isLockEnabled(), shouldPrompt: true }));
	let isAuthenticating = false;
	let isPromptDue = false;

	function handleForegroundChange(isForeground: boolean): void {
		if (isForeground) {
			store.setState({ shouldPrompt: isPromptDue });
			return;
		}
		// Android's PIN screen backgrounds the app. Prompting again after it would trap the user.
		isPromptDue = !isAuthenticating;
		store.setState({ isLocked: isLockEnabled(), shouldPrompt: false });
	}

	async function requestUnlock(prompt: string): Promise<void> {
		if (isAuthenticating) return;
		isAuthenticating = true;
		store.setState({ shouldPrompt: false });
		try {
			// Removing the phone's screen lock takes its PIN, and must not lock the owner out of Tare.
			const result = await adapters.confirm.authenticateOwner(prompt);
			if (result !== 'rejected') store.setState({ isLocked: false });
		} finally {
			isAuthenticating = false;
		}
	}

	return {
		store,
		requestUnlock,
		stop: adapters.appLifecycle.subscribeToForeground(handleForegroundChange),
	};
}
