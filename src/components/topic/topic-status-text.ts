import { msg } from '@lingui/core/macro';

import { isNumericField } from '@/domain/columns';
import { formatFigure } from '@/domain/format/figure-format';
import type { Formatter } from '@/domain/format/formatter';
import {
	formatStandaloneValue,
	type FormattedValue,
	formatValue,
	joinHeadlineValues,
} from '@/domain/format/value-format';
import { getDayStart } from '@/domain/series/period';
import { getSeriesKind } from '@/domain/series/series';
import { formatTotal } from '@/domain/series/summary-format';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { TopicStatus } from '@/domain/topic-status';

const NO_VALUE = { text: '–' };

export interface TopicStatusText {
	readonly value: FormattedValue;
	/** The value is words rather than a number. */
	readonly isText?: boolean;
	/** For a tile: what the value covers, or how long ago it was logged. */
	readonly caption: string;
	/** For a card: the value's field or entry name, and its day. */
	readonly label: string;
}

type StatusOfKind<Kind> = Extract<TopicStatus, { readonly kind: Kind }>;

function joinParts(...parts: (string | undefined)[]): string {
	return parts.filter(Boolean).join(' · ');
}

/** Returns "5 min" or "2 h", or undefined within a minute, by which `currentTime` can lag. */
function formatElapsedTime(
	{ formatNumber, translate }: Formatter,
	timestamp: number,
	currentTime: number,
): string | undefined {
	const elapsedMs = currentTime - timestamp;
	if (elapsedMs < MINUTE_MS) return undefined;
	const minutes = formatNumber(Math.floor(elapsedMs / MINUTE_MS));
	const hours = formatNumber(Math.floor(elapsedMs / HOUR_MS));
	return translate(elapsedMs < HOUR_MS ? msg`${minutes}\u00a0min` : msg`${hours}\u00a0h`);
}

function describeAge(formatter: Formatter, timestamp: number, currentTime: number): string {
	if (
		getDayStart(timestamp) !== getDayStart(currentTime) ||
		timestamp > currentTime + MINUTE_MS
	) {
		return formatter.formatRelativeDay(timestamp, currentTime);
	}
	const elapsedTime = formatElapsedTime(formatter, timestamp, currentTime);
	return elapsedTime
		? formatter.translate(msg`${elapsedTime}\u00a0ago`)
		: formatter.translate(msg`Just now`);
}

function describeToday(
	formatter: Formatter,
	{ column, total, entryName, measuredAt = Infinity }: StatusOfKind<'today'>,
	currentTime: number,
): TopicStatusText {
	const scope =
		entryName === undefined
			? formatter.translate(msg`So far today`)
			: formatter.translate(msg`${entryName} today`);
	const elapsedTime =
		getSeriesKind(column) === 'count' && formatElapsedTime(formatter, measuredAt, currentTime);
	return {
		value: formatTotal(formatter, column, total),
		caption: elapsedTime
			? formatter.translate(
					msg({
						message: `Last ${elapsedTime} ago`,
						comment: 'The age of the last entry, such as “5 min”',
					}),
				)
			: scope,
		label: joinParts(column.name, scope),
	};
}

function describeLastValue(
	formatter: Formatter,
	{ columnValues, entryName, measuredAt }: StatusOfKind<'last-value'>,
	currentTime: number,
): TopicStatusText {
	const day = formatter.formatRelativeDay(measuredAt, currentTime);
	const age = describeAge(formatter, measuredAt, currentTime);
	const caption = entryName === undefined ? age : `${entryName}, ${age}`;
	const [first, second] = columnValues;
	if (!first) return { value: NO_VALUE, caption, label: joinParts(entryName, day) };

	if (second) {
		const values = columnValues.map(({ column, value }) =>
			formatValue(formatter, column, value),
		);
		const pair: FormattedValue = joinHeadlineValues(values) ?? NO_VALUE;
		const sharedUnit = values[0]?.unit === pair.unit ? pair.unit : undefined;
		const pairName = sharedUnit ?? `${first.column.name}, ${second.column.name}`;
		const value = sharedUnit ? { text: pair.text } : pair;
		return { value, caption, label: joinParts(entryName, pairName, day) };
	}

	const { column, value } = first;
	const { text, unit } = formatFigure(formatter, column, value);
	return {
		value: { text, unit: unit ?? formatStandaloneValue(formatter, column, value).unit },
		isText: !isNumericField(column),
		caption,
		label: joinParts(entryName, column.name, day),
	};
}

export function describeTopicStatus(
	formatter: Formatter,
	status: TopicStatus,
	currentTime: number,
): TopicStatusText {
	const { translate } = formatter;
	switch (status.kind) {
		case 'loading':
			return {
				value: NO_VALUE,
				caption: translate(msg`Loading…`),
				label: translate(msg`Loading…`),
			};
		case 'empty':
			return {
				value: NO_VALUE,
				caption: translate(msg`Tap to log`),
				label: translate(msg`No value yet`),
			};
		case 'today':
			return describeToday(formatter, status, currentTime);
		case 'last-value':
			return describeLastValue(formatter, status, currentTime);
	}
}
