export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tare/protocol/time';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
