import type { TextRange } from '@/domain/parser/parse-result';

/** A number with its decimal, group and time separators, or a word. */
const TOKEN_PATTERN = /\d+(?:[.,:]\d+)*|\p{L}+/gu;

export function listTokens(text: string): string[] {
	return text.match(TOKEN_PATTERN) ?? [];
}

export function hasOverlap(left: TextRange, right: TextRange): boolean {
	return left.start < right.end && right.start < left.end;
}

/** Returns the ranges of `text` in `note` that split no token, so "9" occurs neither in "19" nor in "9.5". */
export function listOccurrences(note: string, text: string): TextRange[] {
	const tokens = [...note.matchAll(TOKEN_PATTERN)];
	const isInsideToken = (offset: number): boolean =>
		tokens.some((token) => token.index < offset && offset < token.index + token[0].length);

	const ranges: TextRange[] = [];
	let start = text === '' ? -1 : note.indexOf(text);
	while (start >= 0) {
		const end = start + text.length;
		if (!isInsideToken(start) && !isInsideToken(end)) ranges.push({ start, end });
		start = note.indexOf(text, end);
	}
	return ranges;
}

/** Returns the occurrences of `text` in `note` that overlap none of `usedRanges`. */
export function listUnusedOccurrences(
	note: string,
	text: string,
	usedRanges: readonly TextRange[],
): TextRange[] {
	return listOccurrences(note, text).filter(
		(range) => !usedRanges.some((usedRange) => hasOverlap(range, usedRange)),
	);
}
