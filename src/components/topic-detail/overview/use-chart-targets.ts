import type { ChartTarget } from '@/components/chart/chart-targets';
import { useSeriesColors } from '@/components/chart/use-series-colors';
import { describeRange } from '@/components/targets/target-text';
import type { ChartRequest } from '@/domain/chart/prepare-chart';
import { listChartTargets } from '@/domain/targets/topic-targets';
import { useTargets } from '@/hooks/targets/use-targets';
import { useFormatter } from '@/hooks/use-formatter';

/** Returns the targets that the chart of `request` draws, each in its series' colour. */
export function useChartTargets(request: ChartRequest): ChartTarget[] {
	const formatter = useFormatter();
	const { topic } = request.source;
	const getColor = useSeriesColors(topic.color);
	return listChartTargets(useTargets(topic.id), request).map(({ target, column }) => ({
		min: target.min,
		max: target.max,
		color: getColor(request.columns.findIndex(({ id }) => id === column.id)),
		label: describeRange(formatter, column, target),
	}));
}
