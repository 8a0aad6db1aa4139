import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { replaceLanguage, type Translator } from '@/domain/language';
import type { LocaleSettings } from '@/domain/locale-settings';

const DATE_STYLES = {
	dayMonth: { day: 'numeric', month: 'short' },
	dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
	fullDay: { weekday: 'long', day: 'numeric', month: 'long' },
	fullDayYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
	weekday: { weekday: 'long' },
	shortWeekday: { weekday: 'short' },
	month: { month: 'long' },
	monthYear: { month: 'long', year: 'numeric' },
	shortMonth: { month: 'short' },
	shortMonthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Functions that take `currentTime` add the year only to a date in another year. */
export interface DateFormatter {
	readonly formatDate: (timestamp: number, style: DateStyle) => string;
	/** "7:42" or "7:42 AM". */
	readonly formatTime: (timestamp: number) => string;
	/** "9 Jan". */
	readonly formatShortDate: (timestamp: number, currentTime: number) => string;
	/** "Saturday 9 January". */
	readonly formatLongDate: (timestamp: number, currentTime: number) => string;
	/** "Today", "Yesterday", a weekday within the last week, otherwise the short date. */
	readonly formatRelativeDay: (timestamp: number, currentTime: number) => string;
}

export function createDateFormatter(
	{ locale: phoneLocale, uses24HourClock }: LocaleSettings,
	{ language, translate }: Translator,
): DateFormatter {
	const locale = replaceLanguage(phoneLocale, language);
	const timeFormat = new Intl.DateTimeFormat(locale, {
		hour: 'numeric',
		minute: '2-digit',
		hourCycle: uses24HourClock ? 'h23' : 'h12',
	});
	// Constructing a format calls into the platform, so each is created on first use.
	const formatByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

	function formatDate(timestamp: number, style: DateStyle): string {
		const format =
			formatByStyle.get(style) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
		formatByStyle.set(style, format);
		return format.format(timestamp);
	}

	function formatShortDate(timestamp: number, currentTime: number): string {
		return formatDate(
			timestamp,
			isSameYear(timestamp, currentTime) ? 'dayMonth' : 'dayMonthYear',
		);
	}

	function formatLongDate(timestamp: number, currentTime: number): string {
		return formatDate(
			timestamp,
			isSameYear(timestamp, currentTime) ? 'fullDay' : 'fullDayYear',
		);
	}

	function formatRelativeDay(timestamp: number, currentTime: number): string {
		const elapsedDayCount = differenceInCalendarDays(currentTime, timestamp);
		if (elapsedDayCount === 0) return translate(/* i18n */ { id: 'Today' });
		if (elapsedDayCount === 1) return translate(/* i18n */ { id: 'Yesterday' });
		if (elapsedDayCount > 1 && elapsedDayCount < 7) return formatDate(timestamp, 'weekday');
		return formatShortDate(timestamp, currentTime);
	}

	return {
		formatDate,
		formatTime: (timestamp) => timeFormat.format(timestamp),
		formatShortDate,
		formatLongDate,
		formatRelativeDay,
	};
}
