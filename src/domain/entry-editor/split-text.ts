import type { TextRange } from '@/domain/parser/parse-result';

interface TextSegment<Range> {
	readonly start: number;
	readonly text: string;
	/** Absent between the ranges. */
	readonly range?: Range;
}

/** The text between two values of one notation, as in "5x5" and "121/78". */
const CONNECTOR_PATTERN = /^[x×/]$/i;

/** Splits `text` at the edges of `ranges`, which may overlap. A connector joins the range after it. */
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
		const isConnected = start > 0 && CONNECTOR_PATTERN.test(text.slice(start, range.start));
		if (!isConnected) appendSegment(range.start);
		appendSegment(range.end, range);
	}
	appendSegment(text.length);
	return segments;
}
