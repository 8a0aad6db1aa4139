import type { DecimalSeparator } from './numeral';

export type DateOrder = 'day-first' | 'month-first';

const MONTH_FIRST_LOCALE_PATTERN = /^(?:en$|en-(?:US|CA|PH)\b|(?:fil|hu|ja|ko|lt|mn|zh)\b)/i;

export function getDecimalSeparator(locale: string): DecimalSeparator {
	return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

export function getDateOrder(locale: string): DateOrder {
	return MONTH_FIRST_LOCALE_PATTERN.test(locale) ? 'month-first' : 'day-first';
}
