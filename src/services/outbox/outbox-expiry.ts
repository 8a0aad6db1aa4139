import type { OutboxItem } from '@/domain/sharing/outbox-item';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { runTransaction } from '@/services/run-transaction';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { failItem } from './item-results';

const NEARBY_QUEUE_TIMEOUT_MS = 7 * DAY_MS;
const EXPIRY_INTERVAL_MS = MINUTE_MS;

/** Only items for a nearby peer expire. Those of a community or a shared topic wait indefinitely. */
export function isItemExpired(item: OutboxItem, currentTime: number): boolean {
	if (item.linkId !== undefined) return false;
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

/** Marks expired items as failed: now, on each return to the foreground, and each minute in it. */
export function startOutboxExpiry(context: ServiceContext): BackgroundService {
	let interval: ReturnType<typeof setInterval> | undefined;

	function runExpiry(): void {
		// An expired item is never sent, so a failed write only delays its label until the next run.
		expireItems(context).catch(context.adapters.errorLog.logError);
	}

	function handleForegroundChange(isForeground: boolean): void {
		clearInterval(interval);
		if (!isForeground) return;
		runExpiry();
		interval = setInterval(runExpiry, EXPIRY_INTERVAL_MS);
	}

	handleForegroundChange(true);
	const unsubscribe = context.adapters.appLifecycle.subscribeToForeground(handleForegroundChange);
	return {
		stop() {
			unsubscribe();
			clearInterval(interval);
		},
	};
}
