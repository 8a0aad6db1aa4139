import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { TopicBanner } from '@/components/topic/topic-banner';

const BANNER_VALUES = [3, 5, 3, 1.2, 0.8, 3.6, 2.4, 2.4, 5, 4.4, 5.8, 7.8, 9.6, 8.4, 7, 6.8];

interface BrandBannerProps {
	readonly height: number;
	/** The banner is light in both themes, so the status bar over it needs dark text. */
	readonly isUnderStatusBar: boolean;
}

export function BrandBanner({ height, isUnderStatusBar }: BrandBannerProps): ReactNode {
	return (
		<>
			{isUnderStatusBar && <StatusBar style="dark" />}
			<TopicBanner color="orange" values={BANNER_VALUES} height={height} />
		</>
	);
}
