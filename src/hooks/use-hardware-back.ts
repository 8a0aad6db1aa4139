import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back action to `onBack`. The handler that was enabled last takes precedence. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
	const handleBack = useEffectEvent(onBack);

	useEffect(() => {
		if (Platform.OS !== 'android' || !isEnabled) return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, [isEnabled]);
}
