import { type ReactNode, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

// Reanimated skips the spring when the phone asks for reduced motion.
const SPRING = { duration: 250, dampingRatio: 0.85 };

const POSITION_STYLE = { position: 'absolute', top: 0, bottom: 0, left: 0 } as const;

interface ItemLayouts {
	/** Undefined until the item at `selectedIndex` has a width. */
	readonly selectedLayout: LayoutRectangle | undefined;
	readonly recordLayout: (index: number, event: LayoutChangeEvent) => void;
}

/** Tracks the layouts of the items in a row, for its `SlidingIndicator`. */
export function useItemLayouts(selectedIndex: number): ItemLayouts {
	const [layouts, setLayouts] = useState<Partial<Record<number, LayoutRectangle>>>({});
	const selectedLayout = layouts[selectedIndex];
	return {
		selectedLayout: selectedLayout?.width === 0 ? undefined : selectedLayout,
		recordLayout: (index, { nativeEvent: { layout } }) =>
			setLayouts((previousLayouts) => ({ ...previousLayouts, [index]: layout })),
	};
}

interface SlidingIndicatorProps {
	/** The layout of the selected item, which is a sibling of the indicator. */
	readonly layout: LayoutRectangle;
	readonly children: ReactNode;
}

/** Moves `children` behind the selected item of a row. */
export function SlidingIndicator({
	layout: { x, width },
	children,
}: SlidingIndicatorProps): ReactNode {
	const animatedStyle = useAnimatedStyle(() => ({
		width: withSpring(width, SPRING),
		transform: [{ translateX: withSpring(x, SPRING) }],
	}));

	return (
		<Animated.View aria-hidden style={[POSITION_STYLE, animatedStyle]}>
			{children}
		</Animated.View>
	);
}
