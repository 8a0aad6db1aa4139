import { msg } from '@lingui/core/macro';

import { describeTopic, describeValues } from '@/components/library/entry-text';
import { estimateColumnWidth } from '@/components/table/estimate-column-width';
import { getColumnsWithNameFirst, getColumnValue, isNumericField } from '@/domain/columns';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { createCellFormat } from '@/domain/query/cell-format';
import { getInitialDirection, type SortOrder, type TopicMap } from '@/domain/query/library-query';
import { findSingleTopic, type QueryResult } from '@/domain/query/run-query';
import type { Summary } from '@/domain/series/summary';
import type { Topic } from '@/domain/topic';
import { findEntryTopic } from '@/stores/selectors';

import { type ColumnSummary, describeColumnSummary, describeResultCount } from './column-summary';

/** Widths and decimals come from this many entries, so that they stay fixed while scrolling. */
const SAMPLE_ENTRY_COUNT = 30;

/** Leaves space for the summary's caption, and for values that are longer than the sampled ones. */
const MIN_COLUMN_WIDTH = 60;

const DATE_WIDTH = 100;
const MAX_NOTE_WIDTH = 272;

/** The columns of a table of several topics, which together fit a 320-point screen. */
const SUMMARY_WIDTHS = { date: 78, topic: 76, values: 114 };

interface ColumnContent {
	/** Present for a field or a formula. */
	readonly fieldId?: string;
	readonly title: string;
	readonly unit?: string;
	readonly isNumeric?: boolean;
	/** Absent to estimate the width from the cells. */
	readonly minWidth?: number;
	/** The order that the first tap on the header selects. Absent if the column cannot be sorted. */
	readonly sortOrder?: SortOrder;
	readonly getText: (entry: Entry) => string;
	/** Returns a second, muted line. */
	readonly getDetail?: (entry: Entry) => string;
	readonly summary?: ColumnSummary;
}

export interface TableColumn extends ColumnContent {
	/** In points, at the default text size. */
	readonly minWidth: number;
}

export type TableColumns = readonly [dateColumn: TableColumn, ...valueColumns: TableColumn[]];

function createPersonColumn({ translate }: Formatter): ColumnContent {
	return {
		title: translate(msg`Person`),
		getText: ({ source }) => source?.authorName ?? translate(msg`You`),
	};
}

function createFieldColumns(
	formatter: Formatter,
	topic: Topic,
	sampleEntries: readonly Entry[],
	summaries?: ReadonlyMap<string, Summary>,
): ColumnContent[] {
	return getColumnsWithNameFirst(topic).map((column): ColumnContent => {
		const sampleValues = sampleEntries.map(({ values }) => getColumnValue(column, values));
		const formatCell = createCellFormat(formatter, column, sampleValues);
		const summary = summaries?.get(column.id);
		return {
			fieldId: column.id,
			title: column.name,
			summary: summary && describeColumnSummary(formatter, column, summary),
			unit: column.unit,
			isNumeric: isNumericField(column),
			sortOrder: {
				field: { topicId: topic.id, fieldId: column.id },
				direction: getInitialDirection(column.type),
			},
			getText: ({ values }) => formatCell(getColumnValue(column, values)),
		};
	});
}

interface TableViewport {
	/** The width of the columns in view when the table is scrolled to its end. */
	readonly visibleWidth: number;
	readonly isDatePinned: boolean;
}

function createNoteColumn(
	{ translate }: Formatter,
	{ visibleWidth, isDatePinned }: TableViewport,
): ColumnContent {
	const minWidth = Math.min(visibleWidth - (isDatePinned ? DATE_WIDTH : 0), MAX_NOTE_WIDTH);
	return { title: translate(msg`Note`), minWidth, getText: ({ rawText }) => rawText ?? '' };
}

function createSummaryColumns(formatter: Formatter, topics: TopicMap): ColumnContent[] {
	return [
		{
			title: formatter.translate(msg`Topic`),
			minWidth: SUMMARY_WIDTHS.topic,
			getText(entry) {
				const topic = findEntryTopic({ topics }, entry);
				return topic ? describeTopic(topic, entry) : '';
			},
		},
		{
			title: formatter.translate(msg`Values`),
			minWidth: SUMMARY_WIDTHS.values,
			getText(entry) {
				const topic = findEntryTopic({ topics }, entry);
				return topic ? describeValues(formatter, topic, entry) : '';
			},
		},
	];
}

function estimateWidth(column: ColumnContent, sampleEntries: readonly Entry[]): number {
	// One more character leaves space for the sort arrow.
	const titleLength = Math.max(column.title.length + 1, column.unit?.length ?? 0);
	const cellTexts = [...sampleEntries.map(column.getText), column.summary?.text ?? ''];
	return Math.max(MIN_COLUMN_WIDTH, estimateColumnWidth(titleLength, cellTexts));
}

/** Returns the date, then either one topic's fields and note, or the topic and a value summary. */
export function createTableColumns(
	formatter: Formatter,
	result: QueryResult,
	viewport: TableViewport,
	summaries?: ReadonlyMap<string, Summary>,
): TableColumns {
	const { topics, currentTime } = result.request;
	const sampleEntries = result.getFirst(SAMPLE_ENTRY_COUNT);
	const topic = findSingleTopic(result);
	const dateColumn: TableColumn = {
		title: formatter.translate(msg`Date`),
		minWidth: topic ? DATE_WIDTH : SUMMARY_WIDTHS.date,
		sortOrder: { direction: 'descending' },
		getText: ({ measuredAt }) => formatter.formatShortDate(measuredAt, currentTime),
		getDetail: ({ measuredAt }) => formatter.formatTime(measuredAt),
		summary: topic && describeResultCount(formatter, result.entryCount),
	};
	const hasPartnerEntries = topic && result.getAllNewestFirst().some(({ source }) => source);
	const valueColumns = topic
		? [
				...(hasPartnerEntries ? [createPersonColumn(formatter)] : []),
				...createFieldColumns(formatter, topic, sampleEntries, summaries),
				createNoteColumn(formatter, viewport),
			]
		: createSummaryColumns(formatter, topics);
	const sizedColumns = valueColumns.map((column) => ({
		...column,
		minWidth: column.minWidth ?? estimateWidth(column, sampleEntries),
	}));
	return [dateColumn, ...sizedColumns];
}
