import { DAY_MS } from '@/domain/time';
import { deletePhotos, storePhotoBytes } from '@/services/entry/photo-service';
import { appendMessage, type Correspondent } from '@/services/message/append-message';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { receiveLinkRecord } from '@/services/shared-topic/receive-link-record';
import type { Transaction } from '@/stores/transaction';
import {
	type DirectPayload,
	type DirectRecord,
	findPhotoEntry,
	isLinkRecord,
	type LinkRecord,
} from '@tare/protocol/direct-payload';
import type { SharedEntry } from '@tare/protocol/shared-entry';

import { createReceivedEntry, getLocalId } from './received-entry';

/** Stores `sharedEntry` unless the same or a later revision is stored. */
function putReceivedEntry(
	transaction: Transaction,
	sender: Correspondent,
	sharedEntry: SharedEntry,
	photoFileName?: string,
): void {
	const id = getLocalId(sender, sharedEntry.id);
	const savedEntry = transaction.findRow('entries', id);
	if (savedEntry && savedEntry.revision >= sharedEntry.revision) return;

	if (transaction.findRow('deletedEntries', id)) transaction.removeRow('deletedEntries', id);
	const entry = createReceivedEntry(transaction, sender, id, sharedEntry);
	// A copy that counts in a shared topic stays in it.
	const { linkId, remoteId, isWithdrawn } = savedEntry?.source ?? {};
	const source = isWithdrawn ? entry.source : { ...entry.source, linkId, remoteId };
	transaction.putRow('entries', { ...entry, photoFileName, source });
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
	record: Exclude<DirectRecord, LinkRecord>,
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
	const photoFileName =
		photo && findPhotoEntry(record) && (await storePhotoBytes(context.adapters, photo));
	let isPhotoUsed = false;
	try {
		isPhotoUsed = await runTransaction(context, async (transaction) => {
			if (isLinkRecord(record))
				await receiveLinkRecord(transaction, sender, record, photoFileName);
			else putRecord(transaction, sender, record, photoFileName);
			const changedEntries = [...transaction.getChanges('entries').values()];
			return changedEntries.some((entry) => entry?.photoFileName === photoFileName);
		});
	} finally {
		if (photoFileName && !isPhotoUsed) await deletePhotos(context.adapters, [photoFileName]);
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
