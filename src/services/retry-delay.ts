import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const MIN_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;
const MAX_RETRY_AFTER_MS = 10 * MINUTE_MS;
/** Staggers the retries of clients that were disconnected at the same time. */
const MAX_JITTER_FRACTION = 0.25;

/** Returns a delay that doubles with each consecutive failure, and respects `Retry-After`. */
export function computeRetryDelayMs(failureCount: number, retryAfterSeconds = 0): number {
	const backoffMs = Math.min(MIN_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
	const retryAfterMs = Math.min(retryAfterSeconds * SECOND_MS, MAX_RETRY_AFTER_MS);
	return Math.max(backoffMs, retryAfterMs) * (1 + Math.random() * MAX_JITTER_FRACTION);
}
