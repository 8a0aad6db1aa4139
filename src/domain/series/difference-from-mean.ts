import type { Column } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { createSameNameFilter } from '@/domain/fields/entry-name';

import { createSeries } from './create-series';
import type { TimeInterval } from './period';
import { getSeriesKind, type SeriesSource } from './series';
import { removeCancellationError, summarizePoints } from './summary';

/**
 * Returns the value of `entry` minus the mean of the entries of its name in `interval`. Undefined
 * if no other one has a value, and for a meter, whose readings have no meaningful mean.
 */
export function computeDifferenceFromMean(
	source: SeriesSource,
	column: Column,
	entry: Entry,
	interval: TimeInterval,
): number | undefined {
	if (getSeriesKind(column) === 'meter') return undefined;
	const instant = { start: entry.measuredAt, end: entry.measuredAt };
	const entryPoint = createSeries(source, column, instant).points.find(
		(point) => point.entry.id === entry.id,
	);
	const hasSameName = createSameNameFilter(source.topic, entry.values);
	const points = createSeries(source, column, interval).points.filter((point) =>
		hasSameName(point.entry),
	);
	const summary = summarizePoints(points);
	const isAlone = points.every((point) => point.entry.id === entry.id);
	if (!entryPoint || !summary || isAlone) return undefined;
	return removeCancellationError(entryPoint.value - summary.mean, summary);
}
