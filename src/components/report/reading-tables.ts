import { msg } from '@lingui/core/macro';

import type { ChartField } from '@/domain/chart/chart-fields';
import type { Entry } from '@/domain/entry';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import { createCellFormat } from '@/domain/query/cell-format';
import type { Report } from '@/domain/report/prepare-report';
import { countDays } from '@/domain/series/period';
import type { TimeSlicer } from '@/domain/time-slicer';

import {
	type ColumnHeader,
	createTableColumn,
	fitColumns,
	type ReportTable,
	type TableColumn,
} from './report-table';
import { describeField, type DocumentRequest } from './report-text';

/** In a longer period, each date has its year. */
const MAX_YEARLESS_DAY_COUNT = 100;

async function createFieldColumn(
	formatter: Formatter,
	{ columns }: ChartField,
	{ valuesByColumn }: Report,
	slicer: TimeSlicer,
): Promise<TableColumn> {
	const cellLists: string[][] = [];
	for (const column of columns) {
		const values = valuesByColumn.get(column) ?? [];
		cellLists.push(await slicer.mapItems(values, createCellFormat(formatter, column, values)));
	}
	const rowCount = Math.max(...cellLists.map(({ length }) => length));
	const cells = Array.from({ length: rowCount }, (_cell, index) => {
		const texts = cellLists.map((cellList) => cellList[index] ?? '');
		return texts.some(Boolean) ? texts.map((text) => text || '–').join('/') : '';
	});
	return createTableColumn(
		{
			title: describeField(formatter, columns),
			isNumeric: !getTypeTraits(columns[0].type).isText,
		},
		cells,
	);
}

/** Returns one table, or several if the fields do not fit across the page. The first has the notes. */
export async function createReadingTables(
	request: DocumentRequest,
	report: Report,
	slicer: TimeSlicer,
): Promise<ReportTable[]> {
	const { formatter, interval, source, ownName, choices } = request;
	const { translate } = formatter;
	const { entries, fields } = report;
	const dateStyle = countDays(interval) > MAX_YEARLESS_DAY_COUNT ? 'dayMonthYear' : 'dayMonth';

	async function createEntryColumn(
		header: ColumnHeader,
		getText: (entry: Entry) => string,
	): Promise<TableColumn> {
		return createTableColumn(header, await slicer.mapItems(entries, getText));
	}

	const keyColumns = [
		await createEntryColumn({ title: translate(msg`Date`) }, ({ measuredAt }) =>
			formatter.formatDate(measuredAt, dateStyle),
		),
		await createEntryColumn(
			{
				title: translate(
					msg({ message: 'Time', context: 'Column header: the time of day' }),
				),
				isNumeric: true,
			},
			({ measuredAt }) => formatter.formatTime(measuredAt),
		),
	];
	if (source.isShared) {
		keyColumns.push(
			await createEntryColumn(
				{ title: translate(msg`Person`) },
				(entry) => entry.source?.authorName ?? ownName,
			),
		);
	}
	const fieldColumns: TableColumn[] = [];
	for (const field of fields) {
		fieldColumns.push(await createFieldColumn(formatter, field, report, slicer));
	}
	return fitColumns(keyColumns, fieldColumns).map((columns, tableIndex) => ({
		columns,
		rows: entries.map(({ rawText }, index) => ({
			index,
			note: choices.includesNotes && tableIndex === 0 && rawText ? rawText : undefined,
		})),
	}));
}
