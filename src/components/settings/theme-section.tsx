import { useLingui } from '@lingui/react/macro';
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

export function ThemeSection(): ReactNode {
	const { t } = useLingui();
	const services = useServices();
	const selectedTheme = useJournal((state) => getSettings(state).theme);
	const themeAction = useAsyncAction(
		(theme: Settings['theme']) => updateSettings(services, { theme }),
		t`Couldn’t change the theme`,
	);
	const segments: readonly Segment<Settings['theme']>[] = [
		{ value: 'system', label: t({ message: 'System', context: 'Theme' }), icon: Smartphone },
		{ value: 'light', label: t({ message: 'Light', context: 'Theme' }), icon: Sun },
		{ value: 'dark', label: t({ message: 'Dark', context: 'Theme' }), icon: Moon },
	];
	return (
		<Section title={t`Theme`}>
			<SegmentedControl
				accessibilityLabel={t`Theme`}
				segments={segments}
				selectedValue={selectedTheme}
				onSelect={themeAction.run}
			/>
		</Section>
	);
}
