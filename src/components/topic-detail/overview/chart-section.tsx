import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { DropdownButton } from '@/components/ui/dropdown-button';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

import { getMainFigure } from './chart-figures';
import { EmptyChart, LoadingChart } from './chart-placeholder';
import { SPAN_LABELS } from './overview-text';
import { PeriodSheet } from './period-sheet';
import { PeriodStepper } from './period-stepper';
import { TotalChartView } from './total-chart-view';
import { ValueChartView } from './value-chart-view';

export function ChartSection(overview: Overview): ReactNode {
	const { t } = useLingui();
	const { topic, settings, chart } = overview;
	const formatter = useFormatter();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const periodButton = (
		<DropdownButton
			title={t`Period`}
			valueText={t(SPAN_LABELS[settings.span.kind])}
			onPress={() => setIsSheetOpen(true)}
		/>
	);

	function renderChart(): ReactNode {
		if (!chart) return <LoadingChart periodButton={periodButton} />;
		if (!chart.summaries.some(Boolean)) {
			return <EmptyChart overview={overview} periodButton={periodButton} />;
		}

		const { barUnit, columns } = chart.request;
		const summary = {
			...getMainFigure(formatter, chart, settings.groupStat),
			trailing: periodButton,
		};
		// A new key remounts the view, which clears its selection.
		const key = [barUnit, ...columns.map(({ id }) => id)].join();
		return barUnit ? (
			<TotalChartView
				key={key}
				color={topic.color}
				chart={chart}
				unit={barUnit}
				summary={summary}
			/>
		) : (
			<ValueChartView key={key} topic={topic} chart={chart} summary={summary} />
		);
	}

	return (
		<Card className="px-4 pt-3 pb-1">
			{renderChart()}
			<PeriodStepper {...overview} />
			<PeriodSheet
				overview={overview}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</Card>
	);
}
