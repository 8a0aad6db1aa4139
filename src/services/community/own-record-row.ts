import { getRowId, type RecordRow } from '@/domain/community/community';
import { InvalidInputError } from '@/domain/errors';
import { getIdentity } from '@/stores/selectors';
import type { Transaction } from '@/stores/transaction';
import {
	deriveRecordId,
	PAYLOAD_SCHEMA_BY_KIND,
	type PayloadByKind,
} from '@tare/protocol/community/records';

/** Returns the unpublished row of a record that the user wrote. Throws if `payload` is invalid. */
export function createOwnRecordRow<Kind extends 'reply' | 'request'>(
	{ state, currentTime }: Transaction,
	communityId: string,
	kind: Kind,
	payload: PayloadByKind[Kind],
): RecordRow<Kind> {
	const { error } = PAYLOAD_SCHEMA_BY_KIND[kind].safeParse(payload);
	if (error) throw new InvalidInputError(kind, error.issues);

	const authorKey = getIdentity(state).id;
	const recordId = deriveRecordId(kind, authorKey, payload.id);
	const id = getRowId(communityId, recordId);
	return {
		id,
		communityId,
		recordId,
		authorKey,
		payload,
		createdAt: currentTime,
		isPublished: false,
	};
}
