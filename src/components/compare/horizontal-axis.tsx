import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { ChartLabel } from '@/components/chart/chart-axes';
import { formatTick } from '@/domain/chart/format-tick';
import type { Column } from '@/domain/columns';
import { useFormatter } from '@/hooks/use-formatter';

/** Longer labels in total would touch on the narrowest phone, so only the two ends get one. */
const MAX_CHARACTER_COUNT = 30;

interface HorizontalAxisProps {
	readonly ticks: readonly number[];
	readonly column: Column;
}

/** Labels evenly spaced ticks. The first and last labels stay inside the plot's edges. */
export function HorizontalAxis({ ticks, column }: HorizontalAxisProps): ReactNode {
	const formatter = useFormatter();
	const labels = ticks.map((tick) => formatTick(formatter, column, tick));
	const exceedsWidth = labels.join('').length > MAX_CHARACTER_COUNT;
	return (
		<View className="h-6 flex-row justify-between px-2">
			{labels.map((label, index) => {
				const isFirst = index === 0;
				const isLast = index === labels.length - 1;
				return (
					<View key={label}>
						<View
							className={cn(
								'absolute -left-16 w-32 items-center',
								isFirst && '-left-2 items-start',
								isLast && '-left-30 items-end',
							)}
						>
							{(isFirst || isLast || !exceedsWidth) && (
								<ChartLabel>{label}</ChartLabel>
							)}
						</View>
					</View>
				);
			})}
		</View>
	);
}
