import { parseISO } from 'date-fns/parseISO';

import type { Column } from '@/domain/columns';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { SECONDS_PER_HOUR } from '@/domain/time';
import type { FieldValue } from '@tare/protocol/field';

import type { Formatter } from './formatter';
import { parseMoneyUnit } from './money-format';
import { getShownValue, inferResolution, roundDerivedValue } from './precision';

/** A value and its unit, kept apart because screens style them differently. */
export interface FormattedValue {
	readonly text: string;
	readonly unit?: string;
}

function padTwoDigits(value: number, text = String(value)): string {
	return value < 10 ? `0${text}` : text;
}

/** Returns "27 s", "43:10", "1:18 h" or "1:18:05"; with `rateUnit`, "5:16 /km". */
function formatDuration(
	formatter: Formatter,
	totalSeconds: number,
	rateUnit?: string,
): FormattedValue {
	const totalMs = Math.round(Math.abs(totalSeconds) * 1000);
	const hours = Math.floor(totalMs / 3_600_000);
	const minutes = Math.floor(totalMs / 60_000) % 60;
	const seconds = (totalMs % 60_000) / 1000;
	const sign = totalSeconds < 0 ? '-' : '';
	const secondsText = formatter.formatNumber(seconds);

	if (hours === 0 && minutes === 0)
		return { text: sign + secondsText, unit: `s${rateUnit ?? ''}` };
	if (hours === 0)
		return { text: `${sign}${minutes}:${padTwoDigits(seconds, secondsText)}`, unit: rateUnit };

	const hoursText = `${sign}${hours}:${padTwoDigits(minutes)}`;
	if (seconds === 0) return { text: hoursText, unit: `h${rateUnit ?? ''}` };
	return { text: `${hoursText}:${padTwoDigits(seconds, secondsText)}`, unit: rateUnit };
}

function formatQuantity(formatter: Formatter, column: Column, value: number): FormattedValue {
	if (getTypeTraits(column.type).isInSeconds)
		return formatDuration(formatter, value, column.unit);
	const money = parseMoneyUnit(column.unit);
	return money
		? { text: formatter.formatMoney(value, money), unit: money.rateUnit }
		: { text: formatter.formatNumber(value), unit: column.unit };
}

/** Adds "min" to "6:53", which reads as hours without other values of its field beside it. */
function addMinuteUnit(
	column: Column,
	value: FieldValue,
	formatted: FormattedValue,
): FormattedValue {
	const isUnderAnHour =
		getTypeTraits(column.type).isInSeconds && Math.abs(Number(value)) < SECONDS_PER_HOUR;
	return isUnderAnHour ? { ...formatted, unit: formatted.unit ?? 'min' } : formatted;
}

/** Formats a mean, a median or a difference of values of `column` that have `dataResolution`. */
export function formatDerivedValue(
	formatter: Formatter,
	column: Column,
	value: number,
	dataResolution = inferResolution(column, value),
): FormattedValue {
	const roundedValue = roundDerivedValue(column, value, dataResolution);
	return addMinuteUnit(column, roundedValue, formatQuantity(formatter, column, roundedValue));
}

/** Formats a stored value in full, and a calculated one rounded. */
export function formatValue(
	formatter: Formatter,
	column: Column,
	value: FieldValue,
): FormattedValue {
	if (typeof value === 'boolean') {
		const message = value ? /* i18n */ { id: 'Yes' } : /* i18n */ { id: 'No' };
		return { text: formatter.translate(message) };
	}
	if (typeof value === 'number') {
		return formatQuantity(formatter, column, getShownValue(column, value));
	}
	if (!getTypeTraits(column.type).isCalendarDate) return { text: value };
	return { text: formatter.formatDate(parseISO(value).getTime(), 'dayMonthYear') };
}

/** Returns, for example, "18 g". */
export function joinValueAndUnit({ text, unit }: FormattedValue): string {
	return unit ? `${text} ${unit}` : text;
}

/** Formats a value that stands without other values of its field beside it. */
export function formatStandaloneValue(
	formatter: Formatter,
	column: Column,
	value: FieldValue,
): FormattedValue {
	return addMinuteUnit(column, value, formatValue(formatter, column, value));
}

/** Formats a value for use in a sentence. */
export function formatValueText(formatter: Formatter, column: Column, value: FieldValue): string {
	return joinValueAndUnit(formatStandaloneValue(formatter, column, value));
}

/** Joins a headline pair as "121/78 mmHg", or as "8.2 km · 43:10" if the units differ. */
export function joinHeadlineValues([first, second]: readonly FormattedValue[]):
	FormattedValue | undefined {
	if (!first || !second) return first;
	const firstText =
		first.unit === second.unit ? `${first.text}/` : `${joinValueAndUnit(first)} · `;
	return { text: firstText + second.text, unit: second.unit };
}

/** Joins values in one unit, with a dash for a missing one, so that "–/78" names its field. */
export function joinPairValues(values: readonly (FormattedValue | undefined)[]): FormattedValue {
	const missingValue = { text: '–', unit: values.find(Boolean)?.unit };
	return joinHeadlineValues(values.map((value) => value ?? missingValue)) ?? missingValue;
}
