import type { OutboxFailure, OutboxItem } from '@/domain/sharing/outbox-item';
import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

import { isItemExpired } from './outbox-expiry';
import { completeItem, failItem } from './outbox-items';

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

	async function sendItem(item: OutboxItem): Promise<void> {
		const isExpired = isItemExpired(item, adapters.clock.getTime());
		const result: SendResult = isExpired ? { code: 'expired' } : await route.sendItem(item);
		await runTransaction(context, (transaction) => {
			if (typeof result === 'string') completeItem(transaction, item, result);
			else failItem(transaction, item, result);
		});
		errorCountByQueueKey.delete(item.queueKey);
	}

	async function sendNextItem(): Promise<void> {
		const item = unsubscribe && !isSending ? findNextItem() : undefined;
		if (!item) return;

		isSending = true;
		try {
			await sendItem(item);
		} catch (error) {
			// An item that was cancelled while it was being sent has no payload, which is no failure.
			if (journal.store.getState().outbox.has(item.id)) {
				errorCountByQueueKey.set(item.queueKey, getErrorCount(item) + 1);
				pauseSender();
				route.onError(error);
			}
		}
		isSending = false;
		void sendNextItem();
	}

	function resumeSender(): void {
		unsubscribe ??= journal.store.subscribe(() => void sendNextItem());
		void sendNextItem();
	}

	function pauseSender(): void {
		unsubscribe?.();
		unsubscribe = undefined;
	}

	return { resume: resumeSender, pause: pauseSender };
}
