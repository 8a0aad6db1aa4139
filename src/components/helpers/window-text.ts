import { msg, plural } from '@lingui/core/macro';

import type { Formatter } from '@/domain/format/formatter';
import type { HelperWindow } from '@/domain/helper';
import { MIN_TREND_HOUR_COUNT } from '@/domain/series/trend';

type WindowKind = 'today' | 'week' | 'month' | 'days';

function getWindowKind({ windowDays, calendarWindow }: HelperWindow): WindowKind {
	return calendarWindow ?? (windowDays === 1 ? 'today' : 'days');
}

/** Returns, for example, "today", "this week" or "30 days", for a caption. */
export function describeWindow(formatter: Formatter, helperWindow: HelperWindow): string {
	const { windowDays: dayCount } = helperWindow;
	const count = formatter.formatNumber(dayCount);
	const messageByKind = {
		today: msg({ message: 'today', comment: 'Caption, as in “Average · today”' }),
		week: msg({ message: 'this week', comment: 'Caption, as in “Average · this week”' }),
		month: msg({ message: 'this month', comment: 'Caption, as in “Average · this month”' }),
		days: msg`${plural(dayCount, { one: `${count} day`, other: `${count} days` })}`,
	};
	return formatter.translate(messageByKind[getWindowKind(helperWindow)]);
}

export function describeEmptyWindow(formatter: Formatter, helperWindow: HelperWindow): string {
	const dayCount = formatter.formatNumber(helperWindow.windowDays);
	const messageByKind = {
		today: msg`No values today`,
		week: msg`No values this week`,
		month: msg`No values this month`,
		days: msg`No values in the last ${dayCount} days`,
	};
	return formatter.translate(messageByKind[getWindowKind(helperWindow)]);
}

/** Returns, for example, "Met by 2 of 14 entries this month". */
export function describeAlertMatches(
	formatter: Formatter,
	helperWindow: HelperWindow,
	matchCount: number,
	entryCount: number,
): string {
	const metCount = formatter.formatNumber(matchCount);
	const dayCount = formatter.formatNumber(helperWindow.windowDays);
	const count = formatter.formatNumber(entryCount);
	const messageByKind = {
		today: msg`${plural(entryCount, {
			one: `Met by ${metCount} of ${count} entry today`,
			other: `Met by ${metCount} of ${count} entries today`,
		})}`,
		week: msg`${plural(entryCount, {
			one: `Met by ${metCount} of ${count} entry this week`,
			other: `Met by ${metCount} of ${count} entries this week`,
		})}`,
		month: msg`${plural(entryCount, {
			one: `Met by ${metCount} of ${count} entry this month`,
			other: `Met by ${metCount} of ${count} entries this month`,
		})}`,
		days: msg`${plural(entryCount, {
			one: `Met by ${metCount} of ${count} entry in the last ${dayCount} days`,
			other: `Met by ${metCount} of ${count} entries in the last ${dayCount} days`,
		})}`,
	};
	return formatter.translate(messageByKind[getWindowKind(helperWindow)]);
}

export function describeTrendRequirement(formatter: Formatter, helperWindow: HelperWindow): string {
	const hourCount = formatter.formatNumber(MIN_TREND_HOUR_COUNT);
	const dayCount = formatter.formatNumber(helperWindow.windowDays);
	const messageByKind = {
		today: msg`It needs values at least ${hourCount} hours apart today.`,
		week: msg`It needs values at least ${hourCount} hours apart this week.`,
		month: msg`It needs values at least ${hourCount} hours apart this month.`,
		days: msg`It needs values at least ${hourCount} hours apart in the last ${dayCount} days.`,
	};
	return formatter.translate(messageByKind[getWindowKind(helperWindow)]);
}
