import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { getSampleDay } from '@/domain/format/sample-day';
import type { ReminderInput } from '@/domain/reminder';
import { getTimeOnDay } from '@/domain/reminders/occurrences';
import { MAX_RECURRENCE_COUNT, type ReminderError } from '@/domain/reminders/validate-reminder';

export const SKIP_NOTICE = msg`A reminder is skipped if its topic has an entry from the two hours before it.`;

export const REMINDER_ERROR_MESSAGES: Readonly<Record<ReminderError['code'], MessageDescriptor>> = {
	'no-weekdays': msg`Choose at least one day.`,
	'duplicate-time': msg`This topic already has a reminder at that time.`,
	'limit-exceeded': msg`Tare can keep ${MAX_RECURRENCE_COUNT} reminders on. One for every day counts once; any other counts once for each of its days. Turn one off to make room.`,
};

/** Returns a timestamp that has the reminder's time of day, for formatters and pickers. */
export function getSampleTime(reminder: ReminderInput): number {
	return getTimeOnDay(reminder, getSampleDay(0));
}
