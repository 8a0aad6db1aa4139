import type { Cell } from '@/domain/import/sheet';

const TEXT_PLACEHOLDER_PATTERN = /^(?:[-–—]*|n\/a|unknown|null)$/i;
/** These can be meaningful as text: "Na", "?". */
const VALUE_PLACEHOLDER_PATTERN = /^(?:[-:.?]+|n\.?a\.?|k\.a\.|nan|\\N)$/i;

/** Returns whether a cell of a text column is empty or stands for a missing value. */
export function isTextPlaceholder(cell: Cell): boolean {
	return typeof cell === 'string' && TEXT_PLACEHOLDER_PATTERN.test(cell);
}

/** Returns whether a cell of any other column is empty or stands for a missing value. */
export function isPlaceholder(cell: Cell): boolean {
	return (
		isTextPlaceholder(cell) ||
		(typeof cell === 'string' && VALUE_PLACEHOLDER_PATTERN.test(cell))
	);
}
