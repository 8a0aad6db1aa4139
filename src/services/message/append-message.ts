import type { Message } from '@/domain/message';
import type { OutgoingEntry } from '@/domain/sharing/create-shared-entry';
import { getDestinationKey, type Person } from '@/domain/sharing/destination';
import { enqueueItem } from '@/services/outbox/outbox-items';
import type { Transaction } from '@/stores/transaction';

/** The other side of a conversation. */
export interface Correspondent {
	readonly person: Person;
	readonly name: string;
}

/** Adds a message to the end of its conversation, which is created if necessary. */
export function appendMessage(
	transaction: Transaction,
	{ person, name }: Correspondent,
	message: Omit<Message, 'conversationId' | 'createdAt'>,
): void {
	const conversationId = getDestinationKey(person);
	const conversation = transaction.findRow('conversations', conversationId);
	const { lastMessageAt = 0, unreadCount = 0 } = conversation ?? {};
	const createdAt = Math.max(transaction.currentTime, lastMessageAt + 1);
	const receivedAt = message.direction === 'incoming' ? transaction.currentTime : undefined;
	transaction.putRow('messages', { ...message, conversationId, createdAt, receivedAt });
	transaction.putRow('conversations', {
		...conversation,
		id: conversationId,
		person,
		name,
		lastMessageAt: createdAt,
		unreadCount: message.direction === 'incoming' ? unreadCount + 1 : unreadCount,
	});
}

export function enqueueMessage(
	transaction: Transaction,
	recipient: Correspondent,
	content: Pick<Message, 'text' | 'entryId'>,
	heldEntry?: OutgoingEntry,
): void {
	const id = transaction.createUuid();
	appendMessage(transaction, recipient, {
		...content,
		id,
		direction: 'outgoing',
		state: 'queued',
		sentAt: transaction.currentTime,
	});
	enqueueItem(transaction, {
		kind: 'message',
		recordId: id,
		destination: recipient.person,
		heldEntry,
	});
}
