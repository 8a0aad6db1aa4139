import { mean } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { TopicColor } from '@tare/protocol/topic-appearance';

import { TOPIC_TONES } from './topic-palette';

const VIEW_BOX_SIZE = 100;
const MOVING_AVERAGE_LENGTH = 7;
const SINGLE_PEAK_SERIES = [0, 0.25, 1, 0.45];

/** The vertical positions of the lowest and the highest value in each layer. */
const VALUE_RANGE = [64, 20];
const AVERAGE_RANGE = [86, 58];

interface TopicBannerProps {
	readonly color: TopicColor;
	/** Oldest first. Fewer than two values draw a single peak. */
	readonly values: readonly number[];
	readonly height: number;
	/** Defaults to the lightest tone of `color`. */
	readonly backgroundColor?: string;
}

function createLayerPath(
	values: readonly number[],
	domain: readonly number[],
	range: readonly number[],
): string {
	const getY = scaleLinear(domain, range);
	const createPath = area<number>()
		.x((_value, index) => (index * VIEW_BOX_SIZE) / (values.length - 1))
		.y0(VIEW_BOX_SIZE)
		.y1((value) => getY(value))
		.curve(curveMonotoneX);
	return createPath(values) ?? '';
}

/** Draws a topic's recent values as a layered banner, with their moving average in front. */
export function TopicBanner({
	color,
	values,
	height,
	backgroundColor,
}: TopicBannerProps): ReactNode {
	const tones = TOPIC_TONES[color];
	const series = values.length < 2 ? SINGLE_PEAK_SERIES : values;
	const domain = [Math.min(...series), Math.max(...series)];
	const averages = series.map(
		(value, index) =>
			mean(series.slice(Math.max(0, index + 1 - MOVING_AVERAGE_LENGTH), index + 1)) ?? value,
	);

	return (
		<View aria-hidden style={{ height, backgroundColor: backgroundColor ?? tones.light }}>
			<Svg
				width="100%"
				height="100%"
				viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
				preserveAspectRatio="none"
			>
				<Path d={createLayerPath(series, domain, VALUE_RANGE)} fill={tones.medium} />
				<Path d={createLayerPath(averages, domain, AVERAGE_RANGE)} fill={tones.dark} />
			</Svg>
		</View>
	);
}
