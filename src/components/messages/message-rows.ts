import { isSameDay } from 'date-fns/isSameDay';

import { getMessageTime, isUnsent, type Message } from '@/domain/message';
import { MINUTE_MS } from '@/domain/time';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageRow {
	readonly message: Message;
	readonly isFirstOfDay: boolean;
	/** Only the last message of a group shows a time and a state. */
	readonly isLastOfGroup: boolean;
}

/** An unsent message is never grouped, because it has its own controls. */
function isSameGroup(message: Message, nextMessage: Message): boolean {
	return (
		!isUnsent(message) &&
		message.direction === nextMessage.direction &&
		message.state === nextMessage.state &&
		Math.abs(nextMessage.sentAt - message.sentAt) <= MAX_GROUP_INTERVAL_MS &&
		isSameDay(getMessageTime(message), getMessageTime(nextMessage))
	);
}

/** `messages` is sorted oldest first. */
export function createMessageRows(messages: readonly Message[]): MessageRow[] {
	return messages.map((message, index) => {
		const previousMessage = messages[index - 1];
		const nextMessage = messages[index + 1];
		return {
			message,
			isFirstOfDay:
				!previousMessage ||
				!isSameDay(getMessageTime(previousMessage), getMessageTime(message)),
			isLastOfGroup: !nextMessage || !isSameGroup(message, nextMessage),
		};
	});
}
