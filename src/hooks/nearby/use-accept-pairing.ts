import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useActiveLock } from '@/hooks/settings/use-active-lock';
import { useServices } from '@/hooks/use-app';

/** Advertises the display name and accepts pairing while the screen is focused and unlocked. */
export function useAcceptPairing(): void {
	const { nearby } = useServices();
	const isUnlocked = useActiveLock() === undefined;
	useFocusEffect(
		useCallback(() => {
			nearby.setAcceptingPairing(isUnlocked);
			return () => nearby.setAcceptingPairing(false);
		}, [nearby, isUnlocked]),
	);
}
