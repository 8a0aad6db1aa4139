import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';

export const MAX_CONNECTION_COUNT = 16;
export const MAX_DISCOVERED_SERVICE_COUNT = 64;
export const MAX_FRAME_LENGTH = 64 * 1024;
/** Exceeds what flow control permits, so only a misbehaving sender reaches it. */
export const MAX_QUEUED_FRAME_COUNT = 64;

export const CHUNK_LENGTH = 16 * 1024;
/** One photo and its record. */
export const MAX_PAYLOAD_LENGTH = MAX_PHOTO_BYTE_LENGTH + 1024 * 1024;
/** One credit permits this many chunks. */
export const CHUNKS_PER_CREDIT = 16;
export const INITIAL_CREDIT_COUNT = 2;
/** The receiver withholds credit while its unread payloads hold at least this many chunks. */
export const MAX_UNREAD_CHUNK_COUNT = 256;

export const MAX_ABORTED_PAIRING_COUNT = 5;

export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
export const CONFIRMATION_TIMEOUT_MS = 2 * MINUTE_MS;
export const PING_INTERVAL_MS = 3 * SECOND_MS;
export const IDLE_TIMEOUT_MS = 10 * SECOND_MS;
export const CREDIT_TIMEOUT_MS = MINUTE_MS;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = MINUTE_MS;
