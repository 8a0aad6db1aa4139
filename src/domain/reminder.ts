import type { RecordVersion } from './record-version';

/** One local time of day at which the user wants to log a topic. */
export interface ReminderInput {
	readonly topicId: string;
	readonly hour: number;
	readonly minute: number;
	/** 0 for Sunday, as in `Date.getDay`. */
	readonly weekdays: readonly number[];
	readonly enabled: boolean;
}

export interface Reminder extends ReminderInput, RecordVersion {
	readonly id: string;
}

export const ALL_WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

export function isDailyReminder({ weekdays }: Pick<Reminder, 'weekdays'>): boolean {
	return ALL_WEEKDAYS.every((weekday) => weekdays.includes(weekday));
}
