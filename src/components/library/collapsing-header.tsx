import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
} from 'react-native-reanimated';

/** The heights at the default text size, used until the first layout. */
const INITIAL_TITLE_HEIGHT = 84;
const INITIAL_CONTROLS_HEIGHT = 162;

/** Controls that would cover more of the window than this scroll away with the title. */
const MAX_PINNED_FRACTION = 0.26;

/** The geometry that the header shares with the list that scrolls under it. */
export interface HeaderLayout {
	readonly height: number;
	/** How far the header moves up before it stays in place. */
	readonly collapseDistance: number;
	readonly scrollOffset: SharedValue<number>;
	readonly setTitleHeight: (height: number) => void;
	readonly setControlsHeight: (height: number) => void;
}

export function useHeaderLayout(): HeaderLayout {
	const { height: windowHeight } = useWindowDimensions();
	const [titleHeight, setTitleHeight] = useState(INITIAL_TITLE_HEIGHT);
	const [controlsHeight, setControlsHeight] = useState(INITIAL_CONTROLS_HEIGHT);
	const scrollOffset = useSharedValue(0);
	const height = titleHeight + controlsHeight;
	const areControlsPinned = controlsHeight <= windowHeight * MAX_PINNED_FRACTION;
	const collapseDistance = areControlsPinned ? titleHeight : height;
	return { height, collapseDistance, scrollOffset, setTitleHeight, setControlsHeight };
}

interface CollapsingHeaderProps {
	readonly layout: HeaderLayout;
	readonly top?: number;
	readonly children: ReactNode;
}

/** Lies over a list, and follows its first `collapseDistance` points of scrolling. */
export function CollapsingHeader({ layout, top = 0, children }: CollapsingHeaderProps): ReactNode {
	const { scrollOffset, collapseDistance } = layout;
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: -Math.min(Math.max(scrollOffset.get(), 0), collapseDistance) }],
	}));
	return (
		<Animated.View
			style={[{ position: 'absolute', top, left: 0, right: 0, zIndex: 1 }, animatedStyle]}
		>
			{children}
		</Animated.View>
	);
}
