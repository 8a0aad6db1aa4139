import { convertPairedValues } from '@/domain/community/field-mapping';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import type { SendResult } from '@/services/outbox/outbox-sender';
import { getOutgoingEntry, loadOutgoingEntry } from '@/services/sharing/outgoing-entry';
import { uploadedMediaSchema } from '@tare/protocol/community/routes';
import { signRecord } from '@tare/protocol/community/signatures';

import { applyPendingChanges } from './catch-up';
import { findJoinedTopic, type JoinedTopic } from './joined-topics';
import type { CommunitySession } from './session';

const NO_JOINED_TOPIC: SendResult = {
	code: 'refused',
	reason: 'Join a matching topic in this community, then try again.',
};

function findPostTopic(
	{ journal, communityId }: CommunitySession,
	entryId: string,
): JoinedTopic | undefined {
	const state = journal.store.getState();
	const entry = state.entries.get(entryId);
	return entry && findJoinedTopic(state, communityId, entry.topicId);
}

async function uploadPhoto(
	{ http }: CommunitySession,
	entryId: string,
	photo: Uint8Array,
): Promise<string> {
	// axios sends a typed array's entire buffer, so the bytes are copied into their own.
	const response = await http.post('/media', new Uint8Array(photo).buffer, {
		params: { entryId },
		headers: { 'Content-Type': 'image/jpeg' },
	});
	return uploadedMediaSchema.parse(response.data).mediaId;
}

/** Publishes the granted part of an entry, in the units of the community topic. */
export async function sendPost(session: CommunitySession, item: OutboxItem): Promise<SendResult> {
	const { recordId: entryId, destination } = item;
	const joinedTopic = findPostTopic(session, entryId);
	if (!joinedTopic) return NO_JOINED_TOPIC;

	const { sharedEntry, photo } = await loadOutgoingEntry(session, entryId, destination);
	const mediaId = photo && (await uploadPhoto(session, entryId, photo));

	// The user may have edited the entry, or made it private, during the upload.
	const currentEntry = getOutgoingEntry(session.journal.store.getState(), entryId, destination);
	if (currentEntry.sharedEntry.revision !== sharedEntry.revision) return sendPost(session, item);

	const { revision, measuredAt, values, note } = currentEntry.sharedEntry;
	const payload = {
		id: entryId,
		revision,
		topicId: joinedTopic.communityTopic.recordId,
		measuredAt,
		values: convertPairedValues(joinedTopic.fieldPairs, values),
		note,
		mediaId,
	};
	await session.http.post('/posts', signRecord('post', payload, session.signer));
	// Caches the post before its item completes, so that it never drops out of the list of posts.
	await Promise.allSettled([applyPendingChanges(session)]);
	return 'sent';
}
