/** A character that starts a formula, after any apostrophes, so that escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. Not for numbers. */
export function escapeFormula(text: string): string {
	return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
	return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
