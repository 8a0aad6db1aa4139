import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { HeaderLayout } from './use-header-layout';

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
	// A header that starts lower slides under the first.
	const zIndex = top === 0 ? 2 : 1;
	return (
		<Animated.View
			style={[{ position: 'absolute', top, left: 0, right: 0, zIndex }, animatedStyle]}
		>
			{children}
		</Animated.View>
	);
}
