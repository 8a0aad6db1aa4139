import type { Language } from '@/domain/language';

import { createI18n } from './create-i18n';

export interface NotificationText {
	/** Android lists it in the app's notification settings. */
	readonly channelName: string;
	readonly title: string;
	readonly body: string;
}

/** A lock screen can display the text, so it names no topic or value. */
export function getNotificationText(
	kind: 'alert' | 'reminder',
	language: Language,
): NotificationText {
	const i18n = createI18n(language);
	switch (kind) {
		case 'alert':
			return {
				channelName: i18n._('Alerts'),
				title: i18n._('An entry set off an alert'),
				body: i18n._('Tap to see it in Tare.'),
			};
		case 'reminder':
			return {
				channelName: i18n._('Reminders'),
				title: i18n._('Reminder'),
				body: i18n._('Time to add an entry.'),
			};
	}
}
