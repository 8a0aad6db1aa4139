import { and, eq, inArray, isNull, lte, ne, type SQL, sql } from 'drizzle-orm';

import { type Database, getFirstRow } from './client';
import {
	checkpoints,
	envelopes,
	invitations,
	media,
	memberRemovals,
	members,
	records,
	sequenceCounter,
	storageUsages,
} from './schema';
import type { StorageUsage } from '../store/rows';
import type { StoreWriter } from '../store/store';

export function createPostgresWriter(db: Database): StoreWriter {
	const counter = db.$with('counter').as(
		db
			.update(sequenceCounter)
			.set({ value: sql`${sequenceCounter.value} + 1` })
			.returning(),
	);
	const checkpointQuery = db
		.with(counter)
		.insert(checkpoints)
		.values({ sequence: sql`(select value from ${counter})` })
		.returning()
		.prepare('insert_checkpoint');
	const storageUsageQuery = db
		.insert(storageUsages)
		.values({
			memberKey: sql.placeholder('memberKey'),
			byteLength: sql.placeholder('byteLength'),
		})
		.onConflictDoUpdate({
			target: storageUsages.memberKey,
			set: { byteLength: sql`${storageUsages.byteLength} + excluded.byte_length` },
		})
		.returning()
		.prepare('add_storage_usage');

	function deleteRecords(condition: SQL | undefined): Promise<StorageUsage[]> {
		const byteLength = sql<number>`octet_length(${records.payload})`;
		return db
			.delete(records)
			.where(condition)
			.returning({ memberKey: records.authorKey, byteLength });
	}

	return {
		async allocateSequence() {
			const { sequence } = await getFirstRow(checkpointQuery.execute());
			return sequence;
		},
		async addStorageUsage(memberKey, byteLength) {
			const usage = await getFirstRow(storageUsageQuery.execute({ memberKey, byteLength }));
			return usage.byteLength;
		},
		async saveInvitation(row) {
			const target = invitations.id;
			await db.insert(invitations).values(row).onConflictDoUpdate({ target, set: row });
		},
		async saveMember(row) {
			const target = members.publicKey;
			await db.insert(members).values(row).onConflictDoUpdate({ target, set: row });
		},
		async saveMemberRemoval(row) {
			const target = memberRemovals.memberKey;
			await db.insert(memberRemovals).values(row).onConflictDoUpdate({ target, set: row });
		},
		async saveRecord(row) {
			const target = records.id;
			await db.insert(records).values(row).onConflictDoUpdate({ target, set: row });
		},
		async deleteDependents({ kind, id }) {
			// Tombstones stay, which also lets the partial index serve these queries.
			const isUnremoved = isNull(records.removedBy);
			const isChild = and(isUnremoved, eq(records.parentId, id));
			const postIds = db.select({ id: records.id }).from(records).where(isChild);
			if (kind !== 'topic') {
				await db.delete(media).where(eq(media.postId, id));
				return deleteRecords(isChild);
			}
			await db.delete(media).where(inArray(media.postId, postIds));
			const replies = await deleteRecords(
				and(isUnremoved, inArray(records.parentId, postIds)),
			);
			return [...replies, ...(await deleteRecords(isChild))];
		},
		async saveEnvelope(row) {
			const target = [envelopes.senderKey, envelopes.kind, envelopes.id];
			await db.insert(envelopes).values(row).onConflictDoUpdate({ target, set: row });
		},
		async insertMedia(row) {
			await db.insert(media).values(row);
		},
		async setPostMedia(postId, mediaId) {
			const isUnused = mediaId === undefined ? undefined : ne(media.id, mediaId);
			await db.delete(media).where(and(eq(media.postId, postId), isUnused));
			if (mediaId === undefined) return;
			await db.update(media).set({ expiresAt: null }).where(eq(media.id, mediaId));
		},
		async deleteExpiredMedia(currentTime) {
			await db.delete(media).where(lte(media.expiresAt, currentTime));
		},
	};
}
