import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { GoogleSansFlex_600SemiBold } from '@expo-google-fonts/google-sans-flex/600SemiBold';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useAdapters } from './use-app';

/** Returns true once the bundled fonts have loaded, or have failed and the system font applies. */
export function useAppFonts(): boolean {
	const { errorLog } = useAdapters();
	const [areLoaded, error] = useFonts({
		DMSerifDisplay_400Regular,
		GoogleSansFlex_400Regular,
		GoogleSansFlex_500Medium,
		GoogleSansFlex_600SemiBold,
		LibreBaskerville_400Regular,
	});

	useEffect(() => {
		if (error) errorLog.logError(error);
	}, [error, errorLog]);

	return areLoaded || error !== null;
}
