import { msg } from '@lingui/core/macro';
import { extent } from 'd3-array';

import type { Formatter } from '@/domain/format/formatter';
import type { TimeInterval } from '@/domain/series/period';
import type { DataPoint } from '@/domain/series/series';

export function describeChartInterval(formatter: Formatter, { start, end }: TimeInterval): string {
	const startDate = formatter.formatDate(start, 'dayMonthYear');
	const endDate = formatter.formatDate(end, 'dayMonthYear');
	return formatter.translate(
		startDate === endDate
			? msg`Chart of ${startDate}.`
			: msg`Chart from ${startDate} to ${endDate}.`,
	);
}

/** Returns, for example, "Time: lowest 23 s, highest 32 s, latest 27 s." */
export function describeSeries(
	{ translate }: Formatter,
	name: string,
	points: readonly DataPoint[],
	formatPointValue: (value: number) => string,
): string {
	const [min, max] = extent(points, ({ value }) => value);
	const lastPoint = points.at(-1);
	if (!lastPoint || min === undefined) return translate(msg`${name}: no values.`);
	const lastValue = formatPointValue(lastPoint.value);
	if (points.length === 1) return `${name}: ${lastValue}.`;
	const minValue = formatPointValue(min);
	const maxValue = formatPointValue(max);
	return translate(msg`${name}: lowest ${minValue}, highest ${maxValue}, latest ${lastValue}.`);
}
