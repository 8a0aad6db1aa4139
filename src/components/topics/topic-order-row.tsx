import { useLingui } from '@lingui/react/macro';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	clamp,
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TopicIcon } from '@/components/topic/topic-icon';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Topic } from '@/domain/topic';

const TRANSITION = { duration: 180 };
const DRAGGED_SCALE = 1.03;

export function moveId(ids: readonly string[], movedId: string, toIndex: number): string[] {
	'worklet';
	const otherIds = ids.filter((id) => id !== movedId);
	return [...otherIds.slice(0, toIndex), movedId, ...otherIds.slice(toIndex)];
}

interface TopicOrderRowProps {
	readonly topic: Topic;
	/** The order on screen, which a drag changes before it is saved. */
	readonly shownIds: SharedValue<readonly string[]>;
	readonly height: number;
	readonly onPress: () => void;
	readonly onDrop: (topicIds: readonly string[]) => void;
}

/** A row that is positioned by its index in `shownIds`, and is dragged by its handle. */
export function TopicOrderRow({
	topic,
	shownIds,
	height,
	onPress,
	onDrop,
}: TopicOrderRowProps): ReactNode {
	const { t } = useLingui();
	const { id, name: topicName } = topic;
	const startTop = useSharedValue(0);
	const draggedTop = useSharedValue<number | undefined>(undefined);
	const dragGesture = Gesture.Pan()
		.minDistance(0)
		.onStart(() => startTop.set(shownIds.get().indexOf(id) * height))
		.onUpdate(({ translationY }) => {
			const ids = shownIds.get();
			const top = clamp(startTop.get() + translationY, 0, (ids.length - 1) * height);
			const index = Math.round(top / height);
			draggedTop.set(top);
			if (ids[index] !== id) shownIds.set(moveId(ids, id, index));
		})
		.onFinalize(() => {
			draggedTop.set(undefined);
			scheduleOnRN(onDrop, shownIds.get());
		});
	const animatedStyle = useAnimatedStyle(() => {
		const top = draggedTop.get();
		return {
			zIndex: top === undefined ? 0 : 1,
			transform: [
				{ translateY: top ?? withTiming(shownIds.get().indexOf(id) * height, TRANSITION) },
				{ scale: top === undefined ? 1 : DRAGGED_SCALE },
			],
		};
	});

	return (
		<Animated.View style={[{ position: 'absolute', left: 0, right: 0, height }, animatedStyle]}>
			<Card className="mb-2 flex-1 flex-row rounded-2xl">
				<Touchable
					aria-label={t`Move ${topicName}`}
					onPress={() => onPress()}
					className="flex-1 flex-row items-center gap-3 pl-4"
				>
					<TopicIcon topic={topic} />
					<Text variant="label" numberOfLines={1} className="flex-1">
						{topic.name}
					</Text>
				</Touchable>
				<GestureDetector gesture={dragGesture}>
					<View
						collapsable={false}
						testID="drag-handle"
						className="w-14 items-center justify-center"
					>
						<Icon icon={GripHorizontal} tone="muted" />
					</View>
				</GestureDetector>
			</Card>
		</Animated.View>
	);
}
