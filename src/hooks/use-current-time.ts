import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/time';

import { useAdapters } from './use-app';

/**
 * Returns the time, refreshed each minute and on return to the foreground. An entry saved since the
 * last refresh is later than this time, so do not use it as the exact upper bound of a window.
 */
export function useCurrentTime(): number {
	const { appLifecycle, clock } = useAdapters();
	const [currentTime, setCurrentTime] = useState(() => clock.getTime());

	useEffect(() => {
		const refreshTime = (): void => setCurrentTime(clock.getTime());
		const interval = setInterval(refreshTime, MINUTE_MS);
		const unsubscribe = appLifecycle.subscribeToForeground(refreshTime);
		return () => {
			clearInterval(interval);
			unsubscribe();
		};
	}, [appLifecycle, clock]);

	return currentTime;
}
