import { group, max } from 'd3-array';

import type { Adapters } from '@/adapters/adapters';
import { addMissingFields } from '@/domain/backup/merge-topics';
import { getRowId } from '@/domain/community/community';
import type { Identity } from '@/domain/identity';
import type { Translator } from '@/domain/language';
import type { Conversation, Message } from '@/domain/message';
import { reconstructTopic } from '@/domain/reconstruct-topic';
import { parsePersonKey } from '@/domain/sharing/destination';
import { ensurePublicKey } from '@/services/identity-service';
import { createTopicName } from '@/services/topic/topic-names';
import type { Transaction } from '@/stores/transaction';

const PLACEHOLDER_PERSON_NAME = /* i18n */ { id: 'Tare user' };
const PLACEHOLDER_TOPIC_NAME = /* i18n */ { id: 'Recovered topic' };

/** Gives every own row a topic, and every value a field. */
function rebuildTopics(transaction: Transaction, translator: Translator): void {
	const ownEntries = transaction.getRows('entries').filter(({ origin }) => origin === 'own');
	const entriesByTopicId = group(ownEntries, ({ topicId }) => topicId);
	const otherRows = [
		...transaction.getRows('helpers'),
		...transaction.getRows('reminders'),
		...transaction.getRows('drafts'),
	];
	const topicIds = new Set([
		...entriesByTopicId.keys(),
		...otherRows.map(({ topicId }) => topicId),
	]);

	for (const topicId of topicIds) {
		const savedTopic = transaction.findRow('topics', topicId);
		const entries = entriesByTopicId.get(topicId) ?? [];
		const name = createTopicName(transaction, translator.translate(PLACEHOLDER_TOPIC_NAME));
		const placeholder = reconstructTopic(translator, topicId, name, entries);
		transaction.putRow(
			'topics',
			savedTopic ? addMissingFields(savedTopic, placeholder) : placeholder,
		);
	}
}

function reconstructConversation(
	transaction: Transaction,
	id: string,
	placeholderName: string,
): Conversation {
	const person = parsePersonKey(id);
	const profile =
		person.kind === 'peer'
			? transaction.findRow('peers', person.publicKey)
			: transaction.findRow(
					'communityMembers',
					getRowId(person.communityId, person.publicKey),
				);
	const name = profile?.displayName ?? placeholderName;
	return { id, person, name, placeholderName, lastMessageAt: 0, unreadCount: 0 };
}

function fitConversation(
	conversation: Conversation,
	messages: readonly Message[] = [],
): Conversation {
	return {
		...conversation,
		lastMessageAt: Math.max(
			conversation.lastMessageAt,
			max(messages, ({ createdAt }) => createdAt) ?? 0,
		),
		// A conversation without messages is not listed, so the user could not clear its count.
		unreadCount: Math.min(conversation.unreadCount, messages.length),
	};
}

function rebuildConversations(transaction: Transaction, placeholderName: string): void {
	const messagesById = group(
		transaction.getRows('messages'),
		({ conversationId }) => conversationId,
	);
	const savedIds = transaction.getRows('conversations').map(({ id }) => id);
	for (const id of new Set([...savedIds, ...messagesById.keys()])) {
		const conversation =
			transaction.findRow('conversations', id) ??
			reconstructConversation(transaction, id, placeholderName);
		transaction.putRow('conversations', fitConversation(conversation, messagesById.get(id)));
	}
}

/** Adds a placeholder for each topic and conversation that a row refers to and the journal lacks. */
export function rebuildParents(transaction: Transaction, translator: Translator): void {
	rebuildTopics(transaction, translator);
	rebuildConversations(transaction, translator.translate(PLACEHOLDER_PERSON_NAME));
}

/** Leaving erases a community's rows, so each remaining one has an origin that the user confirmed. */
export function rebuildCommunities(transaction: Transaction): void {
	const rows = [...transaction.getRows('communityMembers'), ...transaction.getRows('topicLinks')];
	for (const { communityId: id } of rows) {
		if (transaction.findRow('communities', id)) continue;
		const name = new URL(id).host;
		transaction.putRow('communities', {
			id,
			name,
			description: '',
			mediaNotice: '',
			joinedAt: 0,
		});
	}
}

/** The key pair is in secure storage, and a community's member list may have the display name. */
export async function salvageIdentity(
	adapters: Adapters,
	readableRows: Transaction,
	{ translate }: Translator,
): Promise<Identity> {
	const [identity] = readableRows.getRows('identities');
	if (identity) return identity;

	const id = await ensurePublicKey(adapters);
	const member = readableRows
		.getRows('communityMembers')
		.find(({ publicKey }) => publicKey === id);
	const placeholderName = translate(PLACEHOLDER_PERSON_NAME);
	return {
		id,
		displayName: member?.displayName ?? placeholderName,
		placeholderName,
		createdAt: 0,
	};
}
