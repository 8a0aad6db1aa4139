import type { Change } from '@tare/protocol/community/change';
import type { Removal, SignedRecord } from '@tare/protocol/community/records';
import type { VerifiedRecord } from '@tare/protocol/community/signatures';
import type { FieldValues } from '@tare/protocol/field';

import { RefusalError, UsageError } from '../errors';
import { requireMember } from './access-service';
import { commitChange, type ServiceContext } from './context';
import { enforceStorageQuota, releaseStorage } from './quota-service';
import { convertRecordToChange } from './record-rows';
import { validateRecord, verifySubmission } from './record-validation';
import type { RecordRow } from '../store/rows';
import type { StoreTransaction } from '../store/store';

type RecordReference = Pick<RecordRow, 'kind' | 'id'>;
type QueryColumns = Pick<RecordRow, 'parentId' | 'revision' | 'measuredAt' | 'numericValues'>;

function pickNumericValues(values: FieldValues): Record<string, number> {
	const numericValues: Record<string, number> = {};
	for (const [fieldId, value] of Object.entries(values)) {
		if (typeof value === 'number') numericValues[fieldId] = value;
	}
	return numericValues;
}

function extractQueryColumns({ kind, payload }: VerifiedRecord): QueryColumns {
	const defaults = { parentId: null, revision: 1, measuredAt: null, numericValues: null };
	switch (kind) {
		case 'topic':
			return defaults;
		case 'reply':
			return { ...defaults, parentId: payload.postId };
		case 'request':
			return { ...defaults, parentId: payload.topicId };
		case 'post':
			return {
				parentId: payload.topicId,
				revision: payload.revision,
				measuredAt: payload.measuredAt,
				numericValues: pickNumericValues(payload.values),
			};
	}
}

/** Stores a new record or a higher revision. A repeated or lower revision changes nothing. */
export async function publishRecord(
	context: ServiceContext,
	memberKey: string,
	signedRecord: SignedRecord,
): Promise<void> {
	const record = verifySubmission(signedRecord, memberKey, context.community.origin);
	const columns = extractQueryColumns(record);

	await commitChange(context, async (transaction) => {
		await requireMember(transaction, memberKey);
		const previousRow = await transaction.findRecord(record.recordId);
		if (previousRow?.removedBy === 'organiser') throw new RefusalError('record-removed');
		if (previousRow && previousRow.revision >= columns.revision) {
			if (previousRow.removedBy) throw new RefusalError('record-withdrawn');
			return undefined;
		}
		await validateRecord(transaction, record);
		await releaseStorage(transaction, memberKey, previousRow?.payload);
		await enforceStorageQuota(transaction, memberKey, signedRecord.payload);

		const sequence = await transaction.allocateSequence();
		const row = {
			...signedRecord,
			...columns,
			id: record.recordId,
			removedBy: null,
			receivedAt: previousRow?.receivedAt ?? context.getCurrentTime(),
			createdSequence: previousRow?.createdSequence ?? sequence,
			sequence,
		};
		await transaction.saveRecord(row);
		if (record.kind === 'post') await transaction.setPostMedia(row.id, record.payload.mediaId);
		return convertRecordToChange(row);
	});
}

async function eraseDependents(transaction: StoreTransaction, row: RecordRow): Promise<void> {
	const byteLengthByMemberKey = new Map<string, number>();
	for (const { memberKey, byteLength } of await transaction.deleteDependents(row)) {
		byteLengthByMemberKey.set(
			memberKey,
			(byteLengthByMemberKey.get(memberKey) ?? 0) + byteLength,
		);
	}
	for (const [memberKey, byteLength] of byteLengthByMemberKey) {
		await transaction.addStorageUsage(memberKey, -byteLength);
	}
}

export async function eraseRecord(
	transaction: StoreTransaction,
	row: RecordRow,
	removedBy: Removal['removedBy'],
): Promise<Change> {
	const tombstone = {
		...row,
		payload: null,
		signature: null,
		measuredAt: null,
		numericValues: null,
		removedBy,
		sequence: await transaction.allocateSequence(),
	};
	await transaction.saveRecord(tombstone);
	await releaseStorage(transaction, row.authorKey, row.payload);
	await eraseDependents(transaction, row);
	return convertRecordToChange(tombstone);
}

export function withdrawRecord(
	context: ServiceContext,
	memberKey: string,
	{ kind, id }: RecordReference,
): Promise<void> {
	return commitChange(context, async (transaction) => {
		await requireMember(transaction, memberKey);
		const row = await transaction.findRecord(id);
		if (row?.kind !== kind) throw new RefusalError('record-not-found');
		if (row.authorKey !== memberKey) throw new RefusalError('not-the-author');
		return row.removedBy ? undefined : eraseRecord(transaction, row, 'author');
	});
}

/** The organiser's action. The author cannot publish the record again. */
export function removeRecord(
	context: ServiceContext,
	{ kind, id }: RecordReference,
): Promise<void> {
	return commitChange(context, async (transaction) => {
		const row = await transaction.findRecord(id);
		if (row?.kind !== kind) throw new UsageError(`No ${kind} has id ${id}`);
		return eraseRecord(transaction, row, 'organiser');
	});
}
