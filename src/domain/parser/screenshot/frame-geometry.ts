import type { TextFrame } from '@/domain/recognized-line';

/** Smaller differences in height come from the glyphs, not from the font size. */
const FONT_SIZE_RATIO = 1.3;

/** Returns the horizontal distance between two frames; negative if they overlap. */
export function getHorizontalGap(first: TextFrame, second: TextFrame): number {
	return (
		Math.max(first.left, second.left) -
		Math.min(first.left + first.width, second.left + second.width)
	);
}

/** Returns the vertical distance between two frames; negative if they overlap. */
export function getVerticalGap(first: TextFrame, second: TextFrame): number {
	return (
		Math.max(first.top, second.top) -
		Math.min(first.top + first.height, second.top + second.height)
	);
}

export function isSameRow(first: TextFrame, second: TextFrame): boolean {
	return -getVerticalGap(first, second) > Math.min(first.height, second.height) / 2;
}

export function isSameColumn(first: TextFrame, second: TextFrame): boolean {
	return -getHorizontalGap(first, second) > Math.min(first.width, second.width) / 3;
}

export function isMuchTaller(first: TextFrame, second: TextFrame): boolean {
	return first.height >= FONT_SIZE_RATIO * second.height;
}
