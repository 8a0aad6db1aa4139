import type { NotificationText } from '@/i18n/notification-text';

import type { Unsubscribe } from './unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap on the notification opens. */
export type NotificationTarget =
	| { readonly kind: 'entry'; readonly entryId: string }
	| { readonly kind: 'new-entry'; readonly topicId: string };

export interface NotificationContent extends NotificationText {
	readonly target: NotificationTarget;
}

/** `weekday` is 0 for Sunday, as in `Date.getDay`. `hour` and `minute` are local time. */
export type ReminderTrigger =
	| { readonly kind: 'once'; readonly timestamp: number }
	| { readonly kind: 'daily'; readonly hour: number; readonly minute: number }
	| {
			readonly kind: 'weekly';
			readonly weekday: number;
			readonly hour: number;
			readonly minute: number;
	  };

export interface ScheduledReminder extends NotificationContent {
	readonly id: string;
	readonly trigger: ReminderTrigger;
}

/** Local notifications only. iOS keeps at most 64 scheduled ones. */
export interface Notifications {
	getPermission(): Promise<NotificationPermission>;
	requestPermission(alertChannelName: string): Promise<NotificationPermission>;
	showAlert(content: NotificationContent): Promise<void>;
	/** Replaces a reminder with the same id. iOS rejects a `once` trigger in the past. */
	scheduleReminder(reminder: ScheduledReminder): Promise<void>;
	getScheduledIds(): Promise<string[]>;
	cancelReminder(id: string): Promise<void>;
	/** Cancels scheduled notifications and dismisses delivered ones. */
	clearNotifications(): Promise<void>;
	/** Also reports, once, the tap that launched the app. */
	subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
