import { RecordNotFoundError } from '@/domain/errors';
import { SharingForbiddenError } from '@/domain/sharing/create-shared-entry';
import type { OutboxFailure, OutboxItem } from '@/domain/sharing/outbox-item';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

import { isItemExpired } from './outbox-expiry';
import { abandonItems, completeItem, failItem } from './outbox-items';

/** `sent`: a community service stored the record. `delivered`: the recipient's phone did. */
export type SendResult = 'sent' | 'delivered' | OutboxFailure;

/** The transport to one peer or one community. */
export interface OutboxRoute {
	acceptsItem(item: OutboxItem): boolean;
	/** Builds the payload from the current state and sends it. Rejects if a retry may succeed. */
	sendItem(item: OutboxItem): Promise<SendResult>;
	/** Called after the sender has paused itself. The route decides when to resume it. */
	onError(error: unknown): void;
}

export interface OutboxSender {
	/** Sends the route's queued items, and then each new one, until paused. */
	resume(): void;
	pause(): void;
}

/** Creates a paused sender. Keep it across reconnections, since it remembers which queues failed. */
export function createOutboxSender(context: ServiceContext, route: OutboxRoute): OutboxSender {
	const { journal, adapters } = context;
	// The queue with the fewest errors goes first, so a stuck item blocks only its own queue.
	const errorCountByQueueKey = new Map<string, number>();
	let unsubscribe: (() => void) | undefined;
	let isSending = false;
	let resumeCount = 0;

	function getErrorCount(item: OutboxItem): number {
		return errorCountByQueueKey.get(item.queueKey) ?? 0;
	}

	function findNextItem(): OutboxItem | undefined {
		const { outbox, isFullyLoaded } = journal.store.getState();
		if (!isFullyLoaded) return undefined;
		const items = [...outbox.values()].filter(
			(item) => !item.failure && route.acceptsItem(item),
		);
		return items.sort(
			(left, right) =>
				getErrorCount(left) - getErrorCount(right) || left.sequence - right.sequence,
		)[0];
	}

	/** Resolves to undefined if the item's record is gone or no longer granted. */
	async function attemptSend(item: OutboxItem): Promise<SendResult | undefined> {
		if (isItemExpired(item, adapters.clock.getTime())) return { code: 'expired' };
		try {
			return await route.sendItem(item);
		} catch (error) {
			if (error instanceof SharingForbiddenError || error instanceof RecordNotFoundError) {
				return undefined;
			}
			throw error;
		}
	}

	async function sendItem(item: OutboxItem): Promise<void> {
		const result = await attemptSend(item);
		await runTransaction(context, (transaction) => {
			if (result === undefined) abandonItems(transaction, ({ id }) => id === item.id);
			else if (typeof result === 'string') completeItem(transaction, item, result);
			else failItem(transaction, item, result);
		});
		errorCountByQueueKey.delete(item.queueKey);
	}

	async function sendNextItem(): Promise<void> {
		const item = unsubscribe && !isSending ? findNextItem() : undefined;
		if (!item) return;

		isSending = true;
		const initialResumeCount = resumeCount;
		try {
			await sendItem(item);
		} catch (error) {
			// The error of an earlier connection must not pause the one that has replaced it.
			if (resumeCount === initialResumeCount) {
				errorCountByQueueKey.set(item.queueKey, getErrorCount(item) + 1);
				pauseSender();
				route.onError(error);
			}
		}
		isSending = false;
		void sendNextItem();
	}

	function resumeSender(): void {
		if (unsubscribe) return;
		resumeCount += 1;
		unsubscribe = journal.store.subscribe(() => void sendNextItem());
		void sendNextItem();
	}

	function pauseSender(): void {
		unsubscribe?.();
		unsubscribe = undefined;
	}

	return { resume: resumeSender, pause: pauseSender };
}
