import { ALL_WEEKDAYS, type ReminderInput } from '@/domain/reminder';

const SUGGESTED_HOURS = [8, 20, 13] as const;

/** Returns a daily reminder at the first suggested hour in which the topic has none. */
export function suggestReminder(
	topicId: string,
	reminders: readonly ReminderInput[],
): ReminderInput {
	const usedHours = reminders
		.filter((reminder) => reminder.topicId === topicId)
		.map(({ hour }) => hour);
	const hour =
		SUGGESTED_HOURS.find((candidate) => !usedHours.includes(candidate)) ?? SUGGESTED_HOURS[0];
	return { topicId, hour, minute: 0, weekdays: ALL_WEEKDAYS, enabled: true };
}
