import type { UploadState } from '@tare/protocol/community/routes';
import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';
import { DAY_MS } from '@tare/protocol/time';

import { RefusalError } from '../errors';
import type { ServiceContext } from './context';
import type { UploadKey } from '../store/rows';

const UPLOAD_LIFETIME_MS = DAY_MS;
/** A further upload replaces the least recently used one, so unfinished uploads need no quota. */
const MAX_UPLOAD_COUNT_PER_MEMBER = 8;

interface UploadPart extends UploadKey {
	readonly offset: number;
	readonly content: Buffer;
}

/** Ignores a part at any offset but the end. The result tells the caller where to continue. */
export async function appendUploadPart(
	{ store, getCurrentTime }: ServiceContext,
	{ offset, content, ...key }: UploadPart,
): Promise<UploadState> {
	if (offset + content.length > MAX_PHOTO_BYTE_LENGTH) throw new RefusalError('media-too-large');
	if (offset === 0) await store.trimUploads(key.ownerKey, MAX_UPLOAD_COUNT_PER_MEMBER - 1);

	const expiresAt = getCurrentTime() + UPLOAD_LIFETIME_MS;
	await store.appendUpload({ ...key, content, expiresAt }, offset);
	return { byteLength: await store.getUploadByteLength(key) };
}

export async function consumeUpload({ store }: ServiceContext, key: UploadKey): Promise<Buffer> {
	const upload = await store.consumeUpload(key);
	// Not a 4xx, which is final: the caller can upload the bytes again.
	if (!upload) throw new RefusalError('unavailable', { retryAfterSeconds: 1 });
	return upload.content;
}
