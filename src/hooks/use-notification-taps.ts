import { router } from 'expo-router';
import { useEffect } from 'react';

import type { NotificationTarget } from '@/adapters/notifications';

import { useAdapters } from './use-app';

function openTarget(target: NotificationTarget): void {
	// An alert usually arrives over its own entry, which `navigate` does not open a second time.
	if (target.kind === 'entry') router.navigate(`/entry/${target.entryId}`);
	else router.push({ pathname: '/entry/new', params: { topicId: target.topicId } });
}

/** Opens the screen for a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
	const { notifications } = useAdapters();
	useEffect(() => notifications.subscribeToTaps(openTarget), [notifications]);
}
