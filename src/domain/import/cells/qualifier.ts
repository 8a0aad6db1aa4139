import type { Cell } from '@/domain/import/sheet';

const QUALIFIER_PATTERN =
	/^(?:[<>]=?|[≤≥~≈]|(?:ca|approx|aprox|env)\.?|about) ?(?=[-+−.,]?\d)|(?<=\d)\+$/i;

/** Returns whether `cell` is a limit or an estimate, such as "<0.03", "500+" or "~5". */
export function hasQualifier(cell: Cell): boolean {
	return typeof cell === 'string' && QUALIFIER_PATTERN.test(cell);
}

export function removeQualifier(text: string): string {
	return text.replace(QUALIFIER_PATTERN, '');
}
