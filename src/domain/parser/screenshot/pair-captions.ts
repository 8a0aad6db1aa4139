import type { ScreenLine } from './classify-lines';
import {
	getHorizontalGap,
	getVerticalGap,
	isMuchTaller,
	isSameColumn,
	isSameRow,
} from './frame-geometry';

interface Pair {
	readonly caption: ScreenLine;
	readonly value: ScreenLine;
	/** In pixels. */
	readonly gap: number;
}

/** Where a caption lies, seen from its value. */
type Direction = 'left' | 'right' | 'above' | 'below';

/** In multiples of the taller line's height. A caption on the left can be at any distance. */
const MAX_GAP = 2;
/** A screen positions its captions consistently, so a caption on the unusual side must be closer. */
const UNUSUAL_DIRECTION_FACTOR = 2;

function measureGap(
	{ frame: value }: ScreenLine,
	{ frame: other }: ScreenLine,
	direction: Direction,
): number {
	if (direction === 'left' || direction === 'right') {
		const side = other.left < value.left ? 'left' : 'right';
		return side === direction && isSameRow(value, other)
			? getHorizontalGap(value, other)
			: Infinity;
	}
	const side = other.top < value.top ? 'above' : 'below';
	return side === direction && isSameColumn(value, other)
		? getVerticalGap(value, other)
		: Infinity;
}

/** Returns those of `values` whose nearest line in `direction` is a caption. */
function listPairs(
	values: readonly ScreenLine[],
	lines: readonly ScreenLine[],
	direction: Direction,
): Pair[] {
	return values.flatMap((value) => {
		let nearest: Pair | undefined;
		for (const caption of lines) {
			const gap = caption === value ? Infinity : measureGap(value, caption, direction);
			if (gap < (nearest?.gap ?? Infinity)) nearest = { caption, value, gap };
		}
		if (nearest?.caption.role !== 'caption') return [];
		const maxGap = MAX_GAP * Math.max(value.frame.height, nearest.caption.frame.height);
		return direction === 'left' || nearest.gap <= maxGap ? nearest : [];
	});
}

function isTextOrBooleanLabel({ terms }: ScreenLine): boolean {
	return terms.every((term) =>
		term.kind === 'label'
			? !term.value.numericField && !term.value.isPartial
			: term.kind === 'symbol',
	);
}

/** Returns every possible pair, the likeliest first. */
function listCandidatePairs(lines: readonly ScreenLine[]): Pair[] {
	const values = lines.filter(({ role }) => role === 'value');
	const abovePairs = listPairs(values, lines, 'above');
	const belowPairs = listPairs(values, lines, 'below');
	const maxCount = Math.max(abovePairs.length, belowPairs.length);
	const verticalPairs = [abovePairs, belowPairs]
		.flatMap((pairs) => {
			const factor = pairs.length < maxCount ? UNUSUAL_DIRECTION_FACTOR : 1;
			return pairs.map((pair) => ({ ...pair, gap: pair.gap * factor }));
		})
		.sort((first, second) => first.gap - second.gap);

	// Words are a value only next to the label of a field that holds words.
	const words = lines.filter(
		({ role, terms }) => role !== 'value' && terms.some(({ kind }) => kind !== 'label'),
	);
	const usualDirection = belowPairs.length > abovePairs.length ? 'below' : 'above';
	const wordPairs = [
		...listPairs(words, lines, usualDirection).filter(
			({ gap, value }) => gap < value.frame.height,
		),
		...listPairs(words, lines, 'left'),
	].filter(({ caption }) => isTextOrBooleanLabel(caption));

	// A caption belongs to the large value above or below it, not to small text in its row.
	const rowPairs = listPairs(values, lines, 'left').filter(
		({ caption, value }) =>
			!verticalPairs.some(
				(pair) =>
					pair.caption === caption &&
					pair.gap < caption.frame.height &&
					isMuchTaller(pair.value.frame, value.frame),
			),
	);
	const rightPairs = listPairs(values, lines, 'right');
	// A label that is as close as a unit belongs to the value: "3.24 pH".
	const suffixPairs = rightPairs.filter(
		({ caption, gap }) => caption.terms[0]?.kind === 'label' && gap < caption.frame.height / 2,
	);
	return [...rowPairs, ...suffixPairs, ...verticalPairs, ...wordPairs, ...rightPairs];
}

/** Returns the caption of each value that has one. A line is in at most one pair. */
export function pairCaptions(lines: readonly ScreenLine[]): Map<ScreenLine, ScreenLine> {
	const captionByValue = new Map<ScreenLine, ScreenLine>();
	const pairedLines = new Set<ScreenLine>();
	for (const { caption, value } of listCandidatePairs(lines)) {
		if (pairedLines.has(value) || pairedLines.has(caption)) continue;
		captionByValue.set(value, caption);
		pairedLines.add(value).add(caption);
	}
	return captionByValue;
}
