import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Confirm } from '@/adapters/confirm';

/** On iOS, `not_enrolled` means only that no face or fingerprint is registered. */
const NO_SCREEN_LOCK_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

export function createNativeConfirm(): Confirm {
	return {
		async authenticateOwner(prompt) {
			const result = await authenticateAsync({
				promptMessage: prompt,
				disableDeviceFallback: false,
				// `strong` combined with the PIN fallback crashes Android 9 and 10.
				biometricsSecurityLevel: 'weak',
			});
			if (result.success) return 'confirmed';
			return result.error === NO_SCREEN_LOCK_ERROR ? 'no-screen-lock' : 'rejected';
		},
		async hasScreenLock() {
			return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
		},
	};
}
