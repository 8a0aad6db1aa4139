import { Button as HeroButton } from 'heroui-native/button';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
	type SharedValue,
	useAnimatedReaction,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';

import { Icon } from './icon';

/** The bottom padding that lets a list's last row scroll clear of the action button. */
export const ACTION_BUTTON_CLEARANCE = 96;

const EDGE_MARGIN = 16;
const TRANSITION = { duration: 160 };
/** The button stays up to this offset, so that the rebound at the top does not hide it. */
const MAX_PINNED_OFFSET = 24;

interface ActionButtonProps {
	readonly accessibilityLabel: string;
	/** The offset of the list under the button. */
	readonly scrollOffset: SharedValue<number>;
	readonly onPress: () => void;
}

/** The round button over a screen's bottom right corner. It leaves while the list scrolls down. */
export function ActionButton({
	accessibilityLabel,
	scrollOffset,
	onPress,
}: ActionButtonProps): ReactNode {
	const isHidden = useSharedValue(false);
	useAnimatedReaction(
		() => scrollOffset.get(),
		(offset, previousOffset) => {
			isHidden.set(offset > Math.max(previousOffset ?? offset, MAX_PINNED_OFFSET));
		},
	);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ scale: withTiming(isHidden.get() ? 0 : 1, TRANSITION) }],
	}));
	return (
		<Animated.View
			style={[
				{ position: 'absolute', right: EDGE_MARGIN, bottom: EDGE_MARGIN },
				animatedStyle,
			]}
		>
			<View className="rounded-full shadow-xl">
				<HeroButton
					isIconOnly
					accessibilityLabel={accessibilityLabel}
					onPress={() => onPress()}
					className="size-16 rounded-full"
				>
					<Icon icon={Plus} size={26} tone="inverse" />
				</HeroButton>
			</View>
		</Animated.View>
	);
}
