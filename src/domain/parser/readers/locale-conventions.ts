import type { DecimalSeparator } from './numeral';

export type DateOrder = 'day-first' | 'month-first';

export function getDecimalSeparator(locale: string): DecimalSeparator {
	return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

export function getDateOrder(locale: string): DateOrder {
	const text = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 23));
	return text.indexOf('11') < text.indexOf('23') ? 'month-first' : 'day-first';
}
