import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Formatter } from '@/domain/format/formatter';

const NAMED_DAY_COUNT = 7;

function getPartOfDay(timestamp: number): string {
	const hour = new Date(timestamp).getHours();
	if (hour < 12) return 'morning';
	return hour < 18 ? 'afternoon' : 'evening';
}

/** Returns "This morning" or "Thursday evening" within the last week, and otherwise the date. */
export function getEntryTitle(
	formatter: Formatter,
	measuredAt: number,
	currentTime: number,
): string {
	const elapsedDayCount = differenceInCalendarDays(currentTime, measuredAt);
	const day = formatter.formatRelativeDay(measuredAt, currentTime);
	if (elapsedDayCount < 0 || elapsedDayCount >= NAMED_DAY_COUNT) return day;
	return `${elapsedDayCount === 0 ? 'This' : day} ${getPartOfDay(measuredAt)}`;
}
