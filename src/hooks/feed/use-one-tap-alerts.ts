import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useActiveLock } from '@/hooks/settings/use-active-lock';
import { useServices } from '@/hooks/use-app';
import { useAlertBanner } from '@/hooks/use-entry-alerts';

/** Shows the one-tap alerts that no notification reported, once the app is in front and unlocked. */
export function useOneTapAlerts(): void {
	const { adapters, oneTap } = useServices();
	const showAlertBanner = useAlertBanner();
	const alerts = useStore(oneTap.store, ({ unreportedAlerts }) => unreportedAlerts);
	const isForeground = useSyncExternalStore(
		(listener) => adapters.appLifecycle.subscribeToForeground(listener),
		() => adapters.appLifecycle.isForeground(),
	);
	const isVisible = useActiveLock() === undefined && isForeground;

	const reportAlerts = useEffectEvent(() => {
		showAlertBanner(alerts);
		oneTap.clearUnreportedAlerts();
	});
	useEffect(() => {
		if (isVisible && alerts.length > 0) reportAlerts();
	}, [isVisible, alerts]);
}
