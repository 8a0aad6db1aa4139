import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Pill, PillRow } from '@/components/ui/pill';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import {
	canTotalField,
	type ChartField,
	chooseInitialField,
	listChartFields,
} from '@/domain/chart/chart-fields';
import {
	type ChartRange,
	chooseInitialRange,
	widenRangeForPeriod,
} from '@/domain/chart/chart-range';
import type { TotalPeriod } from '@/domain/chart/period-totals';
import type { Entry } from '@/domain/entry';
import type { Topic } from '@/domain/topic';
import { useCurrentTime } from '@/hooks/use-current-time';

import { ChartModePicker } from './chart-mode-picker';
import { LoadingChart } from './loading-chart';
import { NoChartNotice } from './no-chart-notice';
import { TotalChartView } from './total-chart-view';
import { ValueChartView } from './value-chart-view';

const RANGE_SEGMENTS: readonly Segment<ChartRange>[] = [
	{ value: 'week', label: 'Week' },
	{ value: 'month', label: 'Month' },
	{ value: 'year', label: 'Year' },
	{ value: 'all', label: 'All' },
];

interface ChartSectionProps {
	readonly topic: Topic;
	/** Newest first. Undefined while they are loading. */
	readonly entries: readonly Entry[] | undefined;
}

export function ChartSection({ topic, entries }: ChartSectionProps): ReactNode {
	// Ranges are whole days, so the chart need not be prepared again each minute.
	const dayStart = startOfDay(useCurrentTime()).getTime();
	const [selectedFieldId, setSelectedFieldId] = useState<string>();
	const [selectedRange, setSelectedRange] = useState<ChartRange>();
	const [selectedPeriod, setSelectedPeriod] = useState<TotalPeriod>();
	const fields = useMemo(() => listChartFields(topic), [topic]);
	const field =
		fields.find(({ id }) => id === selectedFieldId) ??
		chooseInitialField(fields, entries ?? []);
	if (!field) return <NoChartNotice topicId={topic.id} />;

	const [column] = field.columns;
	const period = canTotalField(field) ? selectedPeriod : undefined;
	const range =
		selectedRange ?? (entries ? chooseInitialRange(entries, column, dayStart) : 'month');

	function selectPeriod(nextPeriod: TotalPeriod | undefined): void {
		setSelectedPeriod(nextPeriod);
		if (nextPeriod) setSelectedRange(widenRangeForPeriod(range, nextPeriod));
	}

	function renderChart(chartField: ChartField): ReactNode {
		if (!entries) return <LoadingChart />;

		// A new key remounts the view, which clears its selection.
		const viewKey = [chartField.id, range, period].join();
		const modePicker = canTotalField(chartField) && (
			<ChartModePicker period={period} onSelect={selectPeriod} />
		);
		const viewProps = { entries, range, currentTime: dayStart, modePicker };
		return period ? (
			<TotalChartView
				key={viewKey}
				column={column}
				color={topic.color}
				period={period}
				{...viewProps}
			/>
		) : (
			<ValueChartView key={viewKey} topic={topic} field={chartField} {...viewProps} />
		);
	}

	return (
		<View className="gap-2">
			{fields.length > 1 && (
				<PillRow>
					{fields.map(({ id, label }) => (
						<Pill
							key={id}
							label={label}
							isSelected={id === field.id}
							onPress={() => setSelectedFieldId(id)}
						/>
					))}
				</PillRow>
			)}
			<Card className="gap-2 p-4 pt-3">
				{renderChart(field)}
				<SegmentedControl
					accessibilityLabel="Chart range"
					segments={RANGE_SEGMENTS}
					selectedValue={range}
					onSelect={setSelectedRange}
				/>
			</Card>
		</View>
	);
}
