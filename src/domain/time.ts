import { DAY_MS } from '@tare/protocol/time';

export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tare/protocol/time';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;

/** Returns whether `timestamp` came from a wrong clock. A day's margin covers a wrong time zone. */
export function isFutureTimestamp(timestamp: number, currentTime: number): boolean {
	return timestamp > currentTime + DAY_MS;
}
