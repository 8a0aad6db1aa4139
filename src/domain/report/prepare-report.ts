import { type ChartField, ENTRY_COUNT_FIELD } from '@/domain/chart/chart-fields';
import { type ChartData, prepareChart } from '@/domain/chart/prepare-chart';
import type { Column } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import { createSeriesInSlices } from '@/domain/series/create-series';
import {
	ENTRY_COUNT_COLUMN,
	getSeriesKind,
	isSeriesLoaded,
	type Series,
} from '@/domain/series/series';
import {
	type GroupFigures,
	type SeriesFigures,
	summarizeGroups,
	summarizeSeries,
} from '@/domain/series/summarize-groups';
import { computeTargetHistory, type TargetHistory } from '@/domain/targets/target-history';
import { type ColumnTarget, listChartTargets } from '@/domain/targets/topic-targets';
import type { TimeSlicer } from '@/domain/time-slicer';
import { createValueReader } from '@/domain/value-reader';
import type { FieldValue } from '@tare/protocol/field';

import type { ReportSettings } from './report-settings';

/** About 120 pages. */
export const MAX_REPORT_ENTRY_COUNT = 5000;

const MAX_CHART_COUNT = 6;

export interface ReportChart extends ChartData {
	readonly targets: readonly (ColumnTarget & { readonly history?: TargetHistory })[];
}

export interface FieldSummary extends SeriesFigures {
	readonly columns: ChartField['columns'];
	readonly groups: readonly GroupFigures[];
}

export interface Report {
	/** Oldest first. */
	readonly entries: readonly Entry[];
	/** Each column's values, in the order of `entries`. */
	readonly valuesByColumn: ReadonlyMap<Column, readonly (FieldValue | undefined)[]>;
	/** The columns that have a value, with a headline pair as one field. */
	readonly fields: readonly ChartField[];
	readonly charts: readonly ReportChart[];
	readonly summaries: readonly FieldSummary[];
}

export function isReportLoaded({ source, columns, interval, span }: ReportSettings): boolean {
	if (span.kind === 'all') return source.newestUnloadedTimestamp === undefined;
	return [ENTRY_COUNT_COLUMN, ...columns].every((column) =>
		isSeriesLoaded(source, column, interval),
	);
}

function groupColumns(
	columns: readonly Column[],
	chartFields: readonly ChartField[],
): ChartField[] {
	const fields = columns.map(
		(column): ChartField =>
			chartFields.find((field) => field.columns.includes(column)) ?? {
				id: column.id,
				columns: [column],
			},
	);
	return [...new Set(fields)];
}

async function addTargets(
	chart: ChartData,
	settings: ReportSettings,
	slicer: TimeSlicer,
): Promise<ReportChart> {
	const targets: ReportChart['targets'][number][] = [];
	for (const columnTarget of listChartTargets(settings.targets, chart.request)) {
		const series = chart.series.find(({ column }) => column.id === columnTarget.column.id);
		const history =
			series &&
			(await computeTargetHistory({ ...settings, ...columnTarget, series }, slicer));
		targets.push({ ...columnTarget, history });
	}
	return { ...chart, targets };
}

/** One line through squats and deadlifts means nothing, so each frequent name gets its own. */
async function prepareCharts(settings: ReportSettings, slicer: TimeSlicer): Promise<ReportChart[]> {
	const { split, barUnit, chartField } = settings;
	const isByName = !barUnit && split?.kind === 'field' && split.field.isEntryName;
	const chartRequest = {
		...settings,
		columns: chartField.columns,
		split: isByName ? split : undefined,
	};
	const wholeChart = await prepareChart(chartRequest, slicer);
	if (!wholeChart.summaries.some(Boolean)) return [];
	if (wholeChart.groups.length < 2) return [await addTargets(wholeChart, settings, slicer)];

	const chartedGroups = wholeChart.groups.filter(({ entryCount }) => entryCount > 1);
	const charts: ReportChart[] = [];
	for (const group of chartedGroups.slice(0, MAX_CHART_COUNT)) {
		charts.push(
			await addTargets(
				await prepareChart({ ...chartRequest, group }, slicer),
				settings,
				slicer,
			),
		);
	}
	return charts;
}

async function summarizeField(
	{ source, interval, split, firstWeekday }: ReportSettings,
	{ columns }: ChartField,
	slicer: TimeSlicer,
): Promise<FieldSummary> {
	const series: Series[] = [];
	for (const column of columns) {
		series.push(await createSeriesInSlices(source, column, interval, slicer));
	}
	// A meter's use is spread over whole days, so it has no time of day.
	const canSplit =
		split &&
		split.id !== columns[0].id &&
		!(split.kind === 'time-of-day' && getSeriesKind(columns[0]) === 'meter');
	const groups = canSplit ? await summarizeGroups(series, split, firstWeekday, slicer) : [];
	return { ...summarizeSeries(series), columns, groups };
}

/** `entries` are those of `settings.interval`, oldest first. */
export async function prepareReport(
	settings: ReportSettings,
	entries: readonly Entry[],
	slicer: TimeSlicer,
): Promise<Report> {
	const { topic, entryList } = settings.source;
	const valuesByColumn = new Map<Column, (FieldValue | undefined)[]>();
	for (const column of settings.columns) {
		const readValue = createValueReader(
			topic,
			column,
			entryList.iterateBefore(settings.interval.start),
		);
		const values = await slicer.mapItems(entries, readValue);
		if (values.some((value) => value !== undefined)) valuesByColumn.set(column, values);
	}

	const fields = groupColumns([...valuesByColumn.keys()], settings.chartFields);
	const numericFields = fields.filter((field) => settings.chartFields.includes(field));
	const summaries: FieldSummary[] = [];
	for (const field of numericFields.length > 0 ? numericFields : [ENTRY_COUNT_FIELD]) {
		summaries.push(await summarizeField(settings, field, slicer));
	}
	return {
		entries,
		valuesByColumn,
		fields,
		summaries,
		charts: await prepareCharts(settings, slicer),
	};
}
