import { RECEIVED_TOPIC_ID } from '@/domain/entry';
import { deriveLocalId } from '@/domain/sharing/derive-local-id';
import { DAY_MS } from '@/domain/time';
import { deletePhotos, storePhotoBytes } from '@/services/entry/photo-service';
import { appendMessage, type Correspondent } from '@/services/message/append-message';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import type { Transaction } from '@/stores/transaction';
import type { DirectPayload } from '@tare/protocol/direct-payload';
import type { SharedEntry } from '@tare/protocol/shared-entry';

type DirectRecord = DirectPayload['record'];

function getLocalId({ person }: Correspondent, remoteId: string): string {
	return deriveLocalId(person, person.publicKey, remoteId);
}

/** Stores `sharedEntry` unless the same or a later revision is stored. */
function putReceivedEntry(
	transaction: Transaction,
	sender: Correspondent,
	sharedEntry: SharedEntry,
	photoFileName?: string,
): void {
	const { person, name } = sender;
	const id = getLocalId(sender, sharedEntry.id);
	const savedEntry = transaction.findRow('entries', id);
	if (savedEntry && savedEntry.revision >= sharedEntry.revision) return;

	if (transaction.findRow('deletedEntries', id)) transaction.removeRow('deletedEntries', id);
	transaction.putRow('entries', {
		id,
		topicId: RECEIVED_TOPIC_ID,
		values: sharedEntry.values,
		rawText: sharedEntry.note,
		photoFileName,
		visibility: 'public',
		grants: [],
		measuredAt: sharedEntry.measuredAt,
		origin: person.kind === 'peer' ? 'nearby' : 'community',
		authorKey: person.publicKey,
		revision: sharedEntry.revision,
		createdAt: savedEntry?.createdAt ?? transaction.currentTime,
		updatedAt: transaction.currentTime,
		source: {
			authorName: name,
			topic: sharedEntry.topic,
			communityId: person.kind === 'member' ? person.communityId : undefined,
		},
	});
}

/** An update brings back no entry that the user removed, and adds none that never arrived. */
function updateReceivedEntry(
	transaction: Transaction,
	sender: Correspondent,
	sharedEntry: SharedEntry,
	photoFileName?: string,
): void {
	if (!transaction.findRow('entries', getLocalId(sender, sharedEntry.id))) return;
	putReceivedEntry(transaction, sender, sharedEntry, photoFileName);
}

function putRecord(
	transaction: Transaction,
	sender: Correspondent,
	record: DirectRecord,
	photoFileName?: string,
): void {
	if (record.kind === 'entry-update') {
		updateReceivedEntry(transaction, sender, record.entry, photoFileName);
		return;
	}

	const id = getLocalId(sender, record.messageId);
	if (transaction.findRow('messages', id)) {
		// A payload is built at send time, so a repeated attachment may carry a later revision.
		if (record.kind === 'attachment') {
			updateReceivedEntry(transaction, sender, record.entry, photoFileName);
		}
		return;
	}

	const message = {
		id,
		direction: 'incoming',
		state: 'delivered',
		sentAt: record.sentAt,
	} as const;
	if (record.kind === 'text') {
		appendMessage(transaction, sender, { ...message, text: record.text });
	} else {
		putReceivedEntry(transaction, sender, record.entry, photoFileName);
		appendMessage(transaction, sender, {
			...message,
			text: '',
			entryId: getLocalId(sender, record.entry.id),
		});
	}
}

/** Stores what an authenticated `sender` sent, ignoring a duplicate. Acknowledge it afterwards. */
export async function receiveDirectPayload(
	context: ServiceContext,
	sender: Correspondent,
	{ record, photo }: DirectPayload,
): Promise<void> {
	if (!photo || record.kind === 'text') {
		await runTransaction(context, (transaction) => putRecord(transaction, sender, record));
		return;
	}

	const photoFileName = await storePhotoBytes(context.adapters, photo);
	try {
		await runTransaction(context, (transaction) =>
			putRecord(transaction, sender, record, photoFileName),
		);
	} finally {
		const entry = context.journal.store
			.getState()
			.entries.get(getLocalId(sender, record.entry.id));
		if (entry?.photoFileName !== photoFileName)
			await deletePhotos(context.adapters, [photoFileName]);
	}
}

/** Tells the user, at most once a day for each sender, that a record could not be decoded. */
export async function receiveUnreadablePayload(
	context: ServiceContext,
	sender: Correspondent,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		const { currentTime } = transaction;
		const id = getLocalId(sender, `unreadable:${Math.floor(currentTime / DAY_MS)}`);
		if (transaction.findRow('messages', id)) return;
		appendMessage(transaction, sender, {
			id,
			direction: 'incoming',
			state: 'delivered',
			sentAt: currentTime,
			text: '',
			isUnreadable: true,
		});
	});
}
