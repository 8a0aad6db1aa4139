import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useApp } from '@/hooks/use-app';
import type { AppLock } from '@/services/app/app-lock';

const NEVER_LOCKED_STORE = createStore(() => ({ isLocked: false, shouldPrompt: false }));

/** Returns the app lock while it is locked. The journal need not be open. */
export function useActiveLock(): AppLock | undefined {
	const appLock = useStore(useApp().statusStore, (status) =>
		status.phase === 'running' ? status.services.appLock : undefined,
	);
	const isLocked = useStore(appLock?.store ?? NEVER_LOCKED_STORE, (state) => state.isLocked);
	return isLocked ? appLock : undefined;
}
