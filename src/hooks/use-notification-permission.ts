import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationPermission } from '@/adapters/notifications';
import { getNotificationText } from '@/i18n/notification-text';

import { useServices } from './use-app';
import { useFormatter } from './use-formatter';

const QUERY_KEY = ['notification-permission'];

interface NotificationPermissionState {
	/** Undefined until the system has answered. */
	readonly permission: NotificationPermission | undefined;
	/** Shows the system's prompt, unless the user has already decided. */
	readonly requestPermission: () => void;
}

/** Reads the permission again on return to the foreground, as from the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
	const { adapters, reminders } = useServices();
	const { appLifecycle, notifications } = adapters;
	const { language } = useFormatter();
	const queryClient = useQueryClient();
	const { data: permission, refetch } = useQuery({
		queryKey: QUERY_KEY,
		queryFn: () => notifications.getPermission(),
	});
	const { mutate } = useMutation({
		mutationFn: () =>
			notifications.requestPermission(getNotificationText('alert', language).channelName),
		onSuccess: (answer) => {
			queryClient.setQueryData(QUERY_KEY, answer);
			// iOS can refuse to schedule without permission, and its prompt causes no foreground event.
			void reminders.reconcileSchedule();
		},
	});

	useEffect(
		() => appLifecycle.subscribeToForeground(() => void refetch()),
		[appLifecycle, refetch],
	);

	return { permission, requestPermission: () => mutate() };
}
