import type { Formatter } from '@/domain/format/formatter';
import type { Paper } from '@/domain/report/paper';
import { TimeSlicer } from '@/domain/time-slicer';

import { PAPER_COLORS, renderChartSvg } from './chart-svg';
import { escapeMarkup } from './escape-markup';
import type { ReportDocument, ReportFigure } from './report-document';
import {
	CONTENT_WIDTH,
	estimateLineCount,
	type ReportTable,
	sumWidths,
	TABLE_FONT_SIZE,
	type TableColumn,
	type TableRow,
} from './report-table';

const CHART_SIZE = { width: CONTENT_WIDTH, height: 210 };
const FONT_FAMILY = 'system-ui, sans-serif';

/** Two blocks of this many lines fit a page, so one fits even if its estimate is half too low. */
const MAX_BLOCK_LINE_COUNT = 18;

interface HtmlOptions {
	readonly formatter: Formatter;
	readonly paper: Paper;
	readonly repeatsTableHeaders: boolean;
}

function renderStyles({ name, margin }: Paper): string {
	const { text, muted, rule } = PAPER_COLORS;
	return `
		@page {
			size: ${name};
			margin: ${margin}pt;
			@bottom-right { content: counter(page) " / " counter(pages); font: 9px ${FONT_FAMILY}; color: ${muted}; }
		}
		body { margin: 0; color: ${text}; font: ${TABLE_FONT_SIZE}px/15px ${FONT_FAMILY}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
		header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 16px; }
		h1 { margin: 0; font: bold 28px/36px Georgia, serif; }
		p { margin: 4px 0 0; color: ${muted}; }
		figure { margin: 16px 0 0; break-inside: avoid; }
		svg { display: block; width: 100%; }
		table { width: 100%; margin-top: 20px; border-spacing: 0; table-layout: fixed; font-variant-numeric: tabular-nums; }
		tbody, .block { break-inside: avoid; }
		th, td { padding: 3px 0; text-align: left; vertical-align: top; }
		th { border-bottom: 1px solid ${text}; font-size: 10px; font-weight: 600; vertical-align: bottom; }
		tbody tr:last-child td { border-bottom: 1px solid ${rule}; }
		.text:not(:first-child), .nested .text { padding-left: 12px; }
		.numeric { text-align: right; }
		th.numeric { padding-left: 6px; }
		.nested { color: ${muted}; }
		.note { padding-top: 0; color: ${muted}; font-family: Georgia, serif; font-style: italic; white-space: pre-wrap; }`;
}

function renderCell(tagName: 'th' | 'td', { isNumeric }: TableColumn, text = ''): string {
	return `<${tagName} class="${isNumeric ? 'numeric' : 'text'}">${escapeMarkup(text)}</${tagName}>`;
}

/** Each row is a `tbody`, which keeps its note on the same page. */
function renderRow(columns: readonly TableColumn[], { index, note, isNested }: TableRow): string {
	const cells = columns.map((column) => renderCell('td', column, column.cells[index]));
	const noteRow = note
		? `<tr><td class="note" colspan="${columns.length}">${escapeMarkup(note)}</td></tr>`
		: '';
	return `<tbody><tr${isNested ? ' class="nested"' : ''}>${cells.join('')}</tr>${noteRow}</tbody>`;
}

function renderTableHead(columns: readonly TableColumn[]): string {
	const totalWidth = sumWidths(columns);
	const widths = columns.map(
		({ minWidth }) => `<col style="width: ${((100 * minWidth) / totalWidth).toFixed(1)}%">`,
	);
	const titles = columns.map((column) => renderCell('th', column, column.title));
	return `<colgroup>${widths.join('')}</colgroup><thead><tr>${titles.join('')}</tr></thead>`;
}

/** Where the renderer repeats no header, the rows go in unbreakable blocks that each have one. */
async function renderTable(
	{ columns, rows }: ReportTable,
	repeatsTableHeaders: boolean,
	slicer: TimeSlicer,
): Promise<string> {
	let block: string[] = [];
	const blocks = [block];
	let blockLineCount = 0;
	await slicer.visitItems(rows, (row) => {
		const lineCount = repeatsTableHeaders ? 0 : estimateLineCount(columns, row);
		if (block.length > 0 && blockLineCount + lineCount > MAX_BLOCK_LINE_COUNT) {
			block = [];
			blocks.push(block);
			blockLineCount = 0;
		}
		block.push(renderRow(columns, row));
		blockLineCount += lineCount;
	});
	const start = `<table${repeatsTableHeaders ? '' : ' class="block"'}>${renderTableHead(columns)}`;
	return blocks.map((blockRows) => `${start}${blockRows.join('')}</table>`).join('\n');
}

function renderFigure(formatter: Formatter, { chart, caption, targetLines }: ReportFigure): string {
	const svg = renderChartSvg(formatter, chart, CHART_SIZE, FONT_FAMILY);
	const paragraphs = targetLines.map((line) => `<p>${escapeMarkup(line)}</p>`);
	return `<figure><figcaption>${escapeMarkup(caption)}</figcaption>${svg}${paragraphs.join('')}</figure>`;
}

/** Returns a self-contained page, whose policy forbids scripts and every request. */
export async function renderReportHtml(
	{ title, subtitle, figures, tables }: ReportDocument,
	{ formatter, paper, repeatsTableHeaders }: HtmlOptions,
): Promise<string> {
	const slicer = new TimeSlicer();
	const sections = figures.map((figure) => renderFigure(formatter, figure));
	for (const table of tables)
		sections.push(await renderTable(table, repeatsTableHeaders, slicer));
	return `<!DOCTYPE html>
<html lang="${formatter.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeMarkup(title)}</title>
<style>${renderStyles(paper)}</style>
</head>
<body>
<header><h1>${escapeMarkup(title)}</h1><p>${escapeMarkup(subtitle)}</p></header>
${sections.join('\n')}
</body>
</html>`;
}
