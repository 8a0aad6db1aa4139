import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

// Reanimated skips the spring when the phone asks for reduced motion.
const SPRING = { duration: 250, dampingRatio: 0.85 };

interface SlidingIndicatorProps {
	readonly selectedIndex: number;
	readonly itemCount: number;
	readonly children: ReactNode;
}

/** Moves `children` behind the selected one of its parent's equally wide items. */
export function SlidingIndicator({
	selectedIndex,
	itemCount,
	children,
}: SlidingIndicatorProps): ReactNode {
	const [trackWidth, setTrackWidth] = useState(0);
	const itemWidth = trackWidth / itemCount;
	const animatedIndex = useDerivedValue(() => withSpring(selectedIndex, SPRING));
	const translationStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: animatedIndex.get() * itemWidth }],
	}));

	return (
		<View
			aria-hidden
			className="absolute inset-0"
			onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
		>
			<Animated.View style={[{ width: itemWidth, height: '100%' }, translationStyle]}>
				{trackWidth > 0 && children}
			</Animated.View>
		</View>
	);
}
