import { msg } from '@lingui/core/macro';

import { listHistoryFigures } from '@/components/targets/history-figures';
import { describeRange } from '@/components/targets/target-text';
import {
	describeBars,
	describeColumns,
	describeGroup,
} from '@/components/topic-detail/overview/overview-text';
import type { ChartField } from '@/domain/chart/chart-fields';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { ReportChart } from '@/domain/report/prepare-report';
import type { ReportSettings } from '@/domain/report/report-settings';
import { getSeriesKind } from '@/domain/series/series';
import { type GroupName, OWN_GROUP_VALUE } from '@/domain/series/split';

/** The marks of a pair's two lines, which differ without colour. */
const LINE_SYMBOLS = ['●', '○'];

export interface DocumentRequest extends ReportSettings {
	readonly formatter: Formatter;
	/** Replaces "You" in a shared topic, since someone else reads the report. */
	readonly ownName: string;
}

function appendUnit(name: string, unit: string | undefined): string {
	return unit ? `${name} (${unit})` : name;
}

/** Returns, for example, "Systolic / Diastolic (mmHg)". */
export function describeField(formatter: Formatter, columns: ChartField['columns']): string {
	return appendUnit(describeColumns(formatter, columns), columns[0].unit);
}

/** A meter's series holds its use, not its readings. */
export function describeSummarizedField(
	formatter: Formatter,
	columns: ChartField['columns'],
): string {
	const [column] = columns;
	if (getSeriesKind(column) !== 'meter') return describeField(formatter, columns);
	const fieldName = column.name;
	const title = msg({ message: `${fieldName}: use`, comment: 'Noun: what a meter measured' });
	return appendUnit(formatter.translate(title), column.unit);
}

export function describeReportGroup(
	{ formatter, split, ownName }: DocumentRequest,
	group: GroupName,
): string {
	if (!split) return '';
	return split.kind === 'person' && group.value === OWN_GROUP_VALUE
		? ownName
		: describeGroup(formatter, split, group);
}

/** Returns, for example, "● Systolic  ○ Diastolic (mmHg) · Line: 7-day average". */
export function describeChart(request: DocumentRequest, chart: ReportChart): string {
	const { formatter } = request;
	const { averageWindowDays } = chart;
	const { columns, barUnit, group } = chart.request;
	const [column, pairedColumn] = columns;
	const lineNames = pairedColumn
		? columns.map(({ name }, index) => `${LINE_SYMBOLS[index] ?? ''}\u00a0${name}`)
		: [column.name];
	const isThinned = chart.lines.some(
		({ points }, index) => points.length !== chart.series[index]?.points.length,
	);
	return [
		group && describeReportGroup(request, group),
		appendUnit(
			barUnit ? describeBars(formatter, columns, barUnit) : lineNames.join('\u2003'),
			column.unit,
		),
		averageWindowDays && formatter.translate(msg`Line: ${averageWindowDays}-day average`),
		isThinned && formatter.translate(msg`Dots: highs and lows`),
	]
		.filter(Boolean)
		.join(' · ');
}

/** Returns a line for each of a chart's targets, with the count of values that met it. */
export function describeChartTargets(formatter: Formatter, { targets }: ReportChart): string[] {
	return targets.map(({ target, column, history }) =>
		[
			`${describeColumns(formatter, [column])}: ${describeRange(formatter, column, target)}`,
			...(history ? listHistoryFigures(formatter, history) : []).map(
				({ label, value }) => `${label}: ${joinValueAndUnit(value)}`,
			),
		].join(' · '),
	);
}
