import { max, rollup } from 'd3-array';

import type { Backup } from '@/domain/backup/backup-format';
import { getDestinationKey } from '@/domain/sharing/destination';
import type { Transaction } from '@/stores/transaction';

function updateConversations(transaction: Transaction, backup: Backup): void {
	for (const { person, name } of backup.conversations) {
		const id = getDestinationKey(person);
		if (transaction.findRow('conversations', id)) continue;
		transaction.putRow('conversations', { id, person, name, lastMessageAt: 0, unreadCount: 0 });
	}

	const lastMessageAtById = rollup(
		transaction.getRows('messages'),
		(messages) => max(messages, ({ createdAt }) => createdAt),
		({ conversationId }) => conversationId,
	);
	for (const conversation of transaction.getRows('conversations')) {
		const lastMessageAt = lastMessageAtById.get(conversation.id);
		if (lastMessageAt === undefined) transaction.removeRow('conversations', conversation.id);
		else transaction.putRow('conversations', { ...conversation, lastMessageAt });
	}
}

/** Adds the messages that the journal lacks, with unsent ones as failed. */
export function putMessages(transaction: Transaction, backup: Backup): void {
	const messages = backup.messages.filter(({ id }) => !transaction.findRow('messages', id));
	for (const message of messages) {
		// A message that this restore replaces may have been delivered since the backup.
		const { state } = transaction.state.messages.get(message.id) ?? message;
		transaction.putRow('messages', {
			...message,
			direction: 'outgoing',
			state: state === 'queued' ? 'failed' : state,
		});
	}
	updateConversations(transaction, backup);
}
