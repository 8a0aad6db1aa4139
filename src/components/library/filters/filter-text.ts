import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { parseISO } from 'date-fns/parseISO';

import { type Column, isNumericField } from '@/domain/columns';
import type { EntryOrigin } from '@/domain/entry';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { getSampleDay } from '@/domain/format/sample-day';
import { formatValueText } from '@/domain/format/value-format';
import type { DateRange } from '@/domain/query/date-range';
import type { SortOrder } from '@/domain/query/library-query';
import type { TimeRange } from '@/domain/query/time-range';
import type { Operator, ValueCondition } from '@/domain/query/value-condition';
import { MINUTE_MS } from '@/domain/time';
import type { FieldType } from '@tare/protocol/field';

export const ORIGIN_LABELS: Readonly<Record<EntryOrigin, MessageDescriptor>> = {
	own: msg({ message: 'Mine', context: 'Filter: my own entries' }),
	nearby: msg`Nearby`,
	community: msg`Community`,
};

export const DATE_LABELS: Readonly<Record<DateRange['kind'] | 'any', MessageDescriptor>> = {
	any: msg`Any date`,
	today: msg`Today`,
	last7Days: msg`Last 7 days`,
	last30Days: msg`Last 30 days`,
	last90Days: msg`Last 90 days`,
	thisYear: msg`This year`,
	custom: msg`Choose dates`,
};

export const TIME_LABELS: Readonly<Record<TimeRange['kind'] | 'any', MessageDescriptor>> = {
	any: msg`Any time`,
	morning: msg`Morning`,
	afternoon: msg`Afternoon`,
	evening: msg`Evening`,
	night: msg`Night`,
	custom: msg`Choose times`,
};

const OPERATOR_LABELS: Readonly<Record<Operator, MessageDescriptor>> = {
	'≥': msg`At least`,
	'≤': msg`At most`,
	'>': msg({ message: 'Above', context: 'Operator before a value' }),
	'<': msg({ message: 'Below', context: 'Operator before a value' }),
	'=': msg({ message: 'Is', context: 'Operator before a value' }),
	contains: msg`Contains`,
	present: msg`Has a value`,
	missing: msg`Is empty`,
};

const DATE_OPERATOR_LABELS = {
	...OPERATOR_LABELS,
	'=': msg({ message: 'On', context: 'Operator before a date' }),
	'<': msg({ message: 'Before', context: 'Operator before a date' }),
	'>': msg({ message: 'After', context: 'Operator before a date' }),
};

type DirectionLabels = Readonly<Record<SortOrder['direction'], MessageDescriptor>>;

export const DIRECTION_LABELS: Readonly<Record<FieldType, DirectionLabels>> = {
	number: { descending: msg`Highest first`, ascending: msg`Lowest first` },
	duration: { descending: msg`Longest first`, ascending: msg`Shortest first` },
	text: { descending: msg`Z to A`, ascending: msg`A to Z` },
	bool: { descending: msg`Yes first`, ascending: msg`No first` },
	date: { descending: msg`Newest first`, ascending: msg`Oldest first` },
};

/** Returns one option per key of `labels`, in their order. */
export function listOptions<Value extends string>(
	{ translate }: Formatter,
	labels: Readonly<Record<Value, MessageDescriptor>>,
): { value: Value; label: string }[] {
	return (Object.keys(labels) as Value[]).map((value) => ({
		value,
		label: translate(labels[value]),
	}));
}

export function getOperatorLabel({ type }: Column, operator: Operator): MessageDescriptor {
	return (getTypeTraits(type).isCalendarDate ? DATE_OPERATOR_LABELS : OPERATOR_LABELS)[operator];
}

function describeDateCondition(
	fieldName: string,
	operator: Operator,
	date: string,
): MessageDescriptor {
	if (operator === '=') return msg`${fieldName} on ${date}`;
	return operator === '<' ? msg`${fieldName} before ${date}` : msg`${fieldName} after ${date}`;
}

/** Returns, for example, "Time ≥ 25 s" or "Bean contains Kenya". The operand is never rounded. */
export function describeValueCondition(
	formatter: Formatter,
	column: Column,
	{ operator, operand }: ValueCondition,
): string {
	const { translate } = formatter;
	const fieldName = column.name;
	if (operand === undefined) {
		return translate(
			operator === 'present' ? msg`${fieldName} has a value` : msg`${fieldName} is empty`,
		);
	}
	const value = formatValueText(formatter, { ...column, calculation: undefined }, operand);
	if (isNumericField(column)) return `${fieldName} ${operator} ${value}`;
	if (getTypeTraits(column.type).isCalendarDate)
		return translate(describeDateCondition(fieldName, operator, value));
	return translate(
		operator === 'contains'
			? msg`${fieldName} contains ${value}`
			: msg`${fieldName} is ${value}`,
	);
}

export function describeDateRange(
	formatter: Formatter,
	range: DateRange,
	currentTime: number,
): string {
	if (range.kind !== 'custom') return formatter.translate(DATE_LABELS[range.kind]);
	return [...new Set([range.from, range.to])]
		.map((date) => formatter.formatShortDate(parseISO(date).getTime(), currentTime))
		.join(' – ');
}

/** Returns a timestamp with that time of day, for formatters and pickers. */
export function getClockTime(minuteOfDay: number): number {
	return getSampleDay(0) + minuteOfDay * MINUTE_MS;
}

/** Returns, for example, "5:00 – 12:00". */
export function describeClockTimes(formatter: Formatter, range: TimeRange): string {
	return [range.startMinute, range.endMinute]
		.map((minuteOfDay) => formatter.formatTime(getClockTime(minuteOfDay)))
		.join(' – ');
}

export function describeTimeRange(formatter: Formatter, range: TimeRange): string {
	return range.kind === 'custom'
		? describeClockTimes(formatter, range)
		: formatter.translate(TIME_LABELS[range.kind]);
}
