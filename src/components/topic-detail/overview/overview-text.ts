import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { TIME_LABELS } from '@/components/library/filters/filter-text';
import { describeEntryCount } from '@/components/ui/common-text';
import type { ChartSpan } from '@/domain/chart/chart-span';
import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { getSampleDay } from '@/domain/format/sample-day';
import { formatValueText } from '@/domain/format/value-format';
import { type BarUnit, getPeriodInterval, type TimeInterval } from '@/domain/series/period';
import { ENTRY_COUNT_COLUMN, getSeriesKind } from '@/domain/series/series';
import { type GroupName, OWN_GROUP_VALUE, type Split, type TimeOfDay } from '@/domain/series/split';

export const SPAN_LABELS: Readonly<Record<ChartSpan['kind'], MessageDescriptor>> = {
	'7-days': msg`7 days`,
	'14-days': msg`2 weeks`,
	'30-days': msg`30 days`,
	'3-months': msg`3 months`,
	'12-months': msg`12 months`,
	all: msg`All time`,
	week: msg`Week`,
	month: msg`Month`,
	year: msg`Year`,
	custom: msg`Your dates`,
};

/** Returns, for example, "Weight" or "Systolic / Diastolic". */
export function describeColumns({ translate }: Formatter, columns: readonly Column[]): string {
	return columns
		.map(({ id, name }) => (id === ENTRY_COUNT_COLUMN.id ? translate(msg`Entry count`) : name))
		.join(' / ');
}

const METER_BAR_LABELS = {
	day: msg`Use per day`,
	week: msg`Use per week`,
	month: msg`Use per month`,
};

export function describeBars(
	formatter: Formatter,
	columns: readonly Column[],
	unit: BarUnit,
): string {
	const isMeter = columns.some((column) => getSeriesKind(column) === 'meter');
	if (isMeter) return formatter.translate(METER_BAR_LABELS[unit]);
	const fieldName = describeColumns(formatter, columns);
	const messageByUnit = {
		day: msg`${fieldName} per day`,
		week: msg`${fieldName} per week`,
		month: msg`${fieldName} per month`,
	};
	return formatter.translate(messageByUnit[unit]);
}

/** Returns, for example, "3 entries", or "3 readings" for a meter. */
export function describeSeriesCount(
	formatter: Formatter,
	column: Column,
	entryCount: number,
): string {
	if (getSeriesKind(column) !== 'meter') return describeEntryCount(formatter, entryCount);
	const count = formatter.formatNumber(entryCount);
	return formatter.translate(
		msg({
			message: plural(entryCount, { one: `${count} reading`, other: `${count} readings` }),
			comment: 'Readings of a meter',
		}),
	);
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

export function describeSplit({ translate }: Formatter, split: Split): string {
	switch (split.kind) {
		case 'field':
			return split.field.name;
		case 'person':
			return translate(msg`Person`);
		case 'time-of-day':
			return translate(msg`Time of day`);
		case 'weekday':
			return translate(msg`Weekday`);
	}
}

export function describeGroup(formatter: Formatter, split: Split, { value }: GroupName): string {
	const { translate } = formatter;
	if (value === undefined) return translate(msg`Not set`);
	switch (split.kind) {
		case 'field':
			return formatValueText(formatter, split.field, value);
		case 'person':
			return value === OWN_GROUP_VALUE ? translate(msg`You`) : String(value);
		case 'time-of-day':
			return translate(TIME_LABELS[value as TimeOfDay]);
		case 'weekday':
			return formatter.formatDate(getSampleDay(Number(value)), 'weekday');
	}
}
