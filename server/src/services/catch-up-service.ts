import type { Change } from '@tare/protocol/community/change';
import { CACHED_POST_COUNT, MAX_PAGE_SIZE } from '@tare/protocol/community/limits';
import type { ChangePage, ChangesQuery } from '@tare/protocol/community/routes';

import { RefusalError } from '../errors';
import { adaptChange } from './adapt-change';
import { getLatestCheckpoint, isCheckpointLost } from './checkpoint';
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
	{ after, historyUntil, skippedUntil }: CursorPosition,
	until: number,
): Promise<ChangeBatch> {
	const range = { after, until, limit: MAX_PAGE_SIZE };
	const skippedRange = { ...range, after: Math.max(after, historyUntil), until: skippedUntil };
	const recentRange = { ...range, after: Math.max(after, historyUntil, skippedUntil) };
	const [inbox, members, ...recordLists] = await Promise.all([
		reader.listInbox(memberKey, { ...range, limit: MAX_INBOX_PAGE_SIZE }),
		reader.listChangedMembers(range),
		reader.listChangedRecords('topic', range),
		reader.listChangedRecords('request', range),
		reader.listChangedRecords('post', recentRange),
		reader.listChangedRecords('reply', recentRange),
		skippedRange.after < skippedUntil ? reader.listChangedThreads(memberKey, skippedRange) : [],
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

/** Returns whether more posts and replies await the client than reloading its cache would take. */
async function isFarBehind(
	reader: StoreReader,
	{ after, historyUntil, skippedUntil }: CursorPosition,
	until: number,
): Promise<boolean> {
	const range = {
		after: Math.max(after, historyUntil, skippedUntil),
		until,
		limit: CACHED_POST_COUNT + 1,
	};
	if (until - range.after < range.limit) return false;
	return (await reader.countChangedHistory(range)) === range.limit;
}

/**
 * Returns the member's next changes in sequence order. The queries need no shared snapshot: each
 * stops at the checkpoint read first, and a row that changes meanwhile moves beyond it.
 */
export async function getChangePage(
	reader: StoreReader,
	memberKey: string,
	{ cursor, checkpoint: clientCheckpoint, apiVersion }: ChangesQuery,
): Promise<ChangePage> {
	if (await isCheckpointLost(reader, clientCheckpoint)) throw new RefusalError('unknown-cursor');
	const resumedPosition = cursor === undefined ? undefined : await resolveCursor(reader, cursor);
	const checkpoint = await getLatestCheckpoint(reader);
	const until = checkpoint.sequence;
	const start = resumedPosition ?? { after: 0, historyUntil: until, skippedUntil: 0 };
	const isHistorySkipped = apiVersion >= 2 && (await isFarBehind(reader, start, until));
	const position = isHistorySkipped ? { ...start, skippedUntil: until } : start;

	const batch = await readChanges(reader, memberKey, position, until);
	const candidates = batch.changes.flatMap((change) => adaptChange(change, apiVersion) ?? []);
	const changes = truncatePage(candidates);
	const firstOmittedChange = candidates[changes.length];
	const after = firstOmittedChange ? firstOmittedChange.data.sequence - 1 : batch.completeUntil;
	return {
		changes,
		cursor: encodeCursor({ ...position, after }, checkpoint),
		hasMore: after < until,
		...(isHistorySkipped && { isHistorySkipped }),
	};
}
