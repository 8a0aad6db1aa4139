import { addDays } from 'date-fns/addDays';
import { getDay } from 'date-fns/getDay';
import { set } from 'date-fns/set';

import { ALL_WEEKDAYS, isDailyReminder, type ReminderInput } from '@/domain/reminder';
import { HOUR_MS } from '@/domain/time';

const SKIP_WINDOW_MS = 2 * HOUR_MS;
/** Android 12 and later deliver an inexact alarm up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** A local time that the system can repeat by itself: on one weekday, or on every day. */
export interface Recurrence {
	readonly hour: number;
	readonly minute: number;
	/** Absent for every day. */
	readonly weekday?: number;
}

/** Each recurrence takes one scheduled notification. A disabled reminder has none. */
export function listRecurrences(reminder: ReminderInput): Recurrence[] {
	const { hour, minute, weekdays, enabled } = reminder;
	if (!enabled) return [];
	if (isDailyReminder(reminder)) return [{ hour, minute }];
	return weekdays.map((weekday) => ({ hour, minute, weekday }));
}

/** Returns `hour` and `minute` on the local day of `day`. */
export function getTimeOnDay({ hour, minute }: Recurrence, day: Date | number): number {
	return set(day, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 }).getTime();
}

/** Returns the first time after `timestamp` at which `recurrence` is due. */
export function getNextOccurrence(recurrence: Recurrence, timestamp: number): number {
	const currentWeekday = getDay(timestamp);
	const { weekday = currentWeekday } = recurrence;
	const periodDays = recurrence.weekday === undefined ? 1 : ALL_WEEKDAYS.length;
	const day = addDays(timestamp, (weekday - currentWeekday + periodDays) % periodDays);
	const occurrence = getTimeOnDay(recurrence, day);
	return occurrence > timestamp ? occurrence : getTimeOnDay(recurrence, addDays(day, periodDays));
}

/** Returns whether an entry measured at `measuredAt` makes `occurrence` unnecessary. */
export function isInSkipWindow(measuredAt: number, occurrence: number): boolean {
	return measuredAt <= occurrence && occurrence - measuredAt <= SKIP_WINDOW_MS;
}

/** Returns the past occurrence whose notification may not have been delivered yet, if any. */
export function findOverdueOccurrence(
	recurrence: Recurrence,
	currentTime: number,
): number | undefined {
	const occurrence = getNextOccurrence(recurrence, currentTime - MAX_DELIVERY_DELAY_MS);
	return occurrence <= currentTime ? occurrence : undefined;
}
