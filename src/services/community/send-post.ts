import { convertPairedValues } from '@/domain/community/field-mapping';
import type { OutboxItem } from '@/domain/sharing/outbox-item';
import type { SendResult } from '@/services/outbox/outbox-sender';
import { getOutgoingEntry, loadOutgoingEntry } from '@/services/sharing/outgoing-entry';
import type { PayloadByKind } from '@tare/protocol/community/records';
import { signRecord } from '@tare/protocol/community/signatures';

import { findJoinedTopic, type JoinedTopic } from './joined-topics';
import { putSentPost } from './post-cache';
import { type CommunitySession, runSessionTransaction } from './session';
import { type ProgressListener, uploadPhoto } from './uploads';

function findPostTopic(
	{ journal, communityId }: CommunitySession,
	entryId: string,
): JoinedTopic | undefined {
	const state = journal.store.getState();
	const entry = state.entries.get(entryId);
	return entry && findJoinedTopic(state, communityId, entry.topicId);
}

/** Resolves to false, and sends nothing, if the entry has changed since `payload` was built. */
function publishCurrentPost(
	session: CommunitySession,
	{ destination }: OutboxItem,
	payload: PayloadByKind['post'],
): Promise<boolean> {
	const { journal, http, signer, communityId } = session;
	return session.postMutex.runExclusive(async () => {
		const { sharedEntry } = getOutgoingEntry(journal.store.getState(), payload.id, destination);
		if (sharedEntry.revision !== payload.revision) return false;

		await http.post('/posts', signRecord('post', payload, signer));
		await runSessionTransaction(session, (transaction) =>
			putSentPost(transaction, communityId, payload),
		);
		return true;
	});
}

/** Publishes the granted part of an entry, in the units of the community topic. */
export async function sendPost(
	session: CommunitySession,
	item: OutboxItem,
	onProgress: ProgressListener,
): Promise<SendResult> {
	const { recordId: entryId, destination } = item;
	const joinedTopic = findPostTopic(session, entryId);
	if (!joinedTopic) return { code: 'no-joined-topic' };

	const {
		sharedEntry,
		photo: bytes,
		photoFileName: fileName,
	} = await loadOutgoingEntry(session, entryId, destination);
	const mediaId =
		bytes && fileName && (await uploadPhoto(session, { entryId, fileName, bytes }, onProgress));

	const { revision, measuredAt, values, note } = sharedEntry;
	const isPublished = await publishCurrentPost(session, item, {
		id: entryId,
		revision,
		topicId: joinedTopic.communityTopic.recordId,
		measuredAt,
		values: convertPairedValues(joinedTopic.fieldPairs, values),
		note,
		mediaId,
	});
	return isPublished ? 'sent' : sendPost(session, item, onProgress);
}
