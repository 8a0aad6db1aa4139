import type { Change } from '@tare/protocol/community/change';
import {
	PAYLOAD_SCHEMA_BY_KIND,
	type PayloadByKind,
	type RecordKind,
	type StoredRecord,
} from '@tare/protocol/community/records';

import { RefusalError } from '../errors';
import type { RecordRow } from '../store/rows';
import type { StoreReader } from '../store/store';

export function convertToStoredRecord(row: RecordRow): StoredRecord {
	const { kind, authorKey, payload, signature, sequence, receivedAt } = row;
	if (payload === null || signature === null) {
		throw new TypeError(`row must have content, received the tombstone of ${row.id}`);
	}
	return { kind, authorKey, payload, signature, sequence, receivedAt };
}

export function convertRecordToChange(row: RecordRow): Change {
	const { kind, id: recordId, removedBy, sequence } = row;
	if (removedBy) return { type: 'removal', data: { kind, recordId, removedBy, sequence } };
	return { type: 'record', data: convertToStoredRecord(row) };
}

export function readPayload<Kind extends RecordKind>(
	kind: Kind,
	row: RecordRow,
): PayloadByKind[Kind] {
	return PAYLOAD_SCHEMA_BY_KIND[kind].parse(JSON.parse(convertToStoredRecord(row).payload));
}

/** Throws unless `id` names an unremoved record of `kind`. */
export async function requireRecord(
	reader: StoreReader,
	kind: 'topic' | 'post' | 'request',
	id: string,
): Promise<RecordRow> {
	const row = await reader.findRecord(id);
	if (row?.kind !== kind || row.removedBy) throw new RefusalError(`${kind}-not-found`);
	return row;
}
