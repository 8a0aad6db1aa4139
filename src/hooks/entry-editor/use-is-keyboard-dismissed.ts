import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Android's back action closes the keyboard and leaves the input focused, with no blur event. */
export function useIsKeyboardDismissed(): boolean {
	const [isDismissed, setIsDismissed] = useState(false);

	useEffect(() => {
		const subscriptions = [
			KeyboardEvents.addListener('keyboardWillShow', () => setIsDismissed(false)),
			KeyboardEvents.addListener('keyboardWillHide', () => setIsDismissed(true)),
		];
		return () => subscriptions.forEach((subscription) => subscription.remove());
	}, []);

	return isDismissed;
}
