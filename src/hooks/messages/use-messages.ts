import { type Conversation, getMessageTime, type Message } from '@/domain/message';
import { useJournal } from '@/hooks/use-journal';

export interface ConversationSummary {
	readonly conversation: Conversation;
	readonly lastMessage: Message;
}

/** Returns the messages of a conversation, oldest first. */
export function useMessages(conversationId: string): readonly Message[] {
	const messages = useJournal((state) => state.messages);
	return [...messages.values()]
		.filter((message) => message.conversationId === conversationId)
		.sort((left, right) => left.createdAt - right.createdAt);
}

function findLastMessages(messages: ReadonlyMap<string, Message>): Message[] {
	const messageByConversationId = new Map<string, Message>();
	for (const message of messages.values()) {
		const lastMessage = messageByConversationId.get(message.conversationId);
		if (!lastMessage || lastMessage.createdAt < message.createdAt) {
			messageByConversationId.set(message.conversationId, message);
		}
	}
	return [...messageByConversationId.values()];
}

/** Returns the conversations that have a message, most recent first. */
export function useConversationSummaries(): readonly ConversationSummary[] {
	const conversations = useJournal((state) => state.conversations);
	const messages = useJournal((state) => state.messages);
	return findLastMessages(messages)
		.sort((left, right) => getMessageTime(right) - getMessageTime(left))
		.flatMap((lastMessage) => {
			const conversation = conversations.get(lastMessage.conversationId);
			return conversation ? [{ conversation, lastMessage }] : [];
		});
}
