import { utf8ToBytes } from '@noble/hashes/utils.js';

import { DAY_MS, MINUTE_MS } from '../time';

export const MAX_RECORD_BYTE_LENGTH = 1024 * 1024;
/** Anything larger stays off the socket, which reports no progress and carries one packet at a time. */
export const MAX_INLINE_BYTE_LENGTH = 16 * 1024;
/** The newest posts of each community, which a phone keeps readable offline. */
export const CACHED_POST_COUNT = 500;
export const MAX_LOOKUP_ID_COUNT = 200;
export const MAX_SAMPLE_COUNT = 2000;
export const CHALLENGE_LIFETIME_MS = 2 * MINUTE_MS;
/** Keeps an invitation's QR code scannable. */
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_PAGE_SIZE = 100;
/** Applies to the topics that a member has created, and to those that they have joined. */
export const MAX_TOPIC_COUNT_PER_MEMBER = 100;
export const MAX_ANSWER_POINT_COUNT = 10_000;
/** A data request expires this long after its `receivedAt`. */
export const REQUEST_LIFETIME_MS = 14 * DAY_MS;

/** Returns whether a signed record or an envelope is small enough for the service to accept. */
export function isWithinRecordLimit(record: unknown): boolean {
	return utf8ToBytes(JSON.stringify(record)).length <= MAX_RECORD_BYTE_LENGTH;
}
