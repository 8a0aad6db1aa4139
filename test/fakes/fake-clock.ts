import { DAY_MS } from '@/domain/time';

/** Saturday 9 January 2027, 09:41 local time. */
export const TEST_START_TIME = new Date(2027, 0, 9, 9, 41).getTime();

export function createFakeClock(startTime = TEST_START_TIME) {
	let currentTime = startTime;
	return {
		getTime: () => currentTime,
		advanceMs(durationMs) {
			currentTime += durationMs;
		},
		advanceDays(dayCount) {
			currentTime += dayCount * DAY_MS;
		},
	};
}
