import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTopicPalette } from '@/components/topic/topic-palette';
import { MAX_DRAWN_POINT_COUNT } from '@/domain/chart/chart-line';
import { downsamplePoints } from '@/domain/chart/downsample-points';
import type { Column } from '@/domain/columns';
import { joinValueAndUnit } from '@/domain/format/value-format';
import type { BarUnit, TimeInterval } from '@/domain/series/period';
import type { PeriodTotal } from '@/domain/series/summarize-periods';
import { formatTotal, getShownTotal } from '@/domain/series/summary-format';
import { listBounds } from '@/domain/targets/list-bounds';
import { getRangePosition } from '@/domain/targets/range-position';
import { useFormatter } from '@/hooks/use-formatter';
import type { TopicColor } from '@tare/protocol/topic-appearance';

import { ChartFrame } from './chart-frame';
import { createBarPath } from './chart-paths';
import type { ChartScales } from './chart-scales';
import { describeChartInterval, describeSeries } from './chart-summary';
import type { ChartTarget } from './chart-targets';

interface BarChartProps {
	/** Names the totals in the summary for screen readers. */
	readonly name: string;
	readonly totals: readonly PeriodTotal[];
	readonly unit: BarUnit;
	readonly column: Column;
	readonly color: TopicColor;
	readonly interval: TimeInterval;
	/** A bar outside a target's range is paler. */
	readonly targets?: readonly ChartTarget[];
	readonly selectedTotal?: PeriodTotal;
	readonly onSelectTotal: (total: PeriodTotal) => void;
}

export function BarChart({
	name,
	totals,
	unit,
	column,
	color,
	interval,
	targets = [],
	selectedTotal,
	onSelectTotal,
}: BarChartProps): ReactNode {
	const formatter = useFormatter();
	const { accent } = useTopicPalette(color);
	const drawnTotals = downsamplePoints(totals, MAX_DRAWN_POINT_COUNT);
	const seriesSummary = describeSeries(formatter, name, drawnTotals, (value) =>
		joinValueAndUnit(formatTotal(formatter, column, value)),
	);

	function isOnTarget({ value }: PeriodTotal): boolean {
		return targets.every(
			(target) => getRangePosition(target, getShownTotal(column, value)) === 'within',
		);
	}

	function renderMarks(scales: ChartScales): ReactNode {
		const solidTotals = selectedTotal ? [selectedTotal] : drawnTotals.filter(isOnTarget);
		const paleTotals = drawnTotals.filter((total) => !solidTotals.includes(total));
		const createPath = (bars: readonly PeriodTotal[]): string =>
			bars.map((total) => createBarPath(total, scales)).join('');
		return (
			<>
				<Path d={createPath(paleTotals)} fill={accent} fillOpacity={0.35} />
				<Path d={createPath(solidTotals)} fill={accent} />
			</>
		);
	}

	return (
		<ChartFrame
			summary={`${describeChartInterval(formatter, interval)} ${seriesSummary}`}
			column={column}
			interval={interval}
			values={[0, ...listBounds(targets), ...drawnTotals.map(({ value }) => value)]}
			targets={targets}
			selectablePoints={drawnTotals}
			barUnit={unit}
			onSelectPoint={onSelectTotal}
			renderMarks={renderMarks}
		/>
	);
}
