/** One local time of day at which the user wants to log a topic. */
export interface Reminder {
	readonly id: string;
	readonly topicId: string;
	readonly hour: number;
	readonly minute: number;
	/** 0 for Sunday, as in `Date.getDay`. */
	readonly weekdays: readonly number[];
	readonly enabled: boolean;
	readonly createdAt: number;
	readonly updatedAt: number;
}
