import type { Change } from '@tare/protocol/community/change';
import { MAX_PAGE_SIZE } from '@tare/protocol/community/limits';
import type { ChangePage } from '@tare/protocol/community/routes';

import { RefusalError } from '../errors';
import { type CursorPosition, encodeCursor, resolveCursor } from './cursor';
import { convertEnvelopeToChange } from './envelope-service';
import { convertRecordToChange } from './record-rows';
import { truncatePage } from './truncate-page';
import type { StoreReader } from '../store/store';

/** Lower than `MAX_PAGE_SIZE`, since each envelope may hold a photo. */
const MAX_INBOX_PAGE_SIZE = 20;

interface ChangeBatch {
	readonly changes: readonly Change[];
	/** `changes` has no gap up to this sequence number. */
	readonly completeUntil: number;
}

function createBatch(changes: readonly Change[], limit: number): ChangeBatch {
	// A query that reached its limit may have omitted later rows.
	return { changes, completeUntil: changes[limit - 1]?.data.sequence ?? Infinity };
}

async function readChanges(
	reader: StoreReader,
	memberKey: string,
	{ after, historyUntil }: CursorPosition,
	until: number,
): Promise<ChangeBatch> {
	const range = { after, until, limit: MAX_PAGE_SIZE };
	const recentRange = { ...range, after: Math.max(after, historyUntil) };
	const [inbox, members, ...recordLists] = await Promise.all([
		reader.listInbox(memberKey, { ...range, limit: MAX_INBOX_PAGE_SIZE }),
		reader.listChangedMembers(range),
		reader.listChangedRecords('topic', range),
		reader.listChangedRecords('request', range),
		reader.listChangedRecords('post', recentRange),
		reader.listChangedRecords('reply', recentRange),
	]);
	const memberChanges = members.map((data): Change => ({ type: 'member', data }));
	const batches = [
		createBatch(inbox.map(convertEnvelopeToChange), MAX_INBOX_PAGE_SIZE),
		createBatch(memberChanges, MAX_PAGE_SIZE),
		...recordLists.map((rows) => createBatch(rows.map(convertRecordToChange), MAX_PAGE_SIZE)),
	];

	const completeUntil = Math.min(until, ...batches.map((batch) => batch.completeUntil));
	const changes = batches
		.flatMap((batch) => batch.changes)
		.filter(({ data }) => data.sequence <= completeUntil)
		.sort((left, right) => left.data.sequence - right.data.sequence);
	return { changes, completeUntil };
}

/**
 * Returns the member's next changes in sequence order. The queries need no shared snapshot: each
 * stops at the checkpoint read first, and a row that changes meanwhile moves beyond it.
 */
export async function getChangePage(
	reader: StoreReader,
	memberKey: string,
	cursor: string | undefined,
): Promise<ChangePage> {
	const resumedPosition = cursor === undefined ? undefined : await resolveCursor(reader, cursor);
	const checkpoint = await reader.findLatestCheckpoint();
	if (!checkpoint) throw new RefusalError('not-a-member');
	const position = resumedPosition ?? { after: 0, historyUntil: checkpoint.sequence };

	const batch = await readChanges(reader, memberKey, position, checkpoint.sequence);
	const changes = truncatePage(batch.changes);
	const firstOmittedChange = batch.changes[changes.length];
	const after = firstOmittedChange ? firstOmittedChange.data.sequence - 1 : batch.completeUntil;
	return {
		changes,
		cursor: encodeCursor({ ...position, after }, checkpoint),
		hasMore: after < checkpoint.sequence,
	};
}
