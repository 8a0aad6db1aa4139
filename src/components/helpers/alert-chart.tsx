import type { ReactNode } from 'react';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import type { HelperInput, Threshold } from '@/domain/helper';
import type { Topic } from '@/domain/topic';
import { useHelperResult } from '@/hooks/helpers/use-helper-result';
import { useFormatter } from '@/hooks/use-formatter';

import { describeThresholdLine } from './helper-text';

interface AlertChartProps {
	readonly topic: Topic;
	readonly helper: HelperInput;
	/** Absent until a valid one is typed. */
	readonly threshold?: Threshold;
}

/** The values in an alert's window, which show the user where to put its threshold. */
export function AlertChart({ topic, helper, threshold }: AlertChartProps): ReactNode {
	const formatter = useFormatter();
	const result = useHelperResult(topic, helper);
	if (!result || result.points.length === 0) return null;

	const { column, interval, points } = result;
	const thresholds = threshold && [
		{ value: threshold.value, label: describeThresholdLine(formatter, column, threshold) },
	];
	return (
		<TimeSeriesChart
			isCompact
			series={[{ name: column.name, points }]}
			column={column}
			color={topic.color}
			interval={interval}
			thresholds={thresholds}
		/>
	);
}
