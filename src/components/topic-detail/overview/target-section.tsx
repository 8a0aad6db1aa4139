import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { listHistoryFigures } from '@/components/targets/history-figures';
import { TargetRow } from '@/components/targets/target-row';
import { Figure } from '@/components/ui/figure';
import { ListGroup } from '@/components/ui/list-group';
import type { ChartData } from '@/domain/chart/prepare-chart';
import { computeTargetHistory } from '@/domain/targets/target-history';
import type { ColumnTarget } from '@/domain/targets/topic-targets';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';
import { useSlicedResult } from '@/hooks/use-sliced-result';

interface TargetCardProps extends ColumnTarget {
	readonly chart?: ChartData;
}

function TargetCard({ target, column, chart }: TargetCardProps): ReactNode {
	const formatter = useFormatter();
	const request = useMemo(() => {
		const series = chart?.series.find((chartSeries) => chartSeries.column.id === column.id);
		return chart && series && { ...chart.request, target, column, series };
	}, [chart, target, column]);
	const history = useSlicedResult(request, computeTargetHistory);
	const figures = request && history ? listHistoryFigures(formatter, history) : [];
	return (
		<ListGroup>
			<TargetRow target={target} column={column} />
			{figures.length > 0 && (
				<View className="flex-row flex-wrap gap-y-2 py-4">
					{figures.map((figure, index) => (
						<Figure
							key={index}
							isSmall
							{...figure}
							className="max-w-full min-w-[33%] pr-4"
						/>
					))}
				</View>
			)}
		</ListGroup>
	);
}

/** How the chart's period compares with the targets of its columns. */
export function TargetSection({ targets, chart }: Overview): ReactNode {
	return targets.map((columnTarget) => (
		<TargetCard key={columnTarget.target.id} {...columnTarget} chart={chart} />
	));
}
