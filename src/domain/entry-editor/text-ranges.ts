import type { TextRange } from '@/domain/parser/parse-result';

/** A number with its decimal, group and time separators, or a word. */
const TOKEN_PATTERN = /\d+(?:[.,:]\d+)*|\p{L}+/gu;

/** An edit that removes more than this share of a range replaces it. The rest is equal by chance. */
const MAX_REMOVED_SHARE = 0.8;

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

/** Returns the lengths of the common prefix and the common suffix, which can overlap. */
function measureCommonEnds(left: string, right: string): [number, number] {
	const maxLength = Math.min(left.length, right.length);
	let prefixLength = 0;
	while (prefixLength < maxLength && left[prefixLength] === right[prefixLength])
		prefixLength += 1;
	let suffixLength = 0;
	while (suffixLength < maxLength && left.at(-1 - suffixLength) === right.at(-1 - suffixLength)) {
		suffixLength += 1;
	}
	return [prefixLength, suffixLength];
}

/** Returns what remains in `note` of a range of `previousNote`, unless it was deleted or replaced. */
export function moveRange(
	{ start, end }: TextRange,
	previousNote: string,
	note: string,
): TextRange | undefined {
	const [prefixLength, suffixLength] = measureCommonEnds(previousNote, note);
	const suffixStart = previousNote.length - suffixLength;
	const offset = note.length - previousNote.length;
	if (end <= prefixLength) return { start, end };
	if (start >= suffixStart) return { start: start + offset, end: end + offset };

	const removedLength = Math.max(suffixStart - prefixLength, -offset);
	if (removedLength > (end - start) * MAX_REMOVED_SHARE) {
		return listOccurrences(note, previousNote.slice(start, end)).find(
			(range) => range.end > prefixLength && range.start < suffixStart + offset,
		);
	}
	return {
		start: start <= prefixLength ? start : suffixStart + offset,
		end: end >= suffixStart ? end + offset : prefixLength,
	};
}
