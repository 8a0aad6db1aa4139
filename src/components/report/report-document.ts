import { describeEntryCount } from '@/components/ui/common-text';
import {
	MAX_REPORT_ENTRY_COUNT,
	prepareReport,
	type ReportChart,
} from '@/domain/report/prepare-report';
import type { TimeSlicer } from '@/domain/time-slicer';

import { createReadingTables } from './reading-tables';
import type { ReportTable } from './report-table';
import { describeChart, describeChartTargets, type DocumentRequest } from './report-text';
import { createSummaryTable } from './summary-table';

export interface ReportFigure {
	readonly chart: ReportChart;
	readonly caption: string;
	readonly targetLines: readonly string[];
}

/** All that a report says. The preview and the HTML both show this and nothing else. */
export interface ReportDocument {
	readonly title: string;
	readonly subtitle: string;
	readonly figures: readonly ReportFigure[];
	readonly tables: readonly ReportTable[];
}

export interface DocumentResult {
	readonly request: DocumentRequest;
	readonly entryCount: number;
	/** Absent if the period has no entries, or more than `MAX_REPORT_ENTRY_COUNT`. */
	readonly document?: ReportDocument;
}

export async function createReportDocument(
	request: DocumentRequest,
	slicer: TimeSlicer,
): Promise<DocumentResult> {
	const { formatter, source, interval } = request;
	const entries = source.entryList.getBetween(interval);
	const entryCount = entries.length;
	if (entryCount === 0 || entryCount > MAX_REPORT_ENTRY_COUNT) return { request, entryCount };

	const report = await prepareReport(request, entries.reverse(), slicer);
	const dateTexts = [interval.start, interval.end].map((time) =>
		formatter.formatDate(time, 'dayMonthYear'),
	);
	const document = {
		title: source.topic.name,
		subtitle: `${[...new Set(dateTexts)].join(' – ')} · ${describeEntryCount(formatter, entryCount)}`,
		figures: report.charts.map((chart) => ({
			chart,
			caption: describeChart(request, chart),
			targetLines: describeChartTargets(formatter, chart),
		})),
		tables: [
			createSummaryTable(request, report),
			...(await createReadingTables(request, report, slicer)),
		],
	};
	return { request, entryCount, document };
}
