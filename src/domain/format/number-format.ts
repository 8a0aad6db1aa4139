export interface NumberFormatter {
	/** Shows every digit of a stored value, with the locale's separators. */
	readonly formatNumber: (value: number) => string;
	/** Returns, for example, "1 entry" or "1,204 entries". */
	readonly formatCount: (count: number, singular: string, plural: string) => string;
}

export function createNumberFormatter(locale: string): NumberFormatter {
	const numberFormat = new Intl.NumberFormat(locale, { maximumSignificantDigits: 15 });
	// Adding zero turns -0 into 0.
	const formatNumber = (value: number): string => numberFormat.format(value + 0);
	return {
		formatNumber,
		formatCount: (count, singular, plural) =>
			`${formatNumber(count)} ${count === 1 ? singular : plural}`,
	};
}

/** Rounds a mean, a difference or a calculated value to the digits worth reading. */
export function roundDerivedNumber(value: number): number {
	const magnitude = Math.abs(value);
	if (magnitude >= 1000) return Math.round(value);
	if (magnitude >= 10) return Number(value.toFixed(1));
	// Specific gravity, such as 1.025, varies only in its third decimal.
	if (magnitude >= 1 && magnitude < 1.2) return Number(value.toFixed(3));
	return Number(value.toPrecision(3));
}
