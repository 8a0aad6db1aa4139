import { listCommunityRows } from '@/domain/community/community';
import type { CommunityPost } from '@/domain/community/post';
import { deletePhotos, readPhotoBytes, storePhotoBytes } from '@/services/entry/photo-service';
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

function hasEndMarker(jpegBytes: Uint8Array): boolean {
	const finalBytes = jpegBytes.subarray(-JPEG_END_MARKER.length);
	return JPEG_END_MARKER.every((byte, index) => finalBytes[index] === byte);
}

/** On Android, Expo's fetch can end a broken download as a success (expo/expo#50213). */
function isComplete(jpegBytes: Uint8Array, contentLength: number): boolean {
	return contentLength > 0 ? jpegBytes.length >= contentLength : hasEndMarker(jpegBytes);
}

/** Version 1.0 stored broken downloads. Once per community, this makes those photos missing again. */
export async function discardTruncatedPhotos(session: CommunitySession): Promise<void> {
	const { adapters, journal, communityId } = session;
	const { communities, communityPosts, entries } = journal.store.getState();
	if (communities.get(communityId)?.arePhotosVerified) return;
	const photos = listCommunityRows(communityPosts, communityId).flatMap(({ entryId }) => {
		const { origin, photoFileName } = entries.get(entryId) ?? {};
		return origin === 'community' && photoFileName ? { entryId, photoFileName } : [];
	});
	if (photos.length === 0) return;

	const truncatedPhotos: typeof photos = [];
	for (const photo of photos) {
		const bytes = await readPhotoBytes(adapters, photo.photoFileName).catch(() => undefined);
		if (!bytes || !hasEndMarker(bytes)) truncatedPhotos.push(photo);
	}
	await runTransaction(session, (transaction) => {
		for (const { entryId, photoFileName } of truncatedPhotos) {
			const entry = transaction.findRow('entries', entryId);
			if (entry?.photoFileName !== photoFileName) continue;
			transaction.putRow('entries', { ...entry, photoFileName: undefined });
		}
		const community = transaction.findRow('communities', communityId);
		if (community) transaction.putRow('communities', { ...community, arePhotosVerified: true });
	});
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
