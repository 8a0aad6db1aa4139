import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/use-app';

/** Advertises the display name and accepts pairing while the calling screen is focused. */
export function useAcceptPairing(): void {
	const { nearby } = useServices();
	useFocusEffect(
		useCallback(() => {
			nearby.setAcceptingPairing(true);
			return () => nearby.setAcceptingPairing(false);
		}, [nearby]),
	);
}
