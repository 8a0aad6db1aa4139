import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

const FADE_HEIGHT = 32;

/** Fades the top of a photo towards the background colour, so the status bar stays legible. */
export function StatusBarScrim(): ReactNode {
	const insets = useSafeAreaInsets();
	const color = useThemeColor('background');
	const gradientId = useId();
	return (
		<View aria-hidden className="absolute inset-x-0 top-0">
			<Svg width="100%" height={insets.top + FADE_HEIGHT}>
				<Defs>
					<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
						<Stop offset="0" stopColor={color} stopOpacity={0.6} />
						<Stop offset="0.4" stopColor={color} stopOpacity={0.45} />
						<Stop offset="1" stopColor={color} stopOpacity={0} />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}
