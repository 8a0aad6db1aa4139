import { formatISO } from 'date-fns/formatISO';

import type { FieldDef, FieldValue } from '@tare/protocol/field';

import { translateTokens } from './languages/translate-tokens';
import { createNumericParser } from './numeric-parser';
import type { ParseOptions } from './parse-result';
import { parseBooleanWord } from './readers/boolean-words';
import { getDateOrder, getDecimalSeparator } from './readers/locale-conventions';
import { readDate } from './readers/read-date';
import { getText, tokenizeText } from './readers/tokenize-text';

/** Also reads a value beside the field's own unit, as the app prints it: "5:30 /km" or "-£5.00". */
function parseNumericInput(field: FieldDef, text: string, locale: string): number | undefined {
	const decimalSeparator = getDecimalSeparator(locale);
	const parseText = createNumericParser(field, {
		locale,
		decimalSeparator,
		rejectsAmbiguousDot: true,
	});
	return parseText(text) ?? parseText(removeUnit(text, field.unit));
}

/** Removes `unit` from the end of `text`, or from its start after an optional sign. */
function removeUnit(text: string, unit?: string): string {
	if (!unit) return text;
	if (text.endsWith(unit)) {
		const rest = text.slice(0, -unit.length);
		// The "g" of "5 mg" is part of another unit.
		return unit.startsWith('/') || /[\d\s]$/.test(rest) ? rest : text;
	}
	return text.replace(/^[-−]/, '').startsWith(unit) ? text.replace(unit, '') : text;
}

/**
 * Reads `text` as one value of `field`. Returns undefined if any of it is unreadable or its unit is
 * not convertible. A value outside the field's limits is returned, so that validation reports it.
 */
export function parseFieldInput(
	field: FieldDef,
	text: string,
	{ locale, language = locale, referenceTime }: ParseOptions,
): FieldValue | undefined {
	const trimmedText = text.trim();
	switch (field.type) {
		case 'number':
		case 'duration':
			return parseNumericInput(field, trimmedText, locale);
		case 'text':
			return trimmedText === '' ? undefined : trimmedText;
		case 'bool': {
			const tokens = tokenizeText(trimmedText);
			return tokens.length === 1 ? parseBooleanWord(getText(tokens, 0)) : undefined;
		}
		case 'date': {
			const tokens = translateTokens(tokenizeText(trimmedText), trimmedText, language);
			const date = readDate(tokens, 0, { dateOrder: getDateOrder(locale), referenceTime });
			return date?.nextIndex === tokens.length
				? formatISO(date.value, { representation: 'date' })
				: undefined;
		}
	}
}

/** Returns every digit of `value`, without group separators or an exponent. */
function formatDecimal(value: number, locale: string): string {
	const [mantissa = '', exponentText] = String(Math.abs(value)).split('e');
	const exponent = Number(exponentText ?? 0);
	const digits = mantissa.replace('.', '');
	let text = mantissa;
	if (exponent < 0) text = `0.${'0'.repeat(-exponent - 1)}${digits}`;
	if (exponent > 0) text = digits.padEnd(exponent + 1, '0');
	return (value < 0 ? '-' : '') + text.replace('.', getDecimalSeparator(locale));
}

/** Writes units instead of colons, since the meaning of "7:40" depends on the field. */
function formatDurationInput(totalSeconds: number, locale: string): string {
	if (totalSeconds < 60 || !Number.isInteger(totalSeconds))
		return `${formatDecimal(totalSeconds, locale)}s`;
	const parts = [
		{ count: Math.floor(totalSeconds / 3600), symbol: 'h' },
		{ count: Math.floor(totalSeconds / 60) % 60, symbol: 'm' },
		{ count: totalSeconds % 60, symbol: 's' },
	];
	return parts
		.filter(({ count }) => count > 0)
		.map(({ count, symbol }) => `${count}${symbol}`)
		.join(' ');
}

/** Returns the input text that `parseFieldInput` reads as exactly `value`. */
export function formatFieldInput(field: FieldDef, value: FieldValue, locale: string): string {
	if (typeof value === 'string') return value;
	if (typeof value === 'boolean') return value ? 'yes' : 'no';
	return field.type === 'duration'
		? formatDurationInput(value, locale)
		: formatDecimal(value, locale);
}
