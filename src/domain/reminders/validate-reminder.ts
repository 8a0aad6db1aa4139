import type { ReminderInput } from '@/domain/reminder';

import { listRecurrences } from './occurrences';

/** Leaves 28 of the system's 63 scheduled notifications to replace skipped recurrences. */
export const MAX_RECURRENCE_COUNT = 35;

export interface ReminderError {
	readonly code: 'no-weekdays' | 'duplicate-time' | 'limit-exceeded';
}

export function exceedsReminderLimit(reminders: readonly ReminderInput[]): boolean {
	return reminders.flatMap(listRecurrences).length > MAX_RECURRENCE_COUNT;
}

function hasSharedOccurrence(left: ReminderInput, right: ReminderInput): boolean {
	return (
		left.topicId === right.topicId &&
		left.hour === right.hour &&
		left.minute === right.minute &&
		left.weekdays.some((weekday) => right.weekdays.includes(weekday))
	);
}

/** `otherReminders` covers all topics, without the reminder that `input` replaces. */
export function findReminderError(
	input: ReminderInput,
	otherReminders: readonly ReminderInput[],
): ReminderError | undefined {
	if (input.weekdays.length === 0) return { code: 'no-weekdays' };
	if (!input.enabled) return undefined;
	if (otherReminders.some((other) => other.enabled && hasSharedOccurrence(input, other))) {
		return { code: 'duplicate-time' };
	}
	return exceedsReminderLimit([input, ...otherReminders])
		? { code: 'limit-exceeded' }
		: undefined;
}
