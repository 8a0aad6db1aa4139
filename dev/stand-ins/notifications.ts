import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
	NotificationContent,
	Notifications,
	NotificationTarget,
	ScheduledReminder,
} from '@/adapters/notifications';

import type { AnswerStore } from './answers';

export interface NotificationLists {
	readonly shown: readonly NotificationContent[];
	readonly scheduled: readonly ScheduledReminder[];
}

export interface PreviewNotifications extends Notifications {
	readonly listStore: StoreApi<NotificationLists>;
	/** Reports a tap to the app, or to its first subscriber if it has none yet. */
	emitTap(target: NotificationTarget): void;
}

const EMPTY_LISTS: NotificationLists = { shown: [], scheduled: [] };

/** Lists notifications for the dev panel. A scheduled reminder never fires by itself. */
export function createPreviewNotifications(
	deviceName: string,
	answerStore: AnswerStore,
): PreviewNotifications {
	const listStore = createStore<NotificationLists>()(
		persist(() => EMPTY_LISTS, { name: `tare/${deviceName}/notifications` }),
	);
	const tapListeners = new Set<(target: NotificationTarget) => void>();
	let launchTarget: NotificationTarget | undefined;

	function updateLists(lists: Partial<NotificationLists>): Promise<void> {
		listStore.setState(lists);
		return Promise.resolve();
	}

	function getOtherReminders(id: string): ScheduledReminder[] {
		return listStore.getState().scheduled.filter((reminder) => reminder.id !== id);
	}

	return {
		listStore,
		getPermission: () => Promise.resolve(answerStore.getState().notificationPermission),
		requestPermission() {
			const { notificationPermission, notificationPromptResult } = answerStore.getState();
			if (notificationPermission !== 'undetermined')
				return Promise.resolve(notificationPermission);
			answerStore.setState({ notificationPermission: notificationPromptResult });
			return Promise.resolve(notificationPromptResult);
		},
		showAlert(content) {
			if (answerStore.getState().notificationPermission !== 'granted')
				return Promise.resolve();
			return updateLists({ shown: [...listStore.getState().shown, content] });
		},
		scheduleReminder: (reminder) =>
			updateLists({ scheduled: [...getOtherReminders(reminder.id), reminder] }),
		getScheduledIds: () => Promise.resolve(listStore.getState().scheduled.map(({ id }) => id)),
		cancelReminder: (id) => updateLists({ scheduled: getOtherReminders(id) }),
		clearNotifications: () => updateLists(EMPTY_LISTS),
		subscribeToTaps(listener) {
			tapListeners.add(listener);
			if (launchTarget) listener(launchTarget);
			launchTarget = undefined;
			return () => tapListeners.delete(listener);
		},
		emitTap(target) {
			if (tapListeners.size === 0) launchTarget = target;
			for (const listener of tapListeners) listener(target);
		},
	};
}
