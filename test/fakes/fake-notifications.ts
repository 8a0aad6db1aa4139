import { createListenerSet } from './listener-set';

/** `promptAnswer` is the permission that the user chooses when first asked. */
export function createFakeNotifications() {
	const tapListeners = createListenerSet();
	const notifications = {
		permission: 'undetermined',
		promptAnswer: 'granted',
		shownAlerts: [],
		scheduledReminders: new Map(),
		tapNotification: tapListeners.emitEvent,
		getPermission: async () => notifications.permission,
		async requestPermission() {
			if (notifications.permission === 'undetermined')
				notifications.permission = notifications.promptAnswer;
			return notifications.permission;
		},
		async showAlert(content) {
			notifications.shownAlerts.push(content);
		},
		async scheduleReminder(reminder) {
			notifications.scheduledReminders.set(reminder.id, reminder);
		},
		getScheduledIds: async () => [...notifications.scheduledReminders.keys()],
		async cancelReminder(id) {
			notifications.scheduledReminders.delete(id);
		},
		async clearNotifications() {
			notifications.shownAlerts = [];
			notifications.scheduledReminders.clear();
		},
		subscribeToTaps: tapListeners.addListener,
	};
	return notifications;
}
