const UNNORMALIZED_PATTERN = /[\0\r\u0300-\u036f\u3099\u309a]/;

/** Trims `text`, removes NUL padding and carriage returns, and composes accents. */
export function normalizeCellText(text: string): string {
	const trimmedText = text.trim();
	if (!UNNORMALIZED_PATTERN.test(trimmedText)) return trimmedText;
	return trimmedText
		.replace(/[\0\r]/g, '')
		.normalize('NFC')
		.trim();
}
