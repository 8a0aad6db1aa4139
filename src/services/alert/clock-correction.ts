import { MIN_ALERT_INTERVAL_MS } from '@/domain/helpers/alert';
import { runTransaction } from '@/services/run-transaction';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import type { Transaction } from '@/stores/transaction';

function expireFutureRateLimits(transaction: Transaction): void {
	const { currentTime } = transaction;
	for (const helper of transaction.getRows('helpers')) {
		if ((helper.lastFiredAt ?? 0) <= currentTime) continue;
		transaction.putRow('helpers', {
			...helper,
			lastFiredAt: currentTime - MIN_ALERT_INTERVAL_MS,
		});
	}
}

/**
 * Moves each `lastFiredAt` that is in the future into the past, now and on each foreground change.
 * Otherwise a clock that was set back would reach it again, and suppress that alert for an hour.
 */
export function startAlertClockCorrection(context: ServiceContext): BackgroundService {
	function correctTimestamps(): void {
		runTransaction(context, expireFutureRateLimits).catch(context.adapters.errorLog.logError);
	}

	correctTimestamps();
	return { stop: context.adapters.appLifecycle.subscribeToForeground(correctTimestamps) };
}
