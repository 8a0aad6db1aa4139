import { useEffect } from 'react';
import { Uniwind } from 'uniwind';

import { useAdapters } from '@/hooks/use-app';
import { useJournal } from '@/hooks/use-journal';
import { getSettings } from '@/stores/selectors';

/** Applies the settings that take effect outside React: the theme and the app switcher cover. */
export function useApplySettings(): void {
	const { system } = useAdapters();
	const theme = useJournal((state) => getSettings(state).theme);
	const isAppLockEnabled = useJournal((state) => getSettings(state).isAppLockEnabled);

	useEffect(() => Uniwind.setTheme(theme), [theme]);

	useEffect(() => {
		void system.setAppSwitcherCover(isAppLockEnabled);
	}, [isAppLockEnabled, system]);
}
