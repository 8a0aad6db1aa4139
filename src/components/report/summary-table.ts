import { msg } from '@lingui/core/macro';

import { STAT_LABELS } from '@/components/helpers/helper-text';
import type { Column } from '@/domain/columns';
import type { Formatter } from '@/domain/format/formatter';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { Report } from '@/domain/report/prepare-report';
import { isBooleanCount, isEntryCount } from '@/domain/series/count-columns';
import { getSeriesKind } from '@/domain/series/series';
import type { SeriesFigures } from '@/domain/series/summarize-groups';
import { formatSeriesStat } from '@/domain/series/summary-format';

import { createTableColumn, type ReportTable } from './report-table';
import { describeReportGroup, describeSummarizedField, type DocumentRequest } from './report-text';

const STATS = ['mean', 'min', 'max', 'sum'] as const;
type Stat = (typeof STATS)[number];

const STATS_BY_KIND: Record<ReturnType<typeof getSeriesKind>, readonly Stat[]> = {
	level: ['mean', 'min', 'max'],
	quotient: ['mean', 'min', 'max'],
	amount: STATS,
	meter: ['sum'],
	count: ['sum'],
	none: [],
};

function formatCell(
	formatter: Formatter,
	column: Column,
	figures: SeriesFigures,
	stat: Stat,
): string {
	if (isEntryCount(column) || !STATS_BY_KIND[getSeriesKind(column)].includes(stat)) return '';
	const value = formatSeriesStat(formatter, figures, stat);
	if (isBooleanCount(column)) {
		const count = value.text;
		return formatter.translate(
			msg({ message: `${count} yes`, comment: 'How many entries answered yes' }),
		);
	}
	return value.unit === column.unit ? value.text : joinValueAndUnit(value);
}

/** A row for each field, followed by one for each of its groups. */
export function createSummaryTable(request: DocumentRequest, { summaries }: Report): ReportTable {
	const { formatter } = request;
	const { translate } = formatter;
	const rows = summaries.flatMap(({ columns, groups, ...figures }) => [
		{
			title: describeSummarizedField(formatter, columns),
			column: columns[0],
			figures,
			isNested: false,
		},
		...groups.map((group) => ({
			title: describeReportGroup(request, group),
			column: columns[0],
			figures: group,
			isNested: true,
		})),
	]);
	const columns = [
		createTableColumn(
			{ title: translate(msg`Summary`) },
			rows.map(({ title }) => title),
		),
		createTableColumn(
			{ title: translate(msg`Entries`), isNumeric: true },
			rows.map(({ figures }) => formatter.formatNumber(figures.entryCount)),
		),
		...STATS.map((stat) =>
			createTableColumn(
				{ title: translate(STAT_LABELS[stat]), isNumeric: true },
				rows.map(({ column, figures }) => formatCell(formatter, column, figures, stat)),
			),
		),
	];
	return {
		columns: columns.filter(({ cells }) => cells.some(Boolean)),
		rows: rows.map(({ isNested }, index) => ({ index, isNested })),
	};
}
