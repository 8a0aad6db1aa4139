import type { HeroUINativeConfig } from 'heroui-native/provider';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_BAR_HEIGHT } from '@/components/layout/top-bar';

export function useHeroUiConfig(): HeroUINativeConfig {
	const insets = useSafeAreaInsets();
	return {
		devInfo: { stylingPrinciples: false },
		toast: {
			// A separate iOS window would stay visible above the app switcher cover.
			disableFullWindowOverlay: true,
			defaultProps: { placement: 'top' },
			// Leaves the back button uncovered.
			insets: { top: insets.top + TOP_BAR_HEIGHT },
		},
	};
}
