import { sort } from 'd3-array';

import type { ConvertedRow } from './converted-row';
import type { UtcOffsetRange } from './import-layout';

function listOffsetRanges(rows: readonly ConvertedRow[]): UtcOffsetRange[] {
	const ranges: UtcOffsetRange[] = [];
	for (const { wallTime, measuredAt } of sort(rows, (row) => row.wallTime)) {
		if (wallTime === undefined) continue;
		const offsetMs = wallTime - measuredAt;
		const extendedRange = ranges.at(-1)?.offsetMs === offsetMs ? ranges.pop() : undefined;
		ranges.push({
			startTime: extendedRange?.startTime ?? wallTime,
			endTime: wallTime,
			offsetMs,
		});
	}
	return ranges;
}

/** Adds the offsets of `rows` to `earlierRanges`, which stay in order, oldest import first. */
export function addOffsetRanges(
	earlierRanges: readonly UtcOffsetRange[],
	rows: readonly ConvertedRow[],
): UtcOffsetRange[] {
	const ranges = [...earlierRanges];
	for (const range of listOffsetRanges(rows)) {
		const overlap = ranges.find(
			({ startTime, endTime, offsetMs }) =>
				offsetMs === range.offsetMs &&
				startTime <= range.endTime &&
				endTime >= range.startTime,
		);
		if (!overlap) {
			ranges.push(range);
			continue;
		}
		ranges[ranges.indexOf(overlap)] = {
			...range,
			startTime: Math.min(overlap.startTime, range.startTime),
			endTime: Math.max(overlap.endTime, range.endTime),
		};
	}
	return ranges;
}

/** Returns the timestamps that earlier imports gave the time of `row`, then its current one. */
export function listPossibleTimes(
	{ wallTime = NaN, measuredAt }: ConvertedRow,
	ranges: readonly UtcOffsetRange[],
): number[] {
	const earlierTimes = ranges
		.filter(({ startTime, endTime }) => wallTime >= startTime && wallTime <= endTime)
		.map(({ offsetMs }) => wallTime - offsetMs);
	return [...new Set([...earlierTimes, measuredAt])];
}
