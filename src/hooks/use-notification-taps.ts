import { router } from 'expo-router';
import { useEffect } from 'react';

import type { NotificationTarget } from '@/adapters/notifications';

import { useAdapters } from './use-app';

/** Unlike `push`, `navigate` does not open a second copy of the current screen. */
function openTarget(target: NotificationTarget): void {
	if (target.kind === 'entry') router.navigate(`/entry/${target.entryId}`);
	else router.navigate({ pathname: '/entry/new', params: { topicId: target.topicId } });
}

/** Opens the screen for a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
	const { notifications } = useAdapters();
	useEffect(() => notifications.subscribeToTaps(openTarget), [notifications]);
}
