import type { TextRange } from '@/domain/parser/parse-result';

interface TextSegment<Range> {
	readonly start: number;
	readonly text: string;
	/** Absent between the ranges. */
	readonly range?: Range;
}

/** Splits `text` at the edges of `ranges`, which may overlap. */
export function splitText<Range extends TextRange>(
	text: string,
	ranges: readonly Range[],
): TextSegment<Range>[] {
	const segments: TextSegment<Range>[] = [];
	let start = 0;

	function appendSegment(end: number, range?: Range): void {
		if (end <= start) return;
		segments.push({ start, text: text.slice(start, end), range });
		start = end;
	}

	for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
		appendSegment(range.start);
		appendSegment(range.end, range);
	}
	appendSegment(text.length);
	return segments;
}
