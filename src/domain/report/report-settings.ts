import { z } from 'zod';

import { type ChartField, ENTRY_COUNT_FIELD, listChartFields } from '@/domain/chart/chart-fields';
import { resolveChartSettings } from '@/domain/chart/chart-settings';
import { type ChartSpan, getSpanInterval } from '@/domain/chart/chart-span';
import { type Column, getColumnsWithNameFirst } from '@/domain/columns';
import type { CustomDateRange } from '@/domain/query/date-range';
import {
	type BarUnit,
	type CalendarContext,
	choosePeriodUnit,
	type TimeInterval,
} from '@/domain/series/period';
import { isAdditive, type SeriesSource } from '@/domain/series/series';
import { listSplits, type Split } from '@/domain/series/split';
import type { ColumnTarget } from '@/domain/targets/topic-targets';
import type { TopicView } from '@/domain/topic-view';

const customRangeSchema = z
	.object({ from: z.iso.date(), to: z.iso.date() })
	.refine(({ from, to }) => from <= to);

/** What the user chose. It starts as the view of the topic's screen. */
export interface ReportChoices extends TopicView {
	readonly excludedColumnIds: readonly string[];
	readonly includesNotes: boolean;
}

/** No column, chart field, split or target here is one that the user excluded. */
export interface ReportSettings extends CalendarContext {
	readonly source: SeriesSource;
	readonly span: ChartSpan;
	readonly interval: TimeInterval;
	readonly columns: readonly Column[];
	readonly chartFields: readonly ChartField[];
	readonly chartField: ChartField;
	readonly barUnit?: BarUnit;
	readonly splits: readonly Split[];
	readonly split?: Split;
	readonly targets: readonly ColumnTarget[];
	readonly choices: ReportChoices;
}

export function parseCustomRange(from?: string, to?: string): CustomDateRange | undefined {
	const { data } = customRangeSchema.safeParse({ from, to });
	return data && { kind: 'custom', ...data };
}

export function resolveReportSettings(
	source: SeriesSource,
	choices: ReportChoices,
	calendar: CalendarContext,
	targets: readonly ColumnTarget[],
): ReportSettings {
	const { topic, isShared } = source;
	const view = resolveChartSettings(source, choices, calendar, targets);
	const isIncluded = ({ id }: { readonly id: string }): boolean =>
		!choices.excludedColumnIds.includes(id);
	const chartFields = listChartFields(topic).filter(({ columns }) => columns.every(isIncluded));
	const fieldId = choices.fieldId ?? view.field.id;
	const chartField =
		chartFields.find(({ id }) => id === fieldId) ?? chartFields[0] ?? ENTRY_COUNT_FIELD;
	const splits = listSplits(topic, isShared).filter(isIncluded);
	const interval = getSpanInterval(view.span, view.spanContext);
	const viewBarUnit = chartField.id === view.field.id ? view.barUnit : undefined;
	const defaultBarUnit = isAdditive(chartField.columns[0])
		? choosePeriodUnit(interval)
		: undefined;

	return {
		...calendar,
		source,
		span: view.span,
		interval,
		columns: getColumnsWithNameFirst(topic).filter(isIncluded),
		chartFields,
		chartField,
		barUnit: viewBarUnit ?? defaultBarUnit,
		splits,
		split: splits.find(({ id }) => id === (choices.splitId ?? view.split?.id)),
		targets: targets.filter(({ column }) => isIncluded(column)),
		choices,
	};
}
