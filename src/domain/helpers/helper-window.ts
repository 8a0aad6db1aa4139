import type { Column } from '@/domain/columns';
import type { HelperInput } from '@/domain/helper';
import { createSeries } from '@/domain/series/create-series';
import { getWindowInterval, type TimeInterval } from '@/domain/series/period';
import {
	type DataPoint,
	getReadingColumn,
	getSeriesKind,
	isSeriesLoaded,
	type SeriesSource,
} from '@/domain/series/series';
import { listPeriodTotals } from '@/domain/series/summarize-periods';

import { findHelperColumn } from './helper-columns';

export interface HelperWindow {
	readonly column: Column;
	readonly interval: TimeInterval;
	/** Oldest first. */
	readonly points: readonly DataPoint[];
}

/**
 * Returns the values that a helper reads, or undefined until they are loaded. Of a meter, an alert
 * and Latest read the readings, Total reads its use, and the others its use on each whole day.
 */
export function getHelperWindow(
	source: SeriesSource,
	helper: HelperInput,
	currentTime: number,
): HelperWindow | undefined {
	const field = findHelperColumn(source.topic, helper.fieldId);
	const stat = helper.kind === 'stat' ? helper.stat : undefined;
	const column =
		field && (helper.kind === 'alert' || stat === 'last' ? getReadingColumn(field) : field);
	const interval = getWindowInterval(helper.windowDays, currentTime);
	if (!column || !isSeriesLoaded(source, column, interval)) return undefined;

	const series = createSeries(source, column, interval);
	if (getSeriesKind(column) !== 'meter' || stat === 'sum') return series;
	const days = listPeriodTotals(series, { unit: 'day', firstWeekday: 0, currentTime });
	return { column, interval, points: days.filter(({ isComplete }) => isComplete) };
}
