import type { Person } from './sharing/destination';

export interface Conversation {
	/** `getDestinationKey(person)`, so a conversation is bound to a key and not to a name. */
	readonly id: string;
	readonly person: Person;
	readonly name: string;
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
	/** By this phone's clock. It increases strictly within a conversation, and orders it. */
	readonly createdAt: number;
}

export function isUnsent({ state }: Message): boolean {
	return state === 'queued' || state === 'failed';
}
