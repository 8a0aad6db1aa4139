import { type Entry, type EntrySource, RECEIVED_TOPIC_ID } from '@/domain/entry';
import { deriveLocalId } from '@/domain/sharing/derive-local-id';
import type { Correspondent } from '@/services/message/append-message';
import type { Transaction } from '@/stores/transaction';
import type { SharedEntry } from '@tare/protocol/shared-entry';

export function getLocalId({ person }: Correspondent, remoteId: string): string {
	return deriveLocalId(person, person.publicKey, remoteId);
}

/** Returns the row, without a photo, that stores `sharedEntry` under `id`. */
export function createReceivedEntry(
	transaction: Transaction,
	{ person, name }: Correspondent,
	id: string,
	sharedEntry: SharedEntry,
): Entry & { readonly source: EntrySource } {
	return {
		id,
		topicId: RECEIVED_TOPIC_ID,
		values: sharedEntry.values,
		rawText: sharedEntry.note,
		replacedMeterIds: sharedEntry.replacedMeterIds,
		visibility: 'public',
		grants: [],
		measuredAt: sharedEntry.measuredAt,
		origin: person.kind === 'peer' ? 'nearby' : 'community',
		authorKey: person.publicKey,
		revision: sharedEntry.revision,
		createdAt: transaction.findRow('entries', id)?.createdAt ?? transaction.currentTime,
		updatedAt: transaction.currentTime,
		source: {
			authorName: name,
			topic: sharedEntry.topic,
			communityId: person.kind === 'member' ? person.communityId : undefined,
		},
	};
}
