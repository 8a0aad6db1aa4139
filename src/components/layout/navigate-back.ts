import { router } from 'expo-router';

/** Closes the current screen. One that a link opened may have nothing behind it. */
export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}
