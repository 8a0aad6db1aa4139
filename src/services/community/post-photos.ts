import { listCommunityRows } from '@/domain/community/community';
import type { CommunityPost } from '@/domain/community/post';
import { deletePhotos, storePhotoBytes } from '@/services/entry/photo-service';
import { runTransaction } from '@/services/run-transaction';
import { isJpeg } from '@tare/protocol/direct-payload';

import type { CommunitySession } from './session';

const JPEG_END_MARKER = [0xff, 0xd9];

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

/** On Android, Expo's fetch can end a broken download as a success (expo/expo#50213). */
function isComplete(jpegBytes: Uint8Array, contentLength: number): boolean {
	if (contentLength > 0) return jpegBytes.length >= contentLength;
	const finalBytes = jpegBytes.subarray(-JPEG_END_MARKER.length);
	return JPEG_END_MARKER.every((byte, index) => finalBytes[index] === byte);
}

/** Resolves to undefined unless the community's own origin returns a whole JPEG within the limit. */
export async function fetchPhoto(
	{ http }: CommunitySession,
	mediaId: string,
): Promise<Uint8Array | undefined> {
	try {
		const response = await http.get<ArrayBuffer>(`/media/${mediaId}`, {
			responseType: 'arraybuffer',
		});
		const bytes = new Uint8Array(response.data);
		const contentLength = Number(response.headers['content-length'] ?? 0);
		return isJpeg(bytes) && isComplete(bytes, contentLength) ? bytes : undefined;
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
