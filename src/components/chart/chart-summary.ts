import { extent } from 'd3-array';

import type { Formatter } from '@/domain/format/formatter';
import type { TimeInterval } from '@/domain/series/period';
import type { DataPoint } from '@/domain/series/series';

export function describeChartInterval(formatter: Formatter, { start, end }: TimeInterval): string {
	const startText = formatter.formatDate(start, 'dayMonthYear');
	const endText = formatter.formatDate(end, 'dayMonthYear');
	return startText === endText
		? `Chart of ${startText}.`
		: `Chart from ${startText} to ${endText}.`;
}

/** Returns, for example, "Time: lowest 23 s, highest 32 s, latest 27 s." */
export function describeSeries(
	name: string,
	points: readonly DataPoint[],
	formatPointValue: (value: number) => string,
): string {
	const [min, max] = extent(points, ({ value }) => value);
	const lastPoint = points.at(-1);
	if (!lastPoint || min === undefined) return `${name}: no values.`;
	if (points.length === 1) return `${name}: ${formatPointValue(lastPoint.value)}.`;
	return `${name}: lowest ${formatPointValue(min)}, highest ${formatPointValue(max)}, latest ${formatPointValue(lastPoint.value)}.`;
}
