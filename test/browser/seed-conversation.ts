import type { Message } from '@/domain/message';
import type { OutboxFailure } from '@/domain/sharing/outbox-item';

import type { Phone } from './phone';

export interface SeededMessage extends Partial<
	Pick<Message, 'text' | 'entryId' | 'direction' | 'state' | 'isUnreadable'>
> {
	readonly ageMs: number;
	readonly failure?: OutboxFailure;
}

interface SeededConversation {
	readonly name: string;
	readonly isPaired?: boolean;
	readonly unreadCount?: number;
	readonly includesNote?: boolean;
	/** Oldest first. An attached entry of the user's own becomes Public, granted to this person. */
	readonly messages?: readonly SeededMessage[];
}

/** Stores an absent peer with a conversation, and resolves to the conversation's path. */
export async function seedConversation(
	phone: Phone,
	conversation: SeededConversation,
): Promise<string> {
	const peerKey = Buffer.from(conversation.name).toString('hex').padEnd(64, '0').slice(0, 64);
	await phone.evaluateInJournal(
		async (
			journal,
			{
				publicKey,
				name,
				isPaired = true,
				unreadCount = 0,
				includesNote = false,
				messages = [],
			},
		) => {
			await journal.commitTransaction((transaction) => {
				const { currentTime } = transaction;
				const person = { kind: 'peer', publicKey } as const;
				const conversationId = `peer:${publicKey}`;
				if (isPaired) {
					transaction.putRow('peers', {
						id: publicKey,
						displayName: name,
						pairKey: publicKey,
						pairedAt: currentTime,
						lastSeenAt: currentTime,
					});
				}
				transaction.putRow('conversations', {
					id: conversationId,
					person,
					name,
					lastMessageAt: currentTime,
					unreadCount,
				});

				for (const [index, message] of messages.entries()) {
					const {
						ageMs,
						failure,
						entryId,
						isUnreadable,
						text = '',
						direction = 'outgoing',
						state = 'delivered',
					} = message;
					const id = transaction.createUuid();
					const sentAt = currentTime - ageMs;
					const isUnsent = state === 'queued' || state === 'failed';
					transaction.putRow('messages', {
						id,
						conversationId,
						direction,
						text,
						entryId,
						isUnreadable,
						state,
						acknowledgedAt: direction === 'outgoing' && !isUnsent ? sentAt : undefined,
						sentAt,
						createdAt: sentAt + index,
					});
					if (isUnsent) {
						transaction.putRow('outbox', {
							id,
							kind: 'message',
							recordId: id,
							destination: person,
							queueKey: conversationId,
							sequence: index,
							queuedAt: sentAt,
							failure,
						});
					}

					const entry = entryId ? transaction.findRow('entries', entryId) : undefined;
					if (!entry) continue;
					const grant = {
						destination: person,
						destinationName: name,
						fieldIds: Object.keys(entry.values),
						includesNote,
						includesPhoto: entry.photoFileName !== undefined,
						sentAt: isUnsent ? undefined : sentAt,
					};
					transaction.putRow('entries', {
						...entry,
						visibility: 'public',
						grants: [...entry.grants, grant],
					});
				}
			});
		},
		{ ...conversation, publicKey: peerKey },
	);
	return `/conversation?publicKey=${peerKey}`;
}
