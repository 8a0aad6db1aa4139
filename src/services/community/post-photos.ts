import { listCommunityRows } from '@/domain/community/community';
import type { CommunityPost } from '@/domain/community/post';
import { deletePhotos, storePhotoBytes } from '@/services/entry/photo-service';
import { runTransaction } from '@/services/run-transaction';
import { isJpeg } from '@tare/protocol/direct-payload';
import { MAX_PHOTO_BYTE_LENGTH } from '@tare/protocol/limits';

import type { CommunitySession } from './session';

export interface MissingPhoto {
	readonly post: CommunityPost;
	readonly mediaId: string;
}

/** Returns the photos that the received entries of posts still lack, newest first. */
export function listMissingPhotos({ journal, communityId }: CommunitySession): MissingPhoto[] {
	const { communityPosts, entries } = journal.store.getState();
	return listCommunityRows(communityPosts, communityId)
		.flatMap((post) => {
			const { mediaId } = post.payload;
			const entry = entries.get(post.entryId);
			return mediaId && entry?.origin === 'community' && !entry.photoFileName
				? { post, mediaId }
				: [];
		})
		.sort((left, right) => right.post.receivedAt - left.post.receivedAt);
}

/** Resolves to undefined unless the community's own origin returns a JPEG within the limit. */
export async function fetchPhoto(
	{ http }: CommunitySession,
	mediaId: string,
): Promise<Uint8Array | undefined> {
	try {
		const response = await http.get<ArrayBuffer>(`/media/${mediaId}`, {
			responseType: 'arraybuffer',
			maxContentLength: MAX_PHOTO_BYTE_LENGTH,
		});
		const bytes = new Uint8Array(response.data);
		return isJpeg(bytes) ? bytes : undefined;
	} catch {
		return undefined;
	}
}

/** Gives the photo to the post's entry, unless either changed during the download. */
export async function attachPhoto(
	session: CommunitySession,
	{ post, mediaId }: MissingPhoto,
	jpegBytes: Uint8Array,
): Promise<void> {
	if (session.signal.aborted) return;
	const photoFileName = await storePhotoBytes(session.adapters, jpegBytes);
	const isAttached = await runTransaction(session, (transaction) => {
		const entry = transaction.findRow('entries', post.entryId);
		const currentMediaId = transaction.findRow('communityPosts', post.id)?.payload.mediaId;
		if (!entry || currentMediaId !== mediaId) return false;
		transaction.putRow('entries', { ...entry, photoFileName });
		return true;
	});
	if (!isAttached) await deletePhotos(session.adapters, [photoFileName]);
}
