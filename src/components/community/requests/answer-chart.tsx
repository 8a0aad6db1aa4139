import type { ReactNode } from 'react';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import { Card } from '@/components/ui/card';
import type { RequestSubject } from '@/services/community/request-service';
import type { AnswerPoint } from '@tare/protocol/community/answer';

interface AnswerChartProps {
	readonly subject: RequestSubject;
	/** Newest first. */
	readonly answerPoints: readonly AnswerPoint[];
}

/** Renders nothing unless the answers hold numbers. */
export function AnswerChart({
	subject: { topic, field },
	answerPoints,
}: AnswerChartProps): ReactNode {
	const points = answerPoints
		.flatMap(({ measuredAt, value }) =>
			typeof value === 'number' ? { timestamp: measuredAt, value } : [],
		)
		.reverse();
	if (points.length === 0) return null;
	return (
		<Card className="p-4">
			<TimeSeriesChart
				series={[{ name: field.name, points }]}
				column={field}
				color={topic.snapshot.color}
			/>
		</Card>
	);
}
