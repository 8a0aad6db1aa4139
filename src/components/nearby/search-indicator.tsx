import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
	interpolate,
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated';

import { Avatar } from '@/components/messages/avatar';
import { useJournal } from '@/hooks/use-journal';
import { getIdentity } from '@/stores/selectors';

const PULSE_DURATION_MS = 1800;

/** Under reduced motion, Reanimated skips to the end, where the ring is transparent. */
function PulseRing(): ReactNode {
	const progress = useSharedValue(0);
	useEffect(() => {
		progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
	}, [progress]);
	const pulseStyle = useAnimatedStyle(() => ({
		opacity: 1 - progress.get(),
		transform: [{ scale: interpolate(progress.get(), [0, 1], [0.4, 1.15]) }],
	}));

	return (
		<Animated.View style={[{ position: 'absolute' }, pulseStyle]}>
			<View className="size-26 rounded-full border-2 border-muted" />
		</Animated.View>
	);
}

interface SearchIndicatorProps {
	readonly isSearching: boolean;
}

/** The user's avatar inside rings, which pulse during a search. */
export function SearchIndicator({ isSearching }: SearchIndicatorProps): ReactNode {
	const { id, displayName } = useJournal(getIdentity);

	return (
		<View
			aria-hidden
			className="size-26 items-center justify-center rounded-full bg-default/40"
		>
			<View className="absolute size-18 rounded-full bg-default" />
			{isSearching && <PulseRing />}
			<Avatar name={displayName} colorKey={id} />
		</View>
	);
}
