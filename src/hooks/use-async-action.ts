import { useRef, useState } from 'react';

import { useReportFailure } from './use-report-failure';

export interface AsyncAction<Arguments extends unknown[] = []> {
	/** Does nothing while an earlier call is pending, so a double tap acts once. */
	readonly run: (...actionArguments: Arguments) => void;
	readonly isPending: boolean;
}

/** Wraps a user's action. If it rejects, the error is logged and shown under `failureTitle`. */
export function useAsyncAction<Arguments extends unknown[]>(
	action: (...actionArguments: Arguments) => Promise<unknown>,
	failureTitle: string,
): AsyncAction<Arguments> {
	const reportFailure = useReportFailure();
	const [isPending, setIsPending] = useState(false);
	// State would not change between two taps in one frame.
	const isPendingRef = useRef(false);

	function updatePending(isActionPending: boolean): void {
		isPendingRef.current = isActionPending;
		setIsPending(isActionPending);
	}

	function runAction(...actionArguments: Arguments): void {
		if (isPendingRef.current) return;
		updatePending(true);
		void action(...actionArguments)
			.catch((error: unknown) => reportFailure(failureTitle, error))
			.finally(() => updatePending(false));
	}

	return { run: runAction, isPending };
}
