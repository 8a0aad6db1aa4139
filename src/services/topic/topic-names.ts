import { createUniqueName, isNameUsed } from '@/domain/unique-name';
import type { Transaction } from '@/stores/transaction';
import { MAX_NAME_LENGTH } from '@tare/protocol/limits';

function listTopicNames(transaction: Transaction): string[] {
	return transaction.getRows('topics').map(({ name }) => name);
}

/** Returns `name`, with a number after it if a topic has that name. */
export function createTopicName(transaction: Transaction, name: string): string {
	return createUniqueName(name, listTopicNames(transaction), MAX_NAME_LENGTH);
}

/** Numbers each topic that `transaction` adds, or renames, under a name that another topic keeps. */
export function renameDuplicateTopics(transaction: Transaction): void {
	const topics = transaction.getRows('topics');
	const keptTopics = topics.filter(
		({ id, name }) => transaction.state.topics.get(id)?.name === name,
	);
	const keptNames = keptTopics.map(({ name }) => name);
	for (const topic of topics) {
		if (keptTopics.includes(topic) || !isNameUsed(topic.name, keptNames)) continue;
		transaction.putRow('topics', { ...topic, name: createTopicName(transaction, topic.name) });
	}
}
