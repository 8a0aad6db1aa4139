import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimeSeriesChart } from '@/components/chart/time-series-chart';
import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { computeMedian } from '@/domain/community/comparison';
import { formatDerivedValue } from '@/domain/format/value-format';
import { useFormatter } from '@/hooks/use-formatter';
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
	const { t } = useLingui();
	const formatter = useFormatter();
	const points = answerPoints
		.flatMap(({ measuredAt, value }) =>
			typeof value === 'number' ? { timestamp: measuredAt, value } : [],
		)
		.reverse();
	const median = computeMedian(points.map(({ value }) => value));
	if (median === undefined) return null;

	return (
		<Card className="gap-3 p-4">
			<View className="flex-row flex-wrap gap-x-8 gap-y-2">
				<Figure label={t`Median`} value={formatDerivedValue(formatter, field, median)} />
				<Figure label={t`Values`} value={{ text: formatter.formatNumber(points.length) }} />
			</View>
			<TimeSeriesChart
				series={[{ name: field.name, points }]}
				column={field}
				color={topic.snapshot.color}
			/>
		</Card>
	);
}
