import { computeRetryDelayMs } from '@/services/retry-delay';

interface RetryTimer {
	/** Starts the timer unless it is running. Each start doubles the delay. */
	readonly schedule: () => void;
	/** Cancels the timer and returns to the shortest delay. */
	readonly reset: () => void;
}

export function createRetryTimer(onRetry: () => void): RetryTimer {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let attemptCount = 0;

	function handleTimeout(): void {
		timer = undefined;
		onRetry();
	}

	return {
		schedule() {
			if (timer !== undefined) return;
			attemptCount++;
			timer = setTimeout(handleTimeout, computeRetryDelayMs(attemptCount));
		},
		reset() {
			clearTimeout(timer);
			timer = undefined;
			attemptCount = 0;
		},
	};
}
