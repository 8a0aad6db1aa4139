import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournal } from '@/hooks/use-journal';
import { updateSettings } from '@/services/settings-service';
import { getSettings } from '@/stores/selectors';

const THEME_SEGMENTS: readonly Segment<Settings['theme']>[] = [
	{ value: 'system', label: 'System', icon: Smartphone },
	{ value: 'light', label: 'Light', icon: Sun },
	{ value: 'dark', label: 'Dark', icon: Moon },
];

export function ThemeSection(): ReactNode {
	const services = useServices();
	const selectedTheme = useJournal((state) => getSettings(state).theme);
	const themeAction = useAsyncAction(
		(theme: Settings['theme']) => updateSettings(services, { theme }),
		'Couldn’t change the theme',
	);
	return (
		<Section title="Theme">
			<SegmentedControl
				accessibilityLabel="Theme"
				segments={THEME_SEGMENTS}
				selectedValue={selectedTheme}
				onSelect={themeAction.run}
			/>
		</Section>
	);
}
