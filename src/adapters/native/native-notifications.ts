import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
	NotificationContent,
	NotificationPermission,
	Notifications,
	NotificationTarget,
	ReminderTrigger,
} from '@/adapters/notifications';
import type { Unsubscribe } from '@/adapters/unsubscribe';

const ALERT_CHANNEL_ID = 'alerts';
const REMINDER_CHANNEL_ID = 'reminders';

/** A notification can outlive the app version that scheduled it. */
const targetSchema = z.discriminatedUnion('kind', [
	z.object({ kind: z.literal('entry'), entryId: z.string() }),
	z.object({ kind: z.literal('new-entry'), topicId: z.string() }),
]);

/** Renames an existing channel. Android 13 and later prompts for permission only once one exists. */
async function createChannel(channelId: string, name: string): Promise<void> {
	if (Platform.OS !== 'android') return;
	const { DEFAULT, HIGH } = ExpoNotifications.AndroidImportance;
	const importance = channelId === ALERT_CHANNEL_ID ? HIGH : DEFAULT;
	await ExpoNotifications.setNotificationChannelAsync(channelId, { name, importance });
}

/** Ignores `status`, which is `denied` on Android 13 and later before the first prompt. */
async function getPermission(): Promise<NotificationPermission> {
	const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
	if (granted) return 'granted';
	return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(alertChannelName: string): Promise<NotificationPermission> {
	// Android pauses the activity for any request, which counts as entering the background.
	if ((await getPermission()) === 'granted') return 'granted';
	await createChannel(ALERT_CHANNEL_ID, alertChannelName);
	const { granted } = await ExpoNotifications.requestPermissionsAsync({
		ios: { allowAlert: true, allowSound: true },
	});
	return granted ? 'granted' : 'denied';
}

function convertContent(content: NotificationContent): ExpoNotifications.NotificationContentInput {
	return { title: content.title, body: content.body, data: content.target, sound: true };
}

function convertTrigger(trigger: ReminderTrigger): ExpoNotifications.NotificationTriggerInput {
	const { DAILY, DATE, WEEKLY } = ExpoNotifications.SchedulableTriggerInputTypes;
	const channelId = REMINDER_CHANNEL_ID;
	if (trigger.kind === 'once') return { type: DATE, channelId, date: trigger.timestamp };

	const { hour, minute } = trigger;
	if (trigger.kind === 'daily') return { type: DAILY, channelId, hour, minute };
	// The library numbers Sunday 1.
	return { type: WEEKLY, channelId, weekday: trigger.weekday + 1, hour, minute };
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
	function handleResponse(response: ExpoNotifications.NotificationResponse): void {
		// The library keeps the last response, which the next subscriber would receive again.
		ExpoNotifications.clearLastNotificationResponse();
		const result = targetSchema.safeParse(response.notification.request.content.data);
		if (result.success) listener(result.data);
	}

	const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
	const launchResponse = ExpoNotifications.getLastNotificationResponse();
	if (launchResponse) handleResponse(launchResponse);
	return () => subscription.remove();
}

export function createNativeNotifications(): Notifications {
	// Alerts fire while the app is open, when the system hides notifications by default.
	ExpoNotifications.setNotificationHandler({
		handleNotification: () =>
			Promise.resolve({
				shouldShowBanner: true,
				shouldShowList: true,
				shouldPlaySound: true,
				shouldSetBadge: false,
			}),
	});

	return {
		getPermission,
		requestPermission,
		async showAlert(content) {
			await createChannel(ALERT_CHANNEL_ID, content.channelName);
			await ExpoNotifications.scheduleNotificationAsync({
				content: convertContent(content),
				trigger: { channelId: ALERT_CHANNEL_ID },
			});
		},
		async scheduleReminder(reminder) {
			await createChannel(REMINDER_CHANNEL_ID, reminder.channelName);
			await ExpoNotifications.scheduleNotificationAsync({
				identifier: reminder.id,
				content: convertContent(reminder),
				trigger: convertTrigger(reminder.trigger),
			});
		},
		async getScheduledIds() {
			const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
			return requests.map((request) => request.identifier);
		},
		cancelReminder: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
		async clearNotifications() {
			await ExpoNotifications.cancelAllScheduledNotificationsAsync();
			await ExpoNotifications.dismissAllNotificationsAsync();
		},
		subscribeToTaps,
	};
}
