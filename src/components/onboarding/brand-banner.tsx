import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopicBanner } from '@/components/topic/topic-banner';
import { TOPIC_TONES } from '@/components/topic/topic-palette';

const BANNER_VALUES = [3, 5, 3, 1.2, 0.8, 3.6, 2.4, 2.4, 5, 4.4, 5.8, 7.8, 9.6, 8.4, 7, 6.8];
const BACKGROUND_COLOR = TOPIC_TONES.orange.light;
/** Keeps the highest value below a button in the top corner. */
const TOP_MARGIN = 16;

interface BrandBannerProps {
	/** Includes the top safe-area inset. */
	readonly height: number;
	/** The banner is light in both themes, so the status bar over it needs dark text. */
	readonly isUnderStatusBar: boolean;
}

export function BrandBanner({ height, isUnderStatusBar }: BrandBannerProps): ReactNode {
	const paddingTop = useSafeAreaInsets().top + TOP_MARGIN;
	return (
		<View style={{ paddingTop, backgroundColor: BACKGROUND_COLOR }}>
			{isUnderStatusBar && <StatusBar style="dark" />}
			<TopicBanner color="orange" values={BANNER_VALUES} height={height - paddingTop} />
		</View>
	);
}

/** Stays behind the status bar while a `BrandBanner` scrolls away. */
export function BrandStatusBarBackground(): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="absolute inset-x-0 top-0"
			style={{ height: insets.top, backgroundColor: BACKGROUND_COLOR }}
		/>
	);
}
