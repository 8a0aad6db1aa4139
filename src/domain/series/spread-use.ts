import type { Entry } from '@/domain/entry';

import { getDayStart, type TimeInterval } from './period';
import type { SeriesPoint } from './series';

interface MeterChange {
	readonly amount: number;
	/** The time of the previous reading. */
	readonly startTime: number;
}

/**
 * Spreads `amount` evenly from `startTime` to the reading `entry`, and returns the part within
 * `interval` as one point per local day. The last day's point is at the reading itself.
 */
export function spreadUse(
	entry: Entry,
	{ amount, startTime }: MeterChange,
	interval: TimeInterval,
): SeriesPoint[] {
	const { measuredAt } = entry;
	const durationMs = measuredAt - startTime;
	const points: SeriesPoint[] = [];
	let start = Math.max(startTime, interval.start);
	while (start <= interval.end) {
		const end = Math.min(getDayStart(start, 1), interval.end + 1);
		if (end > measuredAt) {
			const fraction = durationMs === 0 ? 1 : (measuredAt - start) / durationMs;
			points.push({ timestamp: measuredAt, value: amount * fraction, entry });
			break;
		}
		const value = (amount * (end - start)) / durationMs;
		points.push({ timestamp: end - 1, value, entry, isInterpolated: true });
		start = end;
	}
	return points;
}

/** Appends `interval`, which ends last, and merges it with the intervals that it touches. */
export function extendCoverage(coverage: TimeInterval[], interval: TimeInterval): void {
	let { start } = interval;
	for (let last = coverage.at(-1); last && last.end >= start; last = coverage.at(-1)) {
		start = Math.min(start, last.start);
		coverage.pop();
	}
	coverage.push({ start, end: interval.end });
}
