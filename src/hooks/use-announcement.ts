import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes a screen reader speak `text` when it appears or changes. Neither phone announces
 * `role="alert"`, and `aria-live` works only on Android, on a `View` that is not flattened.
 */
export function useAnnouncement(text: string | undefined): void {
	useEffect(() => {
		if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
	}, [text]);
}
