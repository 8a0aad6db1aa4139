import { addMonths } from 'date-fns/addMonths';

import type { LocaleSettings } from '@/domain/locale-settings';
import { DAY_MS } from '@/domain/time';

// A period ends 1 ms before the next one starts. date-fns' `endOfDay` returns the first 23:59:59 of
// a day whose last hour repeats, as in Cairo, Santiago and Nuuk, and so loses that hour.

/** Includes both ends. */
export interface TimeInterval {
	readonly start: number;
	readonly end: number;
}

export type BarUnit = 'day' | 'week' | 'month';
export type PeriodUnit = BarUnit | 'year';
export type Weekday = LocaleSettings['firstWeekday'];

/** What determines the current day, week and month. */
export interface CalendarContext {
	readonly currentTime: number;
	readonly firstWeekday: Weekday;
}

const PERIOD_LENGTHS: Record<PeriodUnit, { monthCount: number; dayCount: number }> = {
	day: { monthCount: 0, dayCount: 1 },
	week: { monthCount: 0, dayCount: 7 },
	month: { monthCount: 1, dayCount: 0 },
	year: { monthCount: 12, dayCount: 0 },
};

/** Returns the first instant of the local day that is `dayOffset` days after that of `timestamp`. */
export function getDayStart(timestamp: number, dayOffset = 0): number {
	const date = new Date(timestamp);
	return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** Returns the whole local days from `firstTime` to `lastTime`. */
export function createDayInterval(firstTime: number, lastTime = firstTime): TimeInterval {
	return { start: getDayStart(firstTime), end: getDayStart(lastTime, 1) - 1 };
}

/** Returns `dayCount` whole local days, the last of which contains `lastTime`. */
export function getWindowInterval(dayCount: number, lastTime: number): TimeInterval {
	return createDayInterval(getDayStart(lastTime, 1 - dayCount), lastTime);
}

function createMonthInterval(year: number, monthIndex: number, monthCount: number): TimeInterval {
	return {
		start: new Date(year, monthIndex).getTime(),
		end: new Date(year, monthIndex + monthCount).getTime() - 1,
	};
}

/** Returns the local calendar period that contains `timestamp`. Only weeks use `firstWeekday`. */
export function getPeriodInterval(
	timestamp: number,
	unit: PeriodUnit,
	firstWeekday: Weekday,
): TimeInterval {
	const date = new Date(timestamp);
	switch (unit) {
		case 'day':
			return createDayInterval(timestamp);
		case 'week': {
			const dayIndex = (date.getDay() - firstWeekday + 7) % 7;
			return {
				start: getDayStart(timestamp, -dayIndex),
				end: getDayStart(timestamp, 7 - dayIndex) - 1,
			};
		}
		case 'month':
			return createMonthInterval(date.getFullYear(), date.getMonth(), 1);
		case 'year':
			return createMonthInterval(date.getFullYear(), 0, 12);
	}
}

/** Returns the whole calendar periods that overlap `interval`, oldest first. */
export function listPeriods(
	interval: TimeInterval,
	unit: PeriodUnit,
	firstWeekday: Weekday,
): TimeInterval[] {
	const firstDate = new Date(getPeriodInterval(interval.start, unit, firstWeekday).start);
	const [year, month, day] = [firstDate.getFullYear(), firstDate.getMonth(), firstDate.getDate()];
	const { monthCount, dayCount } = PERIOD_LENGTHS[unit];
	const periods: TimeInterval[] = [];
	// One `Date` a period, because local-time conversions are slow on Hermes.
	for (let index = 1, start = firstDate.getTime(); start <= interval.end; index += 1) {
		const nextStart = new Date(
			year,
			month + index * monthCount,
			day + index * dayCount,
		).getTime();
		periods.push({ start, end: nextStart - 1 });
		start = nextStart;
	}
	return periods;
}

export function countDays({ start, end }: TimeInterval): number {
	return Math.round((end - start) / DAY_MS);
}

/** Returns a time on the day that is `count` periods after that of `timestamp`. */
export function addPeriods(timestamp: number, unit: PeriodUnit, count: number): number {
	const { monthCount, dayCount } = PERIOD_LENGTHS[unit];
	return addMonths(getDayStart(timestamp, count * dayCount), count * monthCount).getTime();
}

/** Returns the unit that divides `interval` into a legible number of bars. */
export function choosePeriodUnit(interval: TimeInterval): BarUnit {
	const dayCount = countDays(interval);
	if (dayCount <= 45) return 'day';
	return dayCount <= 200 ? 'week' : 'month';
}
