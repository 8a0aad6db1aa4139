import type { TextRange } from '@/domain/parser/parse-result';

interface TextSegment {
	readonly start: number;
	readonly text: string;
	readonly isInRange: boolean;
}

/** Splits `text` at the edges of `ranges`, which are ordered by start and may overlap. */
export function splitText(text: string, ranges: readonly TextRange[]): TextSegment[] {
	const segments: TextSegment[] = [];
	let start = 0;

	function appendSegment(end: number, isInRange: boolean): void {
		if (end <= start) return;
		segments.push({ start, text: text.slice(start, end), isInRange });
		start = end;
	}

	for (const range of ranges) {
		appendSegment(range.start, false);
		appendSegment(range.end, true);
	}
	appendSegment(text.length, false);
	return segments;
}
