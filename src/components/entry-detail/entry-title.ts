import { msg } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Formatter } from '@/domain/format/formatter';

const NAMED_DAY_COUNT = 7;

const TODAY_TITLES = {
	morning: msg`This morning`,
	afternoon: msg`This afternoon`,
	evening: msg`This evening`,
};

const YESTERDAY_TITLES = {
	morning: msg`Yesterday morning`,
	afternoon: msg`Yesterday afternoon`,
	evening: msg`Yesterday evening`,
};

function getPartOfDay(timestamp: number): 'morning' | 'afternoon' | 'evening' {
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
	const { translate } = formatter;
	const elapsedDayCount = differenceInCalendarDays(currentTime, measuredAt);
	if (elapsedDayCount < 0 || elapsedDayCount >= NAMED_DAY_COUNT) {
		return formatter.formatShortDate(measuredAt, currentTime);
	}

	const partOfDay = getPartOfDay(measuredAt);
	if (elapsedDayCount === 0) return translate(TODAY_TITLES[partOfDay]);
	if (elapsedDayCount === 1) return translate(YESTERDAY_TITLES[partOfDay]);
	const weekday = formatter.formatRelativeDay(measuredAt, currentTime);
	const weekdayTitles = {
		morning: msg`${weekday} morning`,
		afternoon: msg`${weekday} afternoon`,
		evening: msg`${weekday} evening`,
	};
	const title = translate(weekdayTitles[partOfDay]);
	// Spanish and French weekday names are in lower case.
	return title.charAt(0).toUpperCase() + title.slice(1);
}
