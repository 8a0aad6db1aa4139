import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { describeStat, STAT_LABELS } from '@/components/helpers/helper-text';
import type { ChartData } from '@/domain/chart/prepare-chart';
import type { Formatter } from '@/domain/format/formatter';
import type { FormattedValue } from '@/domain/format/value-format';
import type { StatKind } from '@/domain/helper';
import { isBooleanCount, isEntryCount } from '@/domain/series/count-columns';
import type { BarUnit } from '@/domain/series/period';
import { getSeriesKind } from '@/domain/series/series';
import type { Summary } from '@/domain/series/summary';
import { formatCompactStat, formatSeriesStat, formatStat } from '@/domain/series/summary-format';
import type { GroupStat } from '@/domain/topic-view';

import { describeSeriesCount, describeGroup } from './overview-text';

export interface ChartFigure {
	readonly value: FormattedValue;
	readonly label: string;
}

type PeriodStat = 'mean' | 'min' | 'max';

const PERIOD_LABELS: Record<BarUnit, Record<PeriodStat, MessageDescriptor>> = {
	day: { mean: msg`Daily average`, min: msg`Lowest day`, max: msg`Highest day` },
	week: { mean: msg`Weekly average`, min: msg`Lowest week`, max: msg`Highest week` },
	month: { mean: msg`Monthly average`, min: msg`Lowest month`, max: msg`Highest month` },
};

/** Bars lead with their total. A line leads with its average, or its highest if the groups do. */
function getMainStat({ request }: ChartData, groupStat: GroupStat): StatKind {
	if (request.barUnit) return 'sum';
	return groupStat === 'max' ? 'max' : 'mean';
}

function describeMainStat(
	formatter: Formatter,
	{ request, entryCount }: ChartData,
	stat: StatKind,
): string | undefined {
	return entryCount === 1 && stat !== 'sum'
		? undefined
		: describeStat(formatter, request.columns[0], stat);
}

/** Returns the figure above the chart, such as "85 kg" with "Squat · Highest · 18 entries". */
export function getMainFigure(
	formatter: Formatter,
	chart: ChartData,
	groupStat: GroupStat,
): ChartFigure {
	const { columns, split, group } = chart.request;
	const stat = getMainStat(chart, groupStat);
	const groupText = split && group && describeGroup(formatter, split, group);
	const statTexts = isEntryCount(columns[0])
		? [formatter.translate(msg`Entries in total`)]
		: [
				describeMainStat(formatter, chart, stat),
				describeSeriesCount(formatter, columns[0], chart.entryCount),
			];
	return {
		value: formatSeriesStat(formatter, chart, stat),
		label: [groupText, ...statTexts].filter(Boolean).join(' · '),
	};
}

function listAnswerFigures(formatter: Formatter, { sum, count, mean }: Summary): ChartFigure[] {
	const { formatNumber } = formatter;
	return [
		{ value: { text: formatNumber(count - sum) }, label: formatter.translate(msg`No`) },
		{
			value: { text: formatNumber(Math.round(100 * mean)), unit: '%' },
			label: formatter.translate(msg`Answered yes`),
		},
	];
}

/** If a day has no entry, the lowest day is always zero, so the count of logged days replaces it. */
function listBarFigures(
	formatter: Formatter,
	{ request, bars }: ChartData,
	unit: BarUnit,
	barSummary: Summary,
): ChartFigure[] {
	const [column] = request.columns;
	const hasEmptyDay =
		unit === 'day' &&
		getSeriesKind(column) !== 'meter' &&
		bars.some(({ isComplete, entryCount }) => isComplete && entryCount === 0);
	const loggedDayCount = bars.filter(({ entryCount }) => entryCount > 0).length;
	const loggedDaysFigure = {
		value: { text: formatter.formatNumber(loggedDayCount) },
		label: formatter.translate(msg`Days logged`),
	};
	const getStatFigure = (stat: PeriodStat): ChartFigure => ({
		value: formatStat(formatter, column, stat, barSummary),
		label: formatter.translate(PERIOD_LABELS[unit][stat]),
	});
	return [
		getStatFigure('mean'),
		hasEmptyDay ? loggedDaysFigure : getStatFigure('min'),
		getStatFigure('max'),
	];
}

/** Returns the figures under the chart: those of its bars if one is complete, or of its values. */
export function listOtherFigures(
	formatter: Formatter,
	chart: ChartData,
	groupStat: GroupStat,
): ChartFigure[] {
	const { request, barSummary, entryCount } = chart;
	const { barUnit, columns } = request;
	const [summary] = chart.summaries;
	if (isBooleanCount(columns[0]) && summary) return listAnswerFigures(formatter, summary);
	if (barUnit && barSummary && summary) {
		return listBarFigures(formatter, chart, barUnit, barSummary);
	}

	const kind = getSeriesKind(columns[0]);
	if (entryCount < 2 || kind === 'meter' || kind === 'count') return [];
	const stats: readonly StatKind[] =
		getMainStat(chart, groupStat) === 'mean' ? ['min', 'max', 'last'] : ['min', 'mean', 'last'];
	return stats.map((stat) => ({
		value: formatCompactStat(formatter, chart, stat),
		label: formatter.translate(STAT_LABELS[stat]),
	}));
}
