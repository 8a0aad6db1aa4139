export type DecimalSeparator = '.' | ',';

const UNGROUPED_PATTERN = /^\d+(?:[.,]\d+)?$/;
// Two-digit groups are the Indian system: 12,34,567.
const COMMA_GROUPED_PATTERN = /^(?:[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?$/;
const DOT_GROUPED_PATTERN = /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;

/** Returns whether `text`, which consists of digits, dots and commas, is one number. */
export function isNumeral(text: string): boolean {
	return (
		UNGROUPED_PATTERN.test(text) ||
		COMMA_GROUPED_PATTERN.test(text) ||
		DOT_GROUPED_PATTERN.test(text)
	);
}

/**
 * Returns the values that a numeral can have, the likeliest first. `decimalSeparator` only decides
 * a numeral such as "1,240", whose one separator could also be a group separator.
 */
export function parseNumeral(text: string, decimalSeparator: DecimalSeparator): number[] {
	const hasComma = text.includes(',');
	if (!hasComma && !text.includes('.')) return [Number(text)];

	if (!UNGROUPED_PATTERN.test(text)) {
		const digits = text.replace(COMMA_GROUPED_PATTERN.test(text) ? /,/g : /\./g, '');
		return [Number(digits.replace(',', '.'))];
	}
	const decimalValue = Number(hasComma ? text.replace(',', '.') : text);
	if (text.includes(decimalSeparator)) return [decimalValue];
	const isGrouped = (hasComma ? COMMA_GROUPED_PATTERN : DOT_GROUPED_PATTERN).test(text);
	return isGrouped ? [Number(text.replace(/[.,]/, '')), decimalValue] : [decimalValue];
}
