import { runTransaction } from '@/services/run-transaction';
import type { ServiceContext } from '@/services/service-context';

import { enqueueItem } from './outbox-items';

/** Queues a failed item again, at the user's request. */
export async function retryItem(context: ServiceContext, itemId: string): Promise<void> {
	await runTransaction(context, (transaction) => {
		enqueueItem(transaction, transaction.getRow('outbox', itemId));
	});
}
