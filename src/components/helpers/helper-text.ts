import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import type { AlertHelperInput, StatKind, Threshold } from '@/domain/helper';
import { formatThreshold } from '@/domain/helpers/helper-format';
import { isEntryCount } from '@/domain/series/count-columns';
import { getSeriesKind } from '@/domain/series/series';
import { describeColumn } from '@/hooks/helpers/alert-text';

export const STAT_LABELS: Readonly<Record<StatKind, MessageDescriptor>> = {
	mean: msg`Average`,
	min: msg({ message: 'Lowest', comment: 'Label of the minimum' }),
	max: msg({ message: 'Highest', comment: 'Label of the maximum' }),
	sum: msg`Total`,
	last: msg({ message: 'Latest', comment: 'Label of the newest value' }),
};

const METER_LABELS = {
	...STAT_LABELS,
	mean: msg`Daily average`,
	min: msg`Lowest day`,
	max: msg`Highest day`,
	sum: msg({ message: 'Used', context: 'Consumption that a meter measured' }),
};

export function describeStat({ translate }: Formatter, column: Column, stat: StatKind): string {
	const kind = getSeriesKind(column);
	if (kind === 'count' && stat === 'mean') return translate(msg`Daily average`);
	if (kind === 'count' && stat === 'sum' && !isEntryCount(column)) return translate(msg`Yes`);
	return translate(kind === 'meter' ? METER_LABELS[stat] : STAT_LABELS[stat]);
}

export const SAFETY_NOTICE = msg`Tare checks a value only when you save a new entry. It is not a safety device or an alarm, and gives no medical advice.`;

/** Returns, for example, "Weight" or "Squat · Weight". */
export function describeSubject(
	formatter: Formatter,
	column: Column,
	entryName: string | undefined,
): string {
	return [entryName, describeColumn(formatter, column)].filter(Boolean).join(' · ');
}

/** Returns, for example, "Time above 30 s". */
export function describeCondition(
	formatter: Formatter,
	column: Column,
	{ threshold, entryName }: AlertHelperInput,
): string {
	// A no-break space keeps the unit on the line of its number.
	const limit = formatThreshold(formatter, column, threshold).replace(/(\d) /, '$1\u00a0');
	const fieldName = describeSubject(formatter, column, entryName);
	const messageByOperator = {
		'>': msg`${fieldName} above ${limit}`,
		'≥': msg`${fieldName} at or above ${limit}`,
		'<': msg`${fieldName} below ${limit}`,
		'≤': msg`${fieldName} at or below ${limit}`,
	};
	return formatter.translate(messageByOperator[threshold.operator]);
}

/** Returns, for example, "Alert above 30 s". */
export function describeThresholdLine(
	formatter: Formatter,
	column: Column,
	threshold: Threshold,
): string {
	const limit = formatThreshold(formatter, column, threshold);
	const messageByOperator = {
		'>': msg`Alert above ${limit}`,
		'≥': msg`Alert at or above ${limit}`,
		'<': msg`Alert below ${limit}`,
		'≤': msg`Alert at or below ${limit}`,
	};
	return formatter.translate(messageByOperator[threshold.operator]);
}

export function describeLastAlert(
	formatter: Formatter,
	lastFiredAt: number,
	currentTime: number,
): string {
	const day = formatter.formatRelativeDay(lastFiredAt, currentTime);
	const time = formatter.formatTime(lastFiredAt);
	return formatter.translate(msg`Last alert: ${day}, ${time}`);
}
