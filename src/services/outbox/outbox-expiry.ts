import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { DAY_MS } from '@/domain/time';
import { runTransaction } from '@/services/run-transaction';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { failItem } from './outbox-items';

const NEARBY_QUEUE_TIMEOUT_MS = 7 * DAY_MS;

/** Only items for a nearby peer expire; those for a community wait until it is reachable. */
export function isItemExpired(item: OutboxItem, currentTime: number): boolean {
	return (
		item.destination.kind === 'peer' && currentTime - item.queuedAt >= NEARBY_QUEUE_TIMEOUT_MS
	);
}

export async function expireItems(context: ServiceContext): Promise<void> {
	await runTransaction(context, (transaction) => {
		for (const item of transaction.getRows('outbox')) {
			if (!item.failure && isItemExpired(item, transaction.currentTime)) {
				failItem(transaction, item, { code: 'expired' });
			}
		}
	});
}

/** Marks expired items as failed, now and whenever the app returns to the foreground. */
export function startOutboxExpiry(context: ServiceContext): BackgroundService {
	function handleForegroundChange(isForeground: boolean): void {
		// An expired item is never sent, so a failed write only delays its label until the next run.
		if (isForeground) void Promise.allSettled([expireItems(context)]);
	}

	handleForegroundChange(true);
	return { stop: context.adapters.appLifecycle.subscribeToForeground(handleForegroundChange) };
}
