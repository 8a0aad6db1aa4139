import type { ScreenLine } from './classify-lines';
import { getHorizontalGap, getVerticalGap, isSameColumn, isSameRow } from './frame-geometry';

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
/** A screen places its captions consistently, so the rarer vertical direction must be much closer. */
const RARE_DIRECTION_FACTOR = 2;

function measureGap(
	{ frame: value }: ScreenLine,
	{ frame: other }: ScreenLine,
	direction: Direction,
): number {
	if (direction === 'left' || direction === 'right') {
		const isOnSide =
			isSameRow(value, other) && other.left < value.left === (direction === 'left');
		return isOnSide ? getHorizontalGap(value, other) : Infinity;
	}
	const isOnSide =
		isSameColumn(value, other) && other.top < value.top === (direction === 'above');
	return isOnSide ? getVerticalGap(value, other) : Infinity;
}

/** Returns the values whose nearest line in `direction` is a caption. */
function listPairs(lines: readonly ScreenLine[], direction: Direction): Pair[] {
	return lines.flatMap((value) => {
		if (value.role !== 'value') return [];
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

function listVerticalPairs(lines: readonly ScreenLine[]): Pair[] {
	const pairLists = [listPairs(lines, 'above'), listPairs(lines, 'below')];
	const maxCount = Math.max(...pairLists.map((pairs) => pairs.length));
	return pairLists
		.flatMap((pairs) =>
			pairs.map((pair) =>
				pairs.length < maxCount ? { ...pair, gap: pair.gap * RARE_DIRECTION_FACTOR } : pair,
			),
		)
		.sort((first, second) => first.gap - second.gap);
}

/** Returns the caption of each value that has one. A caption describes at most one value. */
export function pairCaptions(lines: readonly ScreenLine[]): Map<ScreenLine, ScreenLine> {
	const captionByValue = new Map<ScreenLine, ScreenLine>();
	const pairedCaptions = new Set<ScreenLine>();
	for (const { caption, value } of [
		...listPairs(lines, 'left'),
		...listVerticalPairs(lines),
		...listPairs(lines, 'right'),
	]) {
		if (captionByValue.has(value) || pairedCaptions.has(caption)) continue;
		captionByValue.set(value, caption);
		pairedCaptions.add(caption);
	}
	return captionByValue;
}
