import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/adapters/haptics';

function playEffect(effect: HapticEffect): Promise<void> {
	switch (effect) {
		case 'success':
			return notificationAsync(NotificationFeedbackType.Success);
		case 'error':
			return notificationAsync(NotificationFeedbackType.Error);
		case 'selection':
			return selectionAsync();
	}
}

export function createNativeHaptics(): Haptics {
	return { playEffect: (effect) => void playEffect(effect) };
}
