import { TIME_LABELS } from '@/components/library/filters/filter-text';
import type { ChartSpan } from '@/domain/chart/chart-span';
import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { getSampleDay } from '@/domain/format/sample-day';
import { formatValueText } from '@/domain/format/value-format';
import { type BarUnit, getPeriodInterval, type TimeInterval } from '@/domain/series/period';
import { ENTRY_COUNT_COLUMN, getSeriesKind } from '@/domain/series/series';
import { type GroupName, OWN_GROUP_VALUE, type Split, type TimeOfDay } from '@/domain/series/split';

export const SPAN_LABELS: Readonly<Record<ChartSpan['kind'], string>> = {
	'7-days': '7 days',
	'14-days': '2 weeks',
	'30-days': '30 days',
	'3-months': '3 months',
	'12-months': '12 months',
	all: 'All time',
	week: 'Week',
	month: 'Month',
	year: 'Year',
	custom: 'Your dates',
};

/** Returns, for example, "Weight" or "Systolic / Diastolic". */
export function describeColumns(columns: readonly Column[]): string {
	return columns
		.map(({ id, name }) => (id === ENTRY_COUNT_COLUMN.id ? 'Entry count' : name))
		.join(' / ');
}

export function describeBars(columns: readonly Column[], unit: BarUnit): string {
	const isMeter = columns.some((column) => getSeriesKind(column) === 'meter');
	const name = isMeter ? 'Use' : describeColumns(columns);
	switch (unit) {
		case 'day':
			return `${name} per day`;
		case 'week':
			return `${name} per week`;
		case 'month':
			return `${name} per month`;
	}
}

export function describeEntryCount(formatter: Formatter, column: Column, count: number): string {
	return getSeriesKind(column) === 'meter'
		? formatter.formatCount(count, 'reading', 'readings')
		: formatter.formatCount(count, 'entry', 'entries');
}

/** Returns, for example, "27 Dec 2026 – 9 Jan", "January 2027" or "2026". */
export function describeInterval(
	formatter: Formatter,
	{ start, end }: TimeInterval,
	currentTime: number,
): string {
	const unit = (['day', 'month', 'year'] as const).find((candidateUnit) => {
		const period = getPeriodInterval(start, candidateUnit, formatter.firstWeekday);
		return period.start === start && period.end === end;
	});
	if (unit === 'year') return String(new Date(start).getFullYear());
	if (unit === 'month') return formatter.formatDate(start, 'monthYear');
	const endText = formatter.formatShortDate(end, currentTime);
	return unit === 'day' ? endText : `${formatter.formatShortDate(start, end)} – ${endText}`;
}

export function describeSplit(split: Split): string {
	switch (split.kind) {
		case 'field':
			return split.field.name;
		case 'person':
			return 'Person';
		case 'time-of-day':
			return 'Time of day';
		case 'weekday':
			return 'Weekday';
	}
}

export function describeGroup(formatter: Formatter, split: Split, { value }: GroupName): string {
	if (value === undefined) return 'Not set';
	switch (split.kind) {
		case 'field':
			return formatValueText(formatter, split.field, value);
		case 'person':
			return value === OWN_GROUP_VALUE ? 'You' : String(value);
		case 'time-of-day':
			return TIME_LABELS[value as TimeOfDay];
		case 'weekday':
			return formatter.formatDate(getSampleDay(Number(value)), 'weekday');
	}
}
