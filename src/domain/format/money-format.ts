const CURRENCY_SYMBOL_PATTERN = /^[A-Z]{0,2}[$£€¥₹₩₪₺₽₴₱₦₫฿]$/;
const CURRENCY_WORDS = new Set(
	`AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD HUF INR JPY KRW MXN NOK NZD PLN SEK SGD TRY USD ZAR
	kr Kč zł`.split(/\s+/),
);
const CURRENCIES_WITHOUT_DECIMALS = ['¥', '₩', '₫', 'JPY', 'KRW'];
const MAX_DECIMAL_COUNT = 6;

interface MoneyUnit {
	/** As the user wrote it, such as "£" or "CHF". */
	readonly currency: string;
	readonly decimalCount: number;
	/** The "/l" of "£/l". */
	readonly rateUnit?: string;
}

export interface MoneyFormatter {
	/** Returns, for example, "£19.90" or "19,90 €". */
	readonly formatMoney: (value: number, unit: MoneyUnit) => string;
}

/** Returns undefined unless `unit` is a currency, or a currency per something. */
export function parseMoneyUnit(unit = ''): MoneyUnit | undefined {
	const [currency = ''] = unit.split('/', 1);
	if (!CURRENCY_WORDS.has(currency) && !CURRENCY_SYMBOL_PATTERN.test(currency)) return undefined;
	return {
		currency,
		decimalCount: CURRENCIES_WITHOUT_DECIMALS.includes(currency) ? 0 : 2,
		rateUnit: unit.slice(currency.length) || undefined,
	};
}

export function createMoneyFormatter(locale: string): MoneyFormatter {
	const formatByCurrency = new Map<string, Intl.NumberFormat>();

	// "$" and "kr" name no single currency, so the user's text takes the euro's position.
	function formatMoney(value: number, { currency, decimalCount }: MoneyUnit): string {
		const format =
			formatByCurrency.get(currency) ??
			new Intl.NumberFormat(locale, {
				style: 'currency',
				currency: 'EUR',
				currencyDisplay: CURRENCY_WORDS.has(currency) ? 'code' : 'narrowSymbol',
				minimumFractionDigits: decimalCount,
				maximumFractionDigits: MAX_DECIMAL_COUNT,
			});
		formatByCurrency.set(currency, format);
		// Adding zero turns -0 into 0.
		return format.format(value + 0).replace(/€|EUR/, () => currency);
	}

	return { formatMoney };
}
