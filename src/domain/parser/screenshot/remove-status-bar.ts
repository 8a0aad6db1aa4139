import type { RecognizedLine } from '@/domain/recognized-line';

import { isSameRow } from './frame-geometry';

const CLOCK_OR_BATTERY_PATTERN = /\b\d\d?:\d\d\b|\d ?%/;
/** The status bar's distance from the top edge, in multiples of its text height. */
const MAX_TOP_OFFSET = 2;
/** The height of the status bar's text, in multiples of the median line's. */
const MAX_HEIGHT_RATIO = 2;

/** Removes the top row if it shows a clock or a battery level in small text. */
export function removeStatusBar(lines: readonly RecognizedLine[]): readonly RecognizedLine[] {
	const frames = lines
		.map(({ frame }) => frame)
		.sort((first, second) => first.height - second.height);
	const medianHeight = frames[Math.floor(frames.length / 2)]?.height ?? 0;
	const statusLine = lines.find(
		({ text, frame }) =>
			frame.top < MAX_TOP_OFFSET * frame.height &&
			frame.height < MAX_HEIGHT_RATIO * medianHeight &&
			CLOCK_OR_BATTERY_PATTERN.test(text),
	);
	return statusLine ? lines.filter(({ frame }) => !isSameRow(frame, statusLine.frame)) : lines;
}
