import { deriveRecordId } from '@tare/protocol/community/records';
import type { UploadedMedia } from '@tare/protocol/community/routes';
import { isJpeg } from '@tare/protocol/direct-payload';
import { DAY_MS } from '@tare/protocol/time';

import { computeDigest, generateToken } from '../cryptography';
import { RefusalError } from '../errors';
import { requireMember } from './access-service';
import type { ServiceContext } from './context';

const MEDIA_QUOTA_BYTE_LENGTH = 1024 ** 3;
const UNPUBLISHED_MEDIA_LIFETIME_MS = DAY_MS;

interface Upload {
	readonly entryId: string;
	readonly content: Buffer;
}

/** Stores a photo for one post. Repeating an upload returns the same id. */
export async function uploadMedia(
	{ store, getCurrentTime }: ServiceContext,
	memberKey: string,
	{ entryId, content }: Upload,
): Promise<UploadedMedia> {
	if (!isJpeg(content)) throw new RefusalError('unsupported-media');
	const postId = deriveRecordId('post', memberKey, entryId);
	const digest = computeDigest(content);

	return store.runTransaction(async (transaction) => {
		await requireMember(transaction, memberKey);
		const postMedia = await transaction.listPostMedia(postId);
		const duplicate = postMedia.find((media) => media.digest === digest);
		if (duplicate) return { mediaId: duplicate.id };

		const usedByteLength = await transaction.sumMediaBytes(memberKey);
		if (usedByteLength + content.length > MEDIA_QUOTA_BYTE_LENGTH) {
			throw new RefusalError('media-quota-exceeded');
		}
		const mediaId = generateToken();
		await transaction.insertMedia({
			id: mediaId,
			ownerKey: memberKey,
			postId,
			digest,
			content,
			byteLength: content.length,
			expiresAt: getCurrentTime() + UNPUBLISHED_MEDIA_LIFETIME_MS,
		});
		return { mediaId };
	});
}

export async function getMediaContent({ store }: ServiceContext, id: string): Promise<Buffer> {
	const content = await store.findMediaContent(id);
	if (!content) throw new RefusalError('media-not-found');
	return content;
}
