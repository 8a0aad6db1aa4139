import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHART_HEIGHT } from '@/components/chart/chart-frame';
import { Text } from '@/components/ui/text';
import { type ChartRange, RANGE_DAY_COUNTS } from '@/domain/chart/chart-range';

/** The header and legend of a chart, so that the range control stays near its usual position. */
const SURROUNDING_HEIGHT = 116;

interface EmptyRangeProps {
	readonly range: ChartRange;
}

export function EmptyRange({ range }: EmptyRangeProps): ReactNode {
	return (
		<View
			className="items-center justify-center gap-1 px-4"
			style={{ minHeight: CHART_HEIGHT + SURROUNDING_HEIGHT }}
		>
			<Text variant="label" className="text-center">
				{range === 'all'
					? 'No values yet'
					: `No values in the last ${RANGE_DAY_COUNTS[range]} days`}
			</Text>
			<Text variant="small" tone="muted" className="text-center">
				{range === 'all'
					? 'Fill in this field in an entry to see it here.'
					: 'Choose a longer range, or add an entry.'}
			</Text>
		</View>
	);
}
