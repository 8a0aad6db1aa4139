import type { Formatter } from '@/domain/format/formatter';
import { getSampleDay } from '@/domain/format/sample-day';
import { ALL_WEEKDAYS, isDailyReminder, type ReminderInput } from '@/domain/reminder';

const MIN_RANGE_DAY_COUNT = 3;

/** Returns all weekdays in the order of the phone's calendar. */
export function listLocaleWeekdays(firstWeekday: number): number[] {
	return ALL_WEEKDAYS.map((offset) => (firstWeekday + offset) % ALL_WEEKDAYS.length);
}

/** Returns "Every day" or, for example, "Mon – Fri" or "Mon, Wed, Fri". */
export function describeWeekdays(formatter: Formatter, reminder: ReminderInput): string {
	if (isDailyReminder(reminder)) return formatter.translate(/* i18n */ { id: 'Every day' });

	const localeWeekdays = listLocaleWeekdays(formatter.firstWeekday);
	const isSelected = (weekday: number): boolean => reminder.weekdays.includes(weekday);
	const names = localeWeekdays
		.filter(isSelected)
		.map((weekday) => formatter.formatDate(getSampleDay(weekday), 'shortWeekday'));
	const startIndex = localeWeekdays.findIndex(isSelected);
	const isRange =
		names.length >= MIN_RANGE_DAY_COUNT &&
		localeWeekdays.slice(startIndex, startIndex + names.length).every(isSelected);
	return isRange ? [names[0], names.at(-1)].join(' – ') : names.join(', ');
}
