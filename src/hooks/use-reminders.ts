import type { Reminder } from '@/domain/reminder';

import { useJournal } from './use-journal';

function compareReminders(left: Reminder, right: Reminder): number {
	return left.hour - right.hour || left.minute - right.minute || left.createdAt - right.createdAt;
}

/** Returns the reminders of all topics, by time of day. */
export function useReminders(): readonly Reminder[] {
	const reminderById = useJournal((state) => state.reminders);
	return [...reminderById.values()].sort(compareReminders);
}
