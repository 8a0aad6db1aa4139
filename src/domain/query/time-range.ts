type TimePreset = 'morning' | 'afternoon' | 'evening' | 'night';

/**
 * Local clock times in minutes after midnight. `endMinute` is exclusive, and belongs to the next
 * day unless it is greater than `startMinute`.
 */
export interface TimeRange {
	readonly kind: TimePreset | 'custom';
	readonly startMinute: number;
	readonly endMinute: number;
}

export const TIME_PRESETS: Readonly<Record<TimePreset, TimeRange>> = {
	morning: { kind: 'morning', startMinute: 5 * 60, endMinute: 12 * 60 },
	afternoon: { kind: 'afternoon', startMinute: 12 * 60, endMinute: 17 * 60 },
	evening: { kind: 'evening', startMinute: 17 * 60, endMinute: 22 * 60 },
	night: { kind: 'night', startMinute: 22 * 60, endMinute: 5 * 60 },
};

export function getMinuteOfDay(date: Date): number {
	return date.getHours() * 60 + date.getMinutes();
}

export function isInTimeRange(timestamp: number, range: TimeRange): boolean {
	return containsMinute(range, getMinuteOfDay(new Date(timestamp)));
}

export function containsMinute({ startMinute, endMinute }: TimeRange, minute: number): boolean {
	return startMinute < endMinute
		? minute >= startMinute && minute < endMinute
		: minute >= startMinute || minute < endMinute;
}
