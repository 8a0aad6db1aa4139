import { hasTotal } from '@/domain/aggregation';
import { type Column, getFormulaColumns } from '@/domain/columns';
import { findEntryNameField, getEntryName, getEntryNameKey } from '@/domain/fields/entry-name';
import { createSeries } from '@/domain/series/create-series';
import {
	type BarUnit,
	type CalendarContext,
	choosePeriodUnit,
	type TimeInterval,
} from '@/domain/series/period';
import {
	getReadingColumn,
	getSeriesKind,
	isAdditive,
	type SeriesPoint,
	type SeriesSource,
} from '@/domain/series/series';
import { type GroupName, listSplits, type Split } from '@/domain/series/split';
import type { ColumnTarget } from '@/domain/targets/topic-targets';
import type { ChartMode, GroupStat, TopicView } from '@/domain/topic-view';

import { type ChartField, ENTRY_COUNT_FIELD, listChartFields } from './chart-fields';
import {
	type ChartSpan,
	getSpanInterval,
	hasLegibleBarCount,
	type SpanContext,
	type SpanPreset,
	widenSpan,
} from './chart-span';

/** The defaults come from this many of the newest entries. */
const SAMPLE_ENTRY_COUNT = 100;

/** The default span is the shortest that holds this many of the newest values. */
const MIN_SHOWN_VALUE_COUNT = 3;

/** A topic with one field and no more entries than this offers no count and no split. */
export const MAX_SMALL_ENTRY_COUNT = 5;

/** A `TopicView` with a valid value for every choice. */
export interface ChartSettings {
	readonly fields: readonly ChartField[];
	readonly field: ChartField;
	/** The field's columns as `mode` shows them. */
	readonly columns: ChartField['columns'];
	readonly modes: readonly ChartMode[];
	readonly mode: ChartMode;
	/** Absent if `mode` shows each value. */
	readonly barUnit?: BarUnit;
	readonly span: ChartSpan;
	readonly spanContext: SpanContext;
	readonly splits: readonly Split[];
	readonly split?: Split;
	readonly groupStats: readonly GroupStat[];
	readonly groupStat: GroupStat;
	/** The group that the chart shows until the user picks one. */
	readonly initialGroup?: GroupName;
}

type Options<Value> = readonly [defaultValue: Value, ...others: Value[]];

function chooseOption<Value>(options: Options<Value>, value: Value | undefined): Value {
	return options.find((option) => option === value) ?? options[0];
}

function listModes({ columns: [column, pairedColumn] }: ChartField): Options<ChartMode> {
	const totalModes = ['totals', 'day', 'week', 'month'] as const;
	if (pairedColumn || !hasTotal(column)) return ['values'];
	if (getSeriesKind(column) === 'count') return totalModes;
	return isAdditive(column) ? [...totalModes, 'values'] : ['values', ...totalModes];
}

function listGroupStats([column, pairedColumn]: ChartField['columns']): Options<GroupStat> {
	if (pairedColumn || !hasTotal(column)) return ['mean', 'max'];
	if (getSeriesKind(column) === 'amount') return ['sum', 'mean', 'max'];
	return isAdditive(column) ? ['sum'] : ['mean', 'sum', 'max'];
}

function listSamplePoints(source: SeriesSource, column: Column): readonly SeriesPoint[] {
	const start = source.entryList.getNewest(SAMPLE_ENTRY_COUNT).at(-1)?.measuredAt ?? 0;
	return createSeries(source, getReadingColumn(column), { start, end: Infinity }).points;
}

/** Leaves out the fields that no entry has, except the headline and `selectedFieldId`. */
function listOfferedFields(source: SeriesSource, selectedFieldId?: string): ChartField[] {
	const { entryCount } = source.entryList;
	const fields = listChartFields(source.topic);
	if (entryCount <= MAX_SMALL_ENTRY_COUNT && fields.length === 2) return fields.slice(0, 1);

	const isSampleComplete =
		entryCount <= SAMPLE_ENTRY_COUNT && source.newestUnloadedTimestamp === undefined;
	if (!isSampleComplete) return fields;
	return fields.filter(
		({ id, columns }, index) =>
			index === 0 ||
			id === selectedFieldId ||
			listSamplePoints(source, columns[0]).length > 0,
	);
}

/** A level that a formula multiplies into an amount, as Weight is in Volume, leads with its record. */
function chooseInitialGroupStat({ topic }: SeriesSource, column: Column): GroupStat | undefined {
	const isAmountOperand = getFormulaColumns(topic).some(
		({ meaning, calculation }) =>
			meaning === 'amount' &&
			calculation?.changedFields.length === 0 &&
			calculation.operandFields.some(({ id }) => id === column.id),
	);
	return isAmountOperand && getSeriesKind(column) === 'level' ? 'max' : undefined;
}

function chooseInitialSpan(points: readonly SeriesPoint[], context: SpanContext): ChartSpan {
	const newestPoints = points.slice(-MIN_SHOWN_VALUE_COUNT);
	const weekStart = getSpanInterval({ kind: '7-days' }, context).start;
	const shortestKind = context.entryInterval.start >= weekStart ? '7-days' : '30-days';
	const kinds: SpanPreset[] = points.length > 0 ? [shortestKind, '3-months', '12-months'] : [];
	const fittingKind = kinds.find((kind) => {
		const { start, end } = getSpanInterval({ kind }, context);
		return newestPoints.every(({ timestamp }) => timestamp >= start && timestamp <= end);
	});
	return { kind: fittingKind ?? 'all' };
}

/** One line through squats and deadlifts means nothing, so it starts with the newest name alone. */
function chooseInitialGroup(points: readonly SeriesPoint[], split?: Split): GroupName | undefined {
	const values = points.at(-1)?.entry.values;
	if (!values || split?.kind !== 'field' || !split.field.isEntryName) return undefined;
	const key = getEntryNameKey(split.field, values);
	const hasOtherNames = points.some(
		({ entry }) => getEntryNameKey(split.field, entry.values) !== key,
	);
	return key !== '' && hasOtherNames ? { key, value: values[split.id] } : undefined;
}

function findTargetUnit(targets: readonly ColumnTarget[], column: Column): BarUnit | undefined {
	const period = targets.find(({ target }) => target.fieldId === column.id)?.target.period;
	return isAdditive(column) && period !== 'entry' ? period : undefined;
}

/** Unless the user chose a unit, bars cover the target's period wherever the span allows. */
function chooseBarUnit(
	mode: ChartMode,
	interval: TimeInterval,
	targetUnit?: BarUnit,
): BarUnit | undefined {
	if (mode === 'values') return undefined;
	if (mode !== 'totals') return mode;
	return targetUnit && hasLegibleBarCount(interval, targetUnit)
		? targetUnit
		: choosePeriodUnit(interval);
}

export function resolveChartSettings(
	source: SeriesSource,
	view: TopicView,
	{ currentTime, firstWeekday }: CalendarContext,
	targets: readonly ColumnTarget[] = [],
): ChartSettings {
	const { topic, entryList } = source;
	const fields = listOfferedFields(source, view.fieldId);
	const field =
		fields.find(({ id }) => id === view.fieldId) ??
		fields.find(({ columns }) => listSamplePoints(source, columns[0]).length > 0) ??
		fields[0] ??
		ENTRY_COUNT_FIELD;
	const [column] = field.columns;
	const samplePoints = listSamplePoints(source, column);
	const modes = listModes(field);
	const mode = chooseOption(modes, view.mode);
	const isMeter = getSeriesKind(column) === 'meter';
	const showsReadings = isMeter && mode === 'values';

	// A meter's use is spread over whole days, so it has no time of day.
	const splits = listSplits(topic, source.isShared).filter(
		({ id, kind }) => id !== column.id && !(isMeter && kind === 'time-of-day'),
	);
	const hasNames = samplePoints.some(({ entry }) => getEntryName(topic, entry.values));
	const splitId = view.splitId ?? (hasNames ? findEntryNameField(topic)?.id : undefined);
	const split = splits.find(({ id }) => id === splitId);
	const groupStats = showsReadings ? (['max'] as const) : listGroupStats(field.columns);
	const groupStat = split && (view.groupStat ?? chooseInitialGroupStat(source, column));

	const entryInterval = {
		start: entryList.getOldest()?.measuredAt ?? currentTime,
		end: entryList.getNewest(1)[0]?.measuredAt ?? currentTime,
	};
	const spanContext = { currentTime, firstWeekday, entryInterval };
	const targetUnit = findTargetUnit(targets, column);
	const fittingSpan = chooseInitialSpan(samplePoints, spanContext);
	const span =
		view.span ?? (targetUnit ? widenSpan(fittingSpan, targetUnit, spanContext) : fittingSpan);
	return {
		fields,
		field,
		columns: showsReadings ? [getReadingColumn(column)] : field.columns,
		modes,
		mode,
		barUnit: chooseBarUnit(mode, getSpanInterval(span, spanContext), targetUnit),
		span,
		spanContext,
		splits,
		split,
		groupStats,
		groupStat: chooseOption<GroupStat>(groupStats, groupStat),
		initialGroup: mode === 'values' ? chooseInitialGroup(samplePoints, split) : undefined,
	};
}
