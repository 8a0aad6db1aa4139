import type { Person } from './sharing/destination';

export interface Conversation {
	/** `getDestinationKey(person)`, so a conversation is bound to a key and not to a name. */
	readonly id: string;
	readonly person: Person;
	readonly name: string;
	/** Set by recovery. While `name` equals it, a recovered name replaces it. */
	readonly placeholderName?: string;
	/** The `createdAt` of the newest message. */
	readonly lastMessageAt: number;
	readonly unreadCount: number;
	/** What the user has typed and not yet sent. */
	readonly draftText?: string;
}

/** `sent` means that a community service holds the message for its recipient. */
export type MessageState = 'queued' | 'sent' | 'delivered' | 'failed';

export interface Message {
	readonly id: string;
	readonly conversationId: string;
	readonly direction: 'outgoing' | 'incoming';
	/** Empty if the message is an attached entry. */
	readonly text: string;
	readonly entryId?: string;
	/** Stands for records that this version of the app could not decode. */
	readonly isUnreadable?: boolean;
	readonly state: MessageState;
	/** When an outgoing message became `sent` or `delivered`, if that is known. */
	readonly acknowledgedAt?: number;
	/** By the author's clock. */
	readonly sentAt: number;
	/** When an incoming message arrived, by this phone's clock. Version 1 did not record it. */
	readonly receivedAt?: number;
	/** Orders a conversation. It increases strictly, so it stays ahead of a clock that was set back. */
	readonly createdAt: number;
}

/** Returns when this phone wrote or received `message`. */
export function getMessageTime({ direction, sentAt, receivedAt, createdAt }: Message): number {
	return direction === 'outgoing' ? sentAt : (receivedAt ?? createdAt);
}

export function isUnsent({ state }: Message): boolean {
	return state === 'queued' || state === 'failed';
}
