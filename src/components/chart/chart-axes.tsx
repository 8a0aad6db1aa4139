import type { ReactNode } from 'react';
import { type TextProps, useWindowDimensions, View } from 'react-native';

import { Text, type Tone } from '@/components/ui/text';
import { formatTick } from '@/domain/chart/format-tick';
import { createTimeTicks } from '@/domain/chart/time-axis';
import type { Column } from '@/domain/columns';
import type { BarUnit, TimeInterval } from '@/domain/series/period';
import { useFormatter } from '@/hooks/use-formatter';

import type { ChartScales } from './chart-scales';

/** Holds one line of a label at `MAX_FONT_SCALE`. */
export const LABEL_HEIGHT = 22;

/** The plot has a fixed height, so larger labels would overlap. */
const MAX_FONT_SCALE = 1.3;
const CHARACTER_WIDTH = 6.5;
const TIME_LABEL_WIDTH = 120;

export function ChartLabel({
	tone = 'muted',
	...textProps
}: Readonly<TextProps & { tone?: Tone }>): ReactNode {
	return (
		<Text
			variant="caption"
			tone={tone}
			numberOfLines={1}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			className="text-[11px] leading-4"
			{...textProps}
		/>
	);
}

interface ValueAxisLabelsProps {
	readonly ticks: readonly number[];
	readonly column: Column;
	readonly scales: ChartScales;
}

export function ValueAxisLabels({ ticks, column, scales }: ValueAxisLabelsProps): ReactNode {
	const formatter = useFormatter();

	// Each label's margin cancels its height. Unlike absolute ones, they set the column's width.
	return (
		<View>
			{ticks.map((tick) => (
				<View
					key={tick}
					className="justify-center"
					style={{
						top: scales.getY(tick) - LABEL_HEIGHT / 2,
						height: LABEL_HEIGHT,
						marginBottom: -LABEL_HEIGHT,
					}}
				>
					<ChartLabel>{formatTick(formatter, column, tick)}</ChartLabel>
				</View>
			))}
		</View>
	);
}

interface TimeAxisLabelsProps {
	readonly interval: TimeInterval;
	readonly barUnit?: BarUnit;
	readonly scales: ChartScales;
}

export function TimeAxisLabels({ interval, barUnit, scales }: TimeAxisLabelsProps): ReactNode {
	const formatter = useFormatter();
	const { fontScale } = useWindowDimensions();
	const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
	const ticks = createTimeTicks(formatter, interval, scales.width / characterWidth, barUnit);

	return ticks.map(({ timestamp, label }) => {
		const centerX = Math.max(scales.getX(timestamp), (label.length * characterWidth) / 2);
		return (
			<View
				key={timestamp}
				className="absolute items-center"
				style={{ left: centerX - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH }}
			>
				<ChartLabel>{label}</ChartLabel>
			</View>
		);
	});
}
