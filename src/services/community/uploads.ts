import { utf8ToBytes } from '@noble/hashes/utils.js';

import { SECOND_MS } from '@/domain/time';
import type { Envelope } from '@tare/protocol/community/envelope';
import { MAX_INLINE_BYTE_LENGTH } from '@tare/protocol/community/limits';
import { deriveRecordId } from '@tare/protocol/community/records';
import { uploadedMediaSchema, uploadStateSchema } from '@tare/protocol/community/routes';

import { IDLE_TIMEOUT_MS } from './fetch-from-origin';
import { type CommunitySession, emitWrite } from './session';

const MIN_PART_BYTE_LENGTH = 16 * 1024;
/** Takes 8 s at 16 KB/s, so a link that slows down that far causes no timeout. */
const MAX_PART_BYTE_LENGTH = 128 * 1024;
const TARGET_PART_DURATION_MS = SECOND_MS;
const MIN_BYTES_PER_SECOND = 8 * 1024;

/** Receives fractions from 0 to 1, and throws to cancel the upload. */
export type ProgressListener = (fraction: number) => void;

interface PostPhoto {
	readonly entryId: string;
	readonly fileName: string;
	readonly bytes: Uint8Array;
}

function adaptPartLength(byteLength: number, durationMs: number): number {
	const targetLength = Math.round((byteLength * TARGET_PART_DURATION_MS) / durationMs);
	return Math.min(Math.max(targetLength, MIN_PART_BYTE_LENGTH), MAX_PART_BYTE_LENGTH);
}

/** Each acknowledged part is progress. An upload resumes after what the service has of `uploadId`. */
async function uploadInParts(
	{ http }: CommunitySession,
	uploadId: string,
	bytes: Uint8Array,
	onProgress: ProgressListener,
): Promise<void> {
	let offset = 0;
	let partLength = MIN_PART_BYTE_LENGTH;
	while (offset < bytes.length) {
		const startTime = performance.now();
		// axios sends a typed array's entire buffer, so the part is copied into its own.
		const part = new Uint8Array(bytes.subarray(offset, offset + partLength));
		const response = await http.put(`/uploads/${uploadId}`, part.buffer, {
			params: { offset },
			headers: { 'Content-Type': 'application/octet-stream' },
		});
		const { byteLength } = uploadStateSchema.parse(response.data);
		if (byteLength <= offset || byteLength > bytes.length) {
			throw new RangeError(
				`byteLength must be above ${offset} and at most ${bytes.length}, received ${byteLength}`,
			);
		}
		offset = byteLength;
		partLength = adaptPartLength(partLength, performance.now() - startTime);
		onProgress(offset / bytes.length);
	}
}

/** API version 1 takes a body in one piece, whose progress is unknown. */
function computeWholeUploadTimeoutMs(byteLength: number): number {
	return IDLE_TIMEOUT_MS + Math.floor(byteLength / MIN_BYTES_PER_SECOND) * SECOND_MS;
}

/** Resolves to the photo's media id. */
export async function uploadPhoto(
	session: CommunitySession,
	{ entryId, fileName, bytes }: PostPhoto,
	onProgress: ProgressListener,
): Promise<string> {
	const { http, apiVersion } = session;
	if (apiVersion < 2 || bytes.length <= MAX_INLINE_BYTE_LENGTH) {
		const response = await http.post('/media', new Uint8Array(bytes).buffer, {
			params: { entryId },
			headers: { 'Content-Type': 'image/jpeg' },
			fetchOptions: { responseTimeoutMs: computeWholeUploadTimeoutMs(bytes.length) },
		});
		return uploadedMediaSchema.parse(response.data).mediaId;
	}

	// A photo file never changes, so a later attempt can continue this upload.
	const uploadId = deriveRecordId('post', entryId, fileName);
	await uploadInParts(session, uploadId, bytes, onProgress);
	const response = await http.post('/media', {}, { params: { entryId, uploadId } });
	return uploadedMediaSchema.parse(response.data).mediaId;
}

/** Resolves once the service has committed `envelope`. */
export async function submitEnvelope(
	session: CommunitySession,
	envelope: Envelope,
	onProgress: ProgressListener,
): Promise<void> {
	const byteLength = envelope.ciphertext.length;
	if (session.apiVersion < 2 || byteLength <= MAX_INLINE_BYTE_LENGTH) {
		const eventName = envelope.kind === 'message' ? 'message:send' : 'request:answer';
		return emitWrite(session, eventName, envelope, computeWholeUploadTimeoutMs(byteLength));
	}

	const uploadId = session.adapters.cryptography.createUuid();
	await uploadInParts(session, uploadId, utf8ToBytes(JSON.stringify(envelope)), onProgress);
	await session.http.post('/envelopes', {}, { params: { uploadId } });
}
