import { useRef, useState } from 'react';

import { useAdapters } from './use-app';
import { useBanner } from './use-banner';

export interface AsyncAction<Arguments extends unknown[] = []> {
	/** Does nothing while an earlier call is pending, so a double tap acts once. */
	readonly run: (...actionArguments: Arguments) => void;
	readonly isPending: boolean;
}

/** Wraps a user's action. If it rejects, a banner with `failureTitle` and a haptic report it. */
export function useAsyncAction<Arguments extends unknown[]>(
	action: (...actionArguments: Arguments) => Promise<unknown>,
	failureTitle: string,
): AsyncAction<Arguments> {
	const { haptics } = useAdapters();
	const showBanner = useBanner();
	const [isPending, setIsPending] = useState(false);
	// State would not change between two taps in one frame.
	const isPendingRef = useRef(false);

	function reportFailure(): void {
		haptics.playEffect('error');
		showBanner({
			title: failureTitle,
			description: 'Nothing was lost. Check that your phone has free space, then try again.',
			isWarning: true,
		});
	}

	function updatePending(isActionPending: boolean): void {
		isPendingRef.current = isActionPending;
		setIsPending(isActionPending);
	}

	function runAction(...actionArguments: Arguments): void {
		if (isPendingRef.current) return;
		updatePending(true);
		void action(...actionArguments)
			.catch(reportFailure)
			.finally(() => updatePending(false));
	}

	return { run: runAction, isPending };
}
