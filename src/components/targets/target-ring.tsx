import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TopicIcon } from '@/components/topic/topic-icon';
import { useTopicPalette } from '@/components/topic/topic-palette';
import type { Topic } from '@/domain/topic';

const STROKE_FRACTION = 0.085;
const ICON_FRACTION = 0.42;

interface TargetRingProps {
	readonly topic: Topic;
	/** From 0 to 1. */
	readonly fraction: number;
	readonly size: number;
}

/** A topic's icon in a ring that fills clockwise. The text beside it gives the same figure. */
export function TargetRing({ topic, fraction, size }: TargetRingProps): ReactNode {
	const { accent } = useTopicPalette(topic.color);
	const trackColor = useThemeColor('default');
	const center = size / 2;
	const strokeWidth = size * STROKE_FRACTION;
	const radius = center - strokeWidth / 2;
	const circumference = 2 * Math.PI * radius;
	const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
	return (
		<View aria-hidden style={{ width: size, height: size }}>
			<Svg width={size} height={size}>
				<Circle {...circleProps} stroke={trackColor} />
				{fraction > 0 && (
					<Circle
						{...circleProps}
						stroke={accent}
						strokeLinecap="round"
						strokeDasharray={`${fraction * circumference} ${circumference}`}
						transform={`rotate(-90 ${center} ${center})`}
					/>
				)}
			</Svg>
			<View className="absolute inset-0 items-center justify-center">
				<TopicIcon topic={topic} size={size * ICON_FRACTION} />
			</View>
		</View>
	);
}
