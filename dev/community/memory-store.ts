/* eslint-disable @typescript-eslint/require-await -- Store is asynchronous; maps are not. */
import { randomUUID } from 'node:crypto';

import { Mutex } from 'async-mutex';
import { sort } from 'd3-array';

import { createMemoryReader } from './memory-reader';
import {
	deleteRows,
	getEnvelopeKey,
	getUploadKey,
	MemoryTables,
	selectRows,
} from './memory-tables';
import type { Store, StoreWriter, TransientStore } from '../../server/src/store/store';

/** The writes that apply only if their transaction succeeds. */
type PendingWrites = Pick<MemoryTables, 'checkpoints' | 'storageUsages'>;

function createWriter(tables: MemoryTables, pending: PendingWrites): StoreWriter {
	const { checkpoints, invitations, members, records, envelopes, media, storageUsages } = tables;
	return {
		async allocateSequence() {
			const sequence = checkpoints.length + pending.checkpoints.length + 1;
			pending.checkpoints.push({ sequence, nonce: randomUUID() });
			return sequence;
		},
		async addStorageUsage(memberKey, byteLength) {
			const usedByteLength =
				pending.storageUsages.get(memberKey) ?? storageUsages.get(memberKey) ?? 0;
			pending.storageUsages.set(memberKey, usedByteLength + byteLength);
			return usedByteLength + byteLength;
		},
		async saveInvitation(row) {
			invitations.set(row.tokenDigest, row);
		},
		async saveMember(row) {
			members.set(row.publicKey, row);
		},
		async saveMemberRemoval(row) {
			tables.memberRemovals.set(row.memberKey, row);
		},
		async saveRecord(row) {
			records.set(row.id, row);
		},
		async deleteDependents({ id: recordId }) {
			const children = selectRows(records, (row) => row.parentId === recordId);
			const parentIds = new Set<string | null>([recordId, ...children.map(({ id }) => id)]);
			deleteRows(media, (row) => parentIds.has(row.postId));
			const rows = selectRows(
				records,
				(row) => parentIds.has(row.parentId) && !row.removedBy,
			);
			for (const { id } of rows) records.delete(id);
			return rows.map(({ authorKey, payload }) => ({
				memberKey: authorKey,
				byteLength: Buffer.byteLength(payload ?? ''),
			}));
		},
		async saveEnvelope(row) {
			envelopes.set(getEnvelopeKey(row), row);
		},
		async insertMedia(row) {
			media.set(row.id, row);
		},
		async setPostMedia(postId, mediaId) {
			for (const row of selectRows(media, (candidate) => candidate.postId === postId)) {
				if (row.id === mediaId) media.set(row.id, { ...row, expiresAt: null });
				else media.delete(row.id);
			}
		},
		async deleteExpiredMedia(currentTime) {
			deleteRows(media, ({ expiresAt }) => expiresAt !== null && expiresAt <= currentTime);
		},
	};
}

function createTransientStore(tables: MemoryTables): TransientStore {
	const { challenges, sessions, writeCounts, uploads } = tables;
	return {
		async insertChallenge(row) {
			challenges.set(row.challenge, row);
		},
		async consumeChallenge(challenge) {
			const row = challenges.get(challenge);
			challenges.delete(challenge);
			return row;
		},
		async insertSession(row) {
			sessions.set(row.tokenDigest, row);
		},
		findSession: async (tokenDigest) => sessions.get(tokenDigest),
		async incrementWriteCount(memberKey, expiresAt) {
			const key = `${memberKey}/${expiresAt}`;
			const count = (writeCounts.get(key)?.count ?? 0) + 1;
			writeCounts.set(key, { count, expiresAt });
			return count;
		},
		getUploadByteLength: async (key) => uploads.get(getUploadKey(key))?.content.length ?? 0,
		async appendUpload(part, offset) {
			const content = uploads.get(getUploadKey(part))?.content ?? Buffer.alloc(0);
			if (content.length !== offset) return;
			uploads.set(getUploadKey(part), {
				...part,
				content: Buffer.concat([content, part.content]),
			});
		},
		async consumeUpload(key) {
			const row = uploads.get(getUploadKey(key));
			uploads.delete(getUploadKey(key));
			return row;
		},
		async trimUploads(ownerKey, keptCount) {
			const rows = selectRows(uploads, (row) => row.ownerKey === ownerKey);
			const excessRows = sort(rows, (row) => row.expiresAt)
				.reverse()
				.slice(keptCount);
			deleteRows(uploads, (row) => excessRows.includes(row));
		},
		async deleteExpiredRows(currentTime) {
			const isExpired = (row: { readonly expiresAt: number }): boolean =>
				row.expiresAt <= currentTime;
			deleteRows(challenges, isExpired);
			deleteRows(sessions, isExpired);
			deleteRows(writeCounts, isExpired);
			deleteRows(uploads, isExpired);
		},
	};
}

/** Rolls back only `PendingWrites`: every service finishes its checks before any other write. */
export function createMemoryStore(tables = new MemoryTables()): Store {
	const reader = createMemoryReader(tables);
	const mutex = new Mutex();
	return {
		...reader,
		...createTransientStore(tables),
		runTransaction: (operation) =>
			mutex.runExclusive(async () => {
				const pending: PendingWrites = { checkpoints: [], storageUsages: new Map() };
				const writer = createWriter(tables, pending);
				const result = await operation({
					...reader,
					...writer,
					findLatestCheckpoint: async () =>
						pending.checkpoints.at(-1) ?? tables.checkpoints.at(-1),
				});
				// Catch-up must not see a checkpoint before the rows that it covers.
				tables.checkpoints.push(...pending.checkpoints);
				for (const [memberKey, byteLength] of pending.storageUsages) {
					tables.storageUsages.set(memberKey, byteLength);
				}
				return result;
			}),
	};
}
