import { InvalidInputError } from '@/domain/errors';
import { isUnsent, type Message } from '@/domain/message';
import { getDestinationKey } from '@/domain/sharing/destination';
import { findGrant } from '@/domain/sharing/grant';
import { deleteRecord } from '@/services/delete-record';
import { enqueueItem } from '@/services/outbox/outbox-items';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { requeueEntrySends, revertAttachmentGrant } from '@/services/sharing/entry-sends';
import type { Transaction } from '@/stores/transaction';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

import { type Correspondent, enqueueMessage } from './append-message';

export async function sendTextMessage(
	context: ServiceContext,
	recipient: Correspondent,
	text: string,
): Promise<void> {
	const trimmedText = text.trim();
	if (trimmedText === '') throw new InvalidInputError('text', [{ code: 'required' }]);
	if (trimmedText.length > MAX_TEXT_LENGTH)
		throw new InvalidInputError('text', [{ code: 'text-too-long' }]);
	await runTransaction(context, (transaction) =>
		enqueueMessage(transaction, recipient, { text: trimmedText }),
	);
}

/** Queues a failed message again. An attachment needs its entry to be still granted. */
export async function resendMessage(context: ServiceContext, messageId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		const { conversationId, entryId, state } = transaction.getRow('messages', messageId);
		if (state !== 'failed') return;

		const { person } = transaction.getRow('conversations', conversationId);
		if (entryId && !findGrant(transaction.getRow('entries', entryId).grants, person)) {
			throw new InvalidInputError('message', [{ code: 'entry-not-granted' }]);
		}
		enqueueItem(transaction, { kind: 'message', recordId: messageId, destination: person });
		if (entryId) requeueEntrySends(transaction, entryId, person);
	});
}

function removeMessages(transaction: Transaction, messages: readonly Message[]): void {
	const messageIds = new Set(messages.map(({ id }) => id));
	for (const item of transaction.getRows('outbox')) {
		if (item.kind !== 'message' || !messageIds.has(item.recordId)) continue;
		const entryId = transaction.findRow('messages', item.recordId)?.entryId;
		const entry = entryId ? transaction.findRow('entries', entryId) : undefined;
		transaction.removeRow('outbox', item.id);
		if (entry) revertAttachmentGrant(transaction, entry, item);
	}
	for (const { id, direction } of messages) {
		// A backup holds only outgoing messages, so only they need a tombstone.
		if (direction === 'outgoing') deleteRecord(transaction, 'messages', id);
		else transaction.removeRow('messages', id);
	}
}

/** Removes a queued or failed message. Resolves to false if it has been sent in the meantime. */
export function cancelMessage(context: ServiceContext, messageId: string): Promise<boolean> {
	return runTransaction(context, (transaction) => {
		const message = transaction.getRow('messages', messageId);
		if (!isUnsent(message)) return false;
		removeMessages(transaction, [message]);
		return true;
	});
}

/** Keeps what the user has typed to `person`. A blank `text` removes the draft. */
export async function saveMessageDraft(
	context: ServiceContext,
	{ person, name }: Correspondent,
	text: string,
): Promise<void> {
	const id = getDestinationKey(person);
	const draftText = text.trim() === '' ? undefined : text;
	await runTransaction(context, (transaction) => {
		const conversation = transaction.findRow('conversations', id);
		if (conversation?.draftText === draftText) return;
		const emptyConversation = { id, person, name, lastMessageAt: 0, unreadCount: 0 };
		transaction.putRow('conversations', { ...(conversation ?? emptyConversation), draftText });
	});
}

export async function markConversationRead(
	context: ServiceContext,
	conversationId: string,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		const conversation = transaction.findRow('conversations', conversationId);
		if (conversation?.unreadCount)
			transaction.putRow('conversations', { ...conversation, unreadCount: 0 });
	});
}

/** Deletes a conversation with its messages, sent or not. Entries that it carried stay. */
export async function deleteConversation(
	context: ServiceContext,
	conversationId: string,
): Promise<void> {
	await runTransaction(context, (transaction) => {
		const messages = transaction
			.getRows('messages')
			.filter((message) => message.conversationId === conversationId);
		removeMessages(transaction, messages);
		transaction.removeRow('conversations', conversationId);
	});
}
