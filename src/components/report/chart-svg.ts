import { msg } from '@lingui/core/macro';
import { max } from 'd3-array';

import { createBarPath, createCurvePath, createDotsPath } from '@/components/chart/chart-paths';
import {
	type ChartScales,
	createChartScales,
	type PlotSize,
} from '@/components/chart/chart-scales';
import type { ChartTarget } from '@/components/chart/chart-targets';
import { TOPIC_TONES } from '@/components/topic/topic-palette';
import type { ChartLine } from '@/domain/chart/chart-line';
import { formatTick } from '@/domain/chart/format-tick';
import { createTimeTicks } from '@/domain/chart/time-axis';
import { createValueAxis, type ValueAxis } from '@/domain/chart/value-axis';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import type { Formatter } from '@/domain/format/formatter';
import type { ReportChart } from '@/domain/report/prepare-report';
import { getSeriesKind } from '@/domain/series/series';
import { listBounds } from '@/domain/targets/list-bounds';

import { escapeMarkup } from './escape-markup';

/** Paper is white in both themes. */
export const PAPER_COLORS = { text: '#18181b', muted: '#52525b', rule: '#d4d4d8' };

const FONT_SIZE = 10;
const CHARACTER_WIDTH = 6;
const LABEL_GAP = 6;
const TIME_AXIS_HEIGHT = 14;

function renderStroke(path: string, color: string, width: number, attributes = ''): string {
	return (
		path &&
		`<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" ${attributes}/>`
	);
}

function renderLabel(text: string, x: number, y: number, anchor = 'start'): string {
	return `<text x="${x}" y="${y}" text-anchor="${anchor}">${escapeMarkup(text)}</text>`;
}

/** The second line is dashed and has hollow dots, so that a pair differs in black and white. */
function renderLine(
	{ points, averagePoints }: ChartLine,
	isSecond: boolean,
	topicColor: string,
	scales: ChartScales,
): string {
	const color = isSecond ? PAPER_COLORS.muted : topicColor;
	const dotsPath = createDotsPath(points, scales);
	const diameter = averagePoints ? 4 : 5.5;
	const curve = renderStroke(
		createCurvePath(averagePoints ?? points, scales),
		color,
		1.5,
		isSecond ? 'stroke-dasharray="4 3"' : '',
	);
	const dots =
		renderStroke(dotsPath, color, diameter, averagePoints ? 'stroke-opacity="0.55"' : '') +
		(isSecond ? renderStroke(dotsPath, 'white', diameter / 2) : '');
	return averagePoints ? dots + curve : curve + dots;
}

/** A dashed line at each bound within the axis, and a band between two bounds. */
function renderTarget(
	{ color, label, ...range }: ChartTarget,
	axis: ValueAxis,
	{ getY, width }: ChartScales,
): string {
	const linePath = listBounds([range])
		.filter((bound) => bound >= axis.min && bound <= axis.max)
		.map((bound) => `M0,${getY(bound)}H${width}`)
		.join('');
	const lines = renderStroke(linePath, PAPER_COLORS.text, 0.75, 'stroke-dasharray="1 3"');
	if (range.min === undefined || range.max === undefined) return lines;

	const top = getY(Math.min(range.max, axis.max));
	const height = getY(Math.max(range.min, axis.min)) - top;
	if (height <= 0) return lines;
	const caption = height > FONT_SIZE + 4 ? renderLabel(label, 4, top + height - 4) : '';
	return `<rect y="${top}" width="${width}" height="${height}" fill="${color}" fill-opacity="0.12"/>${lines}${caption}`;
}

/** Returns the chart as an SVG element, for the preview and the page alike. */
export function renderChartSvg(
	formatter: Formatter,
	chart: ReportChart,
	{ width, height }: PlotSize,
	fontFamily: string,
): string {
	const { lines, bars, targets } = chart;
	const {
		columns: [column],
		interval,
		barUnit,
		source,
	} = chart.request;
	const color = TOPIC_TONES[source.topic.color].medium;
	const points = lines.flatMap((line) => [...line.points, ...(line.averagePoints ?? [])]);
	const values = barUnit
		? [0, ...bars.map(({ value }) => value)]
		: points.map(({ value }) => value);
	const axis = createValueAxis(values, {
		isCount: getSeriesKind(column) === 'count',
		isDuration: getTypeTraits(column.type).isInSeconds,
		thresholdValues: listBounds(targets.map(({ target }) => target)),
	});
	const ticks = axis.ticks.map((value) => ({
		value,
		label: formatTick(formatter, column, value),
	}));
	const plotWidth =
		width - LABEL_GAP - CHARACTER_WIDTH * (1 + (max(ticks, ({ label }) => label.length) ?? 0));
	const scales = createChartScales(interval, axis, {
		width: plotWidth,
		height: height - TIME_AXIS_HEIGHT,
	});

	const elements = [
		renderStroke(
			ticks.map(({ value }) => `M0,${scales.getY(value)}H${plotWidth}`).join(''),
			PAPER_COLORS.rule,
			0.75,
		),
		barUnit &&
			`<path d="${bars.map((bar) => createBarPath(bar, scales)).join('')}" fill="${color}"/>`,
		...targets.map(({ target }) =>
			renderTarget(
				{ ...target, color, label: formatter.translate(msg`Your range`) },
				axis,
				scales,
			),
		),
		...lines.map((line, index) => renderLine(line, index > 0, color, scales)),
		...ticks.map(({ value, label }) =>
			renderLabel(label, plotWidth + LABEL_GAP, scales.getY(value) + FONT_SIZE / 3),
		),
		...createTimeTicks(formatter, interval, plotWidth / CHARACTER_WIDTH, barUnit).map(
			({ timestamp, label }) => {
				const x = Math.max(scales.getX(timestamp), (label.length * CHARACTER_WIDTH) / 2);
				return renderLabel(label, x, height - 4, 'middle');
			},
		),
	];
	return (
		`<svg viewBox="0 0 ${width} ${height}">` +
		`<g font-family="${fontFamily}" font-size="${FONT_SIZE}" fill="${PAPER_COLORS.muted}">${elements.join('')}</g></svg>`
	);
}
