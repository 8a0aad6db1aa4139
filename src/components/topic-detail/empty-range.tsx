import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { type ChartRange, RANGE_DAY_COUNTS } from '@/domain/chart/chart-range';

import { ChartPlaceholder } from './chart-placeholder';

interface EmptyRangeProps {
	readonly range: ChartRange;
}

export function EmptyRange({ range }: EmptyRangeProps): ReactNode {
	return (
		<ChartPlaceholder>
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
		</ChartPlaceholder>
	);
}
