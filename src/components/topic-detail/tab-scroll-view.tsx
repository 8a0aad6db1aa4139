import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HeaderLayout } from '@/components/library/use-header-layout';

interface TabScrollViewProps {
	readonly headerLayout: HeaderLayout;
	readonly children: ReactNode;
}

/** A tab's sections, which scroll under the screen's header. */
export function TabScrollView({ headerLayout, children }: TabScrollViewProps): ReactNode {
	const { height, scrollOffset } = headerLayout;
	const insets = useSafeAreaInsets();
	const handleScroll = useAnimatedScrollHandler((event) => {
		scrollOffset.set(event.contentOffset.y);
	});
	useEffect(() => () => scrollOffset.set(0), [scrollOffset]);
	return (
		<Animated.ScrollView
			onScroll={handleScroll}
			scrollEventThrottle={16}
			contentContainerStyle={{ paddingTop: height, paddingBottom: insets.bottom }}
		>
			<View className="gap-3 px-4 pb-6">{children}</View>
		</Animated.ScrollView>
	);
}
