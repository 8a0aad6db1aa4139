import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Line } from 'react-native-svg';

import { ChartLabel, LABEL_HEIGHT } from './chart-axes';
import type { ChartScales } from './chart-scales';

export interface ChartThreshold {
	readonly value: number;
	/** For example, "Alert above 30 s". */
	readonly label: string;
}

interface ThresholdsProps {
	readonly thresholds: readonly ChartThreshold[];
	readonly scales: ChartScales;
}

export function ThresholdLines({ thresholds, scales }: ThresholdsProps): ReactNode {
	const color = useThemeColor('muted');
	return thresholds.map(({ value }, index) => (
		<Line
			key={index}
			x2={scales.width}
			y1={scales.getY(value)}
			y2={scales.getY(value)}
			stroke={color}
			strokeDasharray="3 4"
		/>
	));
}

/** Stacks the labels, each above its line. A threshold beyond the axis is labelled at the edge. */
export function ThresholdLabels({ thresholds, scales }: ThresholdsProps): ReactNode {
	const positionedLabels: { readonly label: string; readonly top: number }[] = [];
	let minTop = 0;
	for (const { value, label } of [...thresholds].sort(
		(left, right) => right.value - left.value,
	)) {
		const remainingCount = thresholds.length - positionedLabels.length;
		const maxTop = scales.height - remainingCount * LABEL_HEIGHT;
		const top = Math.max(minTop, Math.min(scales.getY(value) - LABEL_HEIGHT, maxTop));
		positionedLabels.push({ label, top });
		minTop = top + LABEL_HEIGHT;
	}

	return positionedLabels.map(({ label, top }) => (
		<View
			key={top}
			className="absolute max-w-[85%] justify-end pb-px"
			style={{ top, height: LABEL_HEIGHT }}
		>
			<View className="rounded-sm bg-surface/80 pr-1">
				<ChartLabel>{label}</ChartLabel>
			</View>
		</View>
	));
}
