import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHART_HEIGHT } from '@/components/chart/chart-frame';

/** The header and legend of a chart, so that what follows stays near its usual position. */
const SURROUNDING_HEIGHT = 116;

const GRID_LINE_COUNT = 4;

interface ChartPlaceholderProps {
	readonly children: ReactNode;
}

/** A message on an empty grid, at the size of a chart. */
export function ChartPlaceholder({ children }: ChartPlaceholderProps): ReactNode {
	return (
		<View className="justify-center" style={{ minHeight: CHART_HEIGHT + SURROUNDING_HEIGHT }}>
			<View className="absolute inset-x-0 inset-y-5 justify-between">
				{range(GRID_LINE_COUNT).map((index) => (
					<View key={index} className="h-px bg-separator" />
				))}
			</View>
			<View className="items-center gap-1 bg-surface px-2 py-4">{children}</View>
		</View>
	);
}
