import { getColumns } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { TimeSlicer } from '@/domain/time-slicer';

import { createSeriesInSlices } from './create-series';
import { getSeriesKind, type SeriesPoint, type SeriesSource } from './series';
import { summarizePoints, type Summary } from './summary';

/** Summarises each column over some of a topic's `entries`, newest first. Returns them by id. */
export async function summarizeEntries(
	source: SeriesSource,
	entries: readonly Entry[],
	slicer: TimeSlicer,
): Promise<Map<string, Summary>> {
	const interval = { start: entries.at(-1)?.measuredAt ?? 0, end: entries[0]?.measuredAt ?? 0 };
	const includedEntries = new Set<Entry>();
	await slicer.visitItems(entries, (entry) => includedEntries.add(entry));
	const summaryByColumnId = new Map<string, Summary>();
	for (const column of getColumns(source.topic)) {
		if (getSeriesKind(column) === 'none') continue;
		const series = await createSeriesInSlices(source, column, interval, slicer);
		const points: SeriesPoint[] = [];
		await slicer.visitItems(series.points, (point) => {
			if (includedEntries.has(point.entry)) points.push(point);
		});
		const summary = summarizePoints(points);
		if (summary) summaryByColumnId.set(column.id, summary);
	}
	return summaryByColumnId;
}
