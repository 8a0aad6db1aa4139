import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import type { AlertHelperInput, HelperWindow, StatKind, Threshold } from '@/domain/helper';
import { formatThreshold } from '@/domain/helpers/helper-format';
import { ENTRY_COUNT_COLUMN, getSeriesKind } from '@/domain/series/series';
import { describeColumn } from '@/hooks/helpers/alert-text';

export const STAT_LABELS: Readonly<Record<StatKind, string>> = {
	mean: 'Average',
	min: 'Lowest',
	max: 'Highest',
	sum: 'Total',
	last: 'Latest',
};

const METER_LABELS = {
	...STAT_LABELS,
	mean: 'Daily average',
	min: 'Lowest day',
	max: 'Highest day',
	sum: 'Used',
};

export function describeStat(column: Column, stat: StatKind): string {
	const kind = getSeriesKind(column);
	if (kind === 'count' && stat === 'mean') return 'Daily average';
	if (kind === 'count' && stat === 'sum' && column.id !== ENTRY_COUNT_COLUMN.id) return 'Yes';
	return kind === 'meter' ? METER_LABELS[stat] : STAT_LABELS[stat];
}

export const SAFETY_NOTICE =
	'Tare checks a value only when you save a new entry. It is not a safety device or an alarm, and gives no medical advice.';

/** Returns, for example, "today", "this week" or "30 days". */
export function describeWindow(
	formatter: Formatter,
	{ windowDays, calendarWindow }: HelperWindow,
): string {
	if (calendarWindow) return calendarWindow === 'week' ? 'this week' : 'this month';
	return windowDays === 1 ? 'today' : `${formatter.formatNumber(windowDays)} days`;
}

/** Returns, for example, "this week" or "in the last 30 days", to end a sentence. */
export function describeWindowPeriod(formatter: Formatter, helperWindow: HelperWindow): string {
	const { windowDays, calendarWindow } = helperWindow;
	if (calendarWindow || windowDays === 1) return describeWindow(formatter, helperWindow);
	return `in the last ${formatter.formatNumber(windowDays)} days`;
}

/** Returns, for example, "Weight" or "Squat · Weight". */
export function describeSubject(column: Column, entryName: string | undefined): string {
	return [entryName, describeColumn(column)].filter(Boolean).join(' · ');
}

/** Returns, for example, "Time above 30 s". */
export function describeCondition(
	formatter: Formatter,
	column: Column,
	{ threshold, entryName }: AlertHelperInput,
): string {
	// A no-break space keeps the unit on the line of its number.
	const thresholdText = formatThreshold(formatter, column, threshold).replace(
		/(\d) /,
		'$1\u00a0',
	);
	return `${describeSubject(column, entryName)} ${thresholdText}`;
}

/** Returns, for example, "Alert above 30 s". */
export function describeThresholdLine(
	formatter: Formatter,
	column: Column,
	threshold: Threshold,
): string {
	return `Alert ${formatThreshold(formatter, column, threshold)}`;
}

export function describeLastAlert(
	formatter: Formatter,
	lastFiredAt: number,
	currentTime: number,
): string {
	const day = formatter.formatRelativeDay(lastFiredAt, currentTime);
	return `Last alert: ${day}, ${formatter.formatTime(lastFiredAt)}`;
}
