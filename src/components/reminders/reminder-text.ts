import type { Formatter } from '@/domain/format/formatter';
import { getSampleDay } from '@/domain/format/sample-day';
import { ALL_WEEKDAYS, isDailyReminder, type ReminderInput } from '@/domain/reminder';
import { getTimeOnDay } from '@/domain/reminders/occurrences';
import { MAX_RECURRENCE_COUNT, type ReminderError } from '@/domain/reminders/validate-reminder';

export const SKIP_NOTICE =
	'A reminder is skipped if its topic has an entry from the two hours before it.';

export const REMINDER_ERROR_MESSAGES: Readonly<Record<ReminderError['code'], string>> = {
	'no-weekdays': 'Choose at least one day.',
	'duplicate-time': 'This topic already has a reminder at that time.',
	'limit-exceeded': `Tare can keep ${MAX_RECURRENCE_COUNT} reminders on. One for every day counts once; any other counts once for each of its days. Turn one off to make room.`,
};

/** Returns a timestamp that has the reminder's time of day, for formatters and pickers. */
export function getSampleTime(reminder: ReminderInput): number {
	return getTimeOnDay(reminder, getSampleDay(0));
}

/** Returns all weekdays in the order of the phone's calendar. */
export function listLocaleWeekdays({ firstWeekday }: Formatter): number[] {
	return ALL_WEEKDAYS.map((offset) => (firstWeekday + offset) % ALL_WEEKDAYS.length);
}

/** Returns "Every day" or, for example, "Mon, Wed, Fri". */
export function describeWeekdays(formatter: Formatter, reminder: ReminderInput): string {
	if (isDailyReminder(reminder)) return 'Every day';
	return listLocaleWeekdays(formatter)
		.filter((weekday) => reminder.weekdays.includes(weekday))
		.map((weekday) => formatter.formatDate(getSampleDay(weekday), 'shortWeekday'))
		.join(', ');
}
