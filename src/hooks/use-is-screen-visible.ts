import { useIsFocused } from 'expo-router';

import { useActiveLock } from '@/hooks/settings/use-active-lock';

/** Returns whether the calling screen is focused and the app is unlocked. */
export function useIsScreenVisible(): boolean {
	const isFocused = useIsFocused();
	return useActiveLock() === undefined && isFocused;
}
