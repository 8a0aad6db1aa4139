import { getRowId } from '@/domain/community/community';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';
import type { StoredRecord } from '@tare/protocol/community/records';
import {
	hasValidSignature,
	parseRecord,
	type VerifiedRecord,
} from '@tare/protocol/community/signatures';

import { SocketClosedError } from './service-error';
import type { CommunitySession } from './session';

export type ReceivedRecord<Kind extends VerifiedRecord['kind'] = VerifiedRecord['kind']> =
	VerifiedRecord<Kind> & Pick<StoredRecord, 'sequence' | 'receivedAt'>;

function isCached({ journal, communityId }: CommunitySession, record: VerifiedRecord): boolean {
	const state = journal.store.getState();
	const id = getRowId(communityId, record.recordId);
	switch (record.kind) {
		case 'topic':
			return state.communityTopics.has(id);
		case 'post': {
			const post = state.communityPosts.get(id);
			if (post?.payload.revision === record.payload.revision)
				return post.sequence !== undefined;
			return (post?.payload.revision ?? 0) > record.payload.revision;
		}
		case 'reply':
			return state.communityReplies.get(id)?.isPublished ?? false;
		case 'request':
			return state.dataRequests.get(id)?.isPublished ?? false;
	}
}

/**
 * Returns the records that are new to this phone and that their authors signed. It checks one
 * signature per macrotask, so that frames render in between.
 */
export async function verifyNewRecords(
	session: CommunitySession,
	storedRecords: readonly StoredRecord[],
): Promise<ReceivedRecord[]> {
	const records: ReceivedRecord[] = [];
	for (const storedRecord of storedRecords) {
		const record = parseRecord(storedRecord);
		if (!record || isCached(session, record)) continue;

		if (session.signal.aborted) throw new SocketClosedError('aborted');
		await yieldToEventLoop();
		if (hasValidSignature(storedRecord, session.communityId)) {
			records.push({
				...record,
				sequence: storedRecord.sequence,
				receivedAt: storedRecord.receivedAt,
			});
		}
	}
	return records;
}
