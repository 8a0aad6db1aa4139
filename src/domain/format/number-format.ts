export interface NumberFormatter {
	/** Shows every digit of a stored value, with the locale's separators. */
	readonly formatNumber: (value: number) => string;
}

export function createNumberFormatter(locale: string): NumberFormatter {
	const numberFormat = new Intl.NumberFormat(locale, { maximumSignificantDigits: 15 });
	// Adding zero turns -0 into 0.
	const formatNumber = (value: number): string => numberFormat.format(value + 0);
	return {
		formatNumber,
	};
}
