import { parseISO } from 'date-fns/parseISO';

import { type Column, isNumericField } from '@/domain/columns';
import type { EntryOrigin } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { getSampleDay } from '@/domain/format/sample-day';
import { formatValueText } from '@/domain/format/value-format';
import type { DateRange } from '@/domain/query/date-range';
import type { SortOrder } from '@/domain/query/library-query';
import type { TimeRange } from '@/domain/query/time-range';
import type { Operator, ValueCondition } from '@/domain/query/value-condition';
import { MINUTE_MS } from '@/domain/time';
import type { FieldType } from '@tare/protocol/field';

export const ORIGIN_LABELS: Readonly<Record<EntryOrigin, string>> = {
	own: 'Mine',
	nearby: 'Nearby',
	community: 'Community',
};

export const DATE_LABELS: Readonly<Record<DateRange['kind'] | 'any', string>> = {
	any: 'Any date',
	today: 'Today',
	last7Days: 'Last 7 days',
	last30Days: 'Last 30 days',
	last90Days: 'Last 90 days',
	thisYear: 'This year',
	custom: 'Choose dates',
};

export const TIME_LABELS: Readonly<Record<TimeRange['kind'] | 'any', string>> = {
	any: 'Any time',
	morning: 'Morning',
	afternoon: 'Afternoon',
	evening: 'Evening',
	night: 'Night',
	custom: 'Choose times',
};

const OPERATOR_LABELS: Readonly<Record<Operator, string>> = {
	'≥': 'At least',
	'≤': 'At most',
	'>': 'Above',
	'<': 'Below',
	'=': 'Is',
	contains: 'Contains',
	present: 'Has a value',
	missing: 'Is empty',
};

const DATE_OPERATOR_LABELS = { ...OPERATOR_LABELS, '=': 'On', '<': 'Before', '>': 'After' };

type DirectionLabels = Readonly<Record<SortOrder['direction'], string>>;

export const DIRECTION_LABELS: Readonly<Record<FieldType, DirectionLabels>> = {
	number: { descending: 'Highest first', ascending: 'Lowest first' },
	duration: { descending: 'Longest first', ascending: 'Shortest first' },
	text: { descending: 'Z to A', ascending: 'A to Z' },
	bool: { descending: 'Yes first', ascending: 'No first' },
	date: { descending: 'Newest first', ascending: 'Oldest first' },
};

/** Returns one option per key of `labels`, in their order. */
export function listOptions<Value extends string>(
	labels: Readonly<Record<Value, string>>,
): { value: Value; label: string }[] {
	return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function getOperatorLabel({ type }: Column, operator: Operator): string {
	return (type === 'date' ? DATE_OPERATOR_LABELS : OPERATOR_LABELS)[operator];
}

/** Returns, for example, "Time ≥ 25 s" or "Bean contains Kenya". The operand is never rounded. */
export function describeValueCondition(
	formatter: Formatter,
	column: Column,
	{ operator, operand }: ValueCondition,
): string {
	const operatorText = getOperatorLabel(column, operator).toLowerCase();
	if (operand === undefined) return `${column.name} ${operatorText}`;
	const operandText = formatValueText(formatter, { ...column, calculation: undefined }, operand);
	return `${column.name} ${isNumericField(column) ? operator : operatorText} ${operandText}`;
}

export function describeDateRange(
	formatter: Formatter,
	range: DateRange,
	currentTime: number,
): string {
	if (range.kind !== 'custom') return DATE_LABELS[range.kind];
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
	return range.kind === 'custom' ? describeClockTimes(formatter, range) : TIME_LABELS[range.kind];
}
