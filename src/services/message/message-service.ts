import { ValidationError } from '@/domain/errors';
import type { Message } from '@/domain/message';
import { getDestinationKey } from '@/domain/sharing/destination';
import { findGrant } from '@/domain/sharing/grant';
import { enqueueItem } from '@/services/outbox/outbox-items';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';
import { revokeUnsentGrant } from '@/services/sharing/entry-sends';
import type { Transaction } from '@/stores/transaction';
import { MAX_TEXT_LENGTH } from '@tare/protocol/limits';

import { type Correspondent, enqueueMessage } from './append-message';

export async function sendTextMessage(
	context: ServiceContext,
	recipient: Correspondent,
	text: string,
): Promise<void> {
	const trimmedText = text.trim();
	if (trimmedText === '') throw new ValidationError('text', [{ code: 'required' }]);
	if (trimmedText.length > MAX_TEXT_LENGTH)
		throw new ValidationError('text', [{ code: 'text-too-long' }]);
	await runTransaction(context, (transaction) =>
		enqueueMessage(transaction, recipient, { text: trimmedText }),
	);
}

/** Queues a failed message again. An attachment needs its entry to be still granted. */
export async function resendMessage(context: ServiceContext, messageId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		const { conversationId, entryId } = transaction.getRow('messages', messageId);
		const { person } = transaction.getRow('conversations', conversationId);
		if (entryId && !findGrant(transaction.getRow('entries', entryId).grants, person)) {
			throw new ValidationError('message', [{ code: 'entry-not-granted' }]);
		}
		enqueueItem(transaction, { kind: 'message', recordId: messageId, destination: person });
	});
}

function removeMessage(transaction: Transaction, message: Message): void {
	if (message.entryId && message.direction === 'outgoing') {
		const { person } = transaction.getRow('conversations', message.conversationId);
		revokeUnsentGrant(transaction, message.entryId, person);
	}
	transaction.removeRow('messages', message.id);
}

/** Removes a queued or failed message. */
export async function cancelMessage(context: ServiceContext, messageId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		removeMessage(transaction, transaction.getRow('messages', messageId));
		transaction.removeMatchingRows(
			'outbox',
			({ kind, recordId }) => kind === 'message' && recordId === messageId,
		);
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
		for (const message of transaction.getRows('messages')) {
			if (message.conversationId === conversationId) removeMessage(transaction, message);
		}
		transaction.removeMatchingRows(
			'outbox',
			({ kind, destination }) =>
				kind === 'message' && getDestinationKey(destination) === conversationId,
		);
		transaction.removeRow('conversations', conversationId);
	});
}
